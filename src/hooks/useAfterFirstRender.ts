import { useEffect, useState } from 'react';

/**
 * Returns false in a component's first render, and true from the next frame. A screen uses it to
 * show its top content without waiting for the content below. It avoids `useDeferredValue`, whose
 * render is restarted by every other update, including each tab preload.
 */
export function useAfterFirstRender(): boolean {
  const [isAfterFirstRender, setIsAfterFirstRender] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstRender(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstRender;
}
