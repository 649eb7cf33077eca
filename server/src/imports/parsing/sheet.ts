import {MAX_IMPORT_ROW_COUNT, type ErrorCode} from '@keelmark/core';

import {ApiError} from '../../http/apiError';

export interface SheetRow {
  /** Counted from 1, empty rows included. */
  rowNumber: number;
  cells: string[];
}

/** The header is among this many leading filled rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Refuses the whole file. */
export function createFileError(message: string, code: ErrorCode = 'invalid'): ApiError {
  return new ApiError(code, message, {file: message});
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw createFileError(
      `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} filled rows. Split it into smaller files`,
      'too_large',
    );
  }
}
