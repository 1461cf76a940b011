import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo } from 'react-native';

import { corners } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { MAX_SERVINGS, MIN_SERVINGS } from '../domain/amounts';
import { counted } from '../domain/words';
import { themedStyles } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

const DIGIT_WIDTH = 14;

export function ServingsStepper({ servings, onChange }: ServingsStepperProps) {
  const styles = useStyles();
  const { fontScale } = useLayout();

  function changeTo(next: number) {
    onChange(next);
    AccessibilityInfo.announceForAccessibility(counted(next, 'serving'));
  }

  return (
    <Row role="group" aria-label="Servings" style={styles.stepper}>
      <IconButton
        glyph={Minus}
        label="Decrease servings"
        disabled={servings <= MIN_SERVINGS}
        onPress={() => changeTo(servings - 1)}
      />
      <Text size="subheading" style={[styles.count, { minWidth: DIGIT_WIDTH * fontScale }]}>
        {servings}
      </Text>
      <IconButton
        glyph={Plus}
        label="Increase servings"
        disabled={servings >= MAX_SERVINGS}
        onPress={() => changeTo(servings + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: { ...corners.pill, borderWidth: 1, borderColor: colors.edge },
  count: { textAlign: 'center' },
}));
