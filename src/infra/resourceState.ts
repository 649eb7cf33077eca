/** What a screen needs to render one server resource that may come from the cache. */
export interface ResourceState<Data> {
  /** Undefined until the resource has been fetched once on this device. */
  data: Data | undefined;
  /** Epoch milliseconds at which the server last confirmed `data`. */
  fetchedAt: number | null;
  isFetching: boolean;
  /** Why the latest fetch failed. `offline` is also set while the server is known unreachable. */
  failure: 'offline' | 'forbidden' | 'not_found' | 'unexpected' | null;
  /** False while `data` holds only the first pages of a list. */
  isComplete: boolean;
  /** True when Fleet reports a newer revision than the one `data` was fetched at. */
  isOutdated: boolean;
  /** Fetches again. Never rejects; the outcome appears in `failure`. */
  refresh: () => Promise<void>;
}
