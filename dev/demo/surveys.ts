import {
  addCalendarMonths,
  CYCLE_KINDS,
  CYCLE_MONTHS,
  proposeContinuousItemDueDate,
  proposeSurveyDates,
  type CreateOperationInput,
  type CycleKind,
  type ContinuousItem,
  type PeriodicalSurvey,
} from '@keelmark/core';

import type {CertificateType} from './data/certificateTypes';
import {CONTINUOUS_SURVEY_NAME, MACHINERY_ITEMS} from './data/machineryItems';
import {RENEWAL_VISIT} from './data/visitTypes';
import {fetchShipStatus, type ShipContext} from './shipContext';
import {getElement, type PlannedVisit} from './visitPlan';

const ENDORSING_KINDS: CycleKind[] = ['annual', 'audit_intermediate'];
/** A visit credits the machinery items that fall due within this period. */
const MACHINERY_LOOKAHEAD_MONTHS = 3;

function proposeFirstDates(cycleKind: CycleKind, {date, expiryDate}: PlannedVisit) {
  return proposeSurveyDates(cycleKind, {expiryDate, lastDate: null, referenceDate: date});
}

export async function createSurveys(
  {staff, shipPath, visits}: ShipContext,
  {surveys}: CertificateType,
  certificateId: string,
): Promise<void> {
  for (const cycleKind of CYCLE_KINDS.filter(kind => kind in surveys)) {
    await staff.post(`${shipPath}/periodical-surveys`, {
      name: surveys[cycleKind],
      cycleKind,
      certificateId,
      ...proposeFirstDates(cycleKind, getElement(visits, 0)),
    });
  }
}

export async function createContinuousSurvey({
  staff,
  shipPath,
  visits,
}: ShipContext): Promise<void> {
  const survey = await staff.post<PeriodicalSurvey>(`${shipPath}/periodical-surveys`, {
    name: CONTINUOUS_SURVEY_NAME,
    continuous: true,
  });
  const startDate = getElement(visits, 0).date;
  for (const {cycleYear, ...item} of MACHINERY_ITEMS) {
    const lastCreditedDate = addCalendarMonths(startDate, cycleYear * 12 - CYCLE_MONTHS);
    const dueDate = proposeContinuousItemDueDate(lastCreditedDate);
    await staff.post(`/periodical-surveys/${survey.id}/items`, {
      ...item,
      lastCreditedDate,
      dueDate,
    });
  }
}

/** Dates the surveys that were complete for the cycle that `renewal` ended. */
export async function scheduleNewCycle(context: ShipContext, renewal: PlannedVisit): Promise<void> {
  const {periodicalSurveys} = await fetchShipStatus(context);
  for (const {id, cycleKind, dueDate} of periodicalSurveys) {
    if (cycleKind !== null && dueDate === null) {
      await context.staff.patch(`/periodical-surveys/${id}`, proposeFirstDates(cycleKind, renewal));
    }
  }
}

export function buildSurveyOperations(
  {history, visits}: ShipContext,
  visit: PlannedVisit,
  surveys: PeriodicalSurvey[],
): CreateOperationInput[] {
  const {type, date, expiryDate} = visit;
  const partialSurveyName =
    visit === visits.at(-1) ? history.unendorsedCertificate?.surveys.annual : undefined;

  return type.creditedKinds.flatMap(cycleKind => {
    const next = proposeSurveyDates(cycleKind, {expiryDate, lastDate: date, referenceDate: date});
    // A renewal issues new certificates, so it endorses none.
    const isEndorsing = type !== RENEWAL_VISIT && ENDORSING_KINDS.includes(cycleKind);
    return surveys
      .filter(survey => survey.cycleKind === cycleKind)
      .map(({id: surveyId, name, certificateId}): CreateOperationInput =>
        name === partialSurveyName
          ? {description: `${name} commenced`, result: 'partial', surveyId}
          : {
              description: name,
              result: 'completed',
              surveyId,
              certificateId: isEndorsing ? certificateId : null,
              nextDueDate: next.dueDate,
              nextWindowStart: next.windowStart,
              nextWindowEnd: next.windowEnd,
            },
      );
  });
}

export function buildMachineryOperations(
  visit: PlannedVisit,
  items: ContinuousItem[],
): CreateOperationInput[] {
  const latestDueDate = addCalendarMonths(visit.date, MACHINERY_LOOKAHEAD_MONTHS);
  return items
    .filter(({dueDate}) => dueDate <= latestDueDate)
    .map(({id, description}) => ({
      description: `${description}: opened up and examined`,
      result: 'completed',
      continuousItemId: id,
      nextDueDate: proposeContinuousItemDueDate(visit.date),
    }));
}
