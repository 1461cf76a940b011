import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { corners, space } from '../constants/layout';
import { fontFamily, typeScale } from '../constants/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { themedStyles, useColors, useScheme } from '../hooks/useTheme';
import { Row } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Without an outline of its own, for a field inside a group. */
  bare?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, bare, before, after, ...rest }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="xs" style={!bare && styles.outlined}>
      {before}
      <TextInput
        {...rest}
        aria-label={label}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={useScheme()}
        // Android would otherwise swap the whole screen for the field when the phone is on its side.
        disableFullscreenUI
        style={styles.input}
      />
      {after}
    </Row>
  );
}

/** What is wrong with the field above it. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" size="small" face="medium" tone="error">
      {message}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  outlined: {
    ...corners.field,
    paddingLeft: space.s,
    paddingRight: space.xxs,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.xxs,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: typeScale.body.fontSize,
    // The caret already shows where the focus is.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
