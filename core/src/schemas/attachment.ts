import {z} from 'zod';

import {ATTACHMENT_CATEGORIES, ATTACHMENT_MIMES} from './enums';
import {
  createEnumSchema,
  createFields,
  createOptionalTextSchema,
  createTextSchema,
  recordFields,
  timestampSchema,
  updateFields,
} from './fields';

export const attachmentSchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  companyId: z.guid(),
  companyName: z.string(),
  title: z.string(),
  category: z.enum(ATTACHMENT_CATEGORIES),
  note: z.string().nullable(),
  mime: z.enum(ATTACHMENT_MIMES),
  sizeBytes: z.int(),
  sha256: z.string(),
  uploadedBy: z.guid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

const editableSchema = z.strictObject({
  title: createTextSchema(120),
  /** Defaults to `general`. */
  category: createEnumSchema(ATTACHMENT_CATEGORIES).optional(),
  note: createOptionalTextSchema(2000),
});

/** The non-file parts of the multipart body. */
export const createAttachmentSchema = editableSchema.extend(createFields);
export type CreateAttachmentInput = z.output<typeof createAttachmentSchema>;

export const updateAttachmentSchema = editableSchema.partial().extend(updateFields);
export type UpdateAttachmentInput = z.output<typeof updateAttachmentSchema>;
