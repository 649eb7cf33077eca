/** Runs NetInfo's own JavaScript over a double of its Android native module. */
import type {Connectivity} from '@infra/device/device';

const VALIDATED = {type: 'wifi', isConnected: true, isInternetReachable: true};
const UNVALIDATED = {type: 'wifi', isConnected: true, isInternetReachable: false};
const DISCONNECTED = {type: 'none', isConnected: false, isInternetReachable: false};

const fetchMock = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  fetchMock.mockReset().mockResolvedValue({status: 204});
  globalThis.fetch = fetchMock;
});
afterEach(() => jest.clearAllTimers());

async function startConnectivity() {
  const {DeviceEventEmitter, NativeModules} = require('react-native');
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(VALIDATED);
  const connectivity: Connectivity =
    require('./connectivity').createConnectivity('https://api.example');
  const reports: boolean[] = [];
  connectivity.subscribe(isReachable => reports.push(isReachable));
  await jest.advanceTimersByTimeAsync(0);

  async function emitSystemState(state: object) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    await jest.advanceTimersByTimeAsync(0);
  }
  return {connectivity, reports, emitSystemState};
}

it('probes only the API', async () => {
  await startConnectivity();
  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://api.example/health']),
  );
});

it('reports nothing until the probe answers', async () => {
  fetchMock.mockReturnValue(new Promise(() => undefined));
  expect((await startConnectivity()).reports).toEqual([]);
});

it('reports a captive portal as unreachable', async () => {
  fetchMock.mockResolvedValue({status: 200});
  expect((await startConnectivity()).reports).toEqual([false]);
});

it('reports each change once', async () => {
  const {reports, emitSystemState} = await startConnectivity();
  await emitSystemState(DISCONNECTED);
  await emitSystemState(VALIDATED);
  await emitSystemState(VALIDATED);
  expect(reports).toEqual([true, false, true]);
});

it('settles on the probe result when the system finds no internet', async () => {
  const {reports, emitSystemState} = await startConnectivity();
  await emitSystemState(UNVALIDATED);
  expect(reports.at(-1)).toBe(true);
});

it('reports the known state to a late subscriber', async () => {
  const listener = jest.fn();
  (await startConnectivity()).connectivity.subscribe(listener);
  expect(listener.mock.calls).toEqual([[true]]);
});
