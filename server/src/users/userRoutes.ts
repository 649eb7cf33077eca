import {
  createPageSchema,
  createUserSchema,
  searchQuerySchema,
  updateUserSchema,
  userSchema,
} from '@keelmark/core';

import {EMPTY_BODY, idParamsSchema, STAFF_ONLY, type Api} from '../http/routeTypes';
import {
  addCreateRoute,
  addDeleteRoute,
  addGetRoute,
  addUpdateRoute,
  changeRecord,
} from '../records/recordRoutes';
import {
  assertUserDeletable,
  createUser,
  listUsers,
  resendInvitation,
  updateUser,
} from './userManagement';

export function addUserRoutes(api: Api): void {
  const {database, mailQueue} = api.services;
  const route = {entity: 'user', access: STAFF_ONLY} as const;

  api.get('/users', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List users by e-mail address',
      querystring: searchQuerySchema,
      response: {200: createPageSchema(userSchema)},
    },
    handler: ({query}) => listUsers(database, query),
  });
  addGetRoute(api, route);
  addCreateRoute(api, {
    entity: 'user',
    body: createUserSchema,
    create: (writer, input) => createUser(writer, mailQueue, input),
  });
  addUpdateRoute(api, {
    ...route,
    body: updateUserSchema,
    update: (writer, user, input) => updateUser(writer, mailQueue, user, input),
  });
  addDeleteRoute(api, {...route, prepare: assertUserDeletable});

  api.post('/users/:id/invitation', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'Mail the invitation again',
      params: idParamsSchema,
      response: {202: EMPTY_BODY},
    },
    async handler(request, reply) {
      await changeRecord(request, 'user', request.params.id, (writer, user) =>
        resendInvitation(writer, mailQueue, user),
      );
      return reply.status(202).send();
    },
  });
}
