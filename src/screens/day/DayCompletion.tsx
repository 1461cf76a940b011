import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckMark';
import { Note } from '../../components/Note';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import type { Day } from '../../domain/content';
import { cookedMeals, isCompleted } from '../../domain/progress';
import { useProgressActions } from '../../hooks/useProgressActions';
import { useRecords } from '../../hooks/useRecords';

export function DayCompletion({ day }: { day: Day }) {
  const progress = useRecords('progress');
  const following = useCookbook().days[day.number];
  const { complete, undoComplete } = useProgressActions();
  const cooked = cookedMeals(progress, day).length;

  if (isCompleted(progress, day.number)) {
    return (
      <Note ground="card">
        <Row gap="s">
          <CheckMark round checked />
          <Text face="bold">{`Day ${day.number} completed`}</Text>
        </Row>
        <Text size="small" tone="quiet">
          {`You cooked ${cooked} of 3 meals.`}
          {following && ` Next is Day ${following.number}: ${following.theme}.`}
        </Text>
        <Button small kind="outline" label="Undo complete" onPress={() => undoComplete(day)} />
      </Note>
    );
  }
  return (
    <Stack gap="xs">
      <Button label="Mark day complete" disabled={cooked === 0} onPress={() => complete(day)} />
      {cooked === 0 && (
        <Text size="small" tone="quiet">
          Mark at least one meal cooked to complete the day.
        </Text>
      )}
    </Stack>
  );
}
