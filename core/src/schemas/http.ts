import {z} from 'zod';

import {searchTextSchema} from './fields';

export const MAX_PAGE_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 100;
const PAGE_SIZE_MESSAGE = `Enter a whole number from 1 to ${MAX_PAGE_SIZE}`;

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number(PAGE_SIZE_MESSAGE)
    .int(PAGE_SIZE_MESSAGE)
    .min(1, PAGE_SIZE_MESSAGE)
    .max(MAX_PAGE_SIZE, PAGE_SIZE_MESSAGE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({q: searchTextSchema.optional()});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalid: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  /** No such route. Distinct from `not_found`, on which the app deletes its cached record. */
  unknown_route: 404,
  conflict: 409,
  stale_version: 409,
  quota_exceeded: 409,
  too_large: 413,
  unsupported_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  /** Message per invalid field, keyed by its dot-separated path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
