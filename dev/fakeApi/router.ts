import type {IncomingMessage} from 'node:http';
import type {URL} from 'node:url';
import {ERROR_STATUSES} from '@keelmark/core';
import {z} from 'zod';

import {definePublicRoute, RouteError, type Reply, type Route} from './route';
import {ACCOUNT_ROUTES, REFRESH_ROUTE} from './routes/accountRoutes';
import {ATTACHMENT_ROUTES} from './routes/attachmentRoutes';
import {FLEET_ROUTES} from './routes/fleetRoutes';
import {SHIP_ROUTES} from './routes/shipRoutes';
import type {Tables} from './tables';

const ROUTES = [
  definePublicRoute('GET /health', () => ({status: 204})),
  ...ACCOUNT_ROUTES,
  ...FLEET_ROUTES,
  ...SHIP_ROUTES,
  ...ATTACHMENT_ROUTES,
];

/** 401 refuses every token, refresh tokens included. 403 refuses every route that needs a role. */
export type ForcedStatus = 401 | 403 | null;

interface RouterInput {
  tables: Tables;
  message: IncomingMessage;
  url: URL;
  forcedStatus: ForcedStatus;
}

function matchRoute({message: {method = 'GET'}, url}: RouterInput): {route: Route; id: string} {
  const target = `${method === 'HEAD' ? 'GET' : method} ${url.pathname}`;
  for (const route of ROUTES) {
    const match = new RegExp(`^${route.pattern.replace(':id', '([^/]+)')}$`).exec(target);
    if (match) {
      return {route, id: match[1] ?? ''};
    }
  }
  throw new RouteError('unknown_route', `No route matches ${method} on this path`);
}

function runRoute(input: RouterInput): Reply | Promise<Reply> {
  const {tables, message, url, forcedStatus} = input;
  const {route, id} = matchRoute(input);
  const request = {tables, message, id, query: Object.fromEntries(url.searchParams)};
  const unauthenticatedError = new RouteError('unauthenticated', 'Sign in to continue');
  if (forcedStatus === 401 && (route.access !== 'public' || route === REFRESH_ROUTE)) {
    throw unauthenticatedError;
  }
  if (route.access === 'public') {
    return route.handle(request);
  }

  const pair = tables.tokens.find(
    ({accessToken}) => message.headers.authorization === `Bearer ${accessToken}`,
  );
  const caller = tables.users.find(user => user.id === pair?.userId);
  if (!pair || pair.isAccessExpired || !caller) {
    throw unauthenticatedError;
  }
  const role = forcedStatus === 403 ? null : caller.role;
  if (route.access !== 'signed_in' && !(role && route.access.includes(role))) {
    throw new RouteError('forbidden', 'Account not authorised');
  }
  return route.handle({...request, caller, sessionId: pair.sessionId});
}

function toRouteError(error: unknown): RouteError {
  if (error instanceof z.ZodError) {
    const entries = error.issues.map(({path, message}) => [path.join('.'), message] as const);
    const summary = entries.map(entry => entry.join(': ')).join('; ');
    return new RouteError('invalid', summary, Object.fromEntries(entries));
  }
  return error instanceof RouteError ? error : new RouteError('internal', String(error));
}

export async function routeRequest(input: RouterInput): Promise<Reply> {
  try {
    return await runRoute(input);
  } catch (error) {
    const {code, message, fields} = toRouteError(error);
    return {status: ERROR_STATUSES[code], body: {code, message, fields}};
  }
}
