import {create} from 'zustand';

/** Until the device or a request says otherwise, the server is assumed reachable. */
export const useConnectivityStore = create(() => ({isOffline: false, probeRequestCount: 0}));

export function reportReachability(isReachable: boolean): void {
  useConnectivityStore.setState({isOffline: !isReachable});
}

/** Asks the connectivity monitor to check the server now. */
export function requestProbe(): void {
  useConnectivityStore.setState(state => ({probeRequestCount: state.probeRequestCount + 1}));
}

export function useIsOffline(): boolean {
  return useConnectivityStore(state => state.isOffline);
}
