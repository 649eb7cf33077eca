import {useTranslation} from 'react-i18next';

import {useFleet} from '@domain/fleet/useCases/useFleet';
import {useFleetDeadlines} from '@domain/fleet/useCases/useFleetDeadlines';
import {combineResources, selectResource} from '@infra/resourceState';

import {Forecast} from '../Forecast/Forecast';

export function FleetForecastScreen() {
  const {t} = useTranslation();
  const lists = combineResources(useFleetDeadlines(), useFleet());
  return (
    <Forecast
      subtitle={t('planning.forecast.wholeFleet')}
      resource={selectResource(lists, ([deadlines, ships]) => ({deadlines, ships}))}
    />
  );
}
