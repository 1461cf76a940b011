import { View } from 'react-native';

import { space } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';

/** Decoration for a count that stands beside it in words. */
export function ProgressBar({ done, total }: { done: number; total: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, styles.done, { width: `${total && (done / total) * 100}%` }]} />
    </View>
  );
}

export type Segment = 'done' | 'current' | 'ahead';

/** One dash for each day or step. */
export function SegmentBar({ label, segments }: { label: string; segments: readonly Segment[] }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segments.length}
      aria-valuenow={segments.filter((segment) => segment === 'done').length}
      style={styles.segments}
    >
      {segments.map((segment, index) => (
        <View key={index} style={[styles.track, styles.ahead, styles[segment]]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.track },
  segments: { flexDirection: 'row', gap: space.xxs },
  ahead: { flex: 1 },
  current: { backgroundColor: colors.accent },
  done: { backgroundColor: colors.done },
}));
