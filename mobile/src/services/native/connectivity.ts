import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../device/deviceServices';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo probes a Google host. `configure` drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    subscribeToChanges: (listener) => {
      let wasOnline = true;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means unknown.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
  };
}
