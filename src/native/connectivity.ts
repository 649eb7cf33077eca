import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';

import type {Connectivity} from '@infra/device/device';

const PROBE_TIMEOUT_MS = 20_000;

/** Call once: `NetInfo.configure` removes existing listeners. */
export function createConnectivity(apiUrl: string): Connectivity {
  const reachability = createStore<boolean | null>(() => null);

  // On Android, NetInfo events carry the system's internet check even with
  // `useNativeReachability: false`, and an unchanged probe result never corrects it. Only the
  // probe's response may therefore report the API as reachable.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
    reachabilityTest: response => {
      const isReachable = response.status === 204;
      reachability.setState(isReachable);
      return Promise.resolve(isReachable);
    },
  });
  NetInfo.addEventListener(({isInternetReachable}) => {
    if (isInternetReachable === false) {
      reachability.setState(false);
    }
  });

  return {
    subscribe(listener) {
      function reportIfKnown(isReachable: boolean | null) {
        if (isReachable !== null) {
          listener(isReachable);
        }
      }
      reportIfKnown(reachability.getState());
      return reachability.subscribe(reportIfKnown);
    },
  };
}
