import {matchesDueState, type CalendarDate, type FleetDeadline} from '@keelmark/core';

import type {DeadlineFilter} from '@store/filterStore';

export function filterDeadlines(
  deadlines: readonly FleetDeadline[],
  {states, shipIds}: DeadlineFilter,
  today: CalendarDate,
): FleetDeadline[] {
  return deadlines
    .filter(deadline => shipIds.length === 0 || shipIds.includes(deadline.shipId))
    .filter(
      deadline =>
        states.length === 0 || states.some(state => matchesDueState(deadline, state, today)),
    );
}
