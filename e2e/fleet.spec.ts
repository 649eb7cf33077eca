import {expect, test} from './support/fixtures';
import {getRelativeDate} from './support/recordFactory';
import {
  getButton,
  getField,
  getHeading,
  getRecordCards,
  getShipCards,
  openShip,
  openTab,
  signIn,
} from './support/screens';

test('acceptance check 2: an owner with no grants sees the empty fleet', async ({
  page,
  factory,
}) => {
  await factory.createShip();
  await signIn(page, (await factory.createOwner()).email);

  await expect(getHeading(page, 'No ships assigned to your account.')).toBeVisible();
});

test('acceptance check 3: a certificate that expired yesterday is overdue, and so is its ship', async ({
  page,
  factory,
}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  await factory.createCertificate(ship, {expiryDate: getRelativeDate(-1)});
  await signIn(page, owner.email);
  await expect(getShipCards(page)).toContainText(['Overdue']);

  await openShip(page, ship.name);
  await openTab(page, 'Certificates');

  await expect(getRecordCards(page)).toHaveText([/^Overdue.*Load Line Certificate/]);
});

test('acceptance check 4: Schedule shows a survey inside its window as in window', async ({
  page,
  factory,
}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const dueDate = getRelativeDate(10);
  await factory.createSurvey(ship, {dueDate, windowStart: getRelativeDate(-5), windowEnd: dueDate});
  await signIn(page, owner.email);

  await openShip(page, ship.name);
  await openTab(page, 'Schedule');

  await expect(getRecordCards(page)).toHaveText([/^In window.*Annual survey/]);
});

test('acceptance check 12: the overdue filter lists the overdue rows of both ships by date', async ({
  page,
  factory,
}) => {
  const {owner, ship: alder} = await factory.createOwnerWithShip({name: 'Alder'});
  const birch = await factory.createGrantedShip(owner, {name: 'Birch'});
  await factory.createCertificate(alder, {title: 'Radio', expiryDate: getRelativeDate(-2)});
  await factory.createSurvey(alder, {name: 'Boiler', dueDate: getRelativeDate(-30)});
  await factory.createCertificate(birch, {title: 'Sewage', expiryDate: getRelativeDate(-9)});
  await factory.createSurvey(birch, {name: 'Bottom', dueDate: getRelativeDate(5)});
  await signIn(page, owner.email);
  await openTab(page, 'Due dates');
  await expect(getRecordCards(page)).toHaveCount(4);

  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', {name: 'Overdue', exact: true}).click();
  await getButton(page, 'Show 3 items').click();

  await expect(getRecordCards(page)).toHaveText([
    /^Overdue.*Alder.*Boiler/,
    /^Overdue.*Birch.*Sewage/,
    /^Overdue.*Alder.*Radio/,
  ]);
});

test('the search matches a name or an ID number', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip({name: 'Alder'});
  await factory.createGrantedShip(owner, {name: 'São Jorge'});
  await signIn(page, owner.email);

  await getField(page, 'Search name or ID number').fill('sao');
  await expect(getShipCards(page)).toHaveText([/São Jorge/]);

  await getField(page, 'Search name or ID number').fill(`IMO ${ship.imoNumber}`);
  await expect(getShipCards(page)).toHaveText([/Alder/]);
});

test.describe('a due row opens that very item', () => {
  test.beforeEach(async ({page, factory}) => {
    const {owner, ship} = await factory.createOwnerWithShip();
    const dueDate = getRelativeDate(50);
    const machinery = await factory.createSurvey(ship, {name: 'Machinery', continuous: true});
    await factory.createContinuousItem(machinery, {description: 'Bilge pump'});
    await factory.createContinuousItem(machinery, {description: 'Fire pump', dueDate});
    await factory.createCertificate(ship, {title: 'Radio Certificate'});
    await factory.createCertificate(ship, {title: 'Sewage Certificate', expiryDate: dueDate});
    await factory.createSurvey(ship, {name: 'Boiler survey', dueDate});
    await factory.createRecommendation(ship, {number: 'R-01'});
    await factory.createRecommendation(ship, {number: 'R-02', dueDate});
    await signIn(page, owner.email, '/due');
  });

  for (const [kind, title] of [
    ['certificate', 'Sewage Certificate'],
    ['periodical survey', 'Boiler survey'],
    ['recommendation', 'R-02'],
  ]) {
    test(kind, async ({page}) => {
      await getRecordCards(page).filter({hasText: title}).click();

      await expect(getHeading(page, title)).toBeVisible();
    });
  }

  test('continuous items of one due date', async ({page}) => {
    await getRecordCards(page).filter({hasText: 'Machinery'}).first().click();

    await expect(getRecordCards(page)).toHaveText([/Fire pump/]);
  });
});
