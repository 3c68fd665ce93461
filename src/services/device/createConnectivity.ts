import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity.service';

/** An unknown state counts as online, so that the request is attempted. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo.fetch() returns a cached state, which is stale after the app was suspended.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    onChange(listener) {
      let wasOnline: boolean | null = null;
      // NetInfo also emits on each refresh and on each change of signal strength.
      return NetInfo.addEventListener(state => {
        const isOnline = isOnlineState(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
