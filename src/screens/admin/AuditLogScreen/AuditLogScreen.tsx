import type {AuditEntry} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ADMIN_LISTS} from '@domain/admin/adminApi';
import type {RouteProps} from '@routes/routeTypes';
import {formatTimestamp} from '@utils/formatting';

import {AuditEntrySheet} from '../shared/AuditEntrySheet';
import {describeActor, describeAuditEntry} from '../shared/describeAuditEntry';
import {LogScreen} from '../shared/LogScreen';

export function AuditLogScreen({route}: RouteProps<'AuditLog'>) {
  const {t} = useTranslation();
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  return (
    <LogScreen<AuditEntry>
      title={t('admin.lists.AuditLog')}
      endpoint={ADMIN_LISTS.changes}
      initialFilter={route.params}
      toRow={describeAuditEntry}
      columns={[
        {
          title: t('admin.log.change'),
          flex: 5,
          renderCell: entry => describeAuditEntry(entry).title,
        },
        {title: t('fields.shipId'), flex: 2, renderCell: ({shipName}) => shipName},
        {title: t('fields.userId'), flex: 3.5, renderCell: describeActor},
        {
          title: t('admin.log.time'),
          flex: 2.5,
          renderCell: ({createdAt}) => formatTimestamp(createdAt),
        },
      ]}
      onPressRow={setOpenEntry}
    >
      {openEntry && <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </LogScreen>
  );
}
