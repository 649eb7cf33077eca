import {fireEvent, screen, within} from '@testing-library/react-native';

import {SEED_EMAILS, SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  expectNoText,
  expectText,
  launchSignedIn,
  OFFLINE_BANNER,
  pressControl,
  SHIP_PATH,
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
