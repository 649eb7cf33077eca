import {MAX_PAGE_SIZE, type Page} from '@keelmark/core';
import {queryOptions} from '@tanstack/react-query';
import type {z} from 'zod';

import type {TaggedBody} from '@api/apiClient';
import {appendQuery} from '@api/paths';

import type {Account} from './account';

/** Small, so that a list appears quickly on a slow link. */
const FIRST_PAGE_SIZE = 100;

/** A resource as it is held in memory and in storage. Entries never expire. */
export interface CacheEntry<Content> {
  content: Content;
  /** Epoch milliseconds at which the confirming request started. */
  fetchedAt: number;
  /** The revision of the ship or fleet that `content` reflects, when it is known. */
  revision: string | null;
  /** For a ship's status, the revision in the ship's fleet row when the request started. */
  fleetRowRevision?: string | null;
}

type CachedPage<Item> = TaggedBody<Page<Item>> & {path: string};
export type CachedPages<Item> = CachedPage<Item>[];

/** Null records that the server answered 404. */
type QueryData<Content> = CacheEntry<Content> | null;

export function readEntry<Content>(
  {queryClient, storage}: Account,
  key: string[],
): CacheEntry<Content> | undefined {
  return (
    queryClient.getQueryData<QueryData<Content>>(key) ??
    (storage.read(key) as CacheEntry<Content> | undefined)
  );
}

export function writeEntry<Content>(
  {queryClient, storage}: Account,
  key: string[],
  entry: CacheEntry<Content>,
): void {
  storage.write(key, entry);
  queryClient.setQueryData(key, entry, {updatedAt: 0});
}

/** A query that starts from the stored entry, and stores each entry that `fetchEntry` produces. */
export function createPersistedQuery<Content>(
  account: Account,
  key: string[],
  fetchEntry: (cached: Content | undefined) => Promise<QueryData<Content>>,
) {
  return queryOptions<QueryData<Content>, Error, QueryData<Content>, string[]>({
    queryKey: key,
    initialData: () => account.storage.read(key) as CacheEntry<Content> | undefined,
    // Marks stored data as stale, so that it is shown at once and revalidated.
    initialDataUpdatedAt: 0,
    async queryFn(context) {
      const entry = await fetchEntry(readEntry<Content>(account, key)?.content);
      // A cancelled fetch can finish after the fetch that replaced it.
      if (entry && !context.signal.aborted) {
        account.storage.write(key, entry);
      }
      return entry;
    },
  });
}

export function listItems<Item>(pages: CachedPages<Item>): Item[] {
  return pages.flatMap(page => page.body.items);
}

export function hasAllPages(pages: CachedPages<unknown>): boolean {
  return pages.at(-1)?.body.nextCursor === null;
}

interface PagedResource<Item> {
  key: string[];
  path: string;
  schema: z.ZodType<Page<Item>>;
  getRevision?: () => string | null;
  maxPageCount?: number;
}

/** A persisted query of a whole list. Each page is revalidated with its own ETag. */
export function createPagedQuery<Item>(account: Account, resource: PagedResource<Item>) {
  const {key, schema, getRevision, maxPageCount = Infinity} = resource;

  return createPersistedQuery<CachedPages<Item>>(account, key, async (cachedPages = []) => {
    const metadata = {fetchedAt: Date.now(), revision: getRevision?.() ?? null};
    const pages: CachedPages<Item> = [];
    let cursor: string | null = null;
    do {
      const path = appendQuery(resource.path, {
        limit: cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE,
        cursor,
      });
      const cachedPage = cachedPages.find(page => page.path === path);
      const response: TaggedBody<Page<Item>> = await account.api.revalidate(
        path,
        schema,
        cachedPage,
      );
      pages.push(response === cachedPage ? cachedPage : {...response, path});
      cursor = response.body.nextCursor;

      // The first page is shown and kept at once, unless it would replace a longer or complete list.
      if (cursor && pages.length === 1 && cachedPages.length <= 1 && !hasAllPages(cachedPages)) {
        writeEntry(account, key, {...metadata, revision: null, content: [...pages]});
      }
    } while (cursor && pages.length < maxPageCount);

    const isUnchanged =
      pages.length === cachedPages.length &&
      pages.every((page, index) => page === cachedPages[index]);
    return {...metadata, content: isUnchanged ? cachedPages : pages};
  });
}

/** Removes the items whose `field` equals `value` from a stored list. */
export function removeItems(account: Account, key: string[], field: string, value: string): void {
  const shouldRemove = (item: Record<string, unknown>) => item[field] === value;
  const entry = readEntry<CachedPages<Record<string, unknown>>>(account, key);
  if (entry && listItems(entry.content).some(shouldRemove)) {
    const content = entry.content.map(({path, body}) => ({
      path,
      etag: undefined,
      body: {...body, items: body.items.filter(item => !shouldRemove(item))},
    }));
    writeEntry(account, key, {...entry, content, revision: null});
  }
}
