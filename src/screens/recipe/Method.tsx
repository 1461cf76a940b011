import TimerGlyph from 'lucide-react-native/icons/timer';

import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { StepText } from '../../components/StepText';
import { Heading, Text } from '../../components/Text';
import { corners, space } from '../../constants/layout';
import { methodOf, type ResolvedRecipe, type ResolvedStep } from '../../domain/resolveRecipe';
import { durationText } from '../../domain/timers';
import { usePreference } from '../../hooks/usePreference';
import { themedStyles } from '../../hooks/useTheme';

function MethodStep({ step }: { step: ResolvedStep }) {
  const styles = useStyles();
  const seconds = step.timer?.seconds;
  return (
    <Stack accessible gap="xs" style={styles.card}>
      <Row spread wrap gap="xs">
        <Text size="caption" face="bold" tone="quiet">
          {`Step ${step.order}`}
        </Text>
        {seconds !== undefined && (
          <Row gap="xxs">
            <Icon glyph={TimerGlyph} size={14} tone="quiet" />
            <Text size="caption" tone="quiet">
              {durationText(seconds)}
            </Text>
          </Row>
        )}
      </Row>
      <StepText step={step} />
    </Stack>
  );
}

export function Method({ dish }: { dish: ResolvedRecipe }) {
  const steps = methodOf(dish, usePreference('units'));
  return (
    <Stack gap="s">
      <Heading>Method</Heading>
      {steps.map((step) => (
        <MethodStep key={step.order} step={step} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...corners.step, padding: space.m, backgroundColor: colors.card },
}));
