import {getShipState} from '@keelmark/core';
import {useQuery} from '@tanstack/react-query';

import {useAccount} from '@infra/account';
import {listItems} from '@infra/resourceCache';
import {useToday} from '@store/clockStore';

import {createFleetQuery} from '../fleetApi';

/** Subscribes to the count alone, so that a fetch of the fleet does not render the caller again. */
export function useOverdueShipCount(): number | undefined {
  const today = useToday();
  return useQuery({
    ...createFleetQuery(useAccount()),
    refetchOnMount: false,
    select: entry =>
      listItems(entry?.content ?? []).filter(ship => getShipState(ship, today) === 'overdue')
        .length,
  }).data;
}
