import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { Text } from '../../components/Text';
import { MOTION_MS } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { useColors } from '../../hooks/useTheme';

const RADIUS = 54;
const STROKE = 8;

export function ProgressRing({ done, total }: { done: number; total: number }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Days completed"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      <CircularProgressBase
        value={done}
        maxValue={total}
        radius={RADIUS * Math.max(1, fontScale * 0.85)}
        duration={MOTION_MS}
        activeStrokeColor={done > 0 ? colors.done : 'transparent'}
        inActiveStrokeColor={colors.track}
        activeStrokeWidth={STROKE}
        inActiveStrokeWidth={STROKE}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text size="title" face="serif">
          {done}
          <Text tone="quiet">{`/${total}`}</Text>
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
