import {z} from 'zod';

import {createTextSchema} from './fields';
import {deadlineSchema} from './fleet';
import {visitSchema} from './visit';

const changedFieldsSchema = z.record(z.string(), z.string().nullable());

/** What publishing does to one existing record. `before` and `after` have the same keys. */
const recordChangeSchema = z.object({
  entity: z.enum(['certificate', 'periodical_survey', 'continuous_item', 'recommendation']),
  id: z.guid(),
  label: z.string(),
  before: changedFieldsSchema,
  after: changedFieldsSchema,
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

const publishWarningSchema = z.object({
  code: z.enum(['no_next_date', 'no_next_window', 'later_dates_kept']),
  label: z.string(),
});
export type PublishWarning = z.infer<typeof publishWarningSchema>;

/** A draft that becomes visible when its visit is published. */
const releasedDraftSchema = z.object({
  entity: z.enum(['certificate', 'periodical_survey', 'recommendation', 'checklist', 'document']),
  id: z.guid(),
  version: z.int(),
  label: z.string(),
  /** Title of the certificate or copy that this one replaces. */
  replacedLabel: z.string().nullable(),
});
export type ReleasedDraft = z.infer<typeof releasedDraftSchema>;

export const publishPreviewSchema = z.object({
  visit: visitSchema,
  changes: z.array(recordChangeSchema),
  warnings: z.array(publishWarningSchema),
  releasedDrafts: z.array(releasedDraftSchema),
  /** Hash of the fields above. */
  fingerprint: z.string(),
  /** All of the ship's deadlines once the visit is published. */
  deadlines: z.array(deadlineSchema),
});
export type PublishPreview = z.infer<typeof publishPreviewSchema>;

export const publishVisitSchema = z.strictObject({fingerprint: createTextSchema(200).optional()});

export const unpublishVisitSchema = z.strictObject({reason: createTextSchema(1000)});

export const draftVisitSchema = visitSchema.extend({shipName: z.string()});
export type DraftVisit = z.infer<typeof draftVisitSchema>;
