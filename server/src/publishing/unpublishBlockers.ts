import {
  validateCertificateDates,
  validateRecommendationDates,
  validateSurveyDates,
  type FieldErrors,
  type Operation,
  type RecordChange,
} from '@keelmark/core';
import {sql, type SqlBool} from 'kysely';

import {listChangedFields} from '../audit/auditEntries';
import type {Database} from '../database/connection';
import {isAnyOf, matchesFilters} from '../database/expressions';
import {findRecords} from '../records/recordQueries';
import {loadVisitContent, type StoredVisit} from '../visits/visitService';

// Each `find` function describes a later change that unpublishing would undo or leave dangling.

const DATE_VALIDATORS: Partial<Record<RecordChange['entity'], (record: object) => FieldErrors>> = {
  periodical_survey: validateSurveyDates,
  certificate: validateCertificateDates,
  recommendation: validateRecommendationDates,
};
const INTERDEPENDENT_DATE_FIELDS = [
  'windowStart',
  'windowEnd',
  'dueDate',
  'imposedDate',
  'clearedDate',
];

function listTargetIds({
  surveyId,
  continuousItemId,
  certificateId,
  recommendationId,
}: Operation): string[] {
  return [continuousItemId ?? surveyId, certificateId, recommendationId].filter(id => id !== null);
}

async function findDependentVisit(
  database: Database,
  visit: StoredVisit,
  issuedIds: readonly string[],
): Promise<string | undefined> {
  const changedIds = visit.appliedChanges.map(({id}) => id);
  const laterVisits = await findRecords(
    database,
    'visit',
    sql`"shipId" = ${visit.shipId} and "publishedAt" > ${visit.publishedAt}`,
  );
  const dependsOnVisit = (operation: Operation) =>
    listTargetIds(operation).some(
      id => issuedIds.includes(id) || (operation.result !== 'partial' && changedIds.includes(id)),
    );
  const dependent = laterVisits.find(({operations}) => operations.some(dependsOnVisit));
  return (
    dependent &&
    `The survey at ${dependent.label} was published later and builds on this one. Unpublish it first`
  );
}

/** Lists the fields of `record` whose later edit could conflict with reversing `change`. */
function listConflictingFields(record: object, {entity, before, after}: RecordChange): string[] {
  const overwrittenFields = listChangedFields(record, after);
  if (overwrittenFields.length > 0) {
    return overwrittenFields;
  }
  // The restored dates can also contradict an edit of a date that the visit did not set.
  const errors = DATE_VALIDATORS[entity]?.({...record, ...before}) ?? {};
  return Object.keys(errors).length > 0 ? INTERDEPENDENT_DATE_FIELDS : [];
}

async function findLaterEdit(
  database: Database,
  change: RecordChange,
): Promise<string | undefined> {
  const {entity, id, label} = change;
  const [record] = await findRecords(database, entity, matchesFilters({id}));
  const editedFields = record ? listConflictingFields(record, change) : [];
  if (editedFields.length === 0) {
    return undefined;
  }
  const edit = await database
    .selectFrom('audit_log')
    .leftJoin('users', 'users.id', 'audit_log.userId')
    .select(['email', sql<string>`to_char("createdAt", 'FMDD Mon YYYY')`.as('date')])
    .where('entityId', '=', id)
    .where(sql<SqlBool>`after::jsonb ?| ${editedFields}`)
    .orderBy('audit_log.id', 'desc')
    .executeTakeFirstOrThrow();
  return `"${label}" was changed by ${edit.email ?? 'an import'} on ${edit.date}, after this survey was published. Undo that change first`;
}

async function findLinkedSurvey(
  database: Database,
  visit: StoredVisit,
  certificateIds: readonly string[],
): Promise<string | undefined> {
  const movedIds = visit.appliedChanges
    .filter(({after}) => 'certificateId' in after)
    .map(({id}) => id);
  const surveys = await findRecords(
    database,
    'periodical_survey',
    sql`"shipId" = ${visit.shipId} and ${isAnyOf('certificateId', certificateIds)}`,
  );
  const linked = surveys.find(({id, visitId}) => visitId !== visit.id && !movedIds.includes(id));
  return (
    linked &&
    `"${linked.name}" was later linked to a certificate from this survey. Remove that link first`
  );
}

async function findAddedItem(
  database: Database,
  surveyIds: readonly string[],
): Promise<string | undefined> {
  const [item] = await findRecords(database, 'continuous_item', isAnyOf('surveyId', surveyIds));
  return (
    item &&
    `"${item.label}" was later added to a periodical survey from this survey. Delete that item first`
  );
}

/** Describes the first later change that prevents unpublishing `visit`; undefined when none does. */
export async function findUnpublishBlocker(
  database: Database,
  visit: StoredVisit,
): Promise<string | undefined> {
  const {certificates, periodicalSurveys, recommendations} = await loadVisitContent(
    database,
    visit,
  );
  const certificateIds = certificates.map(({id}) => id);
  const surveyIds = periodicalSurveys.map(({id}) => id);
  const replaced = certificates.find(
    ({replacedById}) => replacedById !== null && !certificateIds.includes(replacedById),
  );

  let blocker = await findDependentVisit(database, visit, [
    ...certificateIds,
    ...surveyIds,
    ...recommendations.map(({id}) => id),
  ]);
  blocker ??=
    replaced && `"${replaced.title}" from this survey has since been replaced. Undo that first`;
  blocker ??= await findLinkedSurvey(database, visit, certificateIds);
  blocker ??= await findAddedItem(database, surveyIds);
  for (const change of visit.appliedChanges) {
    blocker ??= await findLaterEdit(database, change);
  }
  return blocker;
}
