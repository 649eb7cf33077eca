import {unzipSync, zipSync} from 'fflate';
import readXlsxFile, {type Row} from 'read-excel-file/universal';

import {ApiError} from '../../http/apiError';
import {createFileError, type SheetRow} from './sheet';

const MAX_UNPACKED_MEBIBYTES = 300;
const ERROR_CELL_TYPE = ' t="e"';
const TEXT_CELL_TYPE = ' t="str"';

export interface Worksheet {
  name: string;
  rows: SheetRow[];
}

/** Reads only the archive's directory. Unpacking never writes past an entry's declared size. */
function assertUnpackedSize(content: Uint8Array): void {
  let unpackedBytes = 0;
  unzipSync(content, {
    filter({originalSize}) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_MEBIBYTES * 1024 * 1024) {
    throw createFileError(
      `This workbook unpacks to more than ${MAX_UNPACKED_MEBIBYTES} MB. Save the sheet as CSV, or split it`,
      'too_large',
    );
  }
}

/**
 * The XLSX reader returns an error cell such as #REF! as empty, which would turn a broken expiry
 * date into "no expiry". Retyped as text, the cell rejects its row as it does in a CSV file.
 */
function retypeErrorCells(content: Uint8Array): ArrayBuffer {
  const entries = unzipSync(content);
  for (const [name, bytes] of Object.entries(entries)) {
    const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    if (name.includes('worksheets/') && xml.includes(ERROR_CELL_TYPE)) {
      entries[name] = Buffer.from(xml.toString().replaceAll(ERROR_CELL_TYPE, TEXT_CELL_TYPE));
    }
  }
  return zipSync(entries, {level: 0}).buffer;
}

function formatCell(cell: Row[number]): string {
  // The reader returns a date cell as that wall-clock time in UTC.
  if (cell instanceof Date && !Number.isNaN(cell.getTime())) {
    return cell.toISOString().slice(0, 10);
  }
  return String(cell ?? '');
}

function listFilledRows(rows: readonly Row[]): SheetRow[] {
  return rows.flatMap((row, index) =>
    row.some(cell => cell !== null) ? [{rowNumber: index + 1, cells: row.map(formatCell)}] : [],
  );
}

/** Returns the sheets that have content, with every cell as text. */
export async function readWorkbook(content: Uint8Array): Promise<Worksheet[]> {
  try {
    assertUnpackedSize(content);
    const sheets = await readXlsxFile(retypeErrorCells(content));
    return sheets
      .map(({sheet, data}) => ({name: sheet, rows: listFilledRows(data)}))
      .filter(({rows}) => rows.length > 0);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createFileError(
          'This file is damaged, or is not an Excel workbook. Save it again as .xlsx or as "CSV UTF-8"',
          'unsupported_type',
        );
  }
}
