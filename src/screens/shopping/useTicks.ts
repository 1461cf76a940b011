import { useEffect, useState } from 'react';

import { usePreference } from '../../hooks/usePreference';
import { showToast } from '../../services/toast';

interface Tick {
  id: string;
  name: string;
  checked: boolean;
  /** Whether a second tap would put the row back exactly as it was. */
  tapsBack: boolean;
  undo: () => void;
}

export type OnTick = (tick: Tick) => void;

const LINGER_MS = 1500;
const NONE: readonly string[] = [];

/**
 * Makes a wrong tap cost nothing. Undo is offered wherever a second tap would not do. With Hide
 * checked on, ticked rows linger until the shopper pauses, so nothing moves under a busy thumb.
 */
export function useTicks() {
  const hideChecked = usePreference('hideChecked');
  const [lingering, setLingering] = useState(NONE);

  useEffect(() => {
    if (lingering === NONE) return undefined;
    const timeout = setTimeout(() => setLingering(NONE), LINGER_MS);
    return () => clearTimeout(timeout);
  }, [lingering]);

  const onTick: OnTick = ({ id, name, checked, tapsBack, undo }) => {
    if (hideChecked) setLingering((ids) => [...ids, id]);
    if (hideChecked || !tapsBack) showToast(`${name} ${checked ? 'checked' : 'unchecked'}`, undo);
  };
  return { lingering, onTick };
}
