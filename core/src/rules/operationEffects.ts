import type {Certificate} from '../schemas/certificate';
import type {Operation} from '../schemas/operation';
import type {ContinuousItem, PeriodicalSurvey} from '../schemas/periodicalSurvey';
import type {PublishWarning} from '../schemas/publishing';
import type {Recommendation} from '../schemas/recommendation';
import {findEarliestDate, type CalendarDate} from './calendarDate';
import {proposeContinuousItemDueDate} from './surveyCycle';

/** A completed operation, or a postponed one that has a new date. */
export interface EffectiveOperation extends Operation {
  visitDate: CalendarDate;
  /** True when a visit with a later date is already published. */
  isOlderVisit: boolean;
}

/** The fields that one operation sets on one target. */
export interface Effect<Target> {
  values?: Partial<Target>;
  warning?: PublishWarning['code'];
}

const LATER_DATES_KEPT = {warning: 'later_dates_kept'} as const;

function isAfterVisit(date: CalendarDate | null, {visitDate}: EffectiveOperation): boolean {
  return date !== null && date > visitDate;
}

/** True when an older visit would move `currentDate` back or erase it. */
function wouldMoveBack(
  currentDate: CalendarDate | null,
  nextDate: CalendarDate | null,
  {isOlderVisit}: EffectiveOperation,
): boolean {
  return isOlderVisit && currentDate !== null && (nextDate === null || nextDate < currentDate);
}

export function getSurveyEffect(
  survey: PeriodicalSurvey,
  operation: EffectiveOperation,
): Effect<PeriodicalSurvey> {
  const {result, visitDate, nextDueDate: dueDate, nextWindowStart, nextWindowEnd} = operation;
  if (isAfterVisit(survey.lastDate, operation)) {
    return LATER_DATES_KEPT;
  }
  const credit = result === 'completed' ? {lastDate: visitDate} : {};
  if (wouldMoveBack(survey.dueDate, dueDate, operation)) {
    return {...LATER_DATES_KEPT, values: credit};
  }
  if (result === 'completed') {
    return {
      values: {...credit, dueDate, windowStart: nextWindowStart, windowEnd: nextWindowEnd},
      warning: dueDate === null ? 'no_next_date' : undefined,
    };
  }
  if (survey.windowStart === null) {
    return {values: {dueDate}};
  }
  return {
    values: {
      dueDate,
      windowStart: findEarliestDate([survey.windowStart, dueDate]),
      windowEnd: dueDate,
    },
  };
}

export function getContinuousItemEffect(
  item: ContinuousItem,
  operation: EffectiveOperation,
): Effect<ContinuousItem> {
  const {result, visitDate, nextDueDate} = operation;
  if (isAfterVisit(item.lastCreditedDate, operation)) {
    return LATER_DATES_KEPT;
  }
  const credit = result === 'completed' ? {lastCreditedDate: visitDate} : {};
  const dueDate = nextDueDate ?? proposeContinuousItemDueDate(visitDate);
  return wouldMoveBack(item.dueDate, dueDate, operation)
    ? {...LATER_DATES_KEPT, values: credit}
    : {values: {...credit, dueDate}};
}

export function getCertificateEffect(
  certificate: Certificate,
  operation: EffectiveOperation,
): Effect<Certificate> {
  const {result, visitDate, nextWindowStart: windowStart, nextWindowEnd: windowEnd} = operation;
  if (result !== 'completed') {
    return {};
  }
  if (isAfterVisit(certificate.lastEndorsedDate, operation)) {
    return LATER_DATES_KEPT;
  }
  const endorsement = {lastEndorsedDate: visitDate};
  const hasOpenedWindow = certificate.windowStart !== null && certificate.windowStart <= visitDate;
  if (windowEnd === null && !hasOpenedWindow) {
    // An endorsement outside the window does not satisfy it, so the window stays.
    return {values: endorsement};
  }
  if (wouldMoveBack(certificate.windowEnd, windowEnd, operation)) {
    return {...LATER_DATES_KEPT, values: endorsement};
  }
  return {
    values: {...endorsement, windowStart, windowEnd},
    warning: windowEnd === null ? 'no_next_window' : undefined,
  };
}

export function getRecommendationEffect(
  recommendation: Recommendation,
  operation: EffectiveOperation,
): Effect<Recommendation> {
  const {result, visitDate, nextDueDate: dueDate} = operation;
  if (recommendation.status === 'cleared') {
    return {};
  }
  if (isAfterVisit(recommendation.imposedDate, operation)) {
    return LATER_DATES_KEPT;
  }
  if (result === 'completed') {
    return {values: {status: 'cleared', clearedDate: visitDate}};
  }
  return wouldMoveBack(recommendation.dueDate, dueDate, operation)
    ? LATER_DATES_KEPT
    : {values: {dueDate}};
}
