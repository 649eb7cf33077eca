import {
  auditEntrySchema,
  certificateSchema,
  checklistSchema,
  checklistSummarySchema,
  classRecordSchema,
  COLLECTION_PATHS,
  companySchema,
  continuousItemSchema,
  createPageSchema,
  documentDetailSchema,
  draftVisitSchema,
  grantSchema,
  lookupEntrySchema,
  operationSchema,
  periodicalSurveySchema,
  recommendationSchema,
  shipSchema,
  userSchema,
  visitSchema,
} from '@keelmark/core';
import type {z} from 'zod';

import {fleetPageSchema} from '../fleet/fleetApi';

const SCHEMAS = {
  company: companySchema,
  user: userSchema,
  grant: grantSchema,
  ship: shipSchema,
  class_record: classRecordSchema.transform(record => ({...record, id: record.shipId})),
  certificate: certificateSchema,
  periodical_survey: periodicalSurveySchema,
  continuous_item: continuousItemSchema,
  recommendation: recommendationSchema,
  visit: visitSchema,
  operation: operationSchema,
  checklist: checklistSchema,
  document: documentDetailSchema,
};

export type EditableEntity = keyof typeof SCHEMAS;
export type EditableRecords = {[Entity in EditableEntity]: z.output<(typeof SCHEMAS)[Entity]>};

export const RECORD_SCHEMAS: {[Entity in EditableEntity]: z.ZodType<EditableRecords[Entity]>} =
  SCHEMAS;

export function getRecordPath(entity: EditableEntity, id: string): string {
  const segment = encodeURIComponent(id);
  return entity === 'class_record'
    ? `/ships/${segment}/class`
    : `${COLLECTION_PATHS[entity]}/${segment}`;
}

/** The paged lists of the staff console. */
export const ADMIN_LISTS = {
  ships: {path: '/ships', schema: fleetPageSchema},
  companies: {path: '/companies', schema: createPageSchema(companySchema)},
  users: {path: '/users', schema: createPageSchema(userSchema)},
  grants: {path: '/grants', schema: createPageSchema(grantSchema)},
  drafts: {path: '/surveys/drafts', schema: createPageSchema(draftVisitSchema)},
  checklists: {path: '/checklists', schema: createPageSchema(checklistSummarySchema)},
  changes: {path: '/audit', schema: createPageSchema(auditEntrySchema)},
  lookups: {path: '/lookups', schema: createPageSchema(lookupEntrySchema)},
};
