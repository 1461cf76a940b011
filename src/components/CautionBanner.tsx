import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from './Note';
import type { Cautions } from '../domain/cautions';

export function CautionBanner({ cautions }: { cautions: Cautions }) {
  const { contains, notes } = cautions;
  return <Banner glyph={TriangleAlert} ground="caution" lead={contains} text={notes.join(' ')} />;
}
