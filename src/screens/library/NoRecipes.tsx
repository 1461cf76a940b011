import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PREMIUM_TOOL } from '../../domain/access';
import { tidy } from '../../domain/words';
import { useIsLocked } from '../../hooks/useAccess';
import { type Filters, NO_FILTERS } from './useLibrary';

interface NoRecipesProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function NoRecipes({ filters: { query, mealType, savedOnly }, onChange }: NoRecipesProps) {
  const isLocked = useIsLocked();
  const showAll = (
    <Button small kind="outline" label="Show all recipes" onPress={() => onChange(NO_FILTERS)} />
  );

  if (savedOnly && !tidy(query)) {
    return (
      <EmptyState
        glyph={Bookmark}
        title={mealType ? `No ${mealType} saved yet` : 'Nothing saved yet'}
        text="Tap the bookmark on any recipe to keep it here."
      >
        {showAll}
      </EmptyState>
    );
  }
  const lockedHint = isLocked(PREMIUM_TOOL) ? ' Locked recipes are found by title only.' : '';
  return (
    <EmptyState
      glyph={Search}
      title="No recipes match"
      text={`Try fewer words, or one ingredient such as “lentils”.${lockedHint}`}
    >
      {(mealType || savedOnly) && (
        <Button
          small
          label="Search without filters"
          onPress={() => onChange({ ...NO_FILTERS, query })}
        />
      )}
      {showAll}
    </EmptyState>
  );
}
