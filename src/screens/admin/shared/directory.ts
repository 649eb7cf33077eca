import type {Company, Ship, User} from '@keelmark/core';

import type {Choice} from '@components/ChoiceField/ChoiceField';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import type {ListEndpoint} from '@domain/admin/useCases/useAdminList';
import {describeOrganisation, describeRole} from '@i18n/describeProfile';
import {i18n} from '@i18n/i18n';
import {joinFacts} from '@utils/formatting';

/** The records that are too many to list, and are found by searching on the server. */
export type DirectoryEntity = 'ship' | 'company' | 'user';

type DirectoryRecord = Pick<Ship, 'id' | 'name' | 'imoNumber'> | Company | User;

export const DIRECTORY_ENDPOINTS: Record<DirectoryEntity, ListEndpoint<DirectoryRecord>> = {
  ship: ADMIN_LISTS.ships,
  company: ADMIN_LISTS.companies,
  user: ADMIN_LISTS.users,
};

export function toChoice(record: DirectoryRecord): Choice {
  const {id} = record;
  if ('email' in record) {
    return {
      id,
      label: record.email,
      detail: joinFacts(describeRole(record), describeOrganisation(record)),
    };
  }
  const detail =
    'imoNumber' in record
      ? i18n.t('fleet.imoNumber', {imoNumber: record.imoNumber})
      : i18n.t(`enums.option.${record.kind}`);
  return {id, label: record.name, detail};
}
