import {randomUUID} from 'node:crypto';

import {createFormData} from '../dev/support/httpClient';
import {disconnectApi, listDeviceFiles, waitUntilShipStored} from './support/device';
import {expect, test} from './support/fixtures';
import {getButton, getField, getText, openTab, pickFile, signIn} from './support/screens';

const IDENTICAL = 'Identical to the society’s copy';
const UNCONFIRMED = /^Compared with the records saved on this device/;

function generateFile() {
  return {name: `${randomUUID()}.pdf`, buffer: Buffer.from(`%PDF-1.7\n${randomUUID()}`)};
}

/** Uploads a new file as the copy of `certificate`, and returns the file. */
async function uploadCopy(stack, {id, shipId, title}) {
  const file = generateFile();
  const fields = {kind: 'certificate_copy', title, certificateId: id};
  await stack.staff.post(`/ships/${shipId}/documents`, createFormData(fields, file.buffer));
  return file;
}

async function openAsOfficer(page, factory, ship) {
  await signIn(page, (await factory.createUser({role: 'psc'})).email);
  await getField(page, 'Look up ship by ID number').fill(ship.imoNumber);
  await getButton(page, 'Look up').click();
  await openTab(page, 'Certificates');
  await getButton(page, 'Verify a copy').click();
}

async function expectVerdict(page, file, messages) {
  await pickFile(page, /^(Choose|Check another) PDF$/, file);
  await expect(page.getByText(file.name)).toBeVisible();
  for (const message of messages) {
    await expect(getText(page, message)).toBeVisible();
  }
}

for (const isOffline of [false, true]) {
  test(`an officer gets each verdict ${isOffline ? 'offline' : 'online'}`, async ({
    page,
    factory,
    stack,
  }) => {
    const ship = await factory.createShip();
    const createCopy = async fields =>
      uploadCopy(stack, await factory.createCertificate(ship, fields));
    const replaced = await factory.createCertificate(ship);
    const renewal = await factory.createCertificate(ship, {replacesId: replaced.id});
    const cases = [
      [await uploadCopy(stack, renewal), /^The society has since uploaded a newer copy/],
      [await uploadCopy(stack, renewal), /^Valid\./],
      [await uploadCopy(stack, replaced), /^Replaced\./],
      [await createCopy({status: 'suspended'}), /^Suspended\./],
      [await createCopy({status: 'withdrawn'}), /^Withdrawn\./],
      [await createCopy({expiryDate: '2022-06-15'}), /^Out of date\./],
      [
        await createCopy({windowStart: '2021-03-15', windowEnd: '2021-09-15'}),
        /^Endorsement missed\./,
      ],
    ];
    await openAsOfficer(page, factory, ship);
    if (isOffline) {
      await waitUntilShipStored(page, ship);
      await disconnectApi(page);
      await page.reload();
    }

    for (const [file, verdict] of cases) {
      await expectVerdict(page, file, [IDENTICAL, verdict]);
    }
    await expectVerdict(page, generateFile(), [
      'No match',
      /A scan, .* saved again will not match/,
    ]);
    await expect(getText(page, UNCONFIRMED)).toBeVisible({visible: isOffline});
  });
}

test("another ship's copy is no match, and is neither uploaded nor kept", async ({
  page,
  factory,
  stack,
}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const otherShip = await factory.createGrantedShip(owner);
  const file = await uploadCopy(stack, await factory.createCertificate(otherShip));
  await signIn(page, owner.email, `/ships/${ship.id}/verify`);
  const methods = [];
  page.on('request', request => methods.push(request.method()));

  await expectVerdict(page, file, [
    'No match',
    `This is a document of another ship: ${otherShip.name}`,
  ]);

  expect(methods.filter(method => !['GET', 'HEAD'].includes(method))).toEqual([]);
  expect(await listDeviceFiles(page)).toEqual([]);
});

test('a verdict is marked as provisional until the server has answered', async ({
  page,
  factory,
  stack,
}) => {
  const ship = await factory.createShip();
  const certificate = await factory.createCertificate(ship);
  const file = await uploadCopy(stack, certificate);
  await openAsOfficer(page, factory, ship);
  await waitUntilShipStored(page, ship);
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route('**/api/ships/*/status', route => release.then(() => route.continue()));
  await expectVerdict(page, file, [/^Valid\./, 'Checking with the society for changes…']);

  await stack.staff.patch(`/certificates/${certificate.id}`, {status: 'suspended'});
  releaseRequests();

  await expect(getText(page, /^Suspended\./)).toBeVisible();
});
