import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'>, Pick<TextProps, 'tone' | 'face'> {
  label: string;
}

/** A quiet action, drawn as underlined words. */
export function TextLink({ label, tone, face, style, ...rest }: TextLinkProps) {
  return (
    <Touchable {...rest} style={[styles.link, style]}>
      <Text size="small" tone={tone} face={face} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
