import {profileSchema} from '@keelmark/core';
import {waitFor} from '@testing-library/react-native';

import {useSessionStore} from '@store/sessionStore';

import {SEED_EMAILS} from '../../../dev/fakeApi/seed/seedConstants';
import {
  api,
  delayNextResponse,
  device,
  listRequests,
  openSession,
  setUpTestContext,
} from '../../test/support/testContext';
import {openCopy} from '../files/offlineCopies';
import {createFleetQuery} from '../fleet/fleetApi';
import {SessionService} from './sessionService';

let account;
let sessionService;

setUpTestContext();

beforeEach(async () => {
  ({account, sessionService} = await openSession());
});

function fetchProfile() {
  return account.api.request('GET', '/me', profileSchema);
}

describe('with an expired access token', () => {
  beforeEach(() => api.switches.expireAccessTokens());

  test('five requests at once cause one refresh and no sign-out', async () => {
    const profiles = await Promise.all(Array.from({length: 5}, fetchProfile));

    expect(profiles.map(({email}) => email)).toEqual(Array(5).fill(SEED_EMAILS.owner));
    expect(listRequests('/auth/refresh')).toHaveLength(1);
    expect(useSessionStore.getState().account).toBe(account);
  });

  test('a refresh that fails on the network keeps the session', async () => {
    Object.assign(api.switches, {isNetworkDown: true, pathPattern: /refresh/});
    await expect(fetchProfile()).rejects.toMatchObject({code: 'offline'});

    api.switches.isNetworkDown = false;

    await expect(fetchProfile()).resolves.toMatchObject({email: SEED_EMAILS.owner});
  });

  test('signing out still ends the session on the server', async () => {
    sessionService.signOut();

    await waitFor(() => expect(api.tables.tokens).toEqual([]));
  });
});

describe('after sign-out', () => {
  test('a late response is not stored', async () => {
    const response = delayNextResponse();
    void account.queryClient.prefetchQuery(createFleetQuery(account));
    await response.arrival;

    sessionService.signOut();
    await response.deliver();

    expect(device.storage.listKeys()).toEqual([]);
  });

  test('a late refresh does not restore the session', async () => {
    api.switches.expireAccessTokens();
    const response = delayNextResponse('/auth/refresh');
    const outcome = Promise.allSettled([fetchProfile()]);
    await response.arrival;

    sessionService.signOut();
    await response.deliver();
    await outcome;

    expect(device.storage.listKeys()).toEqual([]);
    expect(useSessionStore.getState().account).toBeNull();
  });

  test('a late download leaves no file', async () => {
    const [document] = api.tables.documents;
    device.transfers.downloadFile.mockImplementation(async ({targetPath}) => {
      sessionService.signOut();
      await waitFor(() => expect(api.tables.tokens).toEqual([]));
      device.fileContents.set(targetPath, document.content);
      return {status: 200};
    });

    await expect(openCopy(account, {...document, collection: 'documents'})).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(device.fileContents.size).toBe(0);
    expect(device.storage.listKeys()).toEqual([]);
  });
});

// Android mounts the app again, in the same JavaScript runtime, when it recreates the activity.
test('a late refresh from before a remount does not undo a later sign-out', async () => {
  api.switches.expireAccessTokens();
  const response = delayNextResponse('/auth/refresh');
  const outcome = Promise.allSettled([fetchProfile()]);
  await response.arrival;

  new SessionService(device, api.url).signOut();
  await response.deliver();
  await outcome;

  expect(device.storage.listKeys()).toEqual([]);
});
