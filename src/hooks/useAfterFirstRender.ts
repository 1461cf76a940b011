import { useDeferredValue } from 'react';

/**
 * Returns false in a component's first render, then true in a low-priority render. A screen uses it
 * to show its top content without waiting for the content below.
 */
export function useAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}
