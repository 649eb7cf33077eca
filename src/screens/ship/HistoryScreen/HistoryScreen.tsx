import {useTranslation} from 'react-i18next';

import {ResourceList} from '@components/Resource/ResourceList';
import type {ShipTabProps} from '@routes/routeTypes';
import {getId} from '@utils/lists';

import {ShipScreen} from '../shared/ShipScreen';
import {HistoryRow} from './HistoryRow';
import {useHistoryScreen} from './useHistoryScreen';

export function HistoryScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useHistoryScreen(shipId);
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.History')} resource={resource}>
      <ResourceList
        isContiguous
        resource={resource}
        items={resource.data}
        getKey={getId}
        empty={{
          icon: 'history',
          title: t('ship.status.noSurvey'),
          message: t('ship.history.emptyHint'),
        }}
        renderItem={event => (
          <HistoryRow shipId={shipId} event={event} isLast={event === resource.data?.at(-1)} />
        )}
      />
    </ShipScreen>
  );
}
