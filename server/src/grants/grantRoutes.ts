import {
  createGrantSchema,
  createPageSchema,
  grantQuerySchema,
  grantSchema,
  updateGrantSchema,
} from '@keelmark/core';

import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {addCreateRoute, addDeleteRoute, addGetRoute, addUpdateRoute} from '../records/recordRoutes';
import {createGrant, listGrants} from './grantService';

export function addGrantRoutes(api: Api): void {
  const route = {entity: 'grant', access: STAFF_ONLY} as const;

  api.get('/grants', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List access grants by ship name',
      querystring: grantQuerySchema,
      response: {200: createPageSchema(grantSchema)},
    },
    handler: ({query}) => listGrants(api.services.database, query),
  });
  addGetRoute(api, route);
  addCreateRoute(api, {entity: 'grant', body: createGrantSchema, create: createGrant});
  addUpdateRoute(api, {
    ...route,
    body: updateGrantSchema,
    update: (writer, grant, input) => writer.updateRecord('grant', grant, input),
  });
  addDeleteRoute(api, route);
}
