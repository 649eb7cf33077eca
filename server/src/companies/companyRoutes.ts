import {
  companySchema,
  createCompanySchema,
  createPageSchema,
  searchQuerySchema,
  updateCompanySchema,
} from '@keelmark/core';

import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {addCreateRoute, addDeleteRoute, addGetRoute, addUpdateRoute} from '../records/recordRoutes';
import {listCompanies, updateCompany} from './companyService';

export function addCompanyRoutes(api: Api): void {
  const route = {entity: 'company', access: STAFF_ONLY} as const;

  api.get('/companies', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List companies by name',
      querystring: searchQuerySchema,
      response: {200: createPageSchema(companySchema)},
    },
    handler: ({query}) => listCompanies(api.services.database, query),
  });
  addGetRoute(api, route);
  addCreateRoute(api, {
    entity: 'company',
    body: createCompanySchema,
    create: (writer, input) => writer.insertRecord('company', input),
  });
  addUpdateRoute(api, {...route, body: updateCompanySchema, update: updateCompany});
  addDeleteRoute(api, route);
}
