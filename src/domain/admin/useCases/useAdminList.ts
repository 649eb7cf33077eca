import type {Page} from '@keelmark/core';
import type {z} from 'zod';

import {appendQuery, type QueryParameters} from '@api/paths';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useLiveList, type LiveList} from '@infra/useLiveResource';

export interface ListEndpoint<Item> {
  path: string;
  schema: z.ZodType<Page<Item>>;
}

export function useAdminList<Item>(
  {path, schema}: ListEndpoint<Item>,
  parameters: QueryParameters = {},
): LiveList<Item> {
  return useLiveList(appendQuery(path, parameters), schema);
}

/** Searches on the server once the user pauses in typing `searchText`. */
export function useAdminSearch<Item>(
  endpoint: ListEndpoint<Item>,
  searchText: string,
): LiveList<Item> {
  return useAdminList(endpoint, {q: useDebouncedValue(searchText.trim())});
}
