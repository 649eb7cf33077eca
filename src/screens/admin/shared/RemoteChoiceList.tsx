import {useState, type ReactNode} from 'react';

import type {Choice} from '@components/ChoiceField/ChoiceField';
import {ChoiceList} from '@components/ChoiceField/ChoiceList';
import {ResourcePlaceholder} from '@components/Resource/ResourcePlaceholder';
import {SearchField} from '@components/SearchField/SearchField';
import {useAdminSearch, type ListEndpoint} from '@domain/admin/useCases/useAdminList';

interface RemoteChoiceListProps<Item> {
  endpoint: ListEndpoint<Item>;
  searchLabel: string;
  toChoice: (item: Item) => Choice;
  onChoose: (choice: Choice) => void;
  /** Replaces the message that nothing matches `searchText`. */
  renderEmpty?: (searchText: string) => ReactNode;
}

/** Choices that are searched on the server. */
export function RemoteChoiceList<Item>(props: RemoteChoiceListProps<Item>) {
  const {endpoint, searchLabel, toChoice, onChoose, renderEmpty} = props;
  const [searchText, setSearchText] = useState('');
  const resource = useAdminSearch(endpoint, searchText);
  const renderItems = (items: Item[]) =>
    items.length === 0 && renderEmpty ? (
      renderEmpty(searchText.trim())
    ) : (
      <ChoiceList choices={items.map(toChoice)} onChoose={onChoose} />
    );

  return (
    <>
      <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      {resource.data ? renderItems(resource.data) : <ResourcePlaceholder resource={resource} />}
    </>
  );
}
