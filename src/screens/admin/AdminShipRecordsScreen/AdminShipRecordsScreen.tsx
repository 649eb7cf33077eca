import {useTranslation} from 'react-i18next';

import {Row} from '@components/Row/Row';
import type {RouteProps} from '@routes/routeTypes';

import {RecordListScreen} from '../shared/RecordListScreen';
import {useAdminShipRecordsScreen} from './useAdminShipRecordsScreen';

export function AdminShipRecordsScreen({route}: RouteProps<'AdminShipRecords'>) {
  const {t} = useTranslation();
  return (
    <RecordListScreen
      {...useAdminShipRecordsScreen(route.params)}
      title={t(`admin.sections.${route.params.section}`)}
      toRow={row => row}
      columns={[
        {title: t('fields.title'), flex: 4, renderCell: ({title}) => title},
        {title: t('ship.details'), flex: 3, renderCell: ({subtitle}) => subtitle},
        {
          title: t('fleet.due.state'),
          flex: 2,
          renderCell: ({footer}) => (
            <Row flex={1} flexWrap="wrap">
              {footer}
            </Row>
          ),
        },
      ]}
    />
  );
}
