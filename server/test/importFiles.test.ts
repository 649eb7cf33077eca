import {MAX_IMPORT_ROW_COUNT} from '@keelmark/core';
import {unzipSync, zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import {listSampleValues, runDryImport} from './support/imports';
import {setUpBackend} from './support/testBackend';

setUpBackend();

const SHIP = {imoNumber: '9074729', name: 'Ægir', grossTonnage: 56068};
const SHIP_SHEET = [
  ['IMO', 'Name', 'GT'],
  [9074729, 'Ægir', 56068],
];

function createWorkbook(sheets) {
  const entries = Object.entries(sheets);
  return writeXlsxFile(
    entries.map(([sheet, data]) => ({sheet, data, dateFormat: 'mm/dd/yyyy'})),
  ).toBuffer();
}

describe('a CSV file', () => {
  it.each([
    ['commas', 'IMO,Name,GT\n9074729,Ægir,"56,068"'],
    ['semicolons', 'IMO;Name;GT\n9074729;Ægir;56,068'],
    ['tabs', 'IMO\tName\tGT\n9074729\tÆgir\t56068'],
    ['a byte-order mark', '\ufeff"IMO",Name,GT\r\n9074729,Ægir,56068\r\n'],
    ['title rows', 'Register, by name, in full\n\nSHIP;;\nIMO;Name;GT\n9074729;Ægir;56068'],
    ['empty rows', 'IMO,Name,GT\n\n,,\n9074729,Ægir,56068\n , , '],
    ['a labelled total', 'IMO,Name,GT\n9074729,Ægir,56068\nTotal,1 ship,56068'],
    ['an unlabelled total', 'IMO,Name,GT\n9074729,Ægir,56068\n,,56068'],
    ['a repeated header', 'IMO,Name,GT\nIMO,Name,GT\n9074729,Ægir,56068'],
    ['usual headings', 'NAME OF SHIP,IMO#,Gross tonnage (GT)\n Ægir ,9074729,56068'],
    ['similar headings', 'Name (former),IMO,LDT,Name,GT\nOld,9074729,9000,Ægir,56068'],
  ])('with %s is read', async (_, text) => {
    const {samples, rejected} = await runDryImport('ships', text);
    expect(rejected).toEqual([]);
    expect(samples.map(({after}) => after)).toEqual([SHIP]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const lines = ['Title', '', 'IMO#,Name', '9074729,"Two', 'lines"', '', '9074728,Wrong'];
    expect((await runDryImport('ships', lines)).rejected).toMatchObject([{row: 6, column: 'IMO#'}]);
  });

  it('rejects a row whose cells an unquoted separator has shifted', async () => {
    const {rejected} = await runDryImport('ships', ['IMO,Name,GT,DWT', '9074729,Ægir,56,068,']);
    expect(rejected).toMatchObject([{row: 2, message: expect.stringContaining('has 5 cells')}]);
  });
});

describe('a workbook', () => {
  it('is read from the sheet that has the records', async () => {
    const workbook = await createWorkbook({Notes: [['Read me']], Fleet: SHIP_SHEET});
    expect(await runDryImport('ships', workbook)).toMatchObject({
      samples: [{after: SHIP}],
      ignoredSheets: ['Notes'],
    });
  });

  it('is refused when two sheets fit equally', async () => {
    const workbook = await createWorkbook({Old: SHIP_SHEET, New: SHIP_SHEET});
    await expect(runDryImport('ships', workbook)).rejects.toThrow('"Old" and "New"');
  });

  it('has date cells that need no date order', async () => {
    const workbook = await createWorkbook({
      Fleet: [
        ['IMO', 'Name', 'Class status', 'Class entry date'],
        [9074729, 'Ægir', 'In class', new Date('2020-02-01')],
      ],
    });
    expect(await listSampleValues('ships', workbook)).toMatchObject([
      {classEntryDate: '2020-02-01'},
    ]);
  });

  it('rejects a row with an error cell', async () => {
    const entries = unzipSync(await createWorkbook({Fleet: SHIP_SHEET}));
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const xml = Buffer.from(entries[sheetPath]).toString();
    entries[sheetPath] = Buffer.from(
      xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#REF!</v></c>'),
    );
    expect((await runDryImport('ships', zipSync(entries))).rejected).toMatchObject([
      {row: 2, column: 'GT', message: expect.stringContaining('#REF!')},
    ]);
  });

  it('is refused on the unpacked size that its directory declares', async () => {
    const archive = Buffer.from(zipSync({'sheet.xml': Buffer.from('<a/>')}, {level: 0}));
    const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(2 ** 30, unpackedSizeOffset);
    await expect(runDryImport('ships', archive)).rejects.toThrow('unpacks to more than 300 MB');
  });
});

it.each([
  ['Windows-1252 text', Buffer.from('IMO,Name\n9074729,Ægir', 'latin1'), 'Save it as "CSV UTF-8"'],
  ['UTF-16 text', Buffer.from('\ufeffIMO,Name', 'utf16le'), 'Save it as "CSV UTF-8"'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx'],
  ['a cut workbook', Buffer.from('PK\x03\x04 cut'), 'damaged'],
  ['a file with no header', '9074729,Ægir\n9343687,Rán', 'no header row'],
  ['an unclosed quote', 'IMO,Name\n9074729,"Ægir\n9343687,Rán', 'Row 2 has a quotation mark'],
  ['too many rows', `IMO,Name\n${'1\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, '500,000 filled rows'],
])('refuses %s and says what to do', async (_, content, message) => {
  await expect(runDryImport('ships', content)).rejects.toThrow(message);
});

describe('the column mapping', () => {
  const lines = ['Nummer;Schiff;GT', '9074729;Ægir;56068'];
  const mapping = {imoNumber: 'nummer', name: 'Schiff'};

  it('adds to the usual headings', async () => {
    expect(await listSampleValues('ships', lines, {mapping})).toEqual([SHIP]);
  });

  it('leaves out a field that is mapped to null', async () => {
    const result = await runDryImport('ships', lines, {mapping: {...mapping, grossTonnage: null}});
    expect(result.ignoredColumns).toEqual(['GT']);
  });

  it('gives every row a fixed value', async () => {
    const samples = await listSampleValues('ships', lines, {mapping, fixed: {flagCode: 'Malta'}});
    expect(samples).toEqual([{...SHIP, flagCode: 'MT'}]);
  });

  it.each([
    [{}, 'no column "ID number"'],
    [{mapping: {...mapping, yard: 'Werft'}}, 'no column "Werft"'],
    [{mapping: {...mapping, colour: 'GT'}}, 'no field "colour"'],
    [{mapping, fixed: {name: 'Rán'}}, 'not both'],
    [{mapping, fixed: {flagCode: 'Atlantis'}}, '"Atlantis" does not name'],
  ])('%j is refused', async (options, message) => {
    await expect(runDryImport('ships', lines, options)).rejects.toThrow(message);
  });

  it('is asked for when two columns have the same heading', async () => {
    await expect(runDryImport('ships', ['IMO,Name,Name', '9074729,Ægir,Rán'])).rejects.toThrow(
      'Choose "Name (column 2)" or "Name (column 3)"',
    );
  });
});
