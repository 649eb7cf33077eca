import type {FastifyRequest} from 'fastify';

import {findCaller} from '../accounts/sessions';
import {ApiError} from './apiError';

/** Enforces the route's `config.access` before its body is read. The default admits nobody. */
export async function authorizeRequest(request: FastifyRequest): Promise<void> {
  const {access = []} = request.routeOptions.config;
  if (request.is404 || access === 'public') {
    return;
  }

  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = accessToken && (await findCaller(request.server.services.database, accessToken));
  if (!caller) {
    throw new ApiError('unauthenticated', 'Sign in to continue');
  }
  if (access !== 'signed_in' && !(caller.role && access.includes(caller.role))) {
    throw new ApiError('forbidden', 'Account not authorised');
  }
  request.caller = caller;
}
