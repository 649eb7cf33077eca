import type {CalendarDate, ClassStatusChange, Visit} from '@keelmark/core';

import type {IconName} from '@components/Icon/Icon';
import type {BadgeState} from '@components/StateBadge/stateStyles';
import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {i18n} from '@i18n/i18n';
import {combineResources, selectResource} from '@infra/resourceState';

const RESULT_ICONS = {
  completed: 'check',
  partial: 'circle-half-full',
  postponed: 'calendar-arrow-right',
} as const;

export interface HistoryEvent {
  id: string;
  date: CalendarDate;
  title: string;
  detail: string | null;
  state: BadgeState;
  icon: IconName;
  /** Null for a change of class status. */
  visitId: string | null;
}

function listVisitEvents({id: visitId, date, port, published, operations}: Visit): HistoryEvent[] {
  const visitItself = {
    id: visitId,
    description: i18n.t('ship.endorsement.survey'),
    result: 'completed',
  } as const;
  return (operations.length > 0 ? operations : [visitItself]).map(({id, description, result}) => ({
    id,
    date,
    title: description,
    detail: port,
    state: published ? result : 'draft',
    icon: published ? RESULT_ICONS[result] : 'pencil',
    visitId,
  }));
}

function describeClassChange({id, date, status, reason}: ClassStatusChange): HistoryEvent {
  return {
    id,
    date,
    title: i18n.t(`enums.classChange.${status}`),
    detail: reason,
    state: status,
    icon: 'anchor',
    visitId: null,
  };
}

export function useHistoryScreen(shipId: string) {
  const resource = combineResources(useShipList(shipId, 'surveys'), useShipStatus(shipId));
  return selectResource(resource, ([visits, {classRecord}]) =>
    [
      ...(classRecord?.statusChanges ?? []).map(describeClassChange),
      ...visits.flatMap(listVisitEvents),
    ].sort((left, right) => right.date.localeCompare(left.date)),
  );
}
