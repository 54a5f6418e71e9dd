import NetInfo from '@react-native-community/netinfo';
import { ROUTES } from '@repfellow/contract';

import type { NetworkMonitor } from '../network';

export function netInfoMonitor(serverUrl: string): NetworkMonitor {
  // Left alone, netinfo would poll a Google address.
  NetInfo.configure({
    reachabilityUrl: serverUrl + ROUTES.health.path,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    watch: (handler) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        handler(isConnected !== false && isInternetReachable !== false)
      ),
  };
}
