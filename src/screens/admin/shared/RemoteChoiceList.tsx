import {useState} from 'react';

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
}

/** Choices that are searched on the server. */
export function RemoteChoiceList<Item>(props: RemoteChoiceListProps<Item>) {
  const {endpoint, searchLabel, toChoice, onChoose} = props;
  const [searchText, setSearchText] = useState('');
  const resource = useAdminSearch(endpoint, searchText);
  return (
    <>
      <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      {resource.data ? (
        <ChoiceList choices={resource.data.map(toChoice)} onChoose={onChoose} />
      ) : (
        <ResourcePlaceholder resource={resource} />
      )}
    </>
  );
}
