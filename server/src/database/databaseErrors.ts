import pg from 'pg';

import {ApiError, createFieldError} from '../http/apiError';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
/** SQLSTATE classes of connection loss, rollback, exhausted resources and operator intervention. */
const TRANSIENT_STATE = /^(08|40|53|55|57)/;
/** The driver reports a lost or unobtainable connection only through these messages. */
const CONNECTION_MESSAGE = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

export const CONSTRAINT_CONFLICTS: Record<string, [field: string, message: string]> = {
  companies_name_key: ['name', 'A company with this name already exists'],
  users_email_key: ['email', 'A user with this e-mail address already exists'],
  ships_imoNumber_key: ['imoNumber', 'A ship with this ID number already exists'],
  grants_userId_shipId_key: ['userId', 'This user already has a grant for this ship'],
  grants_companyId_shipId_key: ['companyId', 'This company already has a grant for this ship'],
  certificates_replacesId_key: ['replacesId', 'Another certificate already replaces this one'],
  continuous_items_surveyId_code_key: ['code', 'This survey already has an item with this code'],
  recommendations_shipId_kind_number_key: ['number', 'This ship already uses this number'],
  recommendations_due_check: [
    'nextDueDate',
    'A recommendation cannot be postponed to before the date it was imposed',
  ],
};

export function isForeignKeyViolation(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** The driver's `query_timeout` has passed. It reports that only through this message. */
export function isReplyTimeout(error: Error): boolean {
  return error.message === 'Query read timeout';
}

/** A request uses no other socket, so any network error concerns the database. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const {code = '', syscall, message} = error;
  return error instanceof pg.DatabaseError
    ? TRANSIENT_STATE.test(code)
    : syscall === 'connect' ||
        NETWORK_ERROR_CODES.includes(code) ||
        CONNECTION_MESSAGE.test(message) ||
        isReplyTimeout(error);
}

/** Translates a constraint violation that the caller's input caused; null for any other error. */
export function translateConstraintViolation(error: unknown): ApiError | null {
  if (!(error instanceof pg.DatabaseError)) {
    return null;
  }
  const {code, constraint = '', table = ''} = error;
  const conflict = CONSTRAINT_CONFLICTS[constraint];
  if (conflict) {
    const [field, message] = conflict;
    return new ApiError('conflict', message, {[field]: message});
  }
  if (code === UNIQUE_VIOLATION) {
    return new ApiError('conflict', 'A record with this id already exists');
  }
  if (code === FOREIGN_KEY_VIOLATION) {
    // PostgreSQL names a foreign key <table>_<first column>_..._fkey.
    const [field = 'id'] = constraint.slice(table.length + 1).split('_');
    return createFieldError({[field]: 'This record does not exist, or belongs to another ship'});
  }
  return null;
}
