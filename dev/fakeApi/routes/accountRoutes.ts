import {randomBytes, randomUUID} from 'node:crypto';
import {json} from 'node:stream/consumers';
import {
  profileSchema,
  redeemCodeSchema,
  refreshSessionSchema,
  preferencesSchema,
  requestCodeSchema,
  signInSchema,
  type Profile,
  type Session,
} from '@keelmark/core';

import {definePublicRoute, defineRoute, RouteError} from '../route';
import type {Tables} from '../tables';

function issueTokens(tables: Tables, user: Profile, sessionId: string = randomUUID()): Session {
  const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
  tables.tokens.push({...tokens, sessionId, userId: user.id, isAccessExpired: false});
  return {...tokens, profile: profileSchema.parse(user)};
}

export const REFRESH_ROUTE = definePublicRoute('POST /auth/refresh', async ({tables, message}) => {
  const {refreshToken} = refreshSessionSchema.parse(await json(message));
  const pair = tables.tokens.find(row => row.refreshToken === refreshToken);
  const user = tables.users.find(({id}) => id === pair?.userId);
  if (!pair || !user) {
    throw new RouteError('unauthenticated', 'Your session has ended. Sign in again');
  }
  // A refresh token keeps working until one of its successors is used.
  tables.tokens = tables.tokens.filter(row => row === pair || row.sessionId !== pair.sessionId);
  return {body: issueTokens(tables, user, pair.sessionId)};
});

export const ACCOUNT_ROUTES = [
  REFRESH_ROUTE,

  definePublicRoute('POST /auth/sign-in', async ({tables, message}) => {
    const {email, password} = signInSchema.parse(await json(message));
    const user = tables.users.find(row => row.email === email && row.password === password);
    if (!user) {
      throw new RouteError('invalid_credentials', 'The e-mail address or password is wrong');
    }
    return {body: issueTokens(tables, user)};
  }),

  definePublicRoute('POST /auth/request-code', async ({tables, message}) => {
    const {email} = requestCodeSchema.parse(await json(message));
    tables.codes.push({email, code: randomBytes(5).toString('hex').toUpperCase()});
    return {status: 202};
  }),

  definePublicRoute('POST /auth/code', async ({tables, message}) => {
    const {email, code, password} = redeemCodeSchema.parse(await json(message));
    const user = tables.users.find(row => row.email === email);
    if (!user || !tables.codes.some(row => row.email === email && row.code === code)) {
      throw new RouteError('invalid_credentials', 'This code is wrong or has expired');
    }
    tables.codes = tables.codes.filter(row => row.email !== email);
    if (password !== undefined) {
      user.password = password;
      tables.tokens = tables.tokens.filter(({userId}) => userId !== user.id);
    }
    return {body: issueTokens(tables, user)};
  }),

  defineRoute('POST /auth/sign-out', 'signed_in', ({tables, sessionId}) => {
    tables.tokens = tables.tokens.filter(row => row.sessionId !== sessionId);
    return {status: 204};
  }),

  defineRoute('GET /me', 'signed_in', ({caller}) => ({body: profileSchema.parse(caller)})),

  defineRoute('PATCH /me', 'signed_in', async ({caller, message}) => {
    Object.assign(caller, preferencesSchema.parse(await json(message)));
    return {body: profileSchema.parse(caller)};
  }),
];
