import {useTranslation} from 'react-i18next';

import {RecommendationCard} from '@components/RecommendationCard/RecommendationCard';
import {ResourceList} from '@components/Resource/ResourceList';
import {Segments} from '@components/Segments/Segments';
import type {ShipTabProps} from '@routes/routeTypes';
import {getId} from '@utils/lists';

import {ShipScreen} from '../shared/ShipScreen';
import {useShipNavigation} from '../shared/useShipNavigation';
import {useRecommendationsScreen} from './useRecommendationsScreen';

export function RecommendationsScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const {resource, filter, setFilter} = useRecommendationsScreen(shipId);
  const {openRecommendation} = useShipNavigation(shipId);
  const filters = [
    {value: 'all', label: t('ship.recommendations.all')},
    {value: 'open', label: t('ship.recommendations.openOnly')},
  ] as const;

  return (
    <ShipScreen
      shipId={shipId}
      title={t('ship.recommendations.title')}
      resource={resource}
      toolbar={<Segments options={filters} value={filter} onChange={setFilter} />}
    >
      <ResourceList
        resource={resource}
        items={resource.data}
        getKey={getId}
        empty={{
          icon: 'clipboard-check',
          title: t(filter === 'open' ? 'ship.status.noOpenItems' : 'ship.recommendations.empty'),
        }}
        renderItem={item => (
          <RecommendationCard recommendation={item} onPress={() => openRecommendation(item.id)} />
        )}
      />
    </ShipScreen>
  );
}
