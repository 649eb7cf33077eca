import type {LookupEntry} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Pill} from '@components/Pill/Pill';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import type {RouteProps} from '@routes/routeTypes';
import {formatTimestamp, joinFacts} from '@utils/formatting';

import {LogScreen} from '../shared/LogScreen';

export function LookupLogScreen({route}: RouteProps<'LookupLog'>) {
  const {t} = useTranslation();
  const describeTarget = ({imoNumber, shipName}: LookupEntry) => joinFacts(imoNumber, shipName);
  const renderOutcome = ({outcome}: LookupEntry) => (
    <Pill tone={outcome === 'found' ? 'green' : 'amber'} label={t(`admin.log.lookup.${outcome}`)} />
  );
  return (
    <LogScreen
      title={t('admin.lists.LookupLog')}
      endpoint={ADMIN_LISTS.lookups}
      initialFilter={route.params}
      toRow={entry => ({
        title: describeTarget(entry),
        subtitle: joinFacts(entry.userEmail, formatTimestamp(entry.createdAt)),
        footer: renderOutcome(entry),
      })}
      columns={[
        {title: t('fields.imoNumber'), flex: 3, renderCell: describeTarget},
        {title: t('fields.userId'), flex: 3, renderCell: ({userEmail}) => userEmail},
        {
          title: t('admin.log.time'),
          flex: 2,
          renderCell: ({createdAt}) => formatTimestamp(createdAt),
        },
        {title: t('admin.log.outcome'), flex: 2, renderCell: renderOutcome},
      ]}
    />
  );
}
