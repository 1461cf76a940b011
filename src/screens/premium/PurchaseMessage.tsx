import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner, type BannerProps } from '../../components/Note';
import type { PurchaseStatus } from './usePurchase';

const GOOD = { glyph: CircleCheck };
const WAITING = { glyph: Hourglass };
const PLAIN = { glyph: Info };
const TROUBLE = { glyph: TriangleAlert, ground: 'caution' } as const;

const MESSAGES: Record<PurchaseStatus, BannerProps> = {
  buying: { ...WAITING, lead: 'Waiting for the store.', text: 'Finish your purchase there.' },
  restoring: { ...WAITING, lead: 'Looking for your purchase.', text: 'This can take a moment.' },
  success: { ...GOOD, lead: 'Purchase complete.', text: 'All 14 days are yours. Thank you.' },
  restored: { ...GOOD, lead: 'Purchase restored.', text: 'All 14 days are yours again.' },
  alreadyUnlocked: {
    ...GOOD,
    lead: 'Already unlocked.',
    text: 'The whole reset is yours, with nothing more to pay.',
  },
  cancelled: { ...PLAIN, lead: 'Purchase cancelled.', text: 'You were not charged.' },
  pending: {
    ...WAITING,
    lead: 'Purchase pending.',
    text: 'The store is waiting for approval or payment. Sorrel unlocks by itself once that comes.',
  },
  failed: {
    ...TROUBLE,
    lead: 'The purchase failed.',
    text: 'Check your connection and payment method, then try again.',
  },
  timedOut: {
    ...TROUBLE,
    lead: 'The store is taking too long.',
    text: 'If you have paid, Sorrel unlocks as soon as it answers. If not, try again.',
  },
  noPrice: {
    ...TROUBLE,
    lead: 'The price is unavailable.',
    text: 'Check your connection, then try again.',
  },
  nothingToRestore: {
    ...PLAIN,
    lead: 'Nothing to restore.',
    text: 'This store account has not bought Sorrel. Check that you are signed in to the right one.',
  },
  unreachable: {
    ...TROUBLE,
    lead: 'The store could not be reached.',
    text: 'Nothing has changed. Try Restore again in a moment.',
  },
};

export function PurchaseMessage({ status }: { status: PurchaseStatus }) {
  return <Banner announced {...MESSAGES[status]} />;
}
