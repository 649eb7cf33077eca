import {isInspectionExpired, LOOKUP_ROLES, type DueState, type FleetShip} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';

import {useFleet} from '@domain/fleet/useCases/useFleet';
import {useShipSearch} from '@domain/fleet/useCases/useShipSearch';
import {useHasRole, useProfile} from '@domain/session/useCases/useProfile';
import {useShipLookup} from '@domain/ship/useCases/useShipLookup';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {describeError} from '@i18n/describeError';
import {useToday} from '@store/clockStore';
import {useIsOffline} from '@store/connectivityStore';
import {setFilters, useFilterStore} from '@store/filterStore';
import {showToast} from '@store/toastStore';
import {hasErrorCode} from '@api/requestError';

import {buildFleetRows, searchFleetRows} from './fleetRows';

function toggleStateFilter(state: DueState): void {
  setFilters({fleetState: state === useFilterStore.getState().fleetState ? null : state});
}

function useShipOpener() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {mutate: lookUp} = useShipLookup();

  return useCallback(
    (ship: FleetShip) => {
      const openOverview = () => navigation.navigate('Ship', {shipId: ship.id, screen: 'Overview'});
      // Offline, the record of an expired inspection stays readable as it was.
      if (isOffline || !isInspectionExpired(ship, new Date())) {
        openOverview();
        return;
      }
      lookUp(ship.imoNumber, {
        onSuccess: openOverview,
        onError: error =>
          hasErrorCode(error, 'offline')
            ? openOverview()
            : showToast('error', describeError(error)),
      });
    },
    [navigation, isOffline, lookUp],
  );
}

export function useFleetList() {
  const navigation = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const fleet = useFleet();
  const stateFilter = useFilterStore(state => state.fleetState);
  const [searchText, setSearchText] = useState('');

  const serverText = useDebouncedValue(profile.role === 'staff' ? searchText.trim() : '');
  const serverSearch = useShipSearch(serverText || null);
  const serverMatches = serverText && !serverSearch.failure ? serverSearch.data : undefined;

  const allRows = useMemo(() => buildFleetRows(fleet.data ?? [], today), [fleet.data, today]);
  const rows = useMemo(() => {
    const matches = serverMatches
      ? buildFleetRows(serverMatches, today)
      : searchFleetRows(allRows, searchText);
    return matches.filter(row => stateFilter === null || row.state === stateFilter);
  }, [allRows, serverMatches, searchText, stateFilter, today]);

  return {
    profile,
    today,
    resource: {...fleet, loadMore: serverMatches && serverSearch.loadMore},
    allRows,
    rows,
    canLookUp: useHasRole(LOOKUP_ROLES),
    openRecommendationCount: allRows.reduce(
      (total, {ship}) => total + ship.openRecommendationCount,
      0,
    ),
    searchText,
    setSearchText,
    stateFilter,
    toggleStateFilter,
    clearFilters: () => {
      setSearchText('');
      setFilters({fleetState: null});
    },
    openShip: useShipOpener(),
    openRecommendations: () => navigation.navigate('FleetRecommendations'),
  };
}
