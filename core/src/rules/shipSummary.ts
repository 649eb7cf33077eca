import type {Certificate} from '../schemas/certificate';
import type {ClassStatus, DueState} from '../schemas/enums';
import type {DateWindow, Deadline, FleetShip, ShipSummary} from '../schemas/fleet';
import type {ShipRecords, ShipStatus} from '../schemas/shipStatus';
import {findEarliestDate, type CalendarDate} from './calendarDate';
import {isCurrentCertificate, isOpenRecommendation, listDeadlines} from './deadlines';
import {getDueState, getWorstState} from './dueState';

export type ShipAlert =
  | 'class_suspended'
  | 'class_withdrawn'
  | 'certificate_suspended'
  | 'certificate_expired'
  | 'endorsement_missed';

/** Returns `windowEnd` when a current certificate has no endorsement since `windowStart`. */
function getEndorsementDueDate(certificate: Certificate): CalendarDate | null {
  const {windowStart, windowEnd, lastEndorsedDate} = certificate;
  if (!isCurrentCertificate(certificate) || windowStart === null) {
    return null;
  }
  const isEndorsed = lastEndorsedDate !== null && lastEndorsedDate >= windowStart;
  return isEndorsed ? null : windowEnd;
}

function isPast(date: CalendarDate | null, today: CalendarDate): boolean {
  return date !== null && date < today;
}

export function isEndorsementMissed(certificate: Certificate, today: CalendarDate): boolean {
  return isPast(getEndorsementDueDate(certificate), today);
}

/**
 * Merges overlapping windows. Those that start after `earliestDueDate` are omitted, because the
 * ship is overdue by then and they cannot change its state.
 */
function mergeWindows(deadlines: readonly Deadline[], earliestDueDate: CalendarDate): DateWindow[] {
  const windows = deadlines
    .flatMap(({windowStart: start, windowEnd: end}) => (start && end ? [{start, end}] : []))
    .filter(window => window.start <= earliestDueDate)
    .sort((left, right) => left.start.localeCompare(right.start));

  const merged: DateWindow[] = [];
  for (const window of windows) {
    const previous = merged.at(-1);
    if (!previous || window.start > previous.end) {
      merged.push(window);
    } else if (window.end > previous.end) {
      previous.end = window.end;
    }
  }
  return merged;
}

/** Reduces a ship's records to the facts from which its state on any date can be computed. */
export function summarizeShip(records: ShipRecords): ShipSummary {
  const deadlines = listDeadlines(records);
  const earliestDueDate = deadlines[0]?.dueDate ?? null;
  const statuses = records.certificates.filter(isCurrentCertificate).map(({status}) => status);
  return {
    earliestDueDate,
    windows: earliestDueDate === null ? [] : mergeWindows(deadlines, earliestDueDate),
    hasSuspendedCertificate: statuses.includes('suspended'),
    hasExpiredCertificate: statuses.includes('expired'),
    endorsementDueDate: findEarliestDate(records.certificates.map(getEndorsementDueDate)),
    openRecommendationCount: records.recommendations.filter(isOpenRecommendation).length,
  };
}

/** Returns the worst state of the ship's deadlines, or null when it has none. */
export function getShipState(summary: ShipSummary, today: CalendarDate): DueState | null {
  const windowStates = summary.windows.map(({start, end}) =>
    getDueState({dueDate: null, windowStart: start, windowEnd: end}, today),
  );
  return getWorstState([getDueState({dueDate: summary.earliestDueDate}, today), ...windowStates]);
}

export function listShipAlerts(
  ship: ShipSummary & {classStatus: ClassStatus | null},
  today: CalendarDate,
): ShipAlert[] {
  const conditions: [ShipAlert, boolean][] = [
    ['class_suspended', ship.classStatus === 'suspended'],
    ['class_withdrawn', ship.classStatus === 'withdrawn'],
    ['certificate_suspended', ship.hasSuspendedCertificate],
    ['certificate_expired', ship.hasExpiredCertificate],
    ['endorsement_missed', isPast(ship.endorsementDueDate, today)],
  ];
  return conditions.filter(([, isRaised]) => isRaised).map(([alert]) => alert);
}

export function listStatusAlerts(status: ShipStatus, today: CalendarDate): ShipAlert[] {
  return listShipAlerts(
    {...summarizeShip(status), classStatus: status.classRecord?.status ?? null},
    today,
  );
}

/** True when a port state control officer must look `ship` up again to read it from the server. */
export function isInspectionExpired({inspection, revision}: FleetShip, now: Date): boolean {
  return inspection !== null && (revision === null || new Date(inspection.expiresAt) <= now);
}
