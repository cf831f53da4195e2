import { afterAll, afterEach, jest } from '@jest/globals';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import 'react-native-gesture-handler/jestSetup';

import { installIdleCallbacks } from './idleCallbacks';
import { removeFakeApiFiles } from '../../fake-api/FakeFileStorage';

// These libraries measure or animate native views, which Jest does not have.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

installIdleCallbacks();

configure({ asyncUtilTimeout: 15_000 });

afterAll(removeFakeApiFiles);

// This precedes the library's own cleanup, which first yields to the event loop. A timer that fired
// there, such as the tab bar's, would update the app outside `act`.
afterEach(cleanupAsync);

afterEach(() => {
  jest.useRealTimers();
});
