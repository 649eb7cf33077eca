import {create} from 'zustand';

/** Until the device or a request says otherwise, the server is assumed reachable. */
export const useConnectivityStore = create(() => ({isOffline: false}));

export function reportReachability(isReachable: boolean): void {
  useConnectivityStore.setState({isOffline: !isReachable});
}

export function useIsOffline(): boolean {
  return useConnectivityStore(state => state.isOffline);
}
