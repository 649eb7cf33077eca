import {useEffect} from 'react';

import {runInBackground} from '@infra/backgroundTask';
import {useDevice} from '@infra/device/deviceContext';
import {reportReachability, useIsOffline} from '@store/connectivityStore';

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
    const timer = setInterval(
      () => runInBackground(sessionService.probeServer()),
      PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOffline, sessionService]);
}
