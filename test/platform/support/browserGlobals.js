/** The few browser APIs that the stand-ins in dev/ use. */
jest.mock('idb-keyval', () => {
  const valuesByKey = new Map();
  return {
    get: async key => valuesByKey.get(key),
    set: async (key, value) => valuesByKey.set(key, value),
    keys: async () => [...valuesByKey.keys()],
    delMany: async keys => keys.forEach(key => valuesByKey.delete(key)),
  };
});

const storedItems = new Map();
const windowEvents = new EventTarget();

Object.assign(global, {
  addEventListener: windowEvents.addEventListener.bind(windowEvents),
  dispatchEvent: windowEvents.dispatchEvent.bind(windowEvents),
  navigator: {onLine: true},
  localStorage: {
    getItem: key => storedItems.get(key) ?? null,
    setItem: (key, value) => storedItems.set(key, value),
    removeItem: key => storedItems.delete(key),
  },
});

beforeEach(() => storedItems.clear());
