import {
  checklistSummarySchema,
  createChecklistSchema,
  createOperationSchema,
  createPageSchema,
  createVisitSchema,
  draftVisitSchema,
  searchQuerySchema,
  updateChecklistSchema,
  updateOperationSchema,
  updateVisitSchema,
} from '@keelmark/core';

import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {
  addCreateChildRoute,
  addDeleteRoute,
  addGetRoute,
  addUpdateRoute,
} from '../records/recordRoutes';
import {createChecklist, searchChecklists, updateChecklist} from './checklistService';
import {assertDraft} from './draftRules';
import {createOperation, updateOperation} from './operationService';
import {deleteVisitContent, listDraftVisits, updateVisit} from './visitService';

export function addVisitRoutes(api: Api): void {
  api.get('/surveys/drafts', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List unpublished visits, oldest first',
      querystring: searchQuerySchema,
      response: {200: createPageSchema(draftVisitSchema)},
    },
    handler: ({query}) => listDraftVisits(api.services.database, query),
  });

  const visitRoute = {entity: 'visit', access: STAFF_ONLY} as const;
  addGetRoute(api, visitRoute);
  addCreateChildRoute(api, {
    entity: 'visit',
    parent: 'ship',
    path: '/surveys',
    body: createVisitSchema,
    create: (writer, ship, input) => writer.insertRecord('visit', {...input, shipId: ship.id}),
  });
  addUpdateRoute(api, {...visitRoute, body: updateVisitSchema, update: updateVisit});
  addDeleteRoute(api, {...visitRoute, prepare: deleteVisitContent});

  const operationRoute = {entity: 'operation', access: STAFF_ONLY} as const;
  addGetRoute(api, operationRoute);
  addCreateChildRoute(api, {
    entity: 'operation',
    parent: 'visit',
    path: '/operations',
    body: createOperationSchema,
    create: createOperation,
  });
  addUpdateRoute(api, {...operationRoute, body: updateOperationSchema, update: updateOperation});
  addDeleteRoute(api, {...operationRoute, prepare: (_, operation) => assertDraft(operation)});

  api.get('/checklists', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'Search the checklists of every ship, newest first',
      querystring: searchQuerySchema,
      response: {200: createPageSchema(checklistSummarySchema)},
    },
    handler: ({query}) => searchChecklists(api.services.database, query),
  });

  const checklistRoute = {entity: 'checklist', access: STAFF_ONLY} as const;
  addGetRoute(api, checklistRoute);
  addCreateChildRoute(api, {
    entity: 'checklist',
    parent: 'visit',
    path: '/checklists',
    body: createChecklistSchema,
    create: createChecklist,
  });
  addUpdateRoute(api, {...checklistRoute, body: updateChecklistSchema, update: updateChecklist});
  addDeleteRoute(api, {...checklistRoute, prepare: (_, checklist) => assertDraft(checklist)});
}
