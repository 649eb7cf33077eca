import {getDeadlineKey, type FleetDeadline} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {DeadlineBadge, DeadlineCard} from '@components/DeadlineCard/DeadlineCard';
import type {EmptyStateProps} from '@components/EmptyState/EmptyState';
import {Notice} from '@components/Notice/Notice';
import {ResourceTable, type TableColumn} from '@components/Resource/ResourceTable';
import {Row} from '@components/Row/Row';
import {Screen} from '@components/Screen/Screen';
import {useDeadlineView} from '@components/Timeline/useDeadlineView';
import {describeDaysLeft, describeDeadline} from '@i18n/describeDeadline';
import {LAYOUT} from '@theme/theme';
import {formatDate, formatMonth, formatWindow} from '@utils/formatting';

import {ExportSheet} from './ExportSheet';
import {FilterSheet} from './FilterSheet';
import {FleetTimeline} from './FleetTimeline';
import {useDueDatesScreen} from './useDueDatesScreen';

export function DueDatesScreen() {
  const {t} = useTranslation();
  const {resource, today, deadlines, filterLabels, filterSheet, exportSheet, ...screen} =
    useDueDatesScreen();
  const {isTimeline, viewSwitch} = useDeadlineView();
  const isFiltered = filterLabels.length > 0;
  const filterText = filterLabels.join(', ');

  const columns: TableColumn<FleetDeadline>[] = [
    {title: t('fleet.due.ship'), flex: 3, renderCell: ({shipName}) => shipName},
    {title: t('fleet.due.item'), flex: 5, renderCell: describeDeadline},
    {title: t('fleet.due.dueDate'), flex: 2.9, renderCell: ({dueDate}) => formatDate(dueDate)},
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
    : {
        icon: 'calendar-blank',
        title: t('fleet.due.empty'),
        message: t(screen.ships.length > 0 ? 'fleet.due.emptyHint' : 'fleet.empty'),
      };

  const tools = deadlines.length > 0 && (
    <Row flexWrap="wrap">
      <Box flexGrow={1}>
        <Button
          variant="outline"
          isCompact
          icon="calendar-search"
          label={t('planning.forecast.title')}
          onPress={screen.openForecast}
        />
      </Box>
      <Box flexGrow={1}>
        <Button
          variant="outline"
          isCompact
          icon="export-variant"
          label={t('planning.export.title')}
          onPress={exportSheet.open}
        />
      </Box>
    </Row>
  );

  return (
    <Screen
      isRoot
      title={t('fleet.due.title')}
      subtitle={resource.data && t('fleet.due.itemCount', {count: deadlines.length})}
      resource={resource}
      maxWidth={LAYOUT.tableWidth}
      toolbar={viewSwitch}
      actions={[{icon: 'filter', label: t('fleet.due.filter'), onPress: filterSheet.open}]}
    >
      {isFiltered && (
        <Notice
          isStrip
          tone="blue"
          icon="filter"
          message={t('fleet.due.activeFilter', {filters: filterText})}
          action={{label: t('common.clear'), onPress: screen.clearFilter}}
        />
      )}
      {/* The key starts a newly filtered list at its top, where the overdue items are. */}
      {isTimeline ? (
        <FleetTimeline
          key={filterText}
          resource={resource}
          deadlines={deadlines}
          empty={empty}
          onOpen={screen.openDeadline}
        />
      ) : (
        <ResourceTable
          key={filterText}
          header={tools}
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
      )}
      {exportSheet.isOpen && (
        <ExportSheet
          filter={screen.filter}
          itemCount={deadlines.length}
          onClose={exportSheet.close}
        />
      )}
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
