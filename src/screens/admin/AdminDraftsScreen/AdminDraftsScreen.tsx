import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {ResourceList} from '@components/Resource/ResourceList';
import {Screen} from '@components/Screen/Screen';
import {SearchField} from '@components/SearchField/SearchField';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {getId} from '@utils/lists';

import {DraftRow} from '../shared/DraftRow';
import {useSearchedList} from '../shared/useSearchedList';

export function AdminDraftsScreen() {
  const {t} = useTranslation();
  const {resource: drafts, searchText, onSearch} = useSearchedList(ADMIN_LISTS.drafts);
  return (
    <Screen tone="green" title={t('admin.home.drafts')} resource={drafts}>
      <ResourceList
        resource={drafts}
        items={drafts.data}
        getKey={getId}
        header={
          <SearchField
            label={t('admin.home.searchDrafts')}
            value={searchText}
            onChange={onSearch}
          />
        }
        isSearching={searchText !== ''}
        empty={{
          icon: 'file-document-check',
          title: t('admin.home.noDrafts'),
          message: t('admin.home.noDraftsHint'),
        }}
        renderItem={visit => (
          <Card paddingVertical="sm">
            <DraftRow visit={visit} />
          </Card>
        )}
      />
    </Screen>
  );
}
