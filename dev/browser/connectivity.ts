import type {Connectivity} from '@infra/device/device';

const REACHABLE_INTERVAL_MS = 60_000;
const UNREACHABLE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 20_000;

async function probeApi(apiUrl: string): Promise<boolean> {
  try {
    const response = await fetch(`${apiUrl}/health`, {
      method: 'HEAD',
      cache: 'no-store',
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    });
    return response.status === 204;
  } catch {
    return false;
  }
}

export function createConnectivity(apiUrl: string): Connectivity {
  return {
    subscribe(listener) {
      let wasReachable: boolean | undefined;
      let latestProbeId = 0;
      let timerId: number | undefined;

      function cancelProbe() {
        window.clearTimeout(timerId);
        latestProbeId += 1;
      }

      async function runProbe(probeId: number) {
        const isReachable = navigator.onLine && (await probeApi(apiUrl));
        if (probeId !== latestProbeId) {
          return;
        }
        const intervalMs = isReachable ? REACHABLE_INTERVAL_MS : UNREACHABLE_INTERVAL_MS;
        timerId = window.setTimeout(restartProbe, intervalMs);
        if (isReachable !== wasReachable) {
          wasReachable = isReachable;
          listener(isReachable);
        }
      }

      function restartProbe() {
        cancelProbe();
        void runProbe(latestProbeId);
      }

      window.addEventListener('online', restartProbe);
      window.addEventListener('offline', restartProbe);
      restartProbe();

      return () => {
        window.removeEventListener('online', restartProbe);
        window.removeEventListener('offline', restartProbe);
        cancelProbe();
      };
    },
  };
}
