import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Section } from '../../components/Eyebrow';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { StatusText } from '../../components/StatusText';
import { space, TARGET } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import {
  covers,
  type DayRange,
  rangeOf,
  rangeText,
  sameRange,
  TRIPS,
} from '../../domain/shopping/ranges';
import { useChooseRange } from '../../hooks/useChooseRange';

const DAYS_PER_ROW = 7;
const TRIP_NAMES = ['First trip', 'Second trip', 'Third trip', 'Last trip'];

export function DaysSheet({ range, onClose }: { range: DayRange; onClose: () => void }) {
  const { days } = useCookbook();
  const { fontScale } = useLayout();
  const chooseRange = useChooseRange();
  /** The day tapped first, while the next tap can still make a range of it. */
  const [anchor, setAnchor] = useState<number>();
  const daySize = TARGET * Math.max(1, fontScale * 0.65);

  function chooseTrip(trip: DayRange) {
    setAnchor(undefined);
    chooseRange(trip);
  }

  function chooseDay(day: number) {
    setAnchor(anchor === undefined ? day : undefined);
    chooseRange(rangeOf(day, anchor));
  }

  return (
    <Sheet
      eyebrow="Shopping"
      title="Choose days"
      doneLabel={`Show ${rangeText(range)}`}
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label="Trips" gap="xs">
        {TRIPS.map((trip, index) => (
          <ChoiceRow
            key={trip.first}
            title={rangeText(trip)}
            detail={`${TRIP_NAMES[index]} · shop before Day ${trip.first}`}
            chosen={sameRange(trip, range)}
            onPress={() => chooseTrip(trip)}
          />
        ))}
      </Stack>
      <Section title="Or pick your own">
        <Row wrap gap="xxs" style={{ maxWidth: DAYS_PER_ROW * (daySize + space.xxs) }}>
          {days.map(({ number }) => (
            <Chip
              key={number}
              role="checkbox"
              label={String(number)}
              aria-label={`Day ${number}`}
              selected={covers(range, number)}
              style={[styles.day, { width: daySize, height: daySize }]}
              onPress={() => chooseDay(number)}
            />
          ))}
        </Row>
        <StatusText
          text={
            anchor === undefined
              ? 'Tap one day, or a first and a last.'
              : 'Now tap a last day, if you like.'
          }
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: 0 } });
