import {createPageSchema, MAX_PAGE_SIZE, shipReaderSchema} from '@keelmark/core';

import {appendQuery} from '@api/paths';
import {useLiveResource} from '@infra/useLiveResource';

import {ADMIN_LISTS, getRecordPath} from '../adminApi';

const readerPageSchema = createPageSchema(shipReaderSchema);

/** Without a `shipId` it sends no request. */
export function useShipGrants(shipId: string | undefined) {
  const {path, schema} = ADMIN_LISTS.grants;
  return useLiveResource(shipId ? appendQuery(path, {shipId, limit: MAX_PAGE_SIZE}) : null, schema);
}

export function useShipReaders(shipId: string) {
  return useLiveResource(`${getRecordPath('ship', shipId)}/readers`, readerPageSchema);
}
