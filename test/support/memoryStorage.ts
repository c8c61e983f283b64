/** An in-memory StorageService. `databases` exposes the raw values, by database name and key. */
export function createMemoryStorage() {
  const databases = {};

  function openDatabase(name) {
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
  }

  return { databases, openDatabase };
}
