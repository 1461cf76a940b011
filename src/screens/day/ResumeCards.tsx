import { useNavigation } from '@react-navigation/native';

import { Thumbnail } from '../../components/DishPicture';
import { stepReached } from '../../domain/cooking';
import { useDishesUnderWay } from '../../hooks/useCooking';
import { LinkCard } from './LinkCard';

export function ResumeCards() {
  const navigation = useNavigation();
  return useDishesUnderWay().map(({ recipe, cooking }) => (
    <LinkCard
      key={recipe.id}
      ground="note"
      mark={<Thumbnail recipe={recipe} size={44} />}
      title={`Resume at step ${stepReached(cooking, recipe)}`}
      detail={recipe.title}
      onPress={() => navigation.navigate('Cook', { id: recipe.id })}
    />
  ));
}
