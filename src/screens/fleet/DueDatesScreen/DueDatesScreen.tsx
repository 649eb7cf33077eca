import {getDeadlineKey, type FleetDeadline} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {DeadlineBadge, DeadlineCard} from '@components/DeadlineCard/DeadlineCard';
import type {EmptyStateProps} from '@components/EmptyState/EmptyState';
import {Notice} from '@components/Notice/Notice';
import {ResourceTable, type TableColumn} from '@components/Resource/ResourceTable';
import {Screen} from '@components/Screen/Screen';
import {describeDaysLeft, describeDeadline} from '@i18n/describeDeadline';
import {LAYOUT} from '@theme/theme';
import {formatDate, formatMonth, formatWindow} from '@utils/formatting';

import {FilterSheet} from './FilterSheet';
import {useDueDatesScreen} from './useDueDatesScreen';

export function DueDatesScreen() {
  const {t} = useTranslation();
  const {resource, today, deadlines, filterLabels, filterSheet, ...screen} = useDueDatesScreen();
  const isFiltered = filterLabels.length > 0;

  const columns: TableColumn<FleetDeadline>[] = [
    {title: t('fleet.due.ship'), flex: 3, renderCell: ({shipName}) => shipName},
    {title: t('fleet.due.item'), flex: 5, renderCell: describeDeadline},
    {title: t('fleet.due.dueDate'), flex: 2.4, renderCell: ({dueDate}) => formatDate(dueDate)},
    {
      title: t('fleet.due.timeLeft'),
      flex: 2.6,
      renderCell: ({dueDate}) => describeDaysLeft(dueDate, today),
    },
    {title: t('fleet.due.window'), flex: 4, renderCell: formatWindow},
    {
      title: t('fleet.due.state'),
      flex: 3,
      renderCell: deadline => <DeadlineBadge deadline={deadline} today={today} />,
    },
  ];
  const empty: EmptyStateProps = isFiltered
    ? {
        icon: 'filter',
        title: t('fleet.due.noMatches'),
        action: {label: t('fleet.due.clearFilter'), onPress: screen.clearFilter},
      }
    : {icon: 'calendar-blank', title: t('fleet.due.empty'), message: t('fleet.due.emptyHint')};

  return (
    <Screen
      isRoot
      title={t('fleet.due.title')}
      subtitle={resource.data && t('fleet.due.itemCount', {count: deadlines.length})}
      resource={resource}
      maxWidth={LAYOUT.tableWidth}
      actions={[{icon: 'filter', label: t('fleet.due.filter'), onPress: filterSheet.open}]}
    >
      {isFiltered && (
        <Notice
          isStrip
          tone="blue"
          icon="filter"
          message={t('fleet.due.activeFilter', {filters: filterLabels.join(', ')})}
          action={{label: t('common.clear'), onPress: screen.clearFilter}}
        />
      )}
      <ResourceTable
        resource={resource}
        items={deadlines}
        columns={columns}
        empty={empty}
        getKey={getDeadlineKey}
        getGroupLabel={({dueDate}) => formatMonth(dueDate)}
        onPressRow={screen.openDeadline}
        renderItem={deadline => (
          <DeadlineCard
            deadline={deadline}
            today={today}
            onPress={() => screen.openDeadline(deadline)}
          />
        )}
      />
      {filterSheet.isOpen && (
        <FilterSheet
          initialFilter={screen.filter}
          ships={screen.ships}
          deadlines={resource.data ?? []}
          today={today}
          onApply={screen.applyFilter}
          onClose={filterSheet.close}
        />
      )}
    </Screen>
  );
}
