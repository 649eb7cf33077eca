import type {Certificate} from '../schemas/certificate';
import type {Deadline} from '../schemas/fleet';
import type {ContinuousItem, PeriodicalSurvey} from '../schemas/periodicalSurvey';
import type {Recommendation} from '../schemas/recommendation';
import type {ShipRecords} from '../schemas/shipStatus';
import type {CalendarDate} from './calendarDate';

type DeadlineCandidate = Omit<Deadline, 'dueDate'> & {dueDate: CalendarDate | null};

/** Spread after `kind`: V8 is several times slower on an object literal that starts with a spread. */
const DEADLINE_DEFAULTS = {
  windowStart: null,
  windowEnd: null,
  certificateStatus: null,
  itemCount: 1,
};
const MAX_EXCERPT_LENGTH = 120;

/** A current certificate is published, not withdrawn and not replaced. */
export function isCurrentCertificate(certificate: Certificate): boolean {
  return !certificate.draft && certificate.status !== 'withdrawn' && !certificate.replacedById;
}

/** True for a published, open recommendation; false for a memorandum. */
export function isOpenRecommendation({draft, kind, status}: Recommendation): boolean {
  return !draft && kind === 'recommendation' && status === 'open';
}

function describeCertificate(certificate: Certificate): DeadlineCandidate {
  return {
    kind: 'certificate',
    ...DEADLINE_DEFAULTS,
    itemId: certificate.id,
    title: certificate.title,
    dueDate: certificate.expiryDate,
    windowStart: certificate.windowStart,
    windowEnd: certificate.windowEnd,
    certificateStatus: certificate.status,
  };
}

function describeSurvey(survey: PeriodicalSurvey): DeadlineCandidate {
  return {
    kind: 'periodical_survey',
    ...DEADLINE_DEFAULTS,
    itemId: survey.id,
    title: survey.name,
    dueDate: survey.dueDate,
    windowStart: survey.windowStart,
    windowEnd: survey.windowEnd,
  };
}

/** Groups the items of `survey` into one deadline per due date. */
function describeContinuousItems(
  survey: PeriodicalSurvey,
  shipItems: readonly ContinuousItem[],
): DeadlineCandidate[] {
  const itemCounts = new Map<CalendarDate, number>();
  for (const item of shipItems.filter(({surveyId}) => surveyId === survey.id)) {
    itemCounts.set(item.dueDate, (itemCounts.get(item.dueDate) ?? 0) + 1);
  }
  return [...itemCounts].map(([dueDate, itemCount]) => ({
    kind: 'continuous_items',
    ...DEADLINE_DEFAULTS,
    itemId: survey.id,
    title: survey.name,
    dueDate,
    itemCount,
  }));
}

function createExcerpt(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

function describeRecommendation(recommendation: Recommendation): DeadlineCandidate {
  return {
    kind: 'recommendation',
    ...DEADLINE_DEFAULTS,
    itemId: recommendation.id,
    title: `${recommendation.number}: ${createExcerpt(recommendation.text)}`,
    dueDate: recommendation.dueDate,
  };
}

/** Unique key of a deadline. Keys sort by due date, then by `itemId`, then by `kind`. */
export function getDeadlineKey({dueDate, itemId, kind}: Deadline): string {
  return `${dueDate}:${itemId}:${kind}`;
}

/**
 * Lists one ship's deadlines by due date. This is the only definition of a deadline: the server
 * stores its result as the read model, and the app calls it for the Schedule.
 */
export function listDeadlines(records: ShipRecords): Deadline[] {
  const {certificates, periodicalSurveys, continuousItems, recommendations} = records;
  const publishedSurveys = periodicalSurveys.filter(({draft}) => !draft);
  return [
    ...certificates.filter(isCurrentCertificate).map(describeCertificate),
    ...publishedSurveys.map(describeSurvey),
    ...publishedSurveys.flatMap(survey => describeContinuousItems(survey, continuousItems)),
    ...recommendations.filter(isOpenRecommendation).map(describeRecommendation),
  ]
    .filter((candidate): candidate is Deadline => candidate.dueDate !== null)
    .sort((left, right) => (getDeadlineKey(left) < getDeadlineKey(right) ? -1 : 1));
}
