import {
  findEarliestDate,
  proposeSurveyDates,
  type Certificate,
  type ContinuousItem,
  type DueDates,
  type PeriodicalSurvey,
} from '@keelmark/core';

import {findById} from '@utils/lists';

export function listSurveyItems(
  survey: PeriodicalSurvey,
  shipItems: readonly ContinuousItem[],
): ContinuousItem[] {
  return shipItems.filter(({surveyId}) => surveyId === survey.id);
}

export function getFirstItemDates(items: readonly ContinuousItem[]): DueDates {
  return {dueDate: findEarliestDate(items.map(({dueDate}) => dueDate))};
}

/** A continuous survey with no due date of its own is due when its first item is. */
export function getSurveyDates(
  survey: PeriodicalSurvey,
  shipItems: readonly ContinuousItem[],
): DueDates {
  return survey.dueDate === null ? getFirstItemDates(listSurveyItems(survey, shipItems)) : survey;
}

/** True when the cycle of the survey's certificate needs no further survey of its kind. */
export function isDoneUntilRenewal(
  {cycleKind, certificateId, lastDate}: PeriodicalSurvey,
  certificates: readonly Certificate[],
): boolean {
  const expiryDate = findById(certificates, certificateId)?.expiryDate;
  if (!lastDate || !expiryDate || !cycleKind || cycleKind === 'renewal') {
    return false;
  }
  return (
    proposeSurveyDates(cycleKind, {expiryDate, lastDate, referenceDate: lastDate}).dueDate === null
  );
}
