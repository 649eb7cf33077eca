import type {Certificate} from '../schemas/certificate';
import type {PublishWarning, RecordChange} from '../schemas/publishing';
import type {ShipRecords} from '../schemas/shipStatus';
import type {Visit} from '../schemas/visit';
import type {CalendarDate} from './calendarDate';
import {
  getCertificateEffect,
  getContinuousItemEffect,
  getRecommendationEffect,
  getSurveyEffect,
  type Effect,
  type EffectiveOperation,
} from './operationEffects';

export interface VisitChanges {
  changes: RecordChange[];
  warnings: PublishWarning[];
}

type EffectFunction<Target> = (target: Target) => Effect<Target>;

/** Finds the certificate that the visit `visitId` issues to replace `certificateId`. */
export function findRenewal(
  {certificates}: ShipRecords,
  visitId: string,
  certificateId: string | null,
): Certificate | undefined {
  return certificates.find(
    certificate =>
      certificateId !== null &&
      certificate.visitId === visitId &&
      certificate.replacesId === certificateId,
  );
}

/** Applies `effects` to `target` in order and describes the net difference. */
function planRecordChange<Target extends {id: string}>(
  entity: RecordChange['entity'],
  label: string,
  target: Target,
  effects: EffectFunction<Target>[],
): VisitChanges {
  const warnings: PublishWarning[] = [];
  let updated = target;
  for (const getEffect of effects) {
    const {values, warning} = getEffect(updated);
    updated = {...updated, ...values};
    if (warning) {
      warnings.push({code: warning, label});
    }
  }

  const changedFields = (Object.keys(target) as (keyof Target)[]).filter(
    field => target[field] !== updated[field],
  );
  const pickChangedFields = (record: Target) =>
    Object.fromEntries(changedFields.map(field => [field, record[field] as string | null]));
  const change = {
    entity,
    id: target.id,
    label,
    before: pickChangedFields(target),
    after: pickChangedFields(updated),
  };
  return {changes: changedFields.length > 0 ? [change] : [], warnings};
}

function listEffectiveOperations(
  visit: Visit,
  lastVisitDate: CalendarDate | null,
): EffectiveOperation[] {
  return visit.operations
    .map(operation => ({
      ...operation,
      visitDate: visit.date,
      isOlderVisit: lastVisitDate !== null && lastVisitDate > visit.date,
      nextDueDate: operation.nextDueDate ?? operation.nextWindowEnd,
      // Crediting one continuous item must not credit the whole survey that contains it.
      surveyId: operation.continuousItemId ? null : operation.surveyId,
    }))
    .filter(
      ({result, nextDueDate}) =>
        result === 'completed' || (result === 'postponed' && nextDueDate !== null),
    );
}

/**
 * Computes what publishing `visit` changes in its ship's `records`.
 * `lastVisitDate` is the date of the ship's latest published visit.
 */
export function planVisitChanges(
  visit: Visit,
  records: ShipRecords,
  lastVisitDate: CalendarDate | null,
): VisitChanges {
  const operations = listEffectiveOperations(visit, lastVisitDate);
  // Endorsements without a window come last, so they raise no warning when another one has it.
  const endorsements = [
    ...operations.filter(({nextWindowEnd}) => nextWindowEnd !== null),
    ...operations.filter(({nextWindowEnd}) => nextWindowEnd === null),
  ];

  function listEffects<Target>(
    targetField: 'surveyId' | 'continuousItemId' | 'certificateId' | 'recommendationId',
    targetId: string,
    getEffect: (target: Target, operation: EffectiveOperation) => Effect<Target>,
    orderedOperations = operations,
  ): EffectFunction<Target>[] {
    return orderedOperations
      .filter(operation => operation[targetField] === targetId)
      .map(operation => target => getEffect(target, operation));
  }

  /** A renewal moves the surveys of the replaced certificate to the new one. */
  function listRenewalEffects(certificateId: string | null) {
    const renewal = findRenewal(records, visit.id, certificateId);
    return renewal ? [() => ({values: {certificateId: renewal.id}})] : [];
  }

  const plans = [
    ...records.periodicalSurveys.map(survey =>
      planRecordChange('periodical_survey', survey.name, survey, [
        ...listEffects('surveyId', survey.id, getSurveyEffect),
        ...listRenewalEffects(survey.certificateId),
      ]),
    ),
    ...records.continuousItems.map(item =>
      planRecordChange(
        'continuous_item',
        `${item.code} ${item.description}`,
        item,
        listEffects('continuousItemId', item.id, getContinuousItemEffect),
      ),
    ),
    ...records.certificates.map(certificate =>
      planRecordChange(
        'certificate',
        certificate.title,
        certificate,
        listEffects('certificateId', certificate.id, getCertificateEffect, endorsements),
      ),
    ),
    ...records.recommendations.map(recommendation =>
      planRecordChange(
        'recommendation',
        recommendation.number,
        recommendation,
        listEffects('recommendationId', recommendation.id, getRecommendationEffect),
      ),
    ),
  ];
  return {
    changes: plans.flatMap(plan => plan.changes),
    warnings: plans.flatMap(plan => plan.warnings),
  };
}

/** Returns `records` as they will be once the visit `visitId` is published with `changes`. */
export function applyVisitChanges(
  visitId: string,
  records: ShipRecords,
  changes: readonly RecordChange[],
): ShipRecords {
  function publishRecord<Target extends {id: string; visitId?: string | null}>(
    record: Target,
  ): Target {
    return {
      ...record,
      ...changes.find(({id}) => id === record.id)?.after,
      ...(record.visitId === visitId && {draft: false}),
    };
  }

  return {
    certificates: records.certificates.map(certificate => ({
      ...publishRecord(certificate),
      replacedById: findRenewal(records, visitId, certificate.id)?.id ?? certificate.replacedById,
    })),
    periodicalSurveys: records.periodicalSurveys.map(publishRecord),
    continuousItems: records.continuousItems.map(publishRecord),
    recommendations: records.recommendations.map(publishRecord),
  };
}
