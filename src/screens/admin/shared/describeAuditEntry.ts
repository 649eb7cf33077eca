import type {AuditEntry} from '@keelmark/core';

import {i18n} from '@i18n/i18n';
import {formatTimestamp, joinFacts} from '@utils/formatting';

import {describeAction} from './describeAction';

export function describeActor({userEmail}: AuditEntry): string {
  return userEmail ?? i18n.t('admin.log.commandLine');
}

export function describeAuditEntry(entry: AuditEntry) {
  const {action, entity, entityLabel, shipName, createdAt} = entry;
  return {
    title: `${describeAction(`log.action.${action}`, entity)}: ${entityLabel}`,
    subtitle: joinFacts(
      entity !== 'ship' && shipName,
      describeActor(entry),
      formatTimestamp(createdAt),
    ),
  };
}
