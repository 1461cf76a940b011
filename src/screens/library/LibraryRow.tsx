import { RecipeLink } from '../../components/RecipeLink';
import { SaveButton } from '../../components/SaveButton';
import { Row, Stack } from '../../components/Stack';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { generalName } from '../../domain/amountText';
import type { Found } from '../../domain/search';
import { capitalize, listed } from '../../domain/words';
import { themedStyles } from '../../hooks/useTheme';

/** Half the gap between the list's columns, which each row keeps on both its sides. */
export const ROW_MARGIN = space.s;

export function LibraryRow({ entry: { recipe, locked }, through }: Found) {
  const styles = useStyles();
  const { narrow } = useLayout();
  const time = `${recipe.minutes} min`;
  return (
    <Row style={styles.row}>
      <Stack fill>
        <RecipeLink
          recipe={recipe}
          locked={locked}
          detail={locked ? time : `${capitalize(recipe.mealType)} · ${time}`}
          remark={through.length > 0 ? `With ${listed(through.map(generalName))}` : undefined}
          pictureSize={narrow ? 64 : 88}
        />
      </Stack>
      {!locked && <SaveButton recipe={recipe} subject={recipe.title} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexGrow: 1,
    marginHorizontal: ROW_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
