import type {ErrorCode, FieldErrors} from '@keelmark/core';

/** An error that is sent to the caller. The app displays `message` and `fields` to its user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

/** The one answer for a record that is missing and for one that the caller may not see. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'This record does not exist, or is not available to you');
}

export function createFieldError(fields: FieldErrors): ApiError {
  const descriptions = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return new ApiError('invalid', descriptions.join('; '), fields);
}

export function assertNoFieldErrors(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) {
    throw createFieldError(fields);
  }
}
