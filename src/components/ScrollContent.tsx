import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { space } from '../constants/layout';
import { useColumnPadding } from '../hooks/useSpacing';

export interface ScrollContentProps {
  /** Limits the content to `WIDE_WIDTH` instead of `COLUMN_WIDTH`. */
  isWide?: boolean;
  /** An input to keep visible while it has focus, as the keyboard shrinks the viewport. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** The scrollable, horizontally centered content of a page. */
export function ScrollContent(props: ScrollContentProps & { paddingTop: number }) {
  const { isWide, inputRef, paddingTop, children } = props;
  const columnPadding = useColumnPadding(isWide);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToTop(scrollViewRef);

  function scrollToFocusedInput() {
    if (!inputRef?.current?.isFocused() || !contentRef.current) return;
    inputRef.current.measureLayout(contentRef.current, (_inputLeft, inputTop) =>
      scrollViewRef.current?.scrollTo({ y: inputTop - space.xs, animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      onContentSizeChange={scrollToFocusedInput}
    >
      <View ref={contentRef} style={[styles.content, columnPadding, { paddingTop }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.m, paddingBottom: space.l } });
