import {
  attachmentSchema,
  certificateSchema,
  checklistSchema,
  classRecordSchema,
  companySchema,
  continuousItemSchema,
  documentDetailSchema,
  grantSchema,
  operationSchema,
  periodicalSurveySchema,
  recommendationSchema,
  shipSchema,
  userSchema,
  visitSchema,
  type AuditEntry,
} from '@keelmark/core';
import type {z} from 'zod';

import type {TableRow} from '../database/bulkWrites';
import type {Tables, Views} from '../database/tables';

export type Entity = AuditEntry['entity'];

/** For each entity: the table that stores it, the view that reads it, and its API schema. */
export const ENTITIES = {
  company: {table: 'companies', view: 'company_view', schema: companySchema},
  user: {table: 'users', view: 'user_view', schema: userSchema},
  grant: {table: 'grants', view: 'grant_view', schema: grantSchema},
  ship: {table: 'ships', view: 'ship_view', schema: shipSchema},
  class_record: {table: 'class_records', view: 'class_record_view', schema: classRecordSchema},
  certificate: {table: 'certificates', view: 'certificate_view', schema: certificateSchema},
  periodical_survey: {
    table: 'periodical_surveys',
    view: 'periodical_survey_view',
    schema: periodicalSurveySchema,
  },
  continuous_item: {
    table: 'continuous_items',
    view: 'continuous_item_view',
    schema: continuousItemSchema,
  },
  recommendation: {
    table: 'recommendations',
    view: 'recommendation_view',
    schema: recommendationSchema,
  },
  visit: {table: 'visits', view: 'visit_view', schema: visitSchema},
  operation: {table: 'operations', view: 'operation_view', schema: operationSchema},
  checklist: {table: 'checklists', view: 'checklist_view', schema: checklistSchema},
  document: {table: 'documents', view: 'document_view', schema: documentDetailSchema},
  attachment: {table: 'attachments', view: 'attachment_view', schema: attachmentSchema},
} as const satisfies Record<Entity, {table: keyof Tables; view: keyof Views; schema: z.ZodObject}>;

/** A row of the entity's view: its API fields and some internal ones. */
export type StoredRecord<Name extends Entity> = Views[(typeof ENTITIES)[Name]['view']];

/** Column values of the entity's table. */
export type RecordValues<Name extends Entity> = TableRow<(typeof ENTITIES)[Name]['table']>;
