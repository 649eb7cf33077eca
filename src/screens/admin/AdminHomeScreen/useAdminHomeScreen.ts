import type {AuditEntry} from '@keelmark/core';
import {useState} from 'react';

import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {useAdminList} from '@domain/admin/useCases/useAdminList';
import {combineResources} from '@infra/resourceState';

export function useAdminHomeScreen() {
  const drafts = useAdminList(ADMIN_LISTS.drafts);
  const changes = useAdminList(ADMIN_LISTS.changes);
  const [searchText, setSearchText] = useState('');
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  return {
    resource: combineResources(drafts, changes),
    drafts,
    changes,
    searchText,
    setSearchText,
    openEntry,
    setOpenEntry,
  };
}
