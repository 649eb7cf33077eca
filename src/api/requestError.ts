import type {ErrorBody, ErrorCode} from '@keelmark/core';

/**
 * `offline` covers every failure to get an answer from the Keelmark server: no network, a timeout,
 * a 5xx status, or a response from another host such as a captive portal.
 */
export type RequestErrorCode = ErrorCode | 'offline' | 'cancelled';

export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly fields: NonNullable<ErrorBody['fields']> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** A deletion that is repeated after a lost response finds nothing, which is its goal. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
