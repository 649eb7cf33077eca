import {act, waitFor} from '@testing-library/react-native';
import {millisecondsInHour} from 'date-fns/constants';

import {readSectionEntry} from '@domain/ship/shipApi';
import {useSessionStore} from '@store/sessionStore';

import {SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  advanceTime,
  expectNoText,
  expectText,
  launchSignedIn,
  pressControl,
  relaunchApp,
  SHIP_PATH,
  waitUntilSynchronized,
} from './support/appDriver';
import {api, delayNextResponse, setUpTestContext, withholdResponses} from './support/testContext';

const OUTDATED_NOTICE = /^These records have changed/;

setUpTestContext();

function suspendClass() {
  api.tables.classRecords.find(({shipId}) => shipId === SEED_IDS.albatross).status = 'suspended';
}

describe('after the clock is set back', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await waitUntilSynchronized();
    jest.setSystemTime(Date.now() - millisecondsInHour);
    suspendClass();
  });

  test('a Fleet load fetches the changed ship', async () => {
    const {account} = useSessionStore.getState();

    await pressControl('button', 'Refresh');

    await waitFor(() =>
      expect(readSectionEntry(account, SEED_IDS.albatross, 'status').content.body).toMatchObject({
        classRecord: {status: 'suspended'},
      }),
    );
  });

  test("a status that is behind Fleet's revision says so", async () => {
    Object.assign(api.switches, {isNetworkDown: true, pathPattern: /^\/ships\//});

    relaunchApp(SHIP_PATH);

    await expectText(OUTDATED_NOTICE);
  });
});

describe('a status that is ahead of Fleet', () => {
  beforeEach(async () => {
    await launchSignedIn(SHIP_PATH);
    await waitUntilSynchronized();
    suspendClass();
  });

  test('updates Fleet', async () => {
    await pressControl('button', 'Refresh');
    await expectText('Suspended');

    await pressControl('button', 'Back');

    await expectText('3 ships');
    await expectText('Class suspended');
  });

  test('is not called outdated', async () => {
    withholdResponses(/^\/ships$/);

    await pressControl('button', 'Refresh');

    await expectText('Suspended');
    await expectNoText(OUTDATED_NOTICE);
  });

  test('updates a list whose request was already in flight', async () => {
    withholdResponses(/^\/ships$/);
    advanceTime(60_000);
    const listResponse = delayNextResponse('/documents');
    await pressControl('tab', 'Reports');
    await listResponse.arrival;
    await expectText(OUTDATED_NOTICE);

    await act(() => listResponse.deliver());

    await expectNoText(OUTDATED_NOTICE);
  });
});
