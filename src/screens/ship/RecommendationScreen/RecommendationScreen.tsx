import {useTranslation} from 'react-i18next';

import {InfoCard} from '@components/InfoCard/InfoCard';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {
  getActiveDueDate,
  RecommendationBadges,
} from '@components/RecommendationCard/RecommendationCard';
import {ResourceView} from '@components/Resource/ResourceView';
import {Text} from '@components/Text/Text';
import type {RouteProps} from '@routes/routeTypes';
import {formatDate, formatOptionalDate} from '@utils/formatting';

import {HeroCard} from '../shared/HeroCard';
import {RecordFooter} from '../shared/RecordFooter';
import {ShipScreen} from '../shared/ShipScreen';
import {useRecommendationScreen} from './useRecommendationScreen';

export function RecommendationScreen({route}: RouteProps<'Recommendation'>) {
  const {t} = useTranslation();
  const {shipId, recommendationId} = route.params;
  const resource = useRecommendationScreen(shipId, recommendationId);

  return (
    <ShipScreen
      shipId={shipId}
      title={t(`enums.option.${resource.data?.kind ?? 'recommendation'}`)}
      resource={resource}
    >
      <ResourceView resource={resource}>
        {item => (
          <>
            <HeroCard
              icon="clipboard-alert"
              title={item.number}
              badges={<RecommendationBadges recommendation={item} />}
              dueDate={getActiveDueDate(item)}
            >
              <Text selectable>{item.text}</Text>
            </HeroCard>
            <InfoCard icon="information" title={t('ship.details')}>
              <InfoRow label={t('fields.imposedDate')} value={formatDate(item.imposedDate)} />
              <InfoRow label={t('fields.dueDate')} value={formatOptionalDate(item.dueDate)} />
              <InfoRow
                label={t('fields.clearedDate')}
                value={formatOptionalDate(item.clearedDate)}
              />
            </InfoCard>
            <RecordFooter
              shipId={shipId}
              targetField="recommendationId"
              targetId={recommendationId}
            />
          </>
        )}
      </ResourceView>
    </ShipScreen>
  );
}
