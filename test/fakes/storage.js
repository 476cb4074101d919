export function createFakeStorage() {
  const storage = {
    values: new Map(),
    writes: [],
    canRead: true,
    canWrite: true,

    async getItem(key) {
      if (!storage.canRead) throw new Error(`Cannot read key "${key}"`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (!storage.canWrite) throw new Error(`Cannot write key "${key}"`);
      storage.values.set(key, value);
      storage.writes.push({ key, value });
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
  };
  return storage;
}
