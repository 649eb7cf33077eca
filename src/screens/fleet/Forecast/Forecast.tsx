import {addCalendarMonths, getDeadlineKey} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {DateField} from '@components/DateField/DateField';
import {DeadlineCard} from '@components/DeadlineCard/DeadlineCard';
import type {EmptyStateProps} from '@components/EmptyState/EmptyState';
import {Notice} from '@components/Notice/Notice';
import {ResourceList} from '@components/Resource/ResourceList';
import {Screen} from '@components/Screen/Screen';
import {Segments} from '@components/Segments/Segments';
import type {ResourceState} from '@infra/resourceState';

import {useForecast, type ForecastData} from './useForecast';

const SHORTCUT_MONTHS = [1, 3, 6];
const MAX_NAMED_SHIPS = 12;

/** What will be overdue or in window on a later day. Its amber header sets it apart from today. */
export function Forecast({
  subtitle,
  resource,
}: {
  subtitle: string | undefined;
  resource: ResourceState<ForecastData>;
}) {
  const {t} = useTranslation();
  const {today, date, dateText, setDateText, ...forecast} = useForecast(resource.data);
  const shortcuts = SHORTCUT_MONTHS.map(count => ({
    value: addCalendarMonths(today, count),
    label: t('planning.forecast.inMonths', {count}),
  }));
  const empty: EmptyStateProps = date
    ? {icon: 'calendar-check', title: t('planning.forecast.empty')}
    : {
        icon: 'calendar-search',
        title: t('planning.forecast.prompt'),
        message: t('planning.forecast.promptHint'),
      };

  function listNames(ships: readonly {name: string}[]): string {
    const names = ships
      .slice(0, MAX_NAMED_SHIPS)
      .map(({name}) => name)
      .join(', ');
    return ships.length > MAX_NAMED_SHIPS
      ? `${names} ${t('common.andMore', {count: ships.length - MAX_NAMED_SHIPS})}`
      : names;
  }

  const header = (
    <>
      <DateField
        label={t('planning.forecast.dateLabel')}
        hint={t('planning.forecast.dateHint')}
        error={forecast.dateError}
        value={dateText}
        onChangeText={setDateText}
      />
      <Segments options={shortcuts} value={dateText} onChange={setDateText} />
      {[...forecast.shipsByAlert].map(([alert, ships]) => (
        <Notice
          key={alert}
          tone="red"
          message={`${t(`enums.alert.${alert}`)}: ${listNames(ships)}`}
        />
      ))}
      {forecast.undatedShips.length > 0 && (
        <Notice
          tone="grey"
          message={t('planning.forecast.undatedShips', {names: listNames(forecast.undatedShips)})}
        />
      )}
    </>
  );

  return (
    <Screen
      tone="amber"
      title={t('planning.forecast.title')}
      subtitle={subtitle}
      resource={resource}
    >
      {date !== undefined && (
        <Notice
          isStrip
          tone="amber"
          icon="calendar-search"
          message={t('planning.forecast.banner', {date})}
        />
      )}
      <ResourceList
        resource={resource}
        items={forecast.deadlines}
        header={header}
        empty={empty}
        getKey={getDeadlineKey}
        renderItem={deadline => (
          <DeadlineCard
            deadline={deadline}
            today={date ?? today}
            onPress={() => forecast.openDeadline(deadline)}
          />
        )}
      />
    </Screen>
  );
}
