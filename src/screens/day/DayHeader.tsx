import { type Segment, SegmentBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Heading, Quiet, Text } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import type { Day } from '../../domain/content';
import { completedCount, isCompleted } from '../../domain/progress';
import { useRecords } from '../../hooks/useRecords';

export function DayHeader({ day, caption }: { day: Day; caption?: string }) {
  const { days } = useCookbook();
  const progress = useRecords('progress');
  const segments = days.map(({ number }): Segment => {
    if (isCompleted(progress, number)) return 'done';
    return number === day.number ? 'current' : 'ahead';
  });

  return (
    <Stack gap="s">
      <Stack gap="xxs">
        {caption && (
          <Text size="small" tone="quiet">
            {caption}
          </Text>
        )}
        <Heading level={1}>
          {`Day ${day.number}`}
          <Quiet>{` · ${day.theme}`}</Quiet>
        </Heading>
      </Stack>
      <Row gap="s">
        <Stack fill>
          <SegmentBar label="Days completed" segments={segments} />
        </Stack>
        <Text size="small" face="bold">
          {`${completedCount(progress, days)}/${days.length}`}
        </Text>
      </Row>
    </Stack>
  );
}
