import {
  createRecommendationSchema,
  updateRecommendationSchema,
  validateRecommendationDates,
} from '@keelmark/core';

import {assertNoFieldErrors} from '../http/apiError';
import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {
  addCreateChildRoute,
  addDeleteRoute,
  addGetRoute,
  addUpdateRoute,
} from '../records/recordRoutes';
import {assertNotInPublishedVisit} from '../visits/draftRules';

export function addRecommendationRoutes(api: Api): void {
  const route = {entity: 'recommendation', access: STAFF_ONLY} as const;

  addGetRoute(api, route);
  addCreateChildRoute(api, {
    entity: 'recommendation',
    parent: 'ship',
    path: '/recommendations',
    body: createRecommendationSchema,
    async create(writer, ship, input) {
      const recommendation = await writer.insertRecord('recommendation', {
        ...input,
        shipId: ship.id,
      });
      assertNotInPublishedVisit(recommendation);
      return recommendation;
    },
  });
  addUpdateRoute(api, {
    ...route,
    body: updateRecommendationSchema,
    update(writer, recommendation, input) {
      assertNoFieldErrors(validateRecommendationDates({...recommendation, ...input}));
      return writer.updateRecord('recommendation', recommendation, input);
    },
  });
  addDeleteRoute(api, {
    ...route,
    prepare: (_, recommendation) => assertNotInPublishedVisit(recommendation),
  });
}
