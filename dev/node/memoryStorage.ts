import type { StorageService } from '../../src/services/storageService';

interface MemoryStorage extends StorageService {
  /** The raw values, by database name and key. */
  databases: Record<string, Map<string, string>>;
}

export function createMemoryStorage(): MemoryStorage {
  const databases: MemoryStorage['databases'] = {};
  return {
    databases,
    openDatabase(name) {
      const values = (databases[name] ??= new Map());
      return {
        getAllKeys: async () => [...values.keys()],
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        setMany: async entries =>
          Object.entries(entries).forEach(([key, value]) =>
            values.set(key, value),
          ),
        removeMany: async keys => keys.forEach(key => values.delete(key)),
        clear: async () => values.clear(),
      };
    },
  };
}
