import ShareGlyph from 'lucide-react-native/icons/share';

import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import type { Need } from '../../domain/shopping/needs';
import type { DayRange } from '../../domain/shopping/ranges';
import { shareText } from '../../domain/shopping/shareText';
import { showToast } from '../../services/toast';

export function ShareButton({ range, needs }: { range: DayRange; needs: readonly Need[] }) {
  const { preferences, checks, ownItems } = useStore();
  const { sharing } = useServices();

  function share() {
    const { servings, units } = preferences.get();
    const text = shareText({
      range,
      needs,
      servings,
      units,
      checks: checks.get(),
      ownItems: ownItems.get(),
    });
    if (text)
      sharing.shareText(text).catch(() => showToast('Sharing did not open. Please try again.'));
    else showToast('There is nothing left to buy.');
  }

  return <IconButton glyph={ShareGlyph} label="Share what is left to buy" onPress={share} />;
}
