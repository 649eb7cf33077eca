import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {ResourceList} from '@components/Resource/ResourceList';
import {Screen} from '@components/Screen/Screen';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {useAdminList} from '@domain/admin/useCases/useAdminList';
import {getId} from '@utils/lists';

import {DraftRow} from '../shared/DraftRow';

export function AdminDraftsScreen() {
  const {t} = useTranslation();
  const drafts = useAdminList(ADMIN_LISTS.drafts);
  return (
    <Screen tone="green" title={t('admin.home.drafts')} resource={drafts}>
      <ResourceList
        resource={drafts}
        items={drafts.data}
        getKey={getId}
        empty={{icon: 'file-document-check', title: t('admin.home.noDrafts')}}
        renderItem={visit => (
          <Card paddingVertical="sm">
            <DraftRow visit={visit} />
          </Card>
        )}
      />
    </Screen>
  );
}
