import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {SessionService} from '@domain/session/sessionService';

import {buildCertificate, buildShip, getRelativeDate} from '../../dev/fakeApi/seed/builders';
import {SEED_COMPANIES, SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  advanceTime,
  expectNoText,
  expectText,
  launchApp,
  launchSignedIn,
  OFFLINE_BANNER,
  pressControl,
  relaunchApp,
  SHIP_PATH,
  waitUntilSynchronized,
} from './support/appDriver';
import {
  api,
  device,
  listRequests,
  openSession,
  setUpTestContext,
  withholdResponses,
} from './support/testContext';

setUpTestContext();

function disconnectAfterFirstPage(listName) {
  jest.spyOn(device.storage, 'setString').mockImplementation((key, value) => {
    device.entries.set(key, value);
    api.switches.isNetworkDown ||= key.endsWith(`/fleet/${listName}`);
  });
}

describe('with nothing cached', () => {
  beforeEach(() => openSession());

  test('Fleet shows a loading state, not an empty one', async () => {
    withholdResponses();
    launchApp();

    expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    await expectNoText('No ships assigned to your account.');
  });

  test.each([
    ['Fleet', '/fleet'],
    ['Due dates', '/due'],
    ['Recommendations', `${SHIP_PATH}/recommendations`],
    ['Reports', `${SHIP_PATH}/reports`],
  ])('%s says "Not downloaded" when the server is unreachable', async (_name, path) => {
    api.switches.isNetworkDown = true;
    launchApp(path);

    await expectText('Not downloaded');
  });

  test('a response of an unexpected shape shows an error, and Retry recovers', async () => {
    api.tables.ships[0].shipType = 7;
    launchApp();
    await expectText('Could not load');

    api.tables.ships[0].shipType = null;
    await pressControl('button', 'Retry');

    await expectText('Albatross');
  });

  describe('with a full disk', () => {
    beforeEach(() => {
      jest.spyOn(console, 'warn').mockImplementation();
      jest.spyOn(device.storage, 'setString').mockImplementation(() => {
        throw new Error('No space left on device');
      });
      api.switches.expireAccessTokens();
      launchApp(SHIP_PATH);
    });

    test('fetched records are shown', async () => {
      await expectText('Storvik Verft');
    });

    test('the user is told that they are not saved', async () => {
      await expectText(/^Some records could not be saved/);
    });
  });

  test('the first page of the due dates is called incomplete, not changed', async () => {
    api.tables.certificates = Array.from({length: 150}, () =>
      buildCertificate({shipId: SEED_IDS.curlew, title: 'Permit', expiryDate: getRelativeDate(90)}),
    );
    disconnectAfterFirstPage('deadlines');
    launchApp();
    await expectText('Albatross');

    await pressControl('tab', 'Due dates');

    await expectText(/^Only part of this list is downloaded/);
    await expectNoText(/^These records have changed/);
  });

  describe('a fleet of several pages', () => {
    beforeEach(() => {
      for (let index = 100; index < 250; index++) {
        const ship = buildShip({name: `Trader ${index}`, imoNumber: `9000${index}`});
        api.tables.ships.push(ship);
        api.tables.grants.push({shipId: ship.id, companyId: SEED_COMPANIES.owner.id});
      }
    });

    test('is counted and searched as a whole', async () => {
      withholdResponses(/^\/fleet\//);
      launchApp();
      await expectText('153 ships');

      fireEvent.changeText(screen.getByLabelText('Search name or ID number'), '249');

      await expectText('Trader 249');
    });

    test('says that it is incomplete when a later page fails', async () => {
      disconnectAfterFirstPage('ships');
      launchApp();

      await expectText(/^Only part of this list is downloaded/);
      await expectText('100 ships');
    });
  });
});

describe('with cached records', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await waitUntilSynchronized();
    api.requests.length = 0;
  });

  test('a slow server leaves them on screen with a spinner, until the 20 s timeout', async () => {
    withholdResponses();
    relaunchApp();
    await expectText('Albatross');
    await waitFor(() => expect(listRequests('/ships')).toHaveLength(1));
    expect(screen.getByRole('button', {name: 'Refresh'})).toBeBusy();
    await expectNoText(OFFLINE_BANNER);

    advanceTime(20_000);

    await expectText(OFFLINE_BANNER);
    await expectText('Albatross');
  });

  test('a 403 withholds them', async () => {
    api.switches.forcedStatus = 403;

    await pressControl('button', 'Refresh');

    await expectText('Account not authorised');
    await expectNoText('Albatross');
  });

  test("a section that is behind Fleet's revision says so", async () => {
    api.tables.recommendations[1].text = 'Renew the hatch seals.';
    Object.assign(api.switches, {isNetworkDown: true, pathPattern: /^\/ships\//});

    relaunchApp(`${SHIP_PATH}/recommendations`);

    await expectText('These records have changed since they were downloaded.');
  });

  test('states follow the date on return to the foreground', async () => {
    await expectText('1 day overdue');
    api.switches.isNetworkDown = true;

    jest.setSystemTime(new Date(`${getRelativeDate(3)}T12:00`));
    act(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(screen.getByText('4 days overdue')).toBeOnTheScreen();
  });

  test.each([
    ['the device reports a connection', () => act(() => device.connectivity.emit(true))],
    ['only the periodic probe notices', () => advanceTime(10_000)],
  ])('the app recovers without a restart when %s', async (_name, signalRecovery) => {
    api.switches.isNetworkDown = true;
    await pressControl('button', 'Refresh');
    await expectText(OFFLINE_BANNER);

    api.switches.isNetworkDown = false;
    api.tables.ships[0].name = 'Avocet';
    signalRecovery();

    await expectText('Avocet');
    await expectNoText(OFFLINE_BANNER);
  });
});

test('"Try again" on a disabled form checks the server at once', async () => {
  await openSession();
  api.switches.isNetworkDown = true;
  launchApp('/settings/password');
  await expectText('Needs a connection');
  const probeServer = jest.spyOn(SessionService.prototype, 'probeServer');
  api.switches.isNetworkDown = false;

  fireEvent.press(screen.getByText('Try again'));

  expect(probeServer).toHaveBeenCalledTimes(1);
  await expectNoText('Needs a connection');
});
