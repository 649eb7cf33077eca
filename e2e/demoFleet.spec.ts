import {expect, test} from './support/fixtures';
import {
  getShipCards,
  getText,
  getViewerContent,
  openCertificateCopy,
  openShip,
  openTab,
  signIn,
  getField,
} from './support/screens';

const SHIP_NAME = 'Aurora Skarven';
const SECTION_CONTENTS = {
  'Survey status': /^As of last survey: /,
  Certificates: /^Issued /,
  Schedule: /^\d+ days left$/,
  Recommendations: /^Imposed /,
  'Endorsement sheet': 'Operations performed',
  History: /annual survey/i,
  Checklists: /^\d+ questions$/,
  Reports: 'Narrative reports',
  Attachments: / · \d+ KB$/,
};

test.use({dataSet: 'demo'});

test("the demo owner visits each section of a ship and reads a certificate's PDF", async ({
  page,
}) => {
  await signIn(page, 'owner@keelmark.test');
  await getField(page, 'Search name or ID number').fill(SHIP_NAME);
  await expect(getShipCards(page)).toHaveCount(1);
  await openShip(page, SHIP_NAME);

  for (const [section, content] of Object.entries(SECTION_CONTENTS)) {
    await openTab(page, section);
    await expect(getText(page, content).first()).toBeVisible();
  }
  await openCertificateCopy(page, 'Certificate');

  await expect(getViewerContent(page)).toContainText(SHIP_NAME, {ignoreCase: true});
  await expect(getText(page, /^Page 1 of \d+$/)).toBeVisible();
});
