import {
  createPageSchema,
  fleetDeadlineQuerySchema,
  fleetDeadlineSchema,
  fleetRecommendationSchema,
  fleetShipSchema,
  pageQuerySchema,
  ROLES,
  searchQuerySchema,
} from '@keelmark/core';

import {sendJsonText} from '../http/jsonText';
import type {Api} from '../http/routeTypes';
import {fetchFleetDeadlinesJson} from './deadlineQueries';
import {fetchFleetJson, listFleetRecommendations} from './fleetQueries';

export function addFleetRoutes(api: Api): void {
  const {database} = api.services;

  api.get('/ships', {
    config: {access: ROLES},
    schema: {
      summary: "List the caller's ships by name",
      querystring: searchQuerySchema,
      response: {200: createPageSchema(fleetShipSchema)},
    },
    handler: async ({caller, query}, reply) =>
      sendJsonText(reply, await fetchFleetJson(database, caller, query)),
  });

  api.get('/fleet/due', {
    config: {access: ROLES},
    schema: {
      summary: "List the deadlines of the caller's ships by due date",
      querystring: fleetDeadlineQuerySchema,
      response: {200: createPageSchema(fleetDeadlineSchema)},
    },
    handler: async ({caller, query}, reply) =>
      sendJsonText(reply, await fetchFleetDeadlinesJson(database, caller, query)),
  });

  api.get('/fleet/recommendations', {
    config: {access: ROLES},
    schema: {
      summary: "List the open recommendations of the caller's ships, undated ones last",
      querystring: pageQuerySchema,
      response: {200: createPageSchema(fleetRecommendationSchema)},
    },
    handler: ({caller, query}) => listFleetRecommendations(database, caller, query),
  });
}
