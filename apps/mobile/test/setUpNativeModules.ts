import Ionicons from '@expo/vector-icons/Ionicons';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `longarc://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

// Reanimated needs a view tag to follow the scroll offset of a sortable list.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// An icon that loads its own font updates outside act().
beforeAll(() => Ionicons.loadFont());

configure({ asyncUtilTimeout: 15_000 });

// Query results arrive outside any event handler, and React expects such updates inside act().
notifyManager.setNotifyFunction((notify) => act(notify));
// Cache timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});
