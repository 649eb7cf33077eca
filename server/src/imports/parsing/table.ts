import {parseImoCell} from './cellValues';
import {decodeCsv, DELIMITERS, parseCsv, previewCsv} from './csv';
import {assertRowCount, createFileError, HEADER_SEARCH_ROW_COUNT, type SheetRow} from './sheet';
import {readWorkbook} from './workbook';

const ZIP_SIGNATURE = '504b0304';
/** Starts both an .xls file and a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface Table {
  header: SheetRow;
  /** The filled rows below the header. */
  rows: SheetRow[];
  ignoredSheets: string[];
}

/** Counts the fields that `cells` would supply as a header. */
type FieldCounter = (cells: readonly string[]) => number;

interface HeaderMatch {
  header: SheetRow;
  fieldCount: number;
}

function countFilledCells({cells}: SheetRow): number {
  return cells.filter(Boolean).length;
}

function hasImoNumber({cells}: SheetRow): boolean {
  return cells.some(cell => parseImoCell(cell) !== null);
}

/** Sorts the likeliest header first. */
function compareMatches(left: HeaderMatch, right: HeaderMatch): number {
  return (
    right.fieldCount - left.fieldCount ||
    countFilledCells(right.header) - countFilledCells(left.header)
  );
}

/** Finds the row that names the most fields or, with unknown headings, the widest above the data. */
function findHeader(rows: readonly SheetRow[], countFields: FieldCounter): HeaderMatch | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstDataIndex = leadingRows.findIndex(hasImoNumber);
  // Below the first ID number, a single known word is more likely a value than a heading.
  const minFieldCount = firstDataIndex === -1 ? 1 : 2;
  return leadingRows
    .map(header => ({header, fieldCount: hasImoNumber(header) ? 0 : countFields(header.cells)}))
    .filter(({fieldCount}, index) => index < firstDataIndex || fieldCount >= minFieldCount)
    .sort(compareMatches)[0];
}

/** Orders the `candidates` that have a header, the likeliest first. */
function rankCandidates<Candidate extends {rows: SheetRow[]}>(
  candidates: readonly Candidate[],
  countFields: FieldCounter,
) {
  const [best, runnerUp] = candidates
    .flatMap(candidate => {
      const match = findHeader(candidate.rows, countFields);
      return match ? [{...candidate, ...match}] : [];
    })
    .sort(compareMatches);
  if (!best) {
    throw createFileError(
      'This file has no header row. Add a first row that names each column, as in the template, and separate columns with commas, semicolons or tabs',
    );
  }
  return {best, runnerUp};
}

async function readWorkbookTable(content: Buffer, countFields: FieldCounter): Promise<Table> {
  const sheets = await readWorkbook(content);
  const {best, runnerUp} = rankCandidates(sheets, countFields);
  if (runnerUp?.fieldCount === best.fieldCount) {
    throw createFileError(
      `The sheets "${best.name}" and "${runnerUp.name}" could both hold these records. Save the one to import as a file of its own`,
    );
  }
  const ignoredSheets = sheets.map(({name}) => name).filter(name => name !== best.name);
  return {header: best.header, rows: best.rows, ignoredSheets};
}

function readCsvTable(content: Buffer, countFields: FieldCounter): Table {
  const text = decodeCsv(content);
  const previews = DELIMITERS.map(delimiter => ({delimiter, rows: previewCsv(text, delimiter)}));
  const {header, delimiter} = rankCandidates(previews, countFields).best;
  return {header, rows: parseCsv(text, delimiter), ignoredSheets: []};
}

/** Reads a CSV or XLSX file, told apart by its leading bytes. */
export async function readTable(content: Buffer, countFields: FieldCounter): Promise<Table> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createFileError(
      'This is an old .xls workbook, or one with a password. Save it as .xlsx with no password, or as "CSV UTF-8"',
      'unsupported_type',
    );
  }
  const table =
    signature === ZIP_SIGNATURE
      ? await readWorkbookTable(content, countFields)
      : readCsvTable(content, countFields);
  const rows = table.rows.filter(({rowNumber}) => rowNumber > table.header.rowNumber);
  assertRowCount(rows.length);
  return {...table, rows};
}
