import type {z} from 'zod';

import {COMPANY_ROLES} from '../rules/roles';
import type {RecommendationStatus, Role} from './enums';

// Rules that span several fields. A create schema applies them to its input; the server applies
// them to the merged record on PATCH, whose body holds only the changed fields.

export type FieldErrors = Record<string, string>;

type OptionalFields<Name extends string> = Partial<Record<Name, string | null>>;

function isBefore(date: string | null | undefined, other: string | null | undefined): boolean {
  return Boolean(date && other && date < other);
}

function validateWindow<Name extends string>(
  record: OptionalFields<Name>,
  startField: Name,
  endField: Name,
): FieldErrors {
  const start = record[startField];
  const end = record[endField];
  if (Boolean(start) !== Boolean(end)) {
    return {[start ? endField : startField]: 'Give both ends of the window, or neither'};
  }
  return isBefore(end, start) ? {[endField]: 'The window cannot end before it starts'} : {};
}

/**
 * An expiry before the issue date is accepted. Registers hold certificates that were issued late for
 * a period already over, and refusing one would hide that it is overdue.
 */
export function validateCertificateDates(
  certificate: OptionalFields<'windowStart' | 'windowEnd'>,
): FieldErrors {
  return validateWindow(certificate, 'windowStart', 'windowEnd');
}

export function validateSurveyDates(
  survey: OptionalFields<'dueDate' | 'windowStart' | 'windowEnd'>,
): FieldErrors {
  const errors = validateWindow(survey, 'windowStart', 'windowEnd');
  // Without a due date the survey would be no deadline, and its window would pass unnoticed.
  if (survey.windowEnd && !survey.dueDate) {
    errors.dueDate = 'A survey with a window needs a due date';
  }
  return errors;
}

export function validateOperationDates(
  operation: OptionalFields<'nextWindowStart' | 'nextWindowEnd'>,
): FieldErrors {
  return validateWindow(operation, 'nextWindowStart', 'nextWindowEnd');
}

export function validateRecommendationDates(
  recommendation: OptionalFields<'imposedDate' | 'dueDate' | 'clearedDate'> & {
    status?: RecommendationStatus;
  },
): FieldErrors {
  const {imposedDate, dueDate, clearedDate, status} = recommendation;
  const errors: FieldErrors = {};
  if (isBefore(dueDate, imposedDate)) {
    errors.dueDate = 'The due date cannot be before the date imposed';
  }
  if (isBefore(clearedDate, imposedDate)) {
    errors.clearedDate = 'The date cleared cannot be before the date imposed';
  }
  if (clearedDate && status !== 'cleared') {
    errors.clearedDate = 'An open item has no date cleared';
  }
  return errors;
}

export function validateUserScope(
  user: OptionalFields<'companyId' | 'flagCode'> & {role?: Role | null},
): FieldErrors {
  if (user.role && COMPANY_ROLES.includes(user.role) && !user.companyId) {
    return {companyId: 'Choose the company of this user'};
  }
  return user.role === 'flag' && !user.flagCode ? {flagCode: 'Choose the flag of this user'} : {};
}

export function validateGrantee(grant: OptionalFields<'userId' | 'companyId'>): FieldErrors {
  const namesExactlyOne = Boolean(grant.userId) !== Boolean(grant.companyId);
  const message = 'Choose either a company or a user';
  return namesExactlyOne ? {} : {companyId: message, userId: message};
}

/** Adapts a validator to zod's `superRefine`. */
export function toRefinement<Value>(validate: (value: Value) => FieldErrors) {
  return (value: Value, context: z.RefinementCtx): void => {
    for (const [field, message] of Object.entries(validate(value))) {
      context.addIssue({code: 'custom', path: [field], message});
    }
  };
}
