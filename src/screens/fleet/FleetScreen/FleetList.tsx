import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import type {EmptyStateProps} from '@components/EmptyState/EmptyState';
import {ListRow} from '@components/ListRow/ListRow';
import {ResourceList} from '@components/Resource/ResourceList';
import {SearchField} from '@components/SearchField/SearchField';

import {LookupCard} from './LookupCard';
import {ShipCard} from './ShipCard';
import {StateTiles} from './StateTiles';
import {useFleetList} from './useFleetList';

const EMPTY_HINTS = {
  owner: 'fleet.emptyHint',
  manager: 'fleet.emptyHint',
  flag: 'fleet.emptyHint',
  psc: 'fleet.emptyLookupHint',
  staff: 'fleet.emptyStaffHint',
} as const;

export function FleetList() {
  const {t} = useTranslation();
  const {profile, today, resource, allRows, rows, ...screen} = useFleetList();
  const hasShips = allRows.length > 0;
  const listLabel =
    profile.role === 'psc'
      ? t('fleet.recentInspections')
      : t('fleet.shipCount', {count: rows.length});
  const empty: EmptyStateProps = hasShips
    ? {
        icon: 'magnify',
        title: t('fleet.noMatches'),
        action: {label: t('fleet.showAll'), onPress: screen.clearFilters},
      }
    : {icon: 'ferry', title: t('fleet.empty'), message: t(EMPTY_HINTS[profile.role ?? 'owner'])};

  const header = (
    <>
      {screen.canLookUp && <LookupCard />}
      {hasShips && (
        <SearchField
          label={t('fleet.search')}
          value={screen.searchText}
          onChange={screen.setSearchText}
        />
      )}
      {hasShips && profile.role !== 'psc' && (
        <StateTiles
          rows={allRows}
          selectedState={screen.stateFilter}
          onToggle={screen.toggleStateFilter}
        />
      )}
      {screen.openRecommendationCount > 0 && (
        <Card paddingVertical="xs">
          <ListRow
            icon="clipboard-alert"
            tone="amber"
            title={t('fleet.openCount', {count: screen.openRecommendationCount})}
            onPress={screen.openRecommendations}
          />
        </Card>
      )}
    </>
  );

  return (
    <ResourceList
      resource={resource}
      items={rows}
      header={header}
      empty={empty}
      getKey={({ship}) => ship.id}
      getGroupLabel={() => listLabel}
      renderItem={row => <ShipCard row={row} today={today} onOpen={screen.openShip} />}
    />
  );
}
