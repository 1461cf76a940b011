import { PREMIUM_TOOL } from '../domain/access';
import type { SwapChoice } from '../domain/records';
import { useIsLocked } from './useAccess';
import { useRecords } from './useRecords';

const NONE: readonly SwapChoice[] = [];

/** The swaps in force. They stay stored, but rest, while Premium is locked. */
export function useSwaps(): readonly SwapChoice[] {
  const swaps = useRecords('swaps');
  const isLocked = useIsLocked();
  return isLocked(PREMIUM_TOOL) ? NONE : swaps;
}
