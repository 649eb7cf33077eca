import type {Certificate} from '../schemas/certificate';
import {DUE_STATES, type CertificateStatus, type DueState} from '../schemas/enums';
import type {Deadline} from '../schemas/fleet';
import {countDaysBetween, type CalendarDate} from './calendarDate';

/** Fixed threshold of `due_soon`; independent of the user's `reminderDays`. */
export const DUE_SOON_DAYS = 30;

export interface DueDates {
  dueDate: CalendarDate | null;
  windowStart?: CalendarDate | null;
  windowEnd?: CalendarDate | null;
}

/** A due state, or the status that is displayed in its stead. */
export type DisplayState = DueState | Exclude<CertificateStatus, 'valid'> | 'draft';

/** Returns null when `item` has no due date and no open window, so it never reads as `ok`. */
export function getDueState(item: DueDates, today: CalendarDate): DueState | null {
  const {dueDate, windowStart, windowEnd} = item;
  if (dueDate !== null && dueDate < today) {
    return 'overdue';
  }
  if (windowStart && windowEnd && windowStart <= today && today <= windowEnd) {
    return 'in_window';
  }
  if (dueDate === null) {
    return null;
  }
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'due_soon' : 'ok';
}

/** Returns the most severe of `states`, or null when there is none. */
export function getWorstState(states: readonly (DueState | null)[]): DueState | null {
  return DUE_STATES.find(state => states.includes(state)) ?? null;
}

/** Returns the due state, unless `item` is a draft or its `certificateStatus` is not `valid`. */
export function getDisplayState(
  item: DueDates & {certificateStatus?: CertificateStatus | null; draft?: boolean},
  today: CalendarDate,
): DisplayState | null {
  if (item.draft) {
    return 'draft';
  }
  const status = item.certificateStatus ?? 'valid';
  return status === 'valid' ? getDueState(item, today) : status;
}

/** Returns null for a valid certificate with no expiry. */
export function getCertificateState(
  {expiryDate, windowStart, windowEnd, status}: Certificate,
  today: CalendarDate,
): DisplayState | null {
  return getDisplayState(
    {dueDate: expiryDate, windowStart, windowEnd, certificateStatus: status},
    today,
  );
}

/** The due table's filter. It goes by dates, but a certificate that is not valid is never `ok`. */
export function matchesDueState(deadline: Deadline, state: DueState, today: CalendarDate): boolean {
  const getState = state === 'ok' ? getDisplayState : getDueState;
  return getState(deadline, today) === state;
}
