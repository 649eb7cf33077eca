import {z} from 'zod';

import {createEnumSchema, idSchema} from './fields';

/** In loading order: a kind may refer to records of the kinds before it. */
export const IMPORT_KINDS = [
  'ships',
  'certificates',
  'periodical-surveys',
  'continuous-items',
  'recommendations',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 500_000;

const JSON_OBJECT_MESSAGE = 'Send a JSON object with text for each field';

function createJsonObjectSchema<Value>(valueSchema: z.ZodType<Value>) {
  return z
    .string(JSON_OBJECT_MESSAGE)
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue(JSON_OBJECT_MESSAGE);
        return z.NEVER;
      }
    })
    .pipe(z.record(z.string(), valueSchema, JSON_OBJECT_MESSAGE));
}

const switchSchema = z.stringbool('Send true or false').optional();

/** The non-file parts of the multipart body. */
export const importOptionsSchema = z.strictObject({
  kind: createEnumSchema(IMPORT_KINDS),
  dryRun: switchSchema,
  /** Column heading by field; null leaves a field out. Other fields go by their usual headings. */
  mapping: createJsonObjectSchema(z.string().nullable()).optional(),
  /** One value for every row, by field. */
  fixed: createJsonObjectSchema(
    z.union([z.string(), z.number(), z.boolean()]).transform(String),
  ).optional(),
  dateOrder: createEnumSchema(DATE_ORDERS).optional(),
  grantAccess: switchSchema,
  overwrite: switchSchema,
  /** A client-generated id under which the import reports its progress while it runs. */
  progressId: idSchema.optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

/** Column heading by field. */
const columnsSchema = z.record(z.string(), z.string());

export const importLayoutSchema = z.object({
  rowCount: z.int(),
  /** Every column of the file, with its first value. */
  headings: z.array(z.object({heading: z.string(), example: z.string()})),
  columns: columnsSchema,
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const rejectedRowSchema = z.object({
  /** Counted from 1, as a spreadsheet shows it. */
  row: z.int(),
  column: z.string().nullable(),
  message: z.string(),
  /** True when `overwrite` would accept the row. */
  conflict: z.boolean(),
});

const valuesSchema = z.record(z.string(), z.unknown());

export const importResultSchema = z.object({
  columns: columnsSchema,
  ignoredColumns: z.array(z.string()),
  /** The workbook's other sheets that have content. */
  ignoredSheets: z.array(z.string()),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** One entry per row, in file order. */
  rejected: z.array(rejectedRowSchema),
  /** What else happened to `count` rows, of which `rows` has the first few. */
  notices: z.array(
    z.object({code: z.string(), message: z.string(), count: z.int(), rows: z.array(z.int())}),
  ),
  /** The first few created and updated records. `before` is null for a created one. */
  samples: z.array(
    z.object({
      row: z.int(),
      label: z.string(),
      before: valuesSchema.nullable(),
      after: valuesSchema,
    }),
  ),
  /** The number of grants that `grantAccess` added. */
  granted: z.int(),
  /** `reader` is a company's name or a user's e-mail address. */
  endedAccess: z.array(
    z.object({
      imoNumber: z.string(),
      shipName: z.string(),
      reader: z.string(),
      cause: z.enum(['company_change', 'flag_change']),
    }),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z.object({processedRowCount: z.int(), rowCount: z.int()});
export type ImportProgress = z.infer<typeof importProgressSchema>;
