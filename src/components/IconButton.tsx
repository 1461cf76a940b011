import { StyleSheet } from 'react-native';

import type { ColorRole } from '../constants/colors';
import { corners } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { type Glyph, Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  glyph: Glyph;
  /** What pressing it does. */
  label: string;
  tone?: ColorRole;
  /** The color of a disc behind the icon. */
  disc?: ColorRole;
  filled?: boolean;
}

export function IconButton({ glyph, label, tone, disc, filled, style, ...rest }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, disc && { backgroundColor: colors[disc] }, style]}
    >
      <Icon glyph={glyph} tone={tone} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...corners.pill, alignItems: 'center', justifyContent: 'center' },
});
