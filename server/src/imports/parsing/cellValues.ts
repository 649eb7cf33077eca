import {parseImoNumber, type DateOrder, type ImportField} from '@keelmark/core';

import {CellRejection, normalizeKeyword, quoteValue, RowError, type FieldValue} from '../rows';
import {parseDate} from './dates';
import {parseFlag} from './flags';

const PLACEHOLDER = /^([-–—]*|n\/a|n\.a\.?|none|nil|null|unknown|not (known|applicable))$/i;
/** In other fields these can be values: NA is the code of Namibia. */
const NUMERIC_PLACEHOLDER = /^(na|nan|no expiry|permanent|indefinite)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
/** Ship lists write "Guyana False" for a ship that claims a flag and is in no register. */
const FALSE_FLAG = /\sfalse$/i;

/** "56.068" and "56.000" match none of these, because the point could be a decimal one. */
const WHOLE_NUMBERS = [
  /^(\d{1,3}(?:[,\s'’]\d{3})+)(?:\.0+|,00?)?$/,
  /^(\d{1,3}(?:\.\d{3})+),00?$/,
  /^(\d{1,3}(?:\.\d{3}){2,})$/,
  /^(\d+)(?:[.,]00?)?$/,
  /^(\d{4,})[.,]0+$/,
  // An ID number in scientific notation that still has all seven digits.
  /^(\d[.,]\d{6})e\+?0?6$/i,
];

const SYNONYMS: Record<string, readonly string[]> = {
  true: ['yes', 'y', '1', 'x'],
  false: ['no', 'n', '0'],
  in_class: ['classed', 'active'],
  class: ['classification'],
  valid: ['active', 'in force'],
  recommendation: ['rec', 'condition of class', 'coc'],
  memorandum: ['memo', 'memoranda'],
  open: ['outstanding'],
  cleared: ['closed'],
  renewal: ['special'],
  bottom: ['docking'],
};

function parseWholeNumber(cell: string): number | null {
  const digits = WHOLE_NUMBERS.map(pattern => pattern.exec(cell)?.[1]).find(Boolean);
  const value = Number(digits?.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}

/** Also accepts the number as a spreadsheet formats it, such as 9074729.0 or 9,074,729. */
export function parseImoCell(cell: string): string | null {
  return parseImoNumber(String(parseWholeNumber(cell) ?? cell));
}

function parseKeyword(cell: string, values: readonly string[]): string | null {
  const keyword = normalizeKeyword(cell);
  const isMatch = (spelling: string) => normalizeKeyword(spelling) === keyword;
  return values.find(isMatch) ?? values.find(value => SYNONYMS[value]?.some(isMatch)) ?? null;
}

interface CellParser {
  parse: (cell: string) => FieldValue | null;
  /** Follows the quoted cell when `parse` returns null. */
  problem?: string;
}

function getParser({type, enumValues = []}: ImportField, dateOrder: DateOrder): CellParser {
  switch (type) {
    case 'text':
      return {parse: cell => cell.normalize().replaceAll('\u00a0', ' ')};
    case 'reference':
      return {
        parse: cell => (cell.startsWith('0') ? cell : String(parseWholeNumber(cell) ?? cell)),
      };
    case 'imoNumber':
      return {parse: parseImoCell, problem: 'is an invalid ID number'};
    case 'integer':
      return {
        parse: parseWholeNumber,
        problem: 'is not a plain whole number. Write it like 56068 or 56,068',
      };
    case 'date':
      return {
        parse: cell => parseDate(cell, dateOrder),
        problem: 'is not a real date with a four-digit year. Write it like 2030-06-15',
      };
    case 'flag':
      return {
        parse: parseFlag,
        problem: 'does not name one flag state. Write a country name or its ISO code',
      };
    case 'boolean':
      return {
        parse(cell) {
          const keyword = parseKeyword(cell, ['true', 'false']);
          return keyword === null ? null : keyword === 'true';
        },
        problem: 'is neither yes nor no',
      };
    case 'enum':
      return {
        parse: cell => parseKeyword(cell, enumValues),
        problem: `is not one of: ${enumValues.join(', ').replaceAll('_', ' ')}`,
      };
  }
}

/** The value of a cell, undefined for an empty one, or the reason why it cannot be read. */
export type CellResult = FieldValue | undefined | RowError;

export function createCellReader(
  field: ImportField,
  dateOrder: DateOrder,
): (cell: string) => CellResult {
  const {parse, problem = ''} = getParser(field, dateOrder);
  const isNumeric = field.type === 'date' || field.type === 'integer';
  return cell => {
    if (PLACEHOLDER.test(cell) || (isNumeric && NUMERIC_PLACEHOLDER.test(cell))) {
      const message = cell === '' ? 'Required' : `Required, but the cell says ${quoteValue(cell)}`;
      return field.isRequired ? new RowError(field.name, message) : undefined;
    }
    if (SPREADSHEET_ERROR.test(cell)) {
      return new RowError(field.name, `${quoteValue(cell)} is a spreadsheet error, not a value`);
    }
    if (field.type === 'flag' && FALSE_FLAG.test(cell)) {
      return new CellRejection(
        field.name,
        `${quoteValue(cell)} is a false flag, and is rejected. The rest of the row is accepted`,
      );
    }
    return parse(cell) ?? new RowError(field.name, `${quoteValue(cell)} ${problem}`);
  };
}
