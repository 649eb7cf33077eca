import {useTranslation} from 'react-i18next';

import {DeadlineBadge} from '@components/DeadlineCard/DeadlineCard';
import {Fact} from '@components/Fact/Fact';
import {Notice} from '@components/Notice/Notice';
import {RecordCard} from '@components/RecordCard/RecordCard';
import {ResourceList} from '@components/Resource/ResourceList';
import {SearchField} from '@components/SearchField/SearchField';
import {describeDaysLeft} from '@i18n/describeDeadline';
import type {RouteProps} from '@routes/routeTypes';
import {getId} from '@utils/lists';

import {ShipScreen} from '../shared/ShipScreen';
import {useContinuousItemsScreen} from './useContinuousItemsScreen';

export function ContinuousItemsScreen({route}: RouteProps<'ContinuousItems'>) {
  const {t} = useTranslation();
  const {shipId, dueDate} = route.params;
  const {resource, items, today, searchText, setSearchText, showAllItems} =
    useContinuousItemsScreen(route.params);

  return (
    <ShipScreen shipId={shipId} title={t('ship.items.title')} resource={resource}>
      {dueDate !== undefined && (
        <Notice
          isStrip
          tone="blue"
          icon="filter"
          message={t('ship.items.dueOn', {date: dueDate})}
          action={{label: t('ship.items.showAll'), onPress: showAllItems}}
        />
      )}
      <ResourceList
        resource={resource}
        items={items}
        getKey={getId}
        getGroupLabel={() => resource.data?.name ?? ''}
        header={
          <SearchField label={t('ship.items.search')} value={searchText} onChange={setSearchText} />
        }
        isSearching={searchText !== ''}
        empty={{icon: 'cog-sync', title: t('ship.items.empty')}}
        renderItem={item => (
          <RecordCard
            badge={<DeadlineBadge deadline={item} today={today} />}
            reference={item.code}
            title={item.description}
            keyDate={t('ship.due', {date: item.dueDate})}
            keyDateNote={describeDaysLeft(item.dueDate, today)}
            footer={
              <Fact
                icon="history"
                text={
                  item.lastCreditedDate
                    ? t('ship.items.credited', {date: item.lastCreditedDate})
                    : t('ship.items.neverCredited')
                }
              />
            }
          />
        )}
      />
    </ShipScreen>
  );
}
