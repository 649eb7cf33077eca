import {z} from 'zod';

import {CHECKLIST_ANSWERS} from './enums';
import {
  createEnumSchema,
  createFields,
  createOptionalTextSchema,
  createTextSchema,
  recordFields,
  updateFields,
} from './fields';

const checklistItemSchema = z.object({
  id: z.guid(),
  checklistId: z.guid(),
  question: z.string(),
  answer: z.enum(CHECKLIST_ANSWERS),
  remark: z.string().nullable(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const checklistSchema = z.object({
  ...recordFields,
  visitId: z.guid(),
  visitDate: z.iso.date(),
  visitPort: z.string(),
  title: z.string(),
  draft: z.boolean(),
  items: z.array(checklistItemSchema),
});
export type Checklist = z.infer<typeof checklistSchema>;

/** A row of the search across every ship's checklists. */
export const checklistSummarySchema = checklistSchema
  .pick({id: true, title: true, visitDate: true, visitPort: true})
  .extend({shipName: z.string(), questionCount: z.int()});
export type ChecklistSummary = z.infer<typeof checklistSummarySchema>;

const editableItemSchema = z.strictObject({
  question: createTextSchema(1000),
  answer: createEnumSchema(CHECKLIST_ANSWERS),
  remark: createOptionalTextSchema(2000),
});

const editableSchema = z.strictObject({
  title: createTextSchema(200),
  /** An update replaces the whole list. */
  items: z.array(editableItemSchema, 'Required').max(500, 'Use at most 500 questions'),
});

export const createChecklistSchema = editableSchema.extend(createFields);
export type CreateChecklistInput = z.output<typeof createChecklistSchema>;

export const updateChecklistSchema = editableSchema.partial().extend(updateFields);
export type UpdateChecklistInput = z.output<typeof updateChecklistSchema>;
