import {RequestError} from '@api/requestError';

export type ResourceFailure = 'offline' | 'forbidden' | 'not_found' | 'unexpected';

/** What a screen needs to render one server resource that may come from the cache. */
export interface ResourceState<Data> {
  /** Undefined until the resource has been fetched once on this device. */
  data: Data | undefined;
  /** Epoch milliseconds at which the server last confirmed `data`. */
  fetchedAt: number | null;
  isFetching: boolean;
  /** Why the latest fetch failed. `offline` is also set while the server is known unreachable. */
  failure: ResourceFailure | null;
  /** False while `data` holds only the first pages of a list. */
  isComplete: boolean;
  /** True when Fleet reports a newer revision than the one `data` was fetched at. */
  isOutdated: boolean;
  /** Fetches again. Never rejects; the outcome appears in `failure`. */
  refresh: () => Promise<void>;
}

export function classifyFailure(error: Error | null, isOffline: boolean): ResourceFailure | null {
  const code = error instanceof RequestError ? error.code : undefined;
  if (code === 'offline' || code === 'forbidden' || code === 'not_found') {
    return code;
  }
  if (isOffline) {
    return 'offline';
  }
  return error ? 'unexpected' : null;
}

/** Narrows `resource` to a part of its data. A part that is missing counts as not found. */
export function selectResource<Data, Part>(
  resource: ResourceState<Data>,
  selectPart: (data: Data) => Part | undefined,
): ResourceState<Part> {
  if (resource.data === undefined) {
    return {...resource, data: undefined};
  }
  const data = selectPart(resource.data);
  const isMissing = data === undefined && !resource.isFetching;
  return {...resource, data, failure: resource.failure ?? (isMissing ? 'not_found' : null)};
}

/** Joins two resources into one that has data only when both do, and is as old as the older. */
export function combineResources<First, Second>(
  first: ResourceState<First>,
  second: ResourceState<Second>,
): ResourceState<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    fetchedAt: first.fetchedAt && second.fetchedAt && Math.min(first.fetchedAt, second.fetchedAt),
    isFetching: first.isFetching || second.isFetching,
    failure: first.failure ?? second.failure,
    isComplete: first.isComplete && second.isComplete,
    isOutdated: first.isOutdated || second.isOutdated,
    async refresh() {
      await Promise.all([first.refresh(), second.refresh()]);
    },
  };
}
