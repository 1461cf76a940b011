import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '../constants/colors';
import { type FontFace, fontFamily, typeScale, type TypeSize } from '../constants/typography';
import { useLayout } from '../context/LayoutContext';
import { useColors } from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  size?: TypeSize;
  face?: FontFace;
  tone?: ColorRole;
}

/** With the margins around it. */
const LONGEST_WORD_EMS = 7;
const SMALLER_HEADINGS = ['title', 'heading', 'subheading'] as const;

export function Text({
  size = 'body',
  face = 'regular',
  tone = 'text',
  style,
  ...rest
}: TextProps) {
  const color = useColors()[tone];
  return (
    <NativeText {...rest} style={[styles.text, sizes[size], styles[face], { color }, style]} />
  );
}

/** Bold words inside a `Text`. */
export function Strong(props: NativeTextProps) {
  return <NativeText {...props} style={styles.bold} />;
}

/** Quiet words inside a `Text`. */
export function Quiet(props: NativeTextProps) {
  return <NativeText {...props} style={{ color: useColors().quiet }} />;
}

export function Heading({ level = 2, size, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  const { width, fontScale } = useLayout();
  const wanted = size ?? (level === 1 ? 'title' : 'heading');
  // Large text on a narrow phone would break a heading's words in two, so it starts smaller.
  const fits = (each: TypeSize) => typeScale[each].fontSize * fontScale * LONGEST_WORD_EMS <= width;
  const fitted = [wanted, ...SMALLER_HEADINGS].find(fits) ?? 'body';
  return <Text role="heading" aria-level={level} size={fitted} {...rest} />;
}

const sizes = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  // Text wraps instead of pushing its neighbors out of a row.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  regular: { fontFamily: fontFamily.regular },
  medium: { fontFamily: fontFamily.medium },
  bold: { fontFamily: fontFamily.bold },
  serif: { fontFamily: fontFamily.serif, fontVariant: ['lining-nums'] },
});
