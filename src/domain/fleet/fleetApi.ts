import {
  createPageSchema,
  fleetDeadlineSchema,
  fleetRecommendationSchema,
  fleetShipSchema,
  type CalendarDate,
  type FleetShip,
} from '@keelmark/core';

import {appendQuery} from '@api/paths';
import type {Account} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';
import {createPagedQuery, hasAllPages, readEntry, type CachedPages} from '@infra/resourceCache';

/** A flag's or the society's whole list runs to hundreds of pages. */
const MAX_UPCOMING_PAGE_COUNT = 3;

export const fleetPageSchema = createPageSchema(fleetShipSchema);
const deadlinePageSchema = createPageSchema(fleetDeadlineSchema);
const recommendationPageSchema = createPageSchema(fleetRecommendationSchema);

export function createFleetQuery(account: Account) {
  return createPagedQuery(account, {
    key: queryKeys.fleet(),
    path: '/ships',
    schema: fleetPageSchema,
  });
}

export function readFleetEntry(account: Account) {
  return readEntry<CachedPages<FleetShip>>(account, queryKeys.fleet());
}

/** Fleet rows include each ship's revision, so the pages' ETags change whenever any ship does. */
export function getFleetRevision(pages: CachedPages<FleetShip> | undefined): string | null {
  return pages && hasAllPages(pages) ? pages.map(({etag}) => etag).join() : null;
}

function createRevisionReader(account: Account) {
  return () => getFleetRevision(readFleetEntry(account)?.content);
}

export function createFleetDeadlinesQuery(account: Account) {
  return createPagedQuery(account, {
    key: queryKeys.fleetDeadlines(),
    path: '/fleet/due',
    schema: deadlinePageSchema,
    getRevision: createRevisionReader(account),
  });
}

/** The nearest deadlines from `today`, for the reminders of roles that have no due table. */
export function createUpcomingDeadlinesQuery(account: Account, today: CalendarDate) {
  return createPagedQuery(account, {
    key: queryKeys.upcomingDeadlines(),
    path: appendQuery('/fleet/due', {from: today}),
    schema: deadlinePageSchema,
    getRevision: createRevisionReader(account),
    maxPageCount: MAX_UPCOMING_PAGE_COUNT,
  });
}

export function createFleetRecommendationsQuery(account: Account) {
  return createPagedQuery(account, {
    key: queryKeys.fleetRecommendations(),
    path: '/fleet/recommendations',
    schema: recommendationPageSchema,
    getRevision: createRevisionReader(account),
  });
}
