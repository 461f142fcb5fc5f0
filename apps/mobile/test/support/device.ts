import { Linking } from 'react-native';

// Doubles for what the phone tells the app: its connection, the link it opened, and fresh memory.
const networkListeners = new Set<(state: object) => void>();
const stores = new Set<any>();
const device = { isConnected: true, path: '/' };

export const network = {
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
  getNetworkStateAsync: async () => device,
  addNetworkStateListener(listener: (state: object) => void) {
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
};

const createURL = (path: string) => `overline://${path}`;

export const linking = {
  createURL,
  getLinkingURL: () => createURL(device.path),
  addEventListener: () => ({ remove() {} }),
};

const realZustand = jest.requireActual('zustand');

function create(initializer?: unknown) {
  if (!initializer) return create;
  const store = realZustand.create(initializer);
  stores.add(store);
  return store;
}

export const zustand = { ...realZustand, create };

export function setOnline(isConnected: boolean, { announced = true } = {}) {
  device.isConnected = isConnected;
  if (announced) networkListeners.forEach((listener) => listener(device));
}

export function setOpeningPath(path: string) {
  device.path = path;
  // Android asks React Native for the link, and iOS asks Expo.
  jest.mocked(Linking.getInitialURL).mockResolvedValue(createURL(path));
}

export function resetDevice() {
  setOnline(true);
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

/** Reads every kept store from AsyncStorage again, as a new launch does. */
export async function restoreStores() {
  for (const store of stores) await store.persist?.rehydrate();
}
