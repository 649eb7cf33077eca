import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Row} from '@components/Row/Row';
import {Screen} from '@components/Screen/Screen';
import {useAdminList, type ListEndpoint} from '@domain/admin/useCases/useAdminList';
import type {AdminRoutes} from '@routes/routeTypes';
import {LAYOUT} from '@theme/theme';

import {AdminTable, type AdminTableProps} from './AdminTable';
import {DirectoryField} from './DirectoryField';

const FILTERS = [
  {entity: 'ship', field: 'shipId', placeholderKey: 'admin.log.allShips'},
  {entity: 'user', field: 'userId', placeholderKey: 'admin.log.allUsers'},
] as const;

interface LogScreenProps<Entry> extends Pick<
  AdminTableProps<Entry>,
  'columns' | 'toRow' | 'onPressRow'
> {
  title: string;
  endpoint: ListEndpoint<Entry>;
  initialFilter: AdminRoutes['AuditLog'];
  children?: ReactNode;
}

/** A log, newest first, that can be filtered by ship and by user. */
export function LogScreen<Entry extends {id: string}>({
  title,
  endpoint,
  initialFilter = {},
  children,
  ...table
}: LogScreenProps<Entry>) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const entries = useAdminList(endpoint, filter);
  const isFiltered = FILTERS.some(({field}) => filter[field]);

  const filterFields = (
    <Row gap="sm" alignItems="flex-start">
      {FILTERS.map(({entity, field, placeholderKey}) => (
        <Box key={field} flex={1}>
          <DirectoryField
            entity={entity}
            label={t(`fields.${field}`)}
            placeholder={t(placeholderKey)}
            value={filter[field]}
            onChange={id => setFilter({...filter, [field]: id ?? undefined})}
          />
        </Box>
      ))}
    </Row>
  );

  return (
    <Screen tone="green" title={title} resource={entries} maxWidth={LAYOUT.tableWidth}>
      <AdminTable
        {...table}
        resource={entries}
        items={entries.data}
        header={filterFields}
        empty={{
          icon: 'history',
          title: t('admin.log.empty'),
          message: t(isFiltered ? 'admin.log.filteredHint' : 'admin.log.emptyHint'),
        }}
      />
      {children}
    </Screen>
  );
}
