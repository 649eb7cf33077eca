import {getDueState, type Recommendation} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useFleetRecommendations} from '@domain/fleet/useCases/useFleetRecommendations';
import {useToday} from '@store/clockStore';
import {searchItems} from '@utils/search';

export function useFleetRecommendationsScreen() {
  const navigation = useNavigation();
  const resource = useFleetRecommendations();
  const [searchText, setSearchText] = useState('');
  const today = useToday();
  const recommendations = searchItems(
    resource.data ?? [],
    searchText,
    ({shipName, number, text}) => [shipName, number, text],
  );
  return {
    resource,
    searchText,
    setSearchText,
    recommendations,
    overdueCount: recommendations.filter(item => getDueState(item, today) === 'overdue').length,
    openRecommendation: ({shipId, id}: Recommendation) =>
      navigation.navigate('Recommendation', {shipId, recommendationId: id}),
  };
}
