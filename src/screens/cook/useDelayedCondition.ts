import { useEffect, useState } from 'react';

/** Follows `condition`, but delays each change from false to true by `delayMs`. */
export function useDelayedCondition(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(condition);
  useEffect(() => {
    if (!condition) return undefined;
    const timeout = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}
