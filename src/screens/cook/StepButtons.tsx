import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { useDelayedCondition } from './useDelayedCondition';

interface StepButtonsProps {
  first: boolean;
  last: boolean;
  onTurn: (direction: 1 | -1) => void;
  onFinish: () => void;
}

/** The finish button replaces Next, so it starts disabled to ignore the second tap of a double tap. */
const FINISH_DELAY_MS = 500;

export function StepButtons({ first, last, onTurn, onFinish }: StepButtonsProps) {
  const { largeText } = useLayout();
  const canFinish = useDelayedCondition(last, FINISH_DELAY_MS);
  return (
    <Row gap="xs" style={styles.row}>
      <Button
        kind="outline"
        label="Back"
        leading={largeText ? undefined : ArrowLeft}
        disabled={first}
        onPress={() => onTurn(-1)}
      />
      {last ? (
        <Button
          label="Mark meal cooked"
          disabled={!canFinish}
          style={styles.forward}
          onPress={onFinish}
        />
      ) : (
        <Button
          label="Next"
          trailing={ArrowRight}
          style={styles.forward}
          onPress={() => onTurn(1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  forward: { flex: 1, paddingHorizontal: space.xs },
});
