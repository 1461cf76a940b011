import type { StorageService } from '../../src/services/storage';

export interface MemoryStorage extends StorageService {
  /** What a restart would find. */
  readonly disk: Map<string, string>;
  /** Runs before each call takes effect. Make it wait for a slow disk, or throw for a failing one. */
  before: (call: 'read' | 'write' | 'remove', key: string) => unknown;
}

export function createMemoryStorage(contents: Iterable<[string, string]> = []): MemoryStorage {
  const storage: MemoryStorage = {
    disk: new Map(contents),
    before: () => undefined,
    async read(key) {
      await storage.before('read', key);
      return storage.disk.get(key) ?? null;
    },
    async write(key, text) {
      await storage.before('write', key);
      storage.disk.set(key, text);
    },
    async remove(key) {
      await storage.before('remove', key);
      storage.disk.delete(key);
    },
  };
  return storage;
}
