import type {AuditEntry} from '@keelmark/core';

import {i18n} from '@i18n/i18n';

type Action =
  'add' | 'new' | 'edit' | 'delete' | 'deleteTitle' | `log.action.${AuditEntry['action']}`;

/** Names an action on a kind of record, such as "Add certificate". */
export function describeAction(action: Action, entity: AuditEntry['entity']): string {
  return i18n.t(`admin.${action}`, {entity: i18n.t(`admin.entity.${entity}`)});
}
