import {z} from 'zod';

import {FLAG_CODES} from '../rules/flags';
import {normalizeImoNumber, parseImoNumber} from '../rules/imoNumber';

// The messages in these schemas are displayed beside form fields, so they address the user.

const REQUIRED = 'Required';
const MAX_INT32 = 2 ** 31 - 1;

/** Reports a missing value as "Required" and any other invalid value as `message`. */
function describeError(message: string) {
  return {
    error: ({input}: {input?: unknown}) => ((input ?? '') === '' ? REQUIRED : message),
  };
}

/** PostgreSQL text rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

function createStringSchema(maxLength: number) {
  return z
    .string(describeError('Enter text'))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorable, 'Remove the unreadable character');
}

export function createTextSchema(maxLength: number) {
  return createStringSchema(maxLength).min(1, REQUIRED);
}

/** Blank text is stored as null. */
export function createOptionalTextSchema(maxLength: number) {
  return createStringSchema(maxLength)
    .transform(text => (text === '' ? null : text))
    .nullish();
}

export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(describeError(message)).min(min, message).max(max, message);
}

export function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return z.enum(values, describeError(`Choose one of: ${values.join(', ')}`));
}

export const idSchema = z.guid(describeError('Enter a valid id')).toLowerCase();

export const versionSchema = createIntegerSchema(1, MAX_INT32);

export const timestampSchema = z.iso.datetime({offset: true});

export const calendarDateSchema = z.iso
  .date({...describeError('Enter a real date as YYYY-MM-DD'), abort: true})
  .refine(date => date >= '1800' && date < '2201', 'Enter a date from 1800 to 2200');

export const searchTextSchema = createStringSchema(200);

export const emailSchema = z
  .string(describeError('Enter a valid e-mail address'))
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .check(z.email(describeError('Enter a valid e-mail address')));

export const imoNumberSchema = z
  .string(describeError('Invalid ID number'))
  .overwrite(normalizeImoNumber)
  .refine(digits => parseImoNumber(digits) !== null, 'Invalid ID number');

export const flagCodeSchema = z
  .string(describeError('Choose a flag'))
  .trim()
  .toUpperCase()
  .refine(code => FLAG_CODES.includes(code), 'Choose a flag by its two-letter country code');

/** Fields of every stored record. */
export const recordFields = {id: z.guid(), version: z.int()};

/** A create may carry a client-generated `id`, which makes a retry idempotent. */
export const createFields = {id: idSchema.optional()};

/** An update may carry the `version` that it is based on; a stale one is a conflict. */
export const updateFields = {version: versionSchema.optional()};
