/** An in-memory AsyncStorage. `items` is the live object of stored strings, by key. */
export function createFakeKeyValueStorage(initialItems = {}) {
  const items = { ...initialItems };
  return {
    items,
    getItem: jest.fn(async (key) => items[key] ?? null),
    setItem: jest.fn(async (key, text) => {
      items[key] = text;
    }),
  };
}
