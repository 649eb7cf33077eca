export type FieldValue = string | number | boolean;

/** Values by field name. A field whose cell is empty has no entry. */
export type RowValues = Record<string, FieldValue>;

/** Rejects one row. The app displays `message` to its user. */
export class RowError extends Error {
  override readonly name = 'RowError';

  constructor(
    readonly field: string | null,
    message: string,
    readonly isConflict = false,
  ) {
    super(message);
  }
}

/** Rejects one cell. The rest of its row is imported as if the cell were empty. */
export class CellRejection extends RowError {}

export interface ImportRow {
  rowNumber: number;
  imoNumber: string;
  values: RowValues;
  /** The first cell that could not be parsed. `values` still has the other cells. */
  error?: RowError;
  cellRejection?: CellRejection;
}

const MAX_QUOTED_LENGTH = 60;

/** Quotes a cell or a stored value for a message, shortened when it is long. */
export function quoteValue(value: FieldValue): string {
  const text = String(value);
  return `"${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}"`;
}

/** Names, titles and codes match regardless of case, spacing, typography and a trailing ".0". */
export function normalizeName(value: FieldValue): string {
  const text = String(value).toLowerCase();
  // Most names are printable ASCII with single spaces, and this runs several times for each row.
  if (!/[^ -~]| {2}|\.0$/.test(text)) {
    return text;
  }
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Dash}/gu, '-')
    .replace(/^(\d+)\.0$/, '$1');
}

/** Headings and keywords also match regardless of punctuation. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Runs `task`, and returns the `RowError` that it throws in place of its result. */
export function catchRowError<Result>(task: () => Result): Result | RowError {
  try {
    return task();
  } catch (error) {
    if (error instanceof RowError) {
      return error;
    }
    throw error;
  }
}
