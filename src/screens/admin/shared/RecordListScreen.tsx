import {useTranslation} from 'react-i18next';

import type {IconName} from '@components/Icon/Icon';
import {OfflineNotice} from '@components/OfflineNotice/OfflineNotice';
import {Screen} from '@components/Screen/Screen';
import {SearchField} from '@components/SearchField/SearchField';
import type {EditableEntity} from '@domain/admin/adminApi';
import {useIsOffline} from '@store/connectivityStore';
import {LAYOUT} from '@theme/theme';

import {AdminTable, type AdminTableProps} from './AdminTable';
import {describeAction} from './describeAction';

interface RecordListScreenProps<Item> extends Omit<AdminTableProps<Item>, 'empty' | 'header'> {
  title: string;
  subtitle?: string;
  entity: EditableEntity;
  icon: IconName;
  searchText: string;
  onSearch: (text: string) => void;
  onAdd: () => void;
  /** Another way to fill the list, offered while it is empty. */
  emptyAction?: AdminTableProps<Item>['empty']['action'];
}

/** A searchable list of one kind of record, with a button that adds another. */
export function RecordListScreen<Item extends {id: string}>({
  title,
  subtitle,
  entity,
  icon,
  searchText,
  onSearch,
  onAdd,
  emptyAction,
  toRow,
  ...table
}: RecordListScreenProps<Item>) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const addButton = {
    label: describeAction('add', entity),
    isDisabled: isOffline,
    onPress: onAdd,
  };
  return (
    <Screen
      tone="green"
      title={title}
      subtitle={subtitle}
      resource={table.resource}
      maxWidth={LAYOUT.tableWidth}
      floatingButton={addButton}
      footer={isOffline && <OfflineNotice />}
    >
      <AdminTable
        {...table}
        toRow={item => ({icon, ...toRow(item)})}
        header={<SearchField label={t('common.search')} value={searchText} onChange={onSearch} />}
        isSearching={searchText !== ''}
        empty={{
          icon,
          title: t('admin.empty'),
          message: t('admin.emptyHint', {entity: t(`admin.entity.${entity}`)}),
          action: emptyAction,
        }}
      />
    </Screen>
  );
}
