import {useState} from 'react';

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';

export function useRecommendationsScreen(shipId: string) {
  const [filter, setFilter] = useState<'all' | 'open'>('all');
  const resource = selectResource(useShipStatus(shipId), ({recommendations}) => [
    ...recommendations.filter(({status}) => status === 'open'),
    ...recommendations.filter(({status}) => status === 'cleared' && filter === 'all'),
  ]);
  return {resource, filter, setFilter};
}
