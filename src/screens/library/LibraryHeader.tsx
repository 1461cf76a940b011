import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Chip, ChipChoice } from '../../components/Chip';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { StatusText } from '../../components/StatusText';
import { Heading } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLayout } from '../../context/LayoutContext';
import { MEAL_TYPES } from '../../domain/contentSchema';
import { capitalize, counted } from '../../domain/words';
import type { Filters } from './useLibrary';

interface LibraryHeaderProps {
  filters: Filters;
  count: number;
  onChange: (changes: Partial<Filters>) => void;
}

const MEAL_OPTIONS = [
  { value: undefined, label: 'All' },
  ...MEAL_TYPES.map((value) => ({ value, label: capitalize(value) })),
];

export function LibraryHeader({ filters, count, onChange }: LibraryHeaderProps) {
  const { query, mealType, savedOnly } = filters;
  const { narrow, largeText } = useLayout();
  return (
    <Stack gap="s">
      <Heading level={1}>Library</Heading>
      <Columns gap="s">
        <TextField
          role="searchbox"
          label="Search dishes or ingredients"
          placeholder={narrow || largeText ? 'Search' : 'Search dishes or ingredients'}
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          before={<Icon glyph={Search} tone="quiet" />}
          after={
            query !== '' && (
              <IconButton glyph={X} label="Clear search" onPress={() => onChange({ query: '' })} />
            )
          }
          onChangeText={(text) => onChange({ query: text })}
        />
        <ChipChoice
          label="Meal"
          options={MEAL_OPTIONS}
          value={mealType}
          onChange={(value) => onChange({ mealType: value })}
        />
      </Columns>
      <Row spread wrap gap="xs">
        <StatusText text={counted(count, 'recipe')} />
        <Chip
          role="checkbox"
          label="Saved"
          leading={savedOnly ? BookmarkCheck : Bookmark}
          selected={savedOnly}
          onPress={() => onChange({ savedOnly: !savedOnly })}
        />
      </Row>
    </Stack>
  );
}
