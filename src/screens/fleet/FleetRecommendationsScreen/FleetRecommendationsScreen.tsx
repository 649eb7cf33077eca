import {useTranslation} from 'react-i18next';

import {RecommendationCard} from '@components/RecommendationCard/RecommendationCard';
import {ResourceList} from '@components/Resource/ResourceList';
import {Screen} from '@components/Screen/Screen';
import {SearchField} from '@components/SearchField/SearchField';
import {joinFacts} from '@utils/formatting';
import {getId} from '@utils/lists';

import {useFleetRecommendationsScreen} from './useFleetRecommendationsScreen';

export function FleetRecommendationsScreen() {
  const {t} = useTranslation();
  const {resource, recommendations, overdueCount, searchText, setSearchText, openRecommendation} =
    useFleetRecommendationsScreen();
  return (
    <Screen
      title={t('fleet.recommendations.title')}
      subtitle={
        resource.data &&
        joinFacts(
          t('fleet.due.itemCount', {count: recommendations.length}),
          overdueCount > 0 && t('fleet.recommendations.overdueCount', {count: overdueCount}),
        )
      }
      resource={resource}
    >
      <ResourceList
        resource={resource}
        items={recommendations}
        getKey={getId}
        header={
          <SearchField
            label={t('fleet.recommendations.search')}
            value={searchText}
            onChange={setSearchText}
          />
        }
        isSearching={searchText !== ''}
        empty={{
          icon: 'clipboard-check',
          title: t('fleet.recommendations.empty'),
          message: t('fleet.recommendations.emptyHint'),
        }}
        renderItem={item => (
          <RecommendationCard recommendation={item} onPress={() => openRecommendation(item)} />
        )}
      />
    </Screen>
  );
}
