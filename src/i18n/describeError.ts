import {RequestError} from '@api/requestError';

import {i18n} from './i18n';

/** An error whose message is written for the user. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

/** Returns the message to show the user for a failed action. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (!(error instanceof RequestError)) {
    return i18n.t('common.unexpectedError');
  }
  switch (error.code) {
    case 'offline':
      return i18n.t('common.needsConnection');
    case 'forbidden':
      return i18n.t('auth.notAuthorised');
    case 'cancelled':
      return i18n.t('common.cancelled');
    case 'internal':
    case 'unknown_route':
      return i18n.t('common.unexpectedError');
    default:
      return Object.values(error.fields)[0] ?? error.message;
  }
}
