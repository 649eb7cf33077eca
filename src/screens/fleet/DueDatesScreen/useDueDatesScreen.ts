import type {FleetDeadline} from '@keelmark/core';
import {useLinkTo, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {getDeadlineLink} from '@domain/fleet/deadlineLinks';
import {useFleet} from '@domain/fleet/useCases/useFleet';
import {useFleetDeadlines} from '@domain/fleet/useCases/useFleetDeadlines';
import {useDisclosure} from '@hooks/useDisclosure';
import {useToday} from '@store/clockStore';
import {
  EMPTY_DEADLINE_FILTER,
  setFilters,
  useFilterStore,
  type DeadlineFilter,
} from '@store/filterStore';

import {filterDeadlines, listRangeLabels} from './deadlineFilter';
import {useLinkedRange} from './useLinkedRange';

export function useDueDatesScreen() {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const navigation = useNavigation();
  const today = useToday();
  const resource = useFleetDeadlines();
  const ships = useFleet().data ?? [];
  const filter = useFilterStore(state => state.deadlineFilter);
  useLinkedRange();
  const filterSheet = useDisclosure();
  const deadlines = useMemo(
    () => filterDeadlines(resource.data ?? [], filter, today),
    [resource.data, filter, today],
  );

  return {
    resource,
    today,
    ships,
    deadlines,
    filter,
    filterSheet,
    exportSheet: useDisclosure(),
    openForecast: () => navigation.navigate('FleetForecast'),
    filterLabels: [
      ...listRangeLabels(filter),
      ...filter.states.map(state => t(`enums.state.${state}`)),
      ...filter.shipIds.map(shipId => ships.find(({id}) => id === shipId)?.name ?? t('ship.title')),
    ],
    applyFilter: (deadlineFilter: DeadlineFilter) => {
      setFilters({deadlineFilter});
      filterSheet.close();
    },
    clearFilter: () => setFilters({deadlineFilter: EMPTY_DEADLINE_FILTER}),
    openDeadline: (deadline: FleetDeadline) => linkTo(getDeadlineLink(deadline.shipId, deadline)),
  };
}
