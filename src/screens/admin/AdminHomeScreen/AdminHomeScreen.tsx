import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {useRefreshControl} from '@components/Resource/useRefreshControl';
import {Screen} from '@components/Screen/Screen';
import {ScrollContent} from '@components/ScrollContent/ScrollContent';
import {SearchField} from '@components/SearchField/SearchField';
import {Tile, TileGrid} from '@components/Tile/Tile';
import {LAYOUT} from '@theme/theme';

import {AuditEntrySheet} from '../shared/AuditEntrySheet';
import {Column, Columns} from '../shared/Columns';
import {describeAuditEntry} from '../shared/describeAuditEntry';
import {DraftRow} from '../shared/DraftRow';
import {DESTINATION_ICONS, DESTINATIONS} from './destinations';
import {PreviewCard} from './PreviewCard';
import {SearchResults} from './SearchResults';
import {useAdminHomeScreen} from './useAdminHomeScreen';

const SEARCHED_ENTITIES = ['ship', 'company', 'user'] as const;

export function AdminHomeScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {resource, drafts, changes, searchText, setSearchText, openEntry, setOpenEntry} =
    useAdminHomeScreen();

  const dashboard = (
    <Columns>
      <Column>
        <PreviewCard
          icon="file-document-edit"
          title={t('admin.home.drafts')}
          resource={drafts}
          emptyMessage={t('admin.home.noDrafts')}
          renderRow={visit => <DraftRow key={visit.id} visit={visit} />}
          onSeeAll={() => navigation.navigate('AdminDrafts')}
        />
        <TileGrid>
          {DESTINATIONS.map(name => (
            <Tile
              key={name}
              tone="green"
              icon={DESTINATION_ICONS[name]}
              title={t(`admin.lists.${name}`)}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </TileGrid>
      </Column>
      <Column>
        <PreviewCard
          icon="history"
          title={t('admin.home.recentChanges')}
          resource={changes}
          emptyMessage={t('admin.log.empty')}
          renderRow={entry => (
            <ListRow
              key={entry.id}
              {...describeAuditEntry(entry)}
              onPress={() => setOpenEntry(entry)}
            />
          )}
          onSeeAll={() => navigation.navigate('AuditLog')}
        />
      </Column>
    </Columns>
  );

  return (
    <Screen
      isRoot
      tone="green"
      title={t('admin.title')}
      subtitle={t('admin.subtitle')}
      resource={resource}
      maxWidth={LAYOUT.tableWidth}
      toolbar={
        <SearchField label={t('admin.home.search')} value={searchText} onChange={setSearchText} />
      }
    >
      <ScrollContent refreshControl={useRefreshControl(resource)}>
        {searchText.trim() === ''
          ? dashboard
          : SEARCHED_ENTITIES.map(entity => (
              <SearchResults key={entity} entity={entity} searchText={searchText} />
            ))}
      </ScrollContent>
      {openEntry && <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
