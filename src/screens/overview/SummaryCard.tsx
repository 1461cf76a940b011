import { View } from 'react-native';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { corners, space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { dateText } from '../../domain/calendar';
import { dateOfDay } from '../../domain/currentDay';
import { completedCount, cookedCount } from '../../domain/progress';
import { counted } from '../../domain/words';
import { useToday } from '../../hooks/useClock';
import { usePreference } from '../../hooks/usePreference';
import { useRecords } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useTheme';
import { ProgressRing } from './ProgressRing';

function headline(done: number, total: number, cooked: number): string {
  if (done === total) return 'Every day done';
  if (done > 0) return `${counted(done, 'day')} done`;
  return cooked > 0 ? 'Under way' : 'Ready when you are';
}

export function SummaryCard() {
  const styles = useStyles();
  const { cramped } = useLayout();
  const { days, recipes } = useCookbook();
  const progress = useRecords('progress');
  const startDate = usePreference('startDate');
  const today = useToday();
  const done = completedCount(progress, days);
  const cooked = cookedCount(progress, days);
  const lastDate = startDate && dateOfDay(days.length, startDate);
  const finish = lastDate && lastDate >= today && done < days.length && dateText(lastDate);

  return (
    <View style={[styles.card, !cramped && styles.beside]}>
      <ProgressRing done={done} total={days.length} />
      <Stack fill={!cramped} gap="xxs">
        <Text size="subheading">{headline(done, days.length, cooked)}</Text>
        <Text size="small" tone="quiet">
          {`${cooked} of ${recipes.size} meals cooked.`}
          {finish && ` You finish on ${finish}.`}
        </Text>
      </Stack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...corners.plain,
    gap: space.m,
    padding: space.m,
    alignItems: 'flex-start',
    backgroundColor: colors.card,
  },
  beside: { flexDirection: 'row', alignItems: 'center' },
}));
