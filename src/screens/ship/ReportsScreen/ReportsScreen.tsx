import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {ResourceList} from '@components/Resource/ResourceList';
import type {ShipTabProps} from '@routes/routeTypes';
import {getId} from '@utils/lists';

import {DocumentRow} from '../shared/DocumentRow';
import {ShipScreen} from '../shared/ShipScreen';
import {useReportsScreen} from './useReportsScreen';

export function ReportsScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useReportsScreen(shipId);
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.Reports')} resource={resource}>
      <ResourceList
        resource={resource}
        items={resource.data}
        getKey={getId}
        getGroupLabel={({kind}) => t(`ship.reports.groups.${kind}`)}
        empty={{
          icon: 'file-document',
          title: t('ship.reports.empty'),
          message: t('ship.reports.emptyHint'),
        }}
        renderItem={document => (
          <Card>
            <DocumentRow document={document} />
          </Card>
        )}
      />
    </ShipScreen>
  );
}
