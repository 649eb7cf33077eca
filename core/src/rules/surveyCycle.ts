import type {CycleKind} from '../schemas/enums';
import type {DateWindow} from '../schemas/fleet';
import {addCalendarMonths, findEarliestDate, type CalendarDate} from './calendarDate';

/** Term of a full certificate, and the interval of a continuous item. */
export const CYCLE_MONTHS = 60;
const WINDOW_MONTHS = 3;
const BOTTOM_INTERVAL_MONTHS = 36;

export interface ProposedDates {
  dueDate: CalendarDate | null;
  windowStart: CalendarDate | null;
  windowEnd: CalendarDate | null;
}

interface CyclePosition {
  expiryDate: CalendarDate;
  /** When the survey was last completed. */
  lastDate: CalendarDate | null;
  /** Windows that closed before this date are not proposed. */
  referenceDate: CalendarDate;
}

/** Month offsets from the expiry of the window around the `index`th anniversary, from 1. */
function getAnnualOffsets(index: number): [number, number] {
  const anniversary = index * 12 - CYCLE_MONTHS;
  return [anniversary - WINDOW_MONTHS, anniversary + WINDOW_MONTHS];
}

/** Each offset is applied to the expiry in one step, so month-end clamping never accumulates. */
const WINDOW_OFFSETS: Record<Exclude<CycleKind, 'bottom'>, [number, number][]> = {
  annual: [1, 2, 3, 4].map(getAnnualOffsets),
  class_intermediate: [[getAnnualOffsets(2)[0], getAnnualOffsets(3)[1]]],
  statutory_intermediate: [2, 3].map(getAnnualOffsets),
  audit_intermediate: [[-36, -24]],
  renewal: [[-WINDOW_MONTHS, 0]],
};

/** Lists the windows of `cycleKind` in the cycle that ends on `expiryDate`. */
export function listCycleWindows(cycleKind: CycleKind, expiryDate: CalendarDate): DateWindow[] {
  const offsets = cycleKind === 'bottom' ? [] : WINDOW_OFFSETS[cycleKind];
  return offsets.map(([startOffset, endOffset]) => ({
    start: addCalendarMonths(expiryDate, startOffset),
    end: addCalendarMonths(expiryDate, endOffset),
  }));
}

/** Proposes the next dates of a survey. All are null when none is left in the cycle. */
export function proposeSurveyDates(cycleKind: CycleKind, position: CyclePosition): ProposedDates {
  const {expiryDate, lastDate, referenceDate} = position;
  if (cycleKind === 'bottom') {
    const intervalStart = lastDate ?? addCalendarMonths(expiryDate, -CYCLE_MONTHS);
    const intervalEnd = addCalendarMonths(intervalStart, BOTTOM_INTERVAL_MONTHS);
    return {
      dueDate: findEarliestDate([intervalEnd, expiryDate]),
      windowStart: null,
      windowEnd: null,
    };
  }

  const windows = listCycleWindows(cycleKind, expiryDate);
  const uncredited = windows.filter(({start}) => lastDate === null || lastDate < start);
  // Only annual surveys repeat; the windows of any other kind are alternatives.
  const isDoneForCycle = cycleKind !== 'annual' && uncredited.length < windows.length;
  const candidates = isDoneForCycle ? [] : uncredited;
  // When every window has closed uncredited, the last one is proposed, so the survey reads overdue.
  const window = candidates.find(({end}) => end >= referenceDate) ?? candidates.at(-1);
  return {
    dueDate: window?.end ?? null,
    windowStart: window?.start ?? null,
    windowEnd: window?.end ?? null,
  };
}

/** A renewal completed before its window opens starts the new term on `completionDate`. */
export function proposeRenewedExpiry(
  expiryDate: CalendarDate,
  completionDate: CalendarDate,
): CalendarDate {
  const isEarly = completionDate < addCalendarMonths(expiryDate, -WINDOW_MONTHS);
  return addCalendarMonths(isEarly ? completionDate : expiryDate, CYCLE_MONTHS);
}

export function proposeContinuousItemDueDate(creditDate: CalendarDate): CalendarDate {
  return addCalendarMonths(creditDate, CYCLE_MONTHS);
}
