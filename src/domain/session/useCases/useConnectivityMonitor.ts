import {useEffect} from 'react';

import {runInBackground} from '@infra/backgroundTask';
import {useDevice} from '@infra/device/deviceContext';
import {reportReachability, useConnectivityStore, useIsOffline} from '@store/connectivityStore';

import {useSessionService} from '../sessionService';

const PROBE_INTERVAL_MS = 10_000;

export function useConnectivityMonitor(): void {
  const {connectivity} = useDevice();
  const sessionService = useSessionService();
  const isOffline = useIsOffline();

  useEffect(() => connectivity.subscribe(reportReachability), [connectivity]);

  // A request can fail while the device still reports a connection, and then no event follows.
  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    const probeServer = () => runInBackground(sessionService.probeServer());
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    const unsubscribe = useConnectivityStore.subscribe((current, previous) => {
      if (current.probeRequestCount > previous.probeRequestCount) {
        probeServer();
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isOffline, sessionService]);
}
