import type {Recommendation} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useFleetRecommendations} from '@domain/fleet/useCases/useFleetRecommendations';
import {searchItems} from '@utils/search';

export function useFleetRecommendationsScreen() {
  const navigation = useNavigation();
  const resource = useFleetRecommendations();
  const [searchText, setSearchText] = useState('');
  return {
    resource,
    searchText,
    setSearchText,
    recommendations: searchItems(resource.data ?? [], searchText, ({shipName, number, text}) => [
      shipName,
      number,
      text,
    ]),
    openRecommendation: ({shipId, id}: Recommendation) =>
      navigation.navigate('Recommendation', {shipId, recommendationId: id}),
  };
}
