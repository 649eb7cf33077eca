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
    return records.certificates
      .filter(
        ({visitId, replacesId}) =>
          visitId === visit.id && replacesId !== null && replacesId === certificateId,
      )
      .map(renewal => () => ({values: {certificateId: renewal.id}}));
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
