import {IMPORT_FIELDS, type ImportField, type ImportOptions} from '@keelmark/core';

import {CellRejection, RowError, type ImportRow} from '../rows';
import {createCellReader, type CellResult} from './cellValues';
import {createOptionError, type Column} from './columns';
import {decideDateOrder} from './dates';
import type {SheetRow} from './sheet';
import type {Table} from './table';

const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum)\W*(\d.*)?$/i;
const NUMBER = /^[\d\s.,']*$/;

export interface RowReader {
  /** True for a total and for a repetition of the header. */
  isSummaryRow: (row: SheetRow) => boolean;
  readImoNumber: (row: SheetRow) => string | RowError;
  readRow: (row: SheetRow, imoNumber: string) => ImportRow;
}

type FieldReader = (row: SheetRow) => CellResult;

function getCell({cells}: SheetRow, {index}: Column): string {
  return cells[index] ?? '';
}

/** A column repeats few distinct ID numbers, dates and titles, so each is parsed once. */
function memoizeReader(readCell: (cell: string) => CellResult): (cell: string) => CellResult {
  const results = new Map<string, CellResult>();
  return cell => {
    if (!results.has(cell)) {
      results.set(cell, readCell(cell));
    }
    return results.get(cell);
  };
}

/** Throws when a fixed value is invalid, or when a date column's order cannot be decided. */
export function createRowReader(
  {header, rows}: Table,
  columns: readonly Column[],
  {kind, fixed = {}, dateOrder}: ImportOptions,
): RowReader {
  function createReader(field: ImportField, heading: string, listCells: () => string[]) {
    const order = field.type === 'date' ? decideDateOrder(heading, listCells(), dateOrder) : 'dmy';
    return memoizeReader(createCellReader(field, order));
  }

  const readers = new Map<string, FieldReader>();
  for (const column of columns) {
    const listCells = () => rows.map(row => getCell(row, column));
    const readCell = createReader(column.field, column.heading, listCells);
    readers.set(column.field.name, row => readCell(getCell(row, column)));
  }
  for (const field of IMPORT_FIELDS[kind]) {
    const cell = fixed[field.name]?.trim();
    if (cell !== undefined) {
      const value = createReader(field, field.heading, () => [cell])(cell);
      if (value instanceof RowError) {
        throw createOptionError('fixed', `${field.heading}: ${value.message}`);
      }
      readers.set(field.name, () => value);
    }
  }

  function readImoNumber(row: SheetRow): string | RowError {
    const value = readers.get('imoNumber')?.(row);
    return value instanceof RowError ? value : String(value);
  }

  /** A total has a label or, without one, figures in the numeric columns only. */
  function isTotal(row: SheetRow): boolean {
    if (TOTAL_LABEL.test(row.cells.find(Boolean) ?? '')) {
      return 'imoNumber' in fixed || readImoNumber(row) instanceof RowError;
    }
    return (
      row.cells.every(cell => NUMBER.test(cell)) &&
      columns.every(column => column.field.type === 'integer' || getCell(row, column) === '')
    );
  }

  return {
    isSummaryRow: row =>
      isTotal(row) || header.cells.every((heading, index) => row.cells[index] === heading),
    readImoNumber,
    readRow(sheetRow, imoNumber) {
      const row: ImportRow = {rowNumber: sheetRow.rowNumber, imoNumber, values: {}};
      if (sheetRow.cells.length > header.cells.length) {
        row.error = new RowError(
          null,
          `This row has ${sheetRow.cells.length} cells and the header has ${header.cells.length}. Put quotation marks around a value that contains the separator`,
        );
      }
      for (const [name, readField] of readers) {
        const value = name === 'imoNumber' ? undefined : readField(sheetRow);
        if (value instanceof CellRejection) {
          row.cellRejection = value;
        } else if (value instanceof RowError) {
          row.error ??= value;
        } else if (value !== undefined) {
          row.values[name] = value;
        }
      }
      return row;
    },
  };
}
