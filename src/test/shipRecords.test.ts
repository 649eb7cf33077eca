import {fireEvent, screen, within} from '@testing-library/react-native';

import {buildPeriodicalSurvey, getRelativeDate} from '../../dev/fakeApi/seed/builders';
import {SEED_EMAILS, SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  expectNoText,
  expectText,
  launchSignedIn,
  OFFLINE_BANNER,
  pressControl,
  relaunchApp,
  SHIP_PATH,
  waitUntilSynchronized,
} from './support/appDriver';
import {api, setUpTestContext} from './support/testContext';

const CERTIFICATE_PATH = `${SHIP_PATH}/certificates/${SEED_IDS.classCertificate}`;

setUpTestContext();

describe("a ship's overview", () => {
  test('has the general data in its header', async () => {
    await launchSignedIn(SHIP_PATH);

    const header = await screen.findByTestId('hero-card');

    expect(within(header).getByText('Storvik Verft')).toBeOnTheScreen();
  });

  test('names what its tiles count', async () => {
    await launchSignedIn(SHIP_PATH);

    await expectText(/^\d+ periodical$/);
    await expectText('2 past surveys');
  });

  test('leads to the item that is due first', async () => {
    await launchSignedIn(`/ships/${SEED_IDS.bittern}`);

    fireEvent.press(await screen.findByText(/^First due .* 1 day overdue$/));

    expect(
      await screen.findByRole('heading', {name: 'Safety Radio Certificate'}),
    ).toBeOnTheScreen();
  });

  test('leads from an alert to the survey status', async () => {
    await launchSignedIn(`/ships/${SEED_IDS.dunlin}`, SEED_EMAILS.flag);

    await pressControl('button', 'View');

    await expectText('Status report (PDF)');
  });
});

describe("with Fleet loaded and a ship's status unreachable", () => {
  function disconnectShipRoutes() {
    Object.assign(api.switches, {isNetworkDown: true, pathPattern: /^\/ships\//});
  }

  test('the screen names the ship', async () => {
    disconnectShipRoutes();

    await launchSignedIn(SHIP_PATH);

    await expectText('Not downloaded');
    await expectText('Albatross');
  });

  test('an outdated status shows the alert that Fleet reports', async () => {
    await launchSignedIn();
    await waitUntilSynchronized();
    api.tables.classRecords.find(({shipId}) => shipId === SEED_IDS.albatross).status = 'suspended';
    disconnectShipRoutes();

    relaunchApp(SHIP_PATH);

    await expectText('Ship alert: Class suspended');
  });
});

test('a continuous survey with no date of its own is overdue when an item is', async () => {
  const [item] = api.tables.continuousItems;
  item.dueDate = getRelativeDate(-3);

  await launchSignedIn(`${SHIP_PATH}/surveys/${item.surveyId}`);

  expect(await screen.findByTestId('hero-card')).toHaveTextContent(/3 days overdue/);
});

describe('an annual survey with no due date', () => {
  test.each([
    ['2029-06-01', 'Done until renewal'],
    ['2028-06-01', 'No due date'],
  ])('last done on %s, before an expiry of 2030-06-15, reads "%s"', async (lastDate, label) => {
    const certificateId = SEED_IDS.classCertificate;
    api.tables.certificates.find(({id}) => id === certificateId).expiryDate = '2030-06-15';
    const survey = buildPeriodicalSurvey({
      shipId: SEED_IDS.albatross,
      name: 'Class annual survey',
      cycleKind: 'annual',
      certificateId,
      lastDate,
    });
    api.tables.periodicalSurveys.push(survey);

    await launchSignedIn(`${SHIP_PATH}/surveys/${survey.id}`);

    await expectText(label);
  });
});

describe('a certificate', () => {
  async function disconnectApi() {
    api.switches.isNetworkDown = true;
    await pressControl('button', 'Refresh');
    await expectText(OFFLINE_BANNER);
  }

  test('has no days left while it is suspended', async () => {
    api.tables.certificates.find(({id}) => id === SEED_IDS.classCertificate).status = 'suspended';
    await launchSignedIn(CERTIFICATE_PATH);

    expect(await screen.findByTestId('hero-card')).not.toHaveTextContent(/days left/);
  });

  test('is named on Survey status while it is suspended', async () => {
    api.tables.certificates.find(({id}) => id === SEED_IDS.classCertificate).status = 'suspended';
    await launchSignedIn(`${SHIP_PATH}/status`);

    fireEvent.press(await screen.findByText('Suspended. This certificate is not in force.'));

    expect(await screen.findByRole('heading', {name: 'Certificate of Class'})).toBeOnTheScreen();
  });

  test('says offline that a copy that was never opened is missing', async () => {
    await launchSignedIn(CERTIFICATE_PATH);
    await expectText('View copy');

    await disconnectApi();

    await expectText('File not on this device');
  });

  test('does not say offline that a viewed copy is missing', async () => {
    await launchSignedIn(CERTIFICATE_PATH);
    await pressControl('button', 'View copy');
    await expectText(/Keelmark sample document/);
    await pressControl('button', 'Back');

    await disconnectApi();

    await expectNoText('File not on this device');
  });
});
