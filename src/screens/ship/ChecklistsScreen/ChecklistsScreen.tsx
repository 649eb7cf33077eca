import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {ResourceList} from '@components/Resource/ResourceList';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import type {ShipTabProps} from '@routes/routeTypes';
import {formatDate, joinFacts} from '@utils/formatting';
import {getId} from '@utils/lists';

import {ChecklistRow} from '../shared/ChecklistRow';
import {ShipScreen} from '../shared/ShipScreen';

export function ChecklistsScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useShipList(shipId, 'checklists');
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.Checklists')} resource={resource}>
      <ResourceList
        resource={resource}
        items={resource.data}
        getKey={getId}
        getGroupLabel={({visitDate, visitPort}) => joinFacts(formatDate(visitDate), visitPort)}
        empty={{
          icon: 'checkbox-multiple-marked',
          title: t('ship.checklists.empty'),
          message: t('ship.checklists.emptyHint'),
        }}
        renderItem={checklist => (
          <Card>
            <ChecklistRow shipId={shipId} checklist={checklist} />
          </Card>
        )}
      />
    </ShipScreen>
  );
}
