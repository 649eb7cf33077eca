import {
  addCalendarDays,
  type CalendarDate,
  type CreateChecklistInput,
  type CreateOperationInput,
  type CreateRecommendationInput,
  type Recommendation,
} from '@keelmark/core';

import {NOT_FITTED_TOPICS, QUESTIONS, type Topic} from './data/checklists';
import type {ShipFinding} from './data/demoShip';
import type {ShipContext} from './shipContext';
import {getElement, type PlannedVisit} from './visitPlan';

const NUMBER_PREFIXES = {recommendation: 'R', memorandum: 'M'};
/** How long before its due date a recommendation is cleared or postponed. */
const FOLLOW_UP_LEAD_DAYS = 21;

type NumberedFinding = ShipFinding & {number: string};

function listFindings({history: {findings = []}}: ShipContext): NumberedFinding[] {
  return findings.map(finding => {
    const ordinal = findings.filter(({kind}) => kind === finding.kind).indexOf(finding) + 1;
    const number = `${NUMBER_PREFIXES[finding.kind]}-${String(ordinal).padStart(2, '0')}`;
    return {...finding, number};
  });
}

function listImposedFindings(context: ShipContext, visit: PlannedVisit): NumberedFinding[] {
  return listFindings(context).filter(({imposedAtVisit}) => imposedAtVisit === visit.index);
}

function getCurrentDueDate({today}: ShipContext, {dueInDays}: ShipFinding): CalendarDate | null {
  return dueInDays === undefined ? null : addCalendarDays(today, dueInDays);
}

function getOriginalDueDate(context: ShipContext, finding: ShipFinding): CalendarDate | null {
  const followUpIndex = finding.postponedAtVisit ?? finding.clearedAtVisit;
  return followUpIndex === undefined
    ? getCurrentDueDate(context, finding)
    : addCalendarDays(getElement(context.visits, followUpIndex).date, FOLLOW_UP_LEAD_DAYS);
}

export function buildRecommendations(
  context: ShipContext,
  visit: PlannedVisit,
): CreateRecommendationInput[] {
  return listImposedFindings(context, visit).map(finding => ({
    number: finding.number,
    kind: finding.kind,
    text: finding.text,
    imposedDate: visit.date,
    dueDate: getOriginalDueDate(context, finding),
  }));
}

/** The operations with which `visit` clears or postpones earlier `recommendations`. */
export function buildFollowUpOperations(
  context: ShipContext,
  visit: PlannedVisit,
  recommendations: Recommendation[],
): CreateOperationInput[] {
  return listFindings(context).flatMap((finding): CreateOperationInput[] => {
    const recommendationId = recommendations.find(({number}) => number === finding.number)?.id;
    if (finding.clearedAtVisit === visit.index) {
      const description = `Repairs under ${finding.number} examined and accepted`;
      return [{description, result: 'completed', recommendationId}];
    }
    if (finding.postponedAtVisit === visit.index) {
      const description = `Repairs under ${finding.number} deferred until spare parts arrive`;
      const nextDueDate = getCurrentDueDate(context, finding);
      return [{description, result: 'postponed', recommendationId, nextDueDate}];
    }
    return [];
  });
}

function answerQuestion(
  topic: Topic,
  findings: NumberedFinding[],
): CreateChecklistInput['items'][number] {
  const question = QUESTIONS[topic];
  const finding = findings.find(candidate => candidate.topic === topic);
  if (finding) {
    return {question, answer: 'no', remark: `See ${finding.kind} ${finding.number}.`};
  }
  return NOT_FITTED_TOPICS.includes(topic)
    ? {question, answer: 'na', remark: 'Not fitted.'}
    : {question, answer: 'yes'};
}

export function buildChecklists(context: ShipContext, visit: PlannedVisit): CreateChecklistInput[] {
  const findings = listImposedFindings(context, visit);
  return visit.type.checklists.map(({title, topics}) => ({
    title,
    items: topics.map(topic => answerQuestion(topic, findings)),
  }));
}
