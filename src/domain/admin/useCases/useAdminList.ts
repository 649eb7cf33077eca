import type {Page} from '@keelmark/core';
import type {z} from 'zod';

import {appendQuery, type QueryParameters} from '@api/paths';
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
