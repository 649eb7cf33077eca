import {matchesDueState, type CalendarDate, type FleetDeadline} from '@keelmark/core';

import {i18n} from '@i18n/i18n';
import type {DeadlineFilter, DueDateRange} from '@store/filterStore';

export function filterDeadlines(
  deadlines: readonly FleetDeadline[],
  {states, shipIds, from, to}: DeadlineFilter,
  today: CalendarDate,
): FleetDeadline[] {
  return deadlines
    .filter(deadline => shipIds.length === 0 || shipIds.includes(deadline.shipId))
    .filter(({dueDate}) => (!from || dueDate >= from) && (!to || dueDate <= to))
    .filter(
      deadline =>
        states.length === 0 || states.some(state => matchesDueState(deadline, state, today)),
    );
}

/** Returns no label for a range without bounds. */
export function listRangeLabels({from, to}: DueDateRange): string[] {
  if (from && to) {
    return [from === to ? i18n.t('ship.due', {date: to}) : i18n.t('fleet.due.between', {from, to})];
  }
  if (from) {
    return [i18n.t('fleet.due.from', {date: from})];
  }
  return to ? [i18n.t('fleet.due.by', {date: to})] : [];
}
