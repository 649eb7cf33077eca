import {listDeadlines, summarizeShip} from '@keelmark/core';

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import type {RouteProps} from '@routes/routeTypes';

import {Forecast} from '../../fleet/Forecast/Forecast';

export function ShipForecastScreen({route}: RouteProps<'ShipForecast'>) {
  const {shipId} = route.params;
  const resource = selectResource(useShipStatus(shipId), status => ({
    deadlines: listDeadlines(status).map(deadline => ({...deadline, shipId})),
    ships: [
      {
        ...summarizeShip(status),
        name: status.ship.name,
        classStatus: status.classRecord?.status ?? null,
      },
    ],
  }));
  return <Forecast subtitle={resource.data?.ships[0]?.name} resource={resource} />;
}
