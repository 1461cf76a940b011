import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Banner } from '../../components/Note';
import type { Need } from '../../domain/shopping/needs';
import { useCheckedCount } from '../../hooks/useNeeds';

/** The completion banner. It renders in the list footer so that mounting it shifts no row. */
export function AllChecked({ needs, days }: { needs: readonly Need[]; days: string }) {
  if (useCheckedCount(needs) < needs.length) return null;
  return (
    <Banner
      glyph={CircleCheck}
      lead={`That is everything for ${days}.`}
      text="Enjoy the cooking."
    />
  );
}
