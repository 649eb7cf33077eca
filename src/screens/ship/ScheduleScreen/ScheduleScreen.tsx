import {getDeadlineKey} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {DeadlineCard} from '@components/DeadlineCard/DeadlineCard';
import {ResourceList} from '@components/Resource/ResourceList';
import type {ShipTabProps} from '@routes/routeTypes';
import {formatMonth} from '@utils/formatting';

import {ShipScreen} from '../shared/ShipScreen';
import {useScheduleScreen} from './useScheduleScreen';

export function ScheduleScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const {resource, today, openDeadline} = useScheduleScreen(shipId);
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.Schedule')} resource={resource}>
      <ResourceList
        resource={resource}
        items={resource.data}
        getKey={getDeadlineKey}
        getGroupLabel={({dueDate}) => formatMonth(dueDate)}
        empty={{
          icon: 'calendar-blank',
          title: t('fleet.due.empty'),
          message: t('ship.schedule.emptyHint'),
        }}
        renderItem={deadline => (
          <DeadlineCard deadline={deadline} today={today} onPress={() => openDeadline(deadline)} />
        )}
      />
    </ShipScreen>
  );
}
