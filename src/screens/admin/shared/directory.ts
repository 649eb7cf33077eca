import type {Company, Ship, User} from '@keelmark/core';

import type {Choice} from '@components/ChoiceField/ChoiceField';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {useAdminList, type ListEndpoint} from '@domain/admin/useCases/useAdminList';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {describeOrganisation, describeRole} from '@i18n/describeProfile';
import {i18n} from '@i18n/i18n';
import {selectResource} from '@infra/resourceState';
import {joinFacts} from '@utils/formatting';

/** The records that are too many to list, and are found by searching on the server. */
export type DirectoryEntity = 'ship' | 'company' | 'user';

type DirectoryRecord = Pick<Ship, 'id' | 'name' | 'imoNumber'> | Company | User;

const ENDPOINTS: Record<DirectoryEntity, ListEndpoint<DirectoryRecord>> = {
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

export function useDirectorySearch(entity: DirectoryEntity, searchText: string) {
  const list = useAdminList(ENDPOINTS[entity], {q: useDebouncedValue(searchText.trim())});
  return selectResource(list, records => records.map(toChoice));
}
