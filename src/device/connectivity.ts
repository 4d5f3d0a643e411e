import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

import { logError } from '~/lib/diagnostics/logError';
import type { ConnectivityService } from '~/services/network';

export const connectivityService: ConnectivityService = {
  watchOnline(onChange) {
    let isInitialStateNeeded = true;

    // Android's isInternetReachable is false wherever Google's probe is blocked, so it is not used.
    const reportState = ({ isConnected }: NetworkState) => {
      isInitialStateNeeded = false;
      onChange(isConnected !== false);
    };

    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(
      state => {
        if (isInitialStateNeeded) reportState(state);
      },
      error => logError('getNetworkState', error),
    );

    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
