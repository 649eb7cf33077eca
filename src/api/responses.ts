import {errorBodySchema, type ErrorBody} from '@keelmark/core';
import type {z} from 'zod';

import {RequestError} from './requestError';

export interface RawResponse {
  status: number;
  body: string;
}

function createForeignResponseError({status}: RawResponse): RequestError {
  return new RequestError('offline', `The response with status ${status} is not from the API`);
}

function parseJson(response: RawResponse): unknown {
  try {
    return JSON.parse(response.body);
  } catch {
    throw createForeignResponseError(response);
  }
}

/** Throws an `offline` error when the failed `response` is not from the API. */
export function parseErrorBody(response: RawResponse): ErrorBody {
  const {data: error} = errorBodySchema.safeParse(parseJson(response));
  if (!error) {
    throw createForeignResponseError(response);
  }
  return error;
}

function throwResponseError(response: RawResponse): never {
  const {code, message, fields} = parseErrorBody(response);
  throw new RequestError(response.status >= 500 ? 'offline' : code, message, fields);
}

export function parseResponse<Body>(response: RawResponse, schema: z.ZodType<Body>): Body {
  if (response.status !== 200 && response.status !== 201) {
    throwResponseError(response);
  }
  const result = schema.safeParse(parseJson(response));
  if (!result.success) {
    throw new RequestError(
      'internal',
      `The response has an unexpected shape: ${result.error.message}`,
    );
  }
  return result.data;
}

/** A captive portal answers 200 to anything, so only the API's own statuses count as success. */
export function assertEmptyResponse(response: RawResponse): void {
  if (response.status !== 202 && response.status !== 204) {
    throwResponseError(response);
  }
}
