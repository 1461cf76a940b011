import { Columns } from '../../components/Columns';
import { Stack } from '../../components/Stack';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { type Day, mealsOf } from '../../domain/content';
import { cookedMeals, isCompleted } from '../../domain/progress';
import { useIsLocked } from '../../hooks/useAccess';
import { useAfterFirstRender } from '../../hooks/useAfterFirstRender';
import { useRecords } from '../../hooks/useRecords';
import { DayCompletion } from './DayCompletion';
import { LockedDay } from './LockedDay';
import { MealCard } from './MealCard';
import { PrepNotes } from './PrepNotes';
import { ShoppingCard } from './ShoppingCard';

/** A day's meals, shopping and notes: the body of Today and of every Day. */
export function DayPlan({ day }: { day: Day }) {
  const cookbook = useCookbook();
  const progress = useRecords('progress');
  const isLocked = useIsLocked();
  const { roomy } = useLayout();
  const isAfterFirstRender = useAfterFirstRender();
  if (isLocked(day)) return <LockedDay day={day} />;

  const meals = mealsOf(cookbook, day);
  const cooked = cookedMeals(progress, day);
  const upNext = !isCompleted(progress, day.number) && meals.find(({ id }) => !cooked.includes(id));
  const shopping = <ShoppingCard day={day} />;
  const notes = <PrepNotes notes={day.prepNotes} />;

  return (
    <>
      <Columns gap={roomy ? 's' : 'xs'}>
        {meals.map((recipe) => (
          <MealCard
            key={recipe.id}
            recipe={recipe}
            cooked={cooked.includes(recipe.id)}
            upNext={recipe === upNext}
          />
        ))}
      </Columns>
      {isAfterFirstRender && (
        <Columns gap="m">
          {roomy ? notes : shopping}
          <Stack gap="m">
            {roomy ? shopping : notes}
            <DayCompletion day={day} />
          </Stack>
        </Columns>
      )}
    </>
  );
}
