import {z} from 'zod';

import {certificateSchema} from './certificate';
import {documentSchema} from './document';
import {calendarDateSchema} from './fields';
import {shipSchema} from './ship';

/** The media type of each format of `GET /fleet/due.<format>`. */
export const EXPORT_MIMES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  ics: 'text/calendar',
} as const;
export type ExportFormat = keyof typeof EXPORT_MIMES;
export const EXPORT_FORMATS = Object.keys(EXPORT_MIMES) as ExportFormat[];

export const statusReportQuerySchema = z.object({
  /** Defaults to the current date in UTC. */
  today: calendarDateSchema.optional(),
  memoranda: z.stringbool('Enter true or false').default(false),
});

export const verifyCopyQuerySchema = z.object({
  sha256: z
    .string('Required')
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/, 'Enter 64 hexadecimal digits'),
});

export const verifiedCopySchema = z.object({
  document: documentSchema,
  certificate: certificateSchema.nullable(),
  ship: shipSchema,
});
export type VerifiedCopy = z.infer<typeof verifiedCopySchema>;
