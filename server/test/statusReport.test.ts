import {groupBy} from '@keelmark/core';
import {parse as parseContentDisposition} from 'content-disposition';
import {beforeAll, describe, expect, test} from 'vitest';

import {renderStatusReport} from '../src/exports/statusReport';
import {listReportRows} from './support/deadlineReaders';
import {createRecommendation, createShip, createSurvey} from './support/factories';
import {
  fetchFile,
  HOSTILE_SHIP_NAME,
  joinTextRuns,
  readPdfPages,
  readPdfText,
  removeWhiteSpace,
} from './support/fileReaders';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {setUpBackend, staff} from './support/testBackend';

const TODAY = '2022-06-01';
const GLYPH_NOTE = 'Characters that this report cannot print';

setUpBackend();

/** The creation date is masked, because it follows the clock. */
async function fetchReportText(ship, memoranda = false) {
  const path = `/ships/${ship.id}/status.pdf?today=${TODAY}&memoranda=${memoranda}`;
  const text = await readPdfText(await fetchFile(staff, path));
  return text.replace(/(Made|Made by Keelmark on) \d+ \w+ \d{4}/g, '$1 DATE');
}

test('has every section, the date made and page numbers', async () => {
  const {ship, certificate, survey, item, recommendation, visit, operation} =
    await createPublishedRecords({flagCode: 'MT'});
  const text = await fetchReportText(ship);
  for (const expected of [
    `ID number ${ship.imoNumber}`,
    'Flag Malta',
    'Status In class',
    'Made DATE (UTC) · States as of 1 Jun 2022',
    certificate.title,
    survey.name,
    `${item.code} ${item.description}`,
    `${recommendation.number} ${recommendation.text}`,
    `Last survey: 1 Jun 2021, ${visit.port}`,
    operation.description,
    'Page 1 of 1',
  ]) {
    expect(removeWhiteSpace(text)).toContain(removeWhiteSpace(expected));
  }
});

test('says what is not recorded for a new ship', async () => {
  expect(await fetchReportText(await createShip())).toMatch(
    /No class recorded.*No certificates recorded.*No periodical surveys recorded.*No survey recorded/,
  );
});

test('lists memoranda on request, and otherwise says that they are omitted', async () => {
  const ship = await createShip();
  const {text} = await createRecommendation(ship, {kind: 'memorandum', dueDate: null});
  expect(await fetchReportText(ship, true)).toContain(text);
  const defaultText = await fetchReportText(ship);
  expect(defaultText).not.toContain(text);
  expect(defaultText).toContain('Memoranda not included');
});

test('is unchanged by drafts, even for staff', async () => {
  const records = await createPublishedRecords();
  const expected = await fetchReportText(records.ship, true);
  const {visit} = await createDraftRecords(records);
  await createRecommendation(records.ship, {visitId: visit.id, kind: 'memorandum', text: 'เรือ'});
  await createSurvey(records.ship, {visitId: visit.id});
  expect(await fetchReportText(records.ship, true)).toBe(expected);
});

test('prints a name of markup and mixed scripts in the title and the footer', async () => {
  const text = await fetchReportText(await createShip({name: HOSTILE_SHIP_NAME}));
  expect(text.split(HOSTILE_SHIP_NAME)).toHaveLength(3);
  expect(text).not.toContain(GLYPH_NOTE);
});

test('is named after the ship, without the characters that file systems refuse', async () => {
  const ship = await createShip({name: HOSTILE_SHIP_NAME});
  const {headers} = await staff.send('HEAD', `/ships/${ship.id}/status.pdf`);
  expect(parseContentDisposition(headers.get('content-disposition')).parameters).toEqual({
    filename: 'Status report =1+1, Ægir b Ωμέγα b Нева.pdf',
  });
});

test.each(['✠1A Tanker', '长江 7', '臺灣', 'さくら丸', '현대 1'])(
  'prints the name %s in a fallback font',
  async name => {
    const text = await fetchReportText(await createShip({name}));
    expect(removeWhiteSpace(text)).toContain(removeWhiteSpace(`Ship status report ${name} IMO`));
  },
);

test('prints characters that no font has as code points, with a note', async () => {
  const text = await fetchReportText(await createShip({name: 'เรือ'}));
  expect(text).toContain('Ship status report [U+0E40][U+0E23][U+0E37][U+0E2D]');
  expect(text).toContain(GLYPH_NOTE);
});

describe('right-to-left text', () => {
  const TITLE_HEIGHT = 18;

  /** The text runs of each line of the title, from left to right. */
  async function fetchTitleLines(name) {
    const ship = await createShip({name});
    const [page] = await readPdfPages(await fetchFile(staff, `/ships/${ship.id}/status.pdf`));
    const runs = page.filter(({height}) => height === TITLE_HEIGHT);
    return [...groupBy(runs, ({y}) => Math.round(y)).values()].map(line =>
      line.map(({text}) => text),
    );
  }

  test('has its first word on the right, and numbers and brackets the right way round', async () => {
    const [line] = await fetchTitleLines('نجم بحر (12)');
    expect(line).toEqual(['(12)', 'بحر', 'نجم']);
  });

  test('continues at the right of the next line', async () => {
    const words = ['نجم', 'بحر', 'سفينة', 'ميناء', 'جبل'].flatMap(word => Array(4).fill(word));
    const lines = await fetchTitleLines(words.join(' '));
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.flatMap(line => line.toReversed())).toEqual(words);
  });
});

describe.each([
  ['prose', 'Crop and renew the wasted shell plating. '],
  ['one word', 'W'],
  ['many lines', 'a\r\n'],
  ['one word in two fonts', '✠A'],
  ['missing glyphs', 'ก b '],
])('with 300 items and %s at the maximum length of each field', (_name, pattern) => {
  const generateText = length => ''.padEnd(length, pattern);
  const getExpectedText = length =>
    removeWhiteSpace(generateText(length).replaceAll('ก', '[U+0E01]'));
  const itemCodes = Array.from({length: 300}, (_, index) => `M${index}`);
  let pages;

  function readColumn(title, heading) {
    return removeWhiteSpace(
      listReportRows(pages, title)
        .map(row => row[heading])
        .join(''),
    );
  }

  beforeAll(async () => {
    const {ship} = await createPublishedRecords();
    const status = await staff.get(`/ships/${ship.id}/status`);
    Object.assign(status.ship, {name: generateText(120), yard: generateText(200)});
    status.classRecord.notation = generateText(500);
    status.certificates[0].title = generateText(200);
    status.periodicalSurveys[0].name = generateText(200);
    status.recommendations[0].text = generateText(10_000);
    status.lastVisit.port = generateText(120);
    status.lastVisit.operations[0].description = generateText(1000);
    status.continuousItems = itemCodes.map((code, index) => ({
      ...status.continuousItems[0],
      code,
      description: index === 0 ? generateText(500) : 'Pump',
    }));
    pages = await readPdfPages(
      await renderStatusReport(status, {today: TODAY, createdOn: TODAY, includesMemoranda: true}),
    );
  });

  test('no text is dropped', () => {
    expect(removeWhiteSpace(joinTextRuns(pages[0]))).toContain(`report${getExpectedText(120)}IMO`);
    expect(readColumn('Certificates', 'Certificate')).toBe(getExpectedText(200));
    expect(readColumn('Periodical surveys', 'Survey')).toBe(getExpectedText(200));
    expect(readColumn('Open recommendations', 'Text')).toBe(getExpectedText(10_000));
    expect(readColumn('Last survey', 'Operation')).toBe(getExpectedText(1000));
    expect(readColumn('Continuous items', 'Code')).toBe(itemCodes.join(''));
    expect(readColumn('Continuous items', 'Description')).toBe(
      getExpectedText(500) + 'Pump'.repeat(299),
    );
  });

  test('all text is inside the margins', () => {
    const isOutside = ({x, y, width}) => x < 39 || x + width > 556 || y < 15 || y > 802;
    expect(pages.flat().filter(isOutside)).toEqual([]);
  });

  test('every page is numbered', () => {
    expect(pages.map(page => page.at(-1).text)).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  });
});
