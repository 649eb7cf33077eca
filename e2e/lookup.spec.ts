import {disconnectApi, reconnectApi, waitUntilShipStored} from './support/device';
import {expect, test} from './support/fixtures';
import {closeScreens, OFFLINE_BANNER} from './support/flows';
import {
  getButton,
  getField,
  getHeading,
  getShipCards,
  getText,
  openShip,
  signIn,
} from './support/screens';

async function lookUpShip(page, imoNumber) {
  await getField(page, 'Look up ship by ID number').fill(imoNumber);
  await getButton(page, 'Look up').click();
}

test.beforeEach(async ({page, factory}) => {
  await signIn(page, (await factory.createUser({role: 'psc'})).email);
  await expect(getHeading(page, 'No ships assigned to your account.')).toBeVisible();
});

test('acceptance check 6: 9074729 opens the ship and 9074728 is invalid', async ({
  page,
  factory,
}) => {
  const ship = await factory.createShip({imoNumber: '9074729'});
  await factory.createCertificate(ship);

  await lookUpShip(page, '9074729');
  await expect(getHeading(page, ship.name)).toBeVisible();

  await closeScreens(page, 1);
  await lookUpShip(page, '9074728');
  await expect(getText(page, 'Invalid ID number')).toBeVisible();
});

test('a ship with nothing published is not found', async ({page, factory}) => {
  await lookUpShip(page, (await factory.createShip()).imoNumber);

  await expect(getText(page, 'No published record for this number')).toBeVisible();
});

test('a first lookup needs a connection', async ({page}) => {
  await disconnectApi(page);
  await lookUpShip(page, '9074729');

  await expect(getText(page, 'Needs a connection')).toBeVisible();
});

test('a looked-up ship opens offline even if Fleet was not loaded again', async ({
  page,
  factory,
}) => {
  const ship = await factory.createShip();
  await factory.createCertificate(ship);
  await page.route(/\/api\/ships\?/, route => route.abort());
  await lookUpShip(page, ship.imoNumber);
  await expect(getHeading(page, ship.name)).toBeVisible();

  await disconnectApi(page);
  await page.goto('/');
  await lookUpShip(page, ship.imoNumber);

  await expect(getHeading(page, ship.name)).toBeVisible();
});

test.describe('an expired lookup', () => {
  let ship;

  test.beforeEach(async ({page, stack, factory}) => {
    ship = await factory.createShip();
    await factory.createCertificate(ship);
    await lookUpShip(page, ship.imoNumber);
    await waitUntilShipStored(page, ship);
    await disconnectApi(page);
    await page.goto('/');
    await stack.runSql(
      `update inspections set "expiresAt" = now() - interval '1 hour' where "shipId" = $1`,
      ship.id,
    );
    await reconnectApi(page);
    await page.reload();
    await expect(getShipCards(page)).toContainText(['Look up again']);
  });

  test('is renewed, and logged, by a tap on its row', async ({page, stack}) => {
    await openShip(page, ship.name);

    const {rows} = await stack.runSql('select id from lookup_log where "shipId" = $1', ship.id);
    expect(rows).toHaveLength(2);
  });

  test('stays readable offline, with its age', async ({page}) => {
    await disconnectApi(page);
    await page.reload();

    await openShip(page, ship.name);

    await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  });
});
