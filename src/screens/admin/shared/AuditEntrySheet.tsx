import type {AuditEntry} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Divider} from '@components/Divider/Divider';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {Sheet} from '@components/Sheet/Sheet';
import {Text} from '@components/Text/Text';
import {formatTimestamp} from '@utils/formatting';

import {ChangeList} from './ChangeList';
import {describeAction} from './describeAction';
import {describeActor} from './describeAuditEntry';

export function AuditEntrySheet({entry, onClose}: {entry: AuditEntry; onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <Sheet title={describeAction(`log.action.${entry.action}`, entry.entity)} onClose={onClose}>
      <Text variant="strong">{entry.entityLabel}</Text>
      <InfoRow label={t('fields.userId')} value={describeActor(entry)} />
      <InfoRow label={t('admin.log.time')} value={formatTimestamp(entry.createdAt)} />
      {entry.shipName !== null && <InfoRow label={t('fields.shipId')} value={entry.shipName} />}
      {entry.reason !== null && <InfoRow label={t('fields.reason')} value={entry.reason} />}
      <Divider />
      <ChangeList before={entry.before} after={entry.after} />
    </Sheet>
  );
}
