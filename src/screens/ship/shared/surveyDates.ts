import {
  findEarliestDate,
  type ContinuousItem,
  type DueDates,
  type PeriodicalSurvey,
} from '@keelmark/core';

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
