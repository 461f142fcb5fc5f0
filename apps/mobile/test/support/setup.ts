import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import axios from 'axios';
import { setUpTests } from 'react-native-reanimated';
import { resetDevice } from './device';
import { adapter, resetServer } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-network', () => require('./device').network);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./device').linking,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
// Jest would load its build without worklets. Swiping is tested in the browser.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => require('react-native').View);
jest.mock('zustand', () => require('./device').zustand);
jest.mock('../../src/navigation/routes', () => ({
  routes: require('expo-router/internal/testing').requireContext(`${__dirname}/../../src/app`),
}));

axios.defaults.adapter = adapter;
setUpTests();
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
// FlashList sets state a frame after its first layout.
const nextFrame = requestAnimationFrame;
globalThis.requestAnimationFrame = (draw) => nextFrame((time) => act(() => void draw(time)));

afterEach(async () => {
  cleanup();
  require('../../src/services/query-client').queryClient.clear();
  resetServer();
  resetDevice();
  await AsyncStorage.clear();
});
