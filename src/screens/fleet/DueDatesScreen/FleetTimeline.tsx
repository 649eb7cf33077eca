import {
  findWindowOverlaps,
  getDueState,
  getShipState,
  getWorstState,
  groupBy,
  listShipAlerts,
  type FleetDeadline,
} from '@keelmark/core';
import {useMemo, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {StateBadge} from '@components/StateBadge/StateBadge';
import {Timeline} from '@components/Timeline/Timeline';
import {useFleet} from '@domain/fleet/useCases/useFleet';
import {describeOverlap} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';

/** One row per ship, ordered by its earliest due date. */
export function FleetTimeline(props: Omit<ComponentProps<typeof Timeline<FleetDeadline>>, 'rows'>) {
  const {t} = useTranslation();
  const today = useToday();
  const ships = useFleet().data;
  const shipsById = useMemo(() => new Map(ships?.map(ship => [ship.id, ship])), [ships]);

  const rows = useMemo(
    () =>
      [...groupBy(props.deadlines, ({shipId}) => shipId)].map(([id, deadlines]) => {
        const overlaps = findWindowOverlaps(deadlines, today);
        const nextDue = t('planning.timeline.firstDue', {date: deadlines[0].dueDate});
        const ship = shipsById.get(id);
        // A filter can hide the deadline that decides the ship's state.
        const state = ship
          ? getShipState(ship, today)
          : getWorstState(deadlines.map(deadline => getDueState(deadline, today)));
        return {
          id,
          deadlines,
          overlaps,
          alerts: ship && listShipAlerts(ship, today),
          title: deadlines[0].shipName,
          caption: overlaps[0]
            ? `${nextDue}\n${t('planning.timeline.overlapCaption', {summary: describeOverlap(overlaps[0])})}`
            : nextDue,
          badge: <StateBadge state={state ?? 'no_due_dates'} />,
        };
      }),
    [props.deadlines, shipsById, today, t],
  );

  return <Timeline {...props} rows={rows} />;
}
