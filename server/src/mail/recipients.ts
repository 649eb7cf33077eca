import {COMPANY_ROLES} from '@keelmark/core';

import type {Reader} from '../access/access';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';

export const UNSUBSCRIBE_TEXT =
  'To stop these messages, use the e-mail switches under Settings in the Keelmark app.';

/** The user, if they are still an active owner or manager with `preference` switched on. */
export function findSubscriber(
  database: Database,
  userId: string,
  preference: 'publishMailOn' | 'weeklyMailOn',
): Promise<(Reader & {email: string}) | undefined> {
  return database
    .selectFrom('users')
    .select(['id as userId', 'email', 'role', 'companyId', 'flagCode'])
    .where('id', '=', userId)
    .where('active', 'is', true)
    .where(preference, 'is', true)
    .where(isAnyOf('role', COMPANY_ROLES))
    .executeTakeFirst();
}
