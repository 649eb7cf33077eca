import {z} from 'zod';

import {DOCUMENT_KINDS, DOCUMENT_MIMES} from './enums';
import {
  createEnumSchema,
  createFields,
  createTextSchema,
  idSchema,
  recordFields,
  timestampSchema,
  updateFields,
} from './fields';

/** `mime`, `sizeBytes` and `sha256` describe the body of `GET /documents/:id/file`. */
export const documentSchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  visitId: z.guid().nullable(),
  visitDate: z.iso.date().nullable(),
  visitPort: z.string().nullable(),
  certificateId: z.guid().nullable(),
  kind: z.enum(DOCUMENT_KINDS),
  title: z.string(),
  mime: z.enum(DOCUMENT_MIMES),
  sizeBytes: z.int(),
  sha256: z.string(),
  createdAt: timestampSchema,
  /** True while its visit, or its certificate's visit, is unpublished. */
  draft: z.boolean(),
  /** True when a later published copy of the same certificate exists. */
  superseded: z.boolean(),
});
export type ShipDocument = z.infer<typeof documentSchema>;

/** A single document also carries its Markdown source; lists omit it. */
export const documentDetailSchema = documentSchema.extend({text: z.string().nullable()});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

const editableSchema = z.strictObject({
  title: createTextSchema(200),
  kind: createEnumSchema(DOCUMENT_KINDS),
  /** Markdown. A document has either `text` or a file. */
  text: createTextSchema(200_000).optional(),
});

/** The non-file parts of the multipart body. */
export const createDocumentSchema = editableSchema.extend({
  ...createFields,
  visitId: idSchema.nullish(),
  certificateId: idSchema.nullish(),
});
export type CreateDocumentInput = z.output<typeof createDocumentSchema>;

export const updateDocumentSchema = editableSchema.partial().extend(updateFields);
export type UpdateDocumentInput = z.output<typeof updateDocumentSchema>;
