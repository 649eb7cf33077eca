import {idSchema, type Role} from '@keelmark/core';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';
import {z} from 'zod';

import type {Caller} from '../access/access';
import type {Services} from '../services';

/** Who may call a route: anyone, any signed-in user even without a role, or the listed roles. */
type RouteAccess = 'public' | 'signed_in' | readonly Role[];

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
  interface FastifyContextConfig {
    access?: RouteAccess;
    /** The non-file parts of a multipart body, for the OpenAPI document. */
    multipartFields?: z.ZodObject;
  }
  interface FastifyRequest {
    /** Set on every route whose access is not `public`. */
    caller: Caller;
  }
}

export type Api = Parameters<FastifyPluginCallbackZod>[0];

export const STAFF_ONLY: RouteAccess = ['staff'];

export const idParamsSchema = z.object({id: idSchema});

export const EMPTY_BODY = z.undefined().describe('No content');
