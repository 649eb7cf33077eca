import {getDeadlineKey} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {DeadlineCard} from '@components/DeadlineCard/DeadlineCard';
import {ResourceList} from '@components/Resource/ResourceList';
import {useDeadlineView} from '@components/Timeline/useDeadlineView';
import type {ShipTabProps} from '@routes/routeTypes';
import {formatMonth} from '@utils/formatting';

import {ShipScreen} from '../shared/ShipScreen';
import {ShipTimeline} from './ShipTimeline';
import {useScheduleScreen} from './useScheduleScreen';

export function ScheduleScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const {resource, deadlines, today, openDeadline, openForecast} = useScheduleScreen(shipId);
  const {isTimeline, viewSwitch} = useDeadlineView();
  const empty = {
    icon: 'calendar-blank',
    title: t('fleet.due.empty'),
    message: t('ship.schedule.emptyHint'),
  } as const;

  return (
    <ShipScreen
      shipId={shipId}
      title={t('ship.tabs.Schedule')}
      resource={resource}
      toolbar={viewSwitch}
    >
      {isTimeline ? (
        <ShipTimeline
          resource={resource}
          records={resource.data}
          deadlines={deadlines}
          empty={empty}
          onOpen={openDeadline}
        />
      ) : (
        <ResourceList
          resource={resource}
          items={deadlines}
          empty={empty}
          header={
            deadlines.length > 0 && (
              <Button
                variant="outline"
                isCompact
                icon="calendar-search"
                label={t('planning.forecast.title')}
                onPress={openForecast}
              />
            )
          }
          getKey={getDeadlineKey}
          getGroupLabel={({dueDate}) => formatMonth(dueDate)}
          renderItem={deadline => (
            <DeadlineCard
              deadline={deadline}
              today={today}
              onPress={() => openDeadline(deadline)}
            />
          )}
        />
      )}
    </ShipScreen>
  );
}
