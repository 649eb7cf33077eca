import {extractCode} from '../dev/support/mailCatcher';
import {
  API_PATTERN,
  disconnectApi,
  listDeviceFiles,
  listNotifications,
  readStorageText,
  reconnectApi,
  waitUntilShipStored,
} from './support/device';
import {expect, test} from './support/fixtures';
import {enableReminders, OFFLINE_BANNER, saveCertificateCopy} from './support/flows';
import {generateEmail} from './support/recordFactory';
import {
  getButton,
  getField,
  getHeading,
  getRecordCards,
  getShipCards,
  getText,
  openShip,
  openTab,
  signIn,
  signOut,
  submitSignIn,
} from './support/screens';

const NEW_PASSWORD = 'a new long password';

test.describe('signing in', () => {
  test('a wrong password is refused with a message', async ({page, factory}) => {
    await page.goto('/');
    await getField(page, 'E-mail').fill((await factory.createOwner()).email);
    await getField(page, 'Password').fill('not the password');
    await getButton(page, 'Sign in').click();

    await expect(page.getByRole('alert')).toContainText('The e-mail address or password is wrong');
  });

  test('an invited user signs in with the mailed code', async ({page, stack}) => {
    const {email} = await stack.staff.post('/users', {email: generateEmail(), role: 'psc'});
    const code = extractCode(await stack.backend.mailCatcher.takeMail(email));

    await page.goto('/');
    await getButton(page, 'Use a one-time code').click();
    await expect(getHeading(page, 'Enter your code')).toBeVisible();
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'One-time code').fill(code);
    await getButton(page, 'Sign in').click();

    await expect(getHeading(page, 'Fleet')).toBeVisible();
  });

  test('a forgotten password is replaced with a mailed code', async ({page, stack}) => {
    const {mailCatcher} = stack.backend;
    const {email} = await stack.staff.post('/users', {email: generateEmail(), role: 'psc'});
    await mailCatcher.takeMail(email);

    await page.goto('/');
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send code').click();
    await getField(page, 'One-time code').fill(extractCode(await mailCatcher.takeMail(email)));
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await getButton(page, 'Sign in').click();
    await signOut(page);
    await submitSignIn(page, email, NEW_PASSWORD);

    await expect(getHeading(page, 'Fleet')).toBeVisible();
  });

  test('a user with no role is not authorised until staff give one', async ({
    page,
    stack,
    factory,
  }) => {
    const user = await factory.createUser();
    await signIn(page, user.email);
    await expect(getHeading(page, 'Account not authorised')).toBeVisible();

    await stack.staff.patch(`/users/${user.id}`, {role: 'psc'});
    await page.reload();

    await expect(getHeading(page, 'Fleet')).toBeVisible();
  });
});

test.describe('the target screen', () => {
  test('a link opened while signed out opens after sign-in, above Fleet', async ({
    page,
    factory,
  }) => {
    const {owner, ship} = await factory.createOwnerWithShip();
    const certificate = await factory.createCertificate(ship);

    await signIn(page, owner.email, `/ships/${ship.id}/certificates/${certificate.id}`);

    await expect(getHeading(page, certificate.title)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'Fleet')).toBeVisible();
  });

  test('an expired session returns to the same screen after sign-in', async ({
    page,
    stack,
    factory,
  }) => {
    const {owner, ship} = await factory.createOwnerWithShip();
    const certificate = await factory.createCertificate(ship);
    await signIn(page, owner.email);
    await waitUntilShipStored(page, ship, ['attachments']);
    await openShip(page, ship.name);
    await openTab(page, 'Certificates');

    await page.context().setOffline(true);
    await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
    await stack.runSql('delete from sessions where "userId" = $1', owner.id);
    await page.context().setOffline(false);
    await expect(getText(page, /^Your session has ended/)).toBeVisible();
    await submitSignIn(page, owner.email);

    await expect(getHeading(page, 'Certificates')).toBeVisible();
    await expect(getRecordCards(page)).toContainText([certificate.title]);
  });
});

test.describe('an unreliable network', () => {
  for (const status of [200, 401, 404]) {
    test(`a captive portal's HTML with status ${status} neither signs out nor enters the cache`, async ({
      page,
      factory,
    }) => {
      const {owner, ship} = await factory.createOwnerWithShip();
      await signIn(page, owner.email);
      await waitUntilShipStored(page, ship);

      await page.route(API_PATTERN, route =>
        route.fulfill({status, contentType: 'text/html', body: '<html>Harbour Wi-Fi</html>'}),
      );
      await page.goto(`/ships/${ship.id}`);

      await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
      await expect(getButton(page, 'Refresh')).toHaveAttribute('aria-busy', 'false');
      await expect(getHeading(page, ship.name)).toBeVisible();
      expect(await readStorageText(page)).not.toContain('Harbour');
    });
  }

  test('a refresh whose response is lost keeps the session', async ({page, stack, factory}) => {
    const {owner, ship} = await factory.createOwnerWithShip();
    await signIn(page, owner.email);
    await waitUntilShipStored(page, ship);
    await page.route('**/api/auth/refresh', async route => {
      await route.fetch();
      await route.abort('connectionreset');
    });
    await stack.runSql(
      `update access_tokens set "expiresAt" = now() - interval '1 minute'
      where "sessionId" in (select id from sessions where "userId" = $1)`,
      owner.id,
    );

    await getButton(page, 'Refresh').click();
    await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
    await factory.createGrantedShip(owner);
    await reconnectApi(page);
    await page.reload();

    await expect(getShipCards(page)).toHaveCount(2);
  });
});

test('after an offline sign-out, the next account finds nothing of the first', async ({
  page,
  factory,
}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const certificate = await factory.createCertificateWithCopy(ship);
  await signIn(page, owner.email);
  await saveCertificateCopy(page, ship, certificate);
  await enableReminders(page);
  await expect.poll(() => listNotifications(page, 'scheduled')).toHaveLength(1);

  await disconnectApi(page);
  await signOut(page);

  await expect.poll(() => readStorageText(page)).toBe('');
  await expect.poll(() => listDeviceFiles(page)).toEqual([]);
  await expect.poll(() => listNotifications(page, 'scheduled')).toEqual([]);

  await reconnectApi(page);
  const nextOwner = await factory.createOwner();
  await signIn(page, nextOwner.email, `/ships/${ship.id}/documents/${certificate.documentId}`);
  await expect(getHeading(page, 'Not available')).toBeVisible();
});
