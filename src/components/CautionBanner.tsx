import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Cautions } from '../domain/cautions';
import { Banner } from './Note';

export function CautionBanner({ cautions }: { cautions: Cautions }) {
  const { contains, notes } = cautions;
  return <Banner glyph={TriangleAlert} ground="caution" lead={contains} text={notes.join(' ')} />;
}
