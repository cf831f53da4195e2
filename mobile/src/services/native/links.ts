import * as Linking from 'expo-linking';

import type { Links } from '../device/deviceServices';

export const nativeLinks: Links = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  openAppSettings: Linking.openSettings,
  getInitialUrl: Linking.getInitialURL,
  subscribeToUrls: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
