import {
  addCalendarDays,
  getDeadlineKey,
  groupBy,
  toCalendarDate,
  type CalendarDate,
  type FleetDeadline,
} from '@keelmark/core';
import {millisecondsInHour} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';

/** Android holds 50 pending notifications for an app, and iOS 64. */
const MAX_SCHEDULED_COUNT = 50;
const LOCAL_REMINDER_TIME = '09:00';
/** From UTC+14 to UTC−12. */
const MAX_TIME_ZONE_SHIFT_MS = 26 * millisecondsInHour;

export type DeadlineGroup = [FleetDeadline, ...FleetDeadline[]];

export interface PlannedReminder {
  /** Derived from the reminder's date, so it is the same in every plan. */
  id: string;
  timestamp: number;
  deadlines: DeadlineGroup;
}

interface PlanInput {
  /** Sorted by due date. */
  deadlines: readonly FleetDeadline[];
  reminderDays: number;
  now: Date;
  /** Keys, from `getDeadlineKey`, of the deadlines that the user has already been told about. */
  notifiedKeys: ReadonlySet<string>;
}

function planReminder(
  dueDate: CalendarDate,
  deadlines: DeadlineGroup,
  reminderDays: number,
): PlannedReminder {
  const date = addCalendarDays(dueDate, -reminderDays);
  return {
    id: `reminder-${date}`,
    timestamp: parseISO(`${date}T${LOCAL_REMINDER_TIME}`).getTime(),
    deadlines,
  };
}

/** Plans one reminder per day that has deadlines, and lists those whose time has already passed. */
export function planReminders({deadlines, reminderDays, now, notifiedKeys}: PlanInput) {
  const today = toCalendarDate(now);
  const upcoming = deadlines.filter(({dueDate}) => dueDate >= today);
  const reminders = [...groupBy(upcoming, ({dueDate}) => dueDate)].map(([dueDate, group]) =>
    planReminder(dueDate, group, reminderDays),
  );

  const isNotified = (deadline: FleetDeadline) => notifiedKeys.has(getDeadlineKey(deadline));
  // Travelling west moves the local time of a delivered reminder into the future again.
  const isRepeat = (reminder: PlannedReminder) =>
    reminder.timestamp <= now.getTime() + MAX_TIME_ZONE_SHIFT_MS &&
    reminder.deadlines.every(isNotified);

  return {
    scheduled: reminders
      .filter(reminder => reminder.timestamp > now.getTime() && !isRepeat(reminder))
      .slice(0, MAX_SCHEDULED_COUNT),
    missed: reminders
      .filter(({timestamp}) => timestamp <= now.getTime())
      .flatMap(reminder => reminder.deadlines)
      .filter(deadline => !isNotified(deadline)),
  };
}
