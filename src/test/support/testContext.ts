import {setImmediate} from 'node:timers/promises';
import {format} from 'node:util';
import {cleanup, configure} from '@testing-library/react-native';
import axios from 'axios';

import {SessionService} from '@domain/session/sessionService';
import {reportReachability} from '@store/connectivityStore';
import {useSessionStore} from '@store/sessionStore';
import {useStorageStore} from '@store/storageStore';
import {dismissToast} from '@store/toastStore';

import {SEED_EMAILS} from '../../../dev/fakeApi/seed/seedConstants';
import {startFakeApi, type FakeApi} from '../../../dev/fakeApi/startFakeApi';
import {TEST_PASSWORD} from '../../../dev/support/testLogins';
import {createMemoryDevice} from './memoryDevice';

const ONE_HOUR_MS = 3_600_000;

export let api: FakeApi;
export let device: ReturnType<typeof createMemoryDevice>;

/**
 * Gives each test of the calling file a fake API, an empty device, and a clock that follows real
 * time and can jump ahead. A test fails if it logs an error.
 */
export function setUpTestContext() {
  // Requests use real sockets, so `waitFor` must not advance the fake clock.
  process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
  configure({asyncUtilTimeout: 15_000});
  axios.defaults.proxy = false;
  let loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => loggedErrors.push(format(...parts)));

  beforeEach(async () => {
    jest.useFakeTimers({
      advanceTimers: 5,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    });
    loggedErrors = [];
    reportReachability(true);
    useStorageStore.setState({hasWriteFailed: false});
    dismissToast();
    api = await startFakeApi();
    device = createMemoryDevice();
  });

  afterEach(async () => {
    cleanup();
    useSessionStore.getState().account?.close();
    await api.stop();
    jest.useRealTimers();
    // Background requests can complete between a test's steps, outside any `act` scope.
    expect(loggedErrors.filter(message => !message.includes('not wrapped in act'))).toEqual([]);
  });
}

/** Stores a session on the device, as a sign-in in an earlier run of the app would have. */
export async function openSession(email = SEED_EMAILS.owner) {
  const sessionService = new SessionService(device, api.url);
  await sessionService.signIn({email, password: TEST_PASSWORD});
  return {sessionService, account: useSessionStore.getState().account};
}

export function findOwner() {
  return api.tables.users.find(({email}) => email === SEED_EMAILS.owner);
}

export function listRequests(path) {
  return api.requests.filter(request => request.path === path);
}

/** Leaves the requests that arrive from now on unanswered. */
export function withholdResponses(pathPattern = null) {
  Object.assign(api.switches, {delayMs: ONE_HOUR_MS, pathPattern});
}

/** Holds back the next response from a URL that contains `path`, until `deliver` is called. */
export function delayNextResponse(path = '') {
  let releaseResponse;
  const arrival = new Promise(reportArrival => {
    const interceptorId = axios.interceptors.response.use(async response => {
      if (response.config.url.includes(path)) {
        axios.interceptors.response.eject(interceptorId);
        await new Promise(resolve => {
          releaseResponse = resolve;
          reportArrival();
        });
      }
      return response;
    });
  });
  return {
    arrival,
    /** Resolves once the app has handled the response. */
    deliver() {
      releaseResponse();
      return setImmediate();
    },
  };
}
