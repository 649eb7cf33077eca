import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {SEED_EMAILS, SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {TEST_PASSWORD} from '../../dev/support/testLogins';
import {
  expectNoText,
  expectText,
  launchApp,
  launchSignedIn,
  pressControl,
  SHIP_PATH,
  waitUntilSynchronized,
} from './support/appDriver';
import {api, device, setUpTestContext} from './support/testContext';

const CERTIFICATE_PATH = `${SHIP_PATH}/certificates/${SEED_IDS.classCertificate}`;

setUpTestContext();

async function submitSignIn(email = SEED_EMAILS.owner) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(await screen.findByLabelText('Password'), TEST_PASSWORD);
  await pressControl('button', 'Sign in');
}

describe("a ship's screens", () => {
  test.each([
    ['', 'Storvik Verft'],
    ['/status', /^As of last survey: .*, Rotterdam$/],
    ['/endorsement', 'Certificate endorsed: Certificate of Class'],
    ['/attachments/new', 'Camera'],
  ])('the link "%s" shows %s', async (path, text) => {
    await launchSignedIn(SHIP_PATH + path);

    await expectText(text);
  });

  test.each([
    ['/certificates', 'Certificate of Class', 'View copy'],
    ['/schedule', 'Bottom survey', 'Last done'],
    ['/schedule', 'Continuous machinery survey: 2 items', 'Main engine turbocharger'],
    ['/recommendations', 'Renew the wasted air pipe heads.', 'Date imposed'],
    ['/history', 'Bottom survey in dry dock', 'SIN-032'],
    ['/checklists', 'Hull checklist', 'See R-02.'],
    ['/reports', 'Annual survey report', /<strong>satisfactory<\/strong>/],
    ['/reports', 'Bottom survey report', /Keelmark sample document/],
    ['/attachments', 'Docking plan', /Keelmark sample document/],
  ])('on %s, the row "%s" opens its record', async (path, rowText, detailText) => {
    await launchSignedIn(SHIP_PATH + path);

    fireEvent.press(await screen.findByText(rowText));

    await expectText(detailText);
  });

  test.each([
    ['', 'No class recorded'],
    ['/status', 'No survey recorded'],
    ['/certificates', 'No certificates recorded'],
    ['/schedule', 'No due dates'],
    ['/recommendations', 'No recommendations or memoranda'],
    ['/endorsement', 'No survey recorded'],
    ['/history', 'No survey recorded'],
    ['/checklists', 'No checklists'],
    ['/reports', 'No reports'],
    ['/attachments', 'No attachments yet.'],
  ])('with no records, the link "%s" shows "%s"', async (path, text) => {
    await launchSignedIn(`/ships/${SEED_IDS.curlew}${path}`);

    await expectText(text);
  });

  test('"Open only" hides cleared recommendations', async () => {
    await launchSignedIn(`${SHIP_PATH}/recommendations`);
    await expectText(/windlass/);

    await pressControl('radio', 'Open only');

    await expectNoText(/windlass/);
    await expectText(/air pipe heads/);
  });
});

describe('the fleet screens', () => {
  test.each([
    ['manager', '/fleet', '1 ship'],
    ['flag', '/fleet', 'Class suspended'],
    ['psc', '/fleet', 'Look up ship by ID number'],
    ['staff', '/fleet', '4 ships'],
    ['noGrants', '/fleet', 'No ships assigned to your account.'],
    ['noRole', '/fleet', 'Account not authorised'],
    ['owner', '/due', 'Safety Radio Certificate'],
    ['owner', '/recommendations', /sheer strake/],
    ['owner', '/settings', 'Keelmark 1.0.0 (1)'],
    ['flag', '/due', '2 ships'],
  ])('as %s, the link %s shows "%s"', async (user, path, text) => {
    await launchSignedIn(path, SEED_EMAILS[user]);

    await expectText(text);
  });

  test('the filter sheet narrows the due dates to one ship', async () => {
    await launchSignedIn('/due');
    await expectText('Intermediate survey');

    await pressControl('button', 'Filter');
    await pressControl('checkbox', 'Bittern');
    await pressControl('button', 'Show 1 item');

    await expectNoText('Intermediate survey');
    await expectText('Safety Radio Certificate');
  });
});

test("VoiceOver is told a field's error", async () => {
  launchApp('/sign-in');

  await submitSignIn('');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'E-mail · Required',
      {queue: true},
    ),
  );
});

describe('the target screen', () => {
  test('a link that launched the app opens after sign-in', async () => {
    launchApp(CERTIFICATE_PATH);

    await submitSignIn();

    await expectText('View copy');
  });

  test('a notification tapped while signed out opens after sign-in', async () => {
    launchApp('/sign-in');
    await expectText('Forgot password?');

    act(() => device.notifications.emitTap(CERTIFICATE_PATH));
    await submitSignIn();

    await expectText('View copy');
  });

  describe('of an expired session', () => {
    beforeEach(async () => {
      await launchSignedIn(CERTIFICATE_PATH);
      await waitUntilSynchronized();
      api.tables.tokens = [];
      await pressControl('button', 'Refresh');
      await expectText(/^Your session has ended/);
    });

    test('opens again for the same account', async () => {
      await submitSignIn();

      await expectText('View copy');
    });

    test('does not open for another account', async () => {
      await submitSignIn(SEED_EMAILS.noGrants);

      await expectText('No ships assigned to your account.');
    });
  });
});
