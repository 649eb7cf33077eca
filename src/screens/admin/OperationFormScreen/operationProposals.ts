import {
  ENDORSING_CYCLE_KINDS,
  findCatalogueEntry,
  findRenewal,
  proposeContinuousItemDueDate,
  proposeSurveyDates,
  type PeriodicalSurvey,
  type ProposedDates,
  type ShipRecords,
  type Visit,
} from '@keelmark/core';

import type {Choice} from '@components/ChoiceField/ChoiceField';
import {describeNextDates} from '@i18n/describeDeadline';
import {i18n} from '@i18n/i18n';
import {joinFacts} from '@utils/formatting';
import {findById} from '@utils/lists';

import {canReferTo} from '../forms/publishingState';

export const NO_DATES: ProposedDates = {dueDate: null, windowStart: null, windowEnd: null};
export const NO_TARGET = {
  surveyId: null,
  continuousItemId: null,
  recommendationId: null,
  certificateId: null,
};

/** What an operation can be performed on, with the values that choosing it proposes. */
export interface OperationTarget extends Choice {
  targetIds: Partial<Record<keyof typeof NO_TARGET, string | null>>;
  /** The next dates when the operation is completed. */
  dates: ProposedDates;
}

export function toNextDates({dueDate, windowStart, windowEnd}: ProposedDates) {
  return {nextDueDate: dueDate, nextWindowStart: windowStart, nextWindowEnd: windowEnd};
}

function describeSurveyTarget(
  survey: PeriodicalSurvey,
  records: ShipRecords,
  visit: Visit,
): OperationTarget {
  const {id, name, cycleKind, certificateId} = survey;
  // A renewal issued in this visit takes over the survey, so the next cycle follows its expiry.
  const renewal = findRenewal(records, visit.id, certificateId);
  const expiryDate = (renewal ?? findById(records.certificates, certificateId))?.expiryDate;
  const endorses = !renewal && cycleKind !== null && ENDORSING_CYCLE_KINDS.includes(cycleKind);
  return {
    id,
    label: name,
    detail: joinFacts(i18n.t('enums.deadlineKind.periodical_survey'), describeNextDates(survey)),
    targetIds: {surveyId: id, certificateId: endorses ? certificateId : null},
    dates:
      cycleKind && expiryDate
        ? proposeSurveyDates(cycleKind, {
            expiryDate,
            lastDate: visit.date,
            referenceDate: visit.date,
          })
        : NO_DATES,
  };
}

/** The next window of a certificate that `visit` endorses without naming a survey. */
export function proposeEndorsementDates(
  certificateId: string | null,
  {certificates, periodicalSurveys}: ShipRecords,
  {date}: Visit,
): ProposedDates {
  const {title = '', expiryDate} = findById(certificates, certificateId) ?? {};
  const cycleKinds = [
    ...periodicalSurveys
      .filter(survey => survey.certificateId === certificateId)
      .map(({cycleKind}) => cycleKind),
    ...(findCatalogueEntry(title)?.cycleKinds ?? []),
  ];
  const cycleKind = ENDORSING_CYCLE_KINDS.find(kind => cycleKinds.includes(kind));
  if (!cycleKind || !expiryDate) {
    return NO_DATES;
  }
  const dates = proposeSurveyDates(cycleKind, {expiryDate, lastDate: date, referenceDate: date});
  return {...dates, dueDate: null};
}

export function listOperationTargets(records: ShipRecords, visit: Visit): OperationTarget[] {
  const isTargeted = (id: string) =>
    visit.operations.some(({recommendationId}) => recommendationId === id);
  return [
    ...records.periodicalSurveys
      .filter(survey => canReferTo(survey, visit.id))
      .map(survey => describeSurveyTarget(survey, records, visit)),
    ...records.recommendations
      .filter(recommendation => canReferTo(recommendation, visit.id))
      .filter(({id, status}) => status === 'open' || isTargeted(id))
      .map(({id, kind, number, text}) => ({
        id,
        label: `${i18n.t(`enums.option.${kind}`)} ${number}`,
        detail: text,
        targetIds: {recommendationId: id},
        dates: NO_DATES,
      })),
    ...records.continuousItems.map(({id, code, description, dueDate}) => ({
      id,
      label: `${code} ${description}`,
      detail: joinFacts(i18n.t('fields.continuousItemCode'), i18n.t('ship.due', {date: dueDate})),
      targetIds: {continuousItemId: id},
      dates: {...NO_DATES, dueDate: proposeContinuousItemDueDate(visit.date)},
    })),
  ];
}
