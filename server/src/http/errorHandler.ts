import {ERROR_STATUSES, type ErrorBody, type ErrorCode} from '@keelmark/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';

import {isDatabaseUnavailable, translateConstraintViolation} from '../database/databaseErrors';
import {ApiError, createFieldError} from './apiError';

const MAX_REPORTED_FIELDS = 50;
const CLIENT_ERROR_CODES: Record<number, ErrorCode> = {413: 'too_large', 415: 'unsupported_type'};

function translateZodError({issues}: z.ZodError): ApiError {
  const entries = issues.flatMap((issue): [string, string][] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map(key => [[...issue.path, key].join('.'), 'Unknown field'])
      : [[issue.path.join('.') || 'body', issue.message]],
  );
  // Reversed, so that the first message of each field wins.
  return createFieldError(Object.fromEntries(entries.slice(0, MAX_REPORTED_FIELDS).reverse()));
}

export function translateError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return translateZodError(error);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'The database is busy or unavailable. Try again shortly');
  }
  if ('syscall' in error) {
    return new ApiError('unavailable', 'File storage is unavailable. Try again shortly');
  }
  return (
    translateConstraintViolation(error) ??
    new ApiError('internal', 'The server failed to handle this request')
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, fields} = translateError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    // Only these properties are logged: a database error's `detail` can quote a whole row.
    request.log.error({errorCode: error.code, stack: error.stack}, error.message);
  }
  const body: ErrorBody = {code, message, fields};
  void reply.status(status).type('application/json').send(JSON.stringify(body));
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('unknown_route', `No route matches ${request.method} on this path`);
}
