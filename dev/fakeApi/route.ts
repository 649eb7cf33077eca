import type {IncomingMessage} from 'node:http';
import type {ErrorCode, FieldErrors, Profile, Role} from '@keelmark/core';

import type {Tables} from './tables';

interface PublicRequest {
  tables: Tables;
  message: IncomingMessage;
  /** The path's `:id` segment. */
  id: string;
  query: Record<string, string>;
}

export interface SignedInRequest extends PublicRequest {
  caller: Tables['users'][number];
  sessionId: string;
}

export interface Reader {
  tables: Tables;
  caller: Profile;
}

export interface Reply {
  /** Defaults to 200. */
  status?: number;
  body?: unknown;
  file?: {mime: string; content: Buffer};
}

type Handler<Request> = (request: Request) => Reply | Promise<Reply>;

/** `pattern` is a method and a path, such as `GET /ships/:id/status`. */
export type Route = {pattern: string} & (
  | {access: 'public'; handle: Handler<PublicRequest>}
  | {access: 'signed_in' | readonly Role[]; handle: Handler<SignedInRequest>}
);

export function definePublicRoute(pattern: string, handle: Handler<PublicRequest>): Route {
  return {pattern, access: 'public', handle};
}

export function defineRoute(
  pattern: string,
  access: 'signed_in' | readonly Role[],
  handle: Handler<SignedInRequest>,
): Route {
  return {pattern, access, handle};
}

export class RouteError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}
