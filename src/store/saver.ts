const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export interface Saver {
  /** Notes that there is something new to write, and starts on it. */
  request(): void;
  /** Writes whatever is waiting. Resolves to whether all of it is now on disk. */
  flush(): Promise<boolean>;
}

/**
 * Runs `write` one call at a time, so that a slow write can never land on top of a later one.
 * Requests made during a write share the next one, and a write that fails is tried again.
 */
export function createSaver(write: () => Promise<void>, report: (saved: boolean) => void): Saver {
  let waiting = false;
  let queue = Promise.resolve(true);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  async function writeIfWaiting(): Promise<boolean> {
    if (!waiting) return true;
    waiting = false;
    clearTimeout(retry);
    try {
      await write();
    } catch {
      waiting = true;
      retry = setTimeout(flush, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
      report(false);
      return false;
    }
    retryMs = FIRST_RETRY_MS;
    report(true);
    return true;
  }

  function flush(): Promise<boolean> {
    queue = queue.then(writeIfWaiting);
    return queue;
  }

  return {
    flush,
    request() {
      waiting = true;
      void flush();
    },
  };
}
