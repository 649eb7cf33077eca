import {
  changePasswordSchema,
  profileSchema,
  redeemCodeSchema,
  refreshSessionSchema,
  preferencesSchema,
  requestCodeSchema,
  sessionSchema,
  signInSchema,
} from '@keelmark/core';

import {ApiError} from '../http/apiError';
import {EMPTY_BODY, type Api} from '../http/routeTypes';
import {changePassword, redeemCode, requestCode, signIn} from './accountService';
import {endSession, getProfile, refreshSession} from './sessions';

export function addAccountRoutes(api: Api): void {
  const {database} = api.services;

  api.post('/auth/sign-in', {
    config: {access: 'public'},
    schema: {
      summary: 'Sign in with a password',
      body: signInSchema,
      response: {200: sessionSchema},
    },
    handler: ({body, ip}) => signIn(database, body, ip),
  });

  api.post('/auth/code', {
    config: {access: 'public'},
    schema: {
      summary: 'Sign in with a one-time code',
      body: redeemCodeSchema,
      response: {200: sessionSchema},
    },
    handler: ({body, ip}) => redeemCode(database, body, ip),
  });

  api.post('/auth/request-code', {
    config: {access: 'public'},
    schema: {summary: 'Mail a one-time code', body: requestCodeSchema, response: {202: EMPTY_BODY}},
    async handler({body, ip}, reply) {
      await requestCode(api.services, body.email, ip);
      return reply.status(202).send();
    },
  });

  api.post('/auth/refresh', {
    config: {access: 'public'},
    schema: {
      summary: 'Rotate the tokens',
      body: refreshSessionSchema,
      response: {200: sessionSchema},
    },
    async handler({body}) {
      const session = await refreshSession(database, body.refreshToken);
      if (session === null) {
        throw new ApiError('unauthenticated', 'Your session has ended. Sign in again');
      }
      return session;
    },
  });

  api.post('/auth/sign-out', {
    config: {access: 'signed_in'},
    schema: {summary: 'End this session', response: {204: EMPTY_BODY}},
    async handler({caller}, reply) {
      await endSession(database, caller.sessionId);
      return reply.status(204).send();
    },
  });

  api.get('/me', {
    config: {access: 'signed_in'},
    schema: {summary: "Get the caller's profile", response: {200: profileSchema}},
    handler: ({caller}) => getProfile(database, caller.userId),
  });

  api.patch('/me', {
    config: {access: 'signed_in'},
    schema: {
      summary: "Change the caller's reminder settings",
      body: preferencesSchema,
      response: {200: profileSchema},
    },
    async handler({caller, body}) {
      if (Object.keys(body).length > 0) {
        await database.updateTable('users').set(body).where('id', '=', caller.userId).execute();
      }
      return getProfile(database, caller.userId);
    },
  });

  api.post('/me/password', {
    config: {access: 'signed_in'},
    schema: {
      summary: "Change the password and end the caller's other sessions",
      body: changePasswordSchema,
      response: {204: EMPTY_BODY},
    },
    async handler({caller, body, ip}, reply) {
      await changePassword(database, caller, body, ip);
      return reply.status(204).send();
    },
  });
}
