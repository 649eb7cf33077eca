import {listShipAlerts, listStatusAlerts} from '@keelmark/core';
import {useMemo} from 'react';

import {getVisibleData} from '@components/Resource/ResourcePlaceholder';
import {useFleet} from '@domain/fleet/useCases/useFleet';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';

/** A ship's name and alerts. Its fleet row supplies them while its status is absent or outdated. */
export function useShipHeader(shipId: string) {
  const today = useToday();
  const statusResource = useShipStatus(shipId);
  const {isOutdated} = statusResource;
  const status = getVisibleData(statusResource);
  const fleetShip = findById(getVisibleData(useFleet()), shipId);

  const alerts = useMemo(() => {
    if (fleetShip && (!status || isOutdated)) {
      return listShipAlerts(fleetShip, today);
    }
    return status ? listStatusAlerts(status, today) : [];
  }, [fleetShip, status, isOutdated, today]);

  return {name: status?.ship.name ?? fleetShip?.name, alerts};
}
