import Papa from 'papaparse';

import {assertRowCount, createFileError, HEADER_SEARCH_ROW_COUNT, type SheetRow} from './sheet';

export const DELIMITERS = [',', ';', '\t'];

/** Bounds the search for the header when a wrong delimiter leaves a quoted cell unclosed. */
const MAX_PREVIEW_LENGTH = 1024 * 1024;
const MAX_PREVIEW_ROW_COUNT = 1000;

/** Returns the text of `content`, with every line ending as a line feed. */
export function decodeCsv(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(content).replace(/\r\n?/g, '\n');
  } catch {
    throw createFileError(
      'This file is not UTF-8 text. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx)',
      'unsupported_type',
    );
  }
}

function appendFilledRow(rows: SheetRow[], rowNumber: number, rawCells: string[]): void {
  const cells = rawCells.map(cell => cell.trim());
  if (cells.some(Boolean)) {
    rows.push({rowNumber, cells});
  }
}

/** Parses the leading filled rows, and tolerates the errors that a wrong `delimiter` causes. */
export function previewCsv(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  const {data} = Papa.parse<string[]>(text.slice(0, MAX_PREVIEW_LENGTH), {
    delimiter,
    preview: MAX_PREVIEW_ROW_COUNT,
  });
  data.forEach((cells, index) => appendFilledRow(rows, index + 1, cells));
  return rows;
}

/** Parses every filled row. */
export function parseCsv(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({data, errors}) {
      rowNumber += 1;
      // A stray quotation mark swallows the rows after it, so no later row can be trusted.
      if (errors.length > 0) {
        throw createFileError(
          `Row ${rowNumber} has a quotation mark that is out of place or never closed. Correct it, or save the file again from a spreadsheet`,
        );
      }
      appendFilledRow(rows, rowNumber, data);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}
