import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorRole } from '../constants/colors';
import { useColors } from '../hooks/useTheme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorRole;
  filled?: boolean;
}

/** Decoration only: whatever holds an icon says in words what it means. */
export function Icon({ glyph: Drawing, size = 20, tone = 'text', filled }: IconProps) {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.75} />
    </View>
  );
}
