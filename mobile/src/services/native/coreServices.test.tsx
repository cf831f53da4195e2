import { afterEach, describe, expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { getApiUrl } from './apiUrl';
import { createNativeConnectivity } from './connectivity';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeTokenStorage } from './tokenStorage';
import { LIGHT_THEME } from '../../styles/theme';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../components/dialogs/ModalPortal', () => ({
  ModalPortal: ({ children }) => children,
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

describe('getApiUrl', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    delete Constants.expoConfig.hostUri;
  });

  it('uses the host of the bundler in a development build', () => {
    Constants.expoConfig.hostUri = 'laptop.local:8081';

    expect(getApiUrl()).toBe('http://laptop.local:3000');
  });

  it('refuses a cleartext URL in a release build', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://gable.example';

    expect(getApiUrl).toThrow('must be an https:// URL');
  });
});

describe('connectivity', () => {
  it('probes our own server', () => {
    createNativeConnectivity('https://gable.example');

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://gable.example/health',
        useNativeReachability: false,
      }),
    );
  });

  it.each([
    ['reports each change once', [false, false, true], [[false], [true]]],
    ['treats null as online', [null, false, null], [[false], [true]]],
  ])('%s', (_title, connectionStates, expectedCalls) => {
    const listener = jest.fn();
    createNativeConnectivity('https://gable.example').subscribeToChanges(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    for (const isConnected of connectionStates) {
      emitState({ isConnected, isInternetReachable: null });
    }

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('token storage', () => {
  it('stores the token so that a locked iPhone can read it', async () => {
    await nativeTokenStorage.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      'token',
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
  });
});

describe('NativeDatePicker', () => {
  async function chooseInstant(instant) {
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, instant);
    }
    await fireEventAsync(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, instant);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  }

  it('confirms the local day of the chosen instant', async () => {
    const onConfirm = jest.fn();
    await renderAsync(
      <PaperProvider theme={LIGHT_THEME}>
        <NativeDatePicker
          title="Due date"
          initialDate="2025-03-01"
          onConfirm={onConfirm}
          onDismiss={() => {}}
        />
      </PaperProvider>,
    );

    await chooseInstant(new Date(2025, 2, 10, 23, 59));

    expect(onConfirm).toHaveBeenCalledWith('2025-03-10');
  });
});
