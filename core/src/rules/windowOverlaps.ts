import type {DateWindow, Deadline} from '../schemas/fleet';
import type {CalendarDate} from './calendarDate';

/** A period in which one attendance can complete all of `deadlines`. */
export interface WindowOverlap extends DateWindow {
  deadlines: Deadline[];
}

/** The days from `today` on which a survey is in its window and not yet overdue. */
function listRemainingWindows(deadlines: readonly Deadline[], today: CalendarDate) {
  return deadlines.flatMap(deadline => {
    const {kind, windowStart, windowEnd, dueDate} = deadline;
    if (kind !== 'periodical_survey' || windowStart === null || windowEnd === null) {
      return [];
    }
    const start = windowStart > today ? windowStart : today;
    const end = windowEnd < dueDate ? windowEnd : dueDate;
    return start <= end ? [{start, end, deadline}] : [];
  });
}

/** Groups one ship's surveys into the fewest attendances, and lists those that cover several. */
export function findWindowOverlaps(
  deadlines: readonly Deadline[],
  today: CalendarDate,
): WindowOverlap[] {
  const windows = listRemainingWindows(deadlines, today).sort((left, right) =>
    left.end.localeCompare(right.end),
  );
  const groups: WindowOverlap[] = [];
  for (const {start, end, deadline} of windows) {
    // Sorted by end, so each earlier group closes no later than this window does.
    const group = groups.find(candidate => start <= candidate.end);
    if (group) {
      group.start = start > group.start ? start : group.start;
      group.deadlines.push(deadline);
    } else {
      groups.push({start, end, deadlines: [deadline]});
    }
  }
  return groups.filter(group => group.deadlines.length > 1);
}
