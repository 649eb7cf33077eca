import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';

import type {HomeTabRoutes} from '@routes/routeTypes';
import {EMPTY_DEADLINE_FILTER, setFilters} from '@store/filterStore';

type DueDatesProps = BottomTabScreenProps<HomeTabRoutes, 'DueDates'>;

/** Replaces the filter with a link's date range, so that no earlier filter hides its items. */
export function useLinkedRange(): void {
  const navigation = useNavigation<DueDatesProps['navigation']>();
  const {from, to} = useRoute<DueDatesProps['route']>().params ?? {};

  useEffect(() => {
    if (from ?? to) {
      setFilters({deadlineFilter: {...EMPTY_DEADLINE_FILTER, from, to}});
      navigation.setParams({from: undefined, to: undefined});
    }
  }, [from, to, navigation]);
}
