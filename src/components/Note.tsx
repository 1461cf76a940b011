import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorRole } from '../constants/colors';
import { corners, space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useTheme';
import { type Glyph, Icon } from './Icon';
import { Strong, Text } from './Text';

interface NoteProps extends ViewProps {
  ground?: ColorRole;
}

/** A tinted block with one square corner. */
export function Note({ ground = 'note', style, ...rest }: NoteProps) {
  const backgroundColor = useColors()[ground];
  return <View {...rest} style={[styles.note, { backgroundColor }, style]} />;
}

export interface BannerProps {
  glyph: Glyph;
  lead?: string;
  text: string;
  ground?: ColorRole;
  /** For news: has a screen reader say it as it appears. */
  announced?: boolean;
  /** Its actions. */
  children?: ReactNode;
}

/** A note that leads with an icon and a bold sentence. */
export function Banner({ glyph, lead, text, ground, announced, children }: BannerProps) {
  const { cramped } = useLayout();
  useAnnouncement(announced ? `${lead ?? ''} ${text}` : undefined);
  return (
    <Note ground={ground}>
      <View
        role={announced ? 'alert' : undefined}
        style={[styles.message, !cramped && styles.beside]}
      >
        <Icon glyph={glyph} />
        <Text size="small">
          {lead && <Strong>{`${lead} `}</Strong>}
          {text}
        </Text>
      </View>
      {children}
    </Note>
  );
}

const styles = StyleSheet.create({
  note: { ...corners.note, gap: space.s, paddingHorizontal: space.m, paddingVertical: 14 },
  message: { gap: space.s },
  beside: { flexDirection: 'row' },
});
