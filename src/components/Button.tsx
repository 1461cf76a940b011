import type { ColorRole } from '../constants/colors';
import { corners, MAIN_BUTTON_HEIGHT, space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { themedStyles } from '../hooks/useTheme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'main' | 'outline' | 'danger';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: Kind;
  small?: boolean;
  leading?: Glyph;
  trailing?: Glyph;
}

const TONES: Record<Kind, ColorRole> = { main: 'page', outline: 'text', danger: 'error' };

export function Button(props: ButtonProps) {
  const { label, kind = 'main', small, leading, trailing, style, ...rest } = props;
  const styles = useStyles();
  const { largeText, wordWide } = useLayout();
  const tone = TONES[kind];
  // With large text the label starts from body size, or a pinned button would fill the screen.
  const largeSize = largeText ? 'body' : 'subheading';
  return (
    <Touchable
      {...rest}
      style={[styles.button, !small && styles.large, wordWide && styles.tight, styles[kind], style]}
    >
      {leading && <Icon glyph={leading} tone={tone} size={small ? 16 : 20} />}
      <Text
        size={small ? 'small' : largeSize}
        face={small ? 'bold' : 'regular'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing && <Icon glyph={trailing} tone={tone} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...corners.plain,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xxs,
    borderWidth: 1,
  },
  tight: { gap: space.xxs, paddingHorizontal: space.xs },
  large: { minHeight: MAIN_BUTTON_HEIGHT },
  main: { backgroundColor: colors.text, borderColor: colors.text },
  outline: { borderColor: colors.edge },
  danger: { borderColor: colors.error },
  label: { textAlign: 'center' },
}));
