import {
  addCalendarMonths,
  DUE_STATES,
  type CalendarDate,
  type FleetDeadline,
  type FleetShip,
} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Chip} from '@components/Chip/Chip';
import {Row} from '@components/Row/Row';
import {SearchField} from '@components/SearchField/SearchField';
import {SectionLabel} from '@components/SectionLabel/SectionLabel';
import {Sheet} from '@components/Sheet/Sheet';
import {Text} from '@components/Text/Text';
import {EMPTY_DEADLINE_FILTER, type DeadlineFilter} from '@store/filterStore';
import {toggleValue} from '@utils/lists';
import {searchItems} from '@utils/search';

import {filterDeadlines} from './deadlineFilter';

const PERIOD_MONTHS = [3, 6, 12];
const MAX_SHIP_CHIPS = 30;
const MIN_SHIPS_FOR_SEARCH = 12;

interface FilterSheetProps {
  initialFilter: DeadlineFilter;
  ships: readonly FleetShip[];
  deadlines: readonly FleetDeadline[];
  today: CalendarDate;
  onApply: (filter: DeadlineFilter) => void;
  onClose: () => void;
}

export function FilterSheet({
  initialFilter,
  ships,
  deadlines,
  today,
  onApply,
  onClose,
}: FilterSheetProps) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const {states, shipIds} = filter;

  const matches = searchItems(ships, searchText, ({name, imoNumber}) => [name, imoNumber]);
  const shownShips = matches.filter(
    ({id}, index) => index < MAX_SHIP_CHIPS || shipIds.includes(id),
  );
  const hiddenCount = matches.length - shownShips.length;
  const count = filterDeadlines(deadlines, filter, today).length;

  return (
    <Sheet
      title={t('fleet.due.filter')}
      onClose={onClose}
      onClear={() => setFilter(EMPTY_DEADLINE_FILTER)}
      footer={<Button label={t('fleet.due.apply', {count})} onPress={() => onApply(filter)} />}
    >
      <SectionLabel>{t('fleet.due.state')}</SectionLabel>
      <Row flexWrap="wrap">
        {DUE_STATES.map(state => (
          <Chip
            key={state}
            label={t(`enums.state.${state}`)}
            isSelected={states.includes(state)}
            onPress={() => setFilter({...filter, states: toggleValue(states, state)})}
          />
        ))}
      </Row>
      <SectionLabel>{t('fleet.due.period')}</SectionLabel>
      <Row flexWrap="wrap">
        {PERIOD_MONTHS.map(monthCount => {
          const to = addCalendarMonths(today, monthCount);
          const isSelected = filter.to === to && filter.from === undefined;
          return (
            <Chip
              key={monthCount}
              label={t('fleet.due.months', {count: monthCount})}
              isSelected={isSelected}
              onPress={() => setFilter({states, shipIds, to: isSelected ? undefined : to})}
            />
          );
        })}
      </Row>
      <SectionLabel>{t('fleet.due.ship')}</SectionLabel>
      {ships.length >= MIN_SHIPS_FOR_SEARCH && (
        <SearchField label={t('fleet.search')} value={searchText} onChange={setSearchText} />
      )}
      <Row flexWrap="wrap">
        {shownShips.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            isSelected={shipIds.includes(id)}
            onPress={() => setFilter({...filter, shipIds: toggleValue(shipIds, id)})}
          />
        ))}
      </Row>
      {hiddenCount > 0 && (
        <Text variant="small">{t('fleet.due.moreShips', {count: hiddenCount})}</Text>
      )}
    </Sheet>
  );
}
