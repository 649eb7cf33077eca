import {
  addCalendarMonths,
  countDaysBetween,
  CYCLE_MONTHS,
  type CalendarDate,
  type Deadline,
} from '@keelmark/core';

import {formatShortMonth} from '@utils/formatting';

export const TIMELINE_SPANS = ['cycle', 'year'] as const;
export type TimelineSpan = (typeof TIMELINE_SPANS)[number];

export interface TimelineScale {
  end: CalendarDate;
  today: CalendarDate;
  ticks: {date: CalendarDate; label: string}[];
  /** The horizontal position of `date`, from 0 to 1. A date outside the scale is clamped. */
  getFraction: (date: CalendarDate) => number;
}

function toMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  return addCalendarMonths(`${date.slice(0, 7)}-01`, monthOffset);
}

/** The five years that end with the last due date, as far as they also contain `today`. */
function getCycleRange(
  deadlines: readonly Deadline[],
  today: CalendarDate,
): [CalendarDate, number] {
  const lastDueDate = deadlines.at(-1)?.dueDate ?? today;
  const [, cycleEnd = today] = [today, lastDueDate, addCalendarMonths(today, CYCLE_MONTHS)].sort();
  return [toMonthStart(cycleEnd, -CYCLE_MONTHS - 2), CYCLE_MONTHS + 7];
}

/** The shorter span, when it shows every one of the sorted `deadlines`. */
export function getDefaultSpan(deadlines: readonly Deadline[], today: CalendarDate): TimelineSpan {
  return (deadlines.at(-1)?.dueDate ?? today) <= addCalendarMonths(today, 12) ? 'year' : 'cycle';
}

/** `deadlines` are sorted by due date. */
export function createTimelineScale(
  span: TimelineSpan,
  deadlines: readonly Deadline[],
  today: CalendarDate,
): TimelineScale {
  const [start, monthCount] =
    span === 'cycle' ? getCycleRange(deadlines, today) : [toMonthStart(today, -1), 14];
  const end = addCalendarMonths(start, monthCount);
  const dayCount = countDaysBetween(start, end);
  const months = Array.from({length: monthCount}, (_, index) => addCalendarMonths(start, index));
  const ticks =
    span === 'cycle'
      ? months
          .filter(date => date.endsWith('-01-01'))
          .map(date => ({date, label: date.slice(0, 4)}))
      : months
          .filter((_, index) => index % 2 === 1)
          .map(date => ({date, label: formatShortMonth(date)}));
  return {
    end,
    today,
    ticks,
    getFraction: date => Math.min(1, Math.max(0, countDaysBetween(start, date) / dayCount)),
  };
}

/** The deadlines whose mark or window is drawn within `tolerance` of the position `fraction`. */
export function findDeadlinesNear<Item extends Deadline>(
  scale: TimelineScale,
  deadlines: readonly Item[],
  {fraction, tolerance}: {fraction: number; tolerance: number},
): Item[] {
  const isNear = (start: CalendarDate | null, end: CalendarDate | null) =>
    start !== null &&
    end !== null &&
    start <= scale.end &&
    scale.getFraction(start) - tolerance <= fraction &&
    fraction <= scale.getFraction(end) + tolerance;
  return deadlines.filter(
    ({dueDate, windowStart, windowEnd}) =>
      isNear(dueDate, dueDate) || isNear(windowStart, windowEnd),
  );
}
