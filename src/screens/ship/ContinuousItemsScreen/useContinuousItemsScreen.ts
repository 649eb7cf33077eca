import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useState} from 'react';

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import type {SignedInRoutes} from '@routes/routeTypes';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';
import {searchItems} from '@utils/search';

export function useContinuousItemsScreen({
  shipId,
  surveyId,
  dueDate,
}: SignedInRoutes['ContinuousItems']) {
  const navigation = useNavigation<NavigationProp<SignedInRoutes, 'ContinuousItems'>>();
  const status = useShipStatus(shipId);
  const [searchText, setSearchText] = useState('');
  const items = (status.data?.continuousItems ?? []).filter(
    item => item.surveyId === surveyId && (!dueDate || item.dueDate === dueDate),
  );

  return {
    resource: selectResource(status, ({periodicalSurveys}) =>
      findById(periodicalSurveys, surveyId),
    ),
    items: searchItems(items, searchText, ({code, description}) => [code, description]),
    today: useToday(),
    searchText,
    setSearchText,
    showAllItems: () => navigation.setParams({dueDate: undefined}),
  };
}
