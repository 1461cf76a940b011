import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { space } from '../../constants/layout';
import { PREMIUM_TOOL } from '../../domain/access';
import type { Need } from '../../domain/shopping/needs';
import { type DayRange, rangeText, sameRange, tripOf } from '../../domain/shopping/ranges';
import { useGate, useIsLocked } from '../../hooks/useAccess';
import { useChooseRange, useIsRangeOpen } from '../../hooks/useChooseRange';
import { ShareButton } from './ShareButton';

interface ShoppingHeaderProps {
  range: DayRange;
  home: DayRange;
  needs: readonly Need[];
  onAddItem: () => void;
  onChooseDays: () => void;
}

export function ShoppingHeader({
  range,
  home,
  needs,
  onAddItem,
  onChooseDays,
}: ShoppingHeaderProps) {
  const gate = useGate();
  const isOpen = useIsRangeOpen();
  const chooseRange = useChooseRange();
  const daysLocked = useIsLocked()(PREMIUM_TOOL);
  const shortcuts = [home, tripOf(home.first)];
  const custom = !shortcuts.some((shortcut) => sameRange(shortcut, range));
  const spokenState = daysLocked ? ', locked' : custom ? `, ${rangeText(range)}` : '';

  return (
    <Stack gap="xs" style={styles.header}>
      <Row spread wrap>
        <Heading level={1}>Shopping</Heading>
        <Row>
          <IconButton glyph={Plus} label="Add your own item" onPress={onAddItem} />
          <ShareButton range={range} needs={needs} />
        </Row>
      </Row>
      <Row wrap gap="xs">
        {shortcuts.map((shortcut) => (
          <Chip
            key={rangeText(shortcut)}
            role="radio"
            label={rangeText(shortcut)}
            aria-label={isOpen(shortcut) ? undefined : `${rangeText(shortcut)}, locked`}
            trailing={isOpen(shortcut) ? undefined : Lock}
            selected={sameRange(shortcut, range)}
            onPress={() => chooseRange(shortcut)}
          />
        ))}
        <Chip
          label={custom ? rangeText(range) : 'Choose days'}
          aria-label={`Choose days${spokenState}`}
          trailing={daysLocked ? Lock : ChevronDown}
          selected={custom}
          onPress={() => gate(PREMIUM_TOOL, onChooseDays)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.s } });
