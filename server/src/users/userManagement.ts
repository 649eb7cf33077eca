import {
  COMPANY_ROLES,
  validateUserScope,
  type CreateUserInput,
  type Page,
  type SearchQuery,
  type UpdateUserInput,
  type User,
} from '@keelmark/core';
import {sql} from 'kysely';

import {revokeCodes} from '../accounts/oneTimeCodes';
import {endUserSessions} from '../accounts/sessions';
import type {Database} from '../database/connection';
import {acquireTransactionLock, containsText, matchesFilters} from '../database/expressions';
import {fetchPage} from '../database/pagination';
import {ApiError, assertNoFieldErrors} from '../http/apiError';
import type {MailQueue} from '../mail/mailQueue';
import type {StoredRecord} from '../records/entities';
import {findRecords} from '../records/recordQueries';
import type {RecordWriter} from '../records/recordWriter';

type StoredUser = StoredRecord<'user'>;

export function listUsers(database: Database, query: SearchQuery): Promise<Page<User>> {
  const users = database
    .selectFrom('user_view')
    .selectAll()
    .where(eb => eb.or([containsText('email', query.q), containsText('companyName', query.q)]));
  return fetchPage(users, {keys: [[sql`email`, 'text']], direction: 'asc'}, query);
}

/** Keeps `companyId` and `flagCode` only for the roles that use them. */
function normalizeScope({role, companyId, flagCode}: UpdateUserInput) {
  return {
    companyId: role && COMPANY_ROLES.includes(role) ? companyId : null,
    flagCode: role === 'flag' ? flagCode : null,
  };
}

function queueInvitation(
  writer: RecordWriter,
  mailQueue: MailQueue,
  {email}: StoredUser,
): Promise<void> {
  return mailQueue.enqueue(writer.transaction, [{kind: 'code', purpose: 'invitation', email}]);
}

export async function createUser(
  writer: RecordWriter,
  mailQueue: MailQueue,
  input: CreateUserInput,
) {
  const user = await writer.insertRecord('user', {...input, ...normalizeScope(input)});
  await queueInvitation(writer, mailQueue, user);
  return user;
}

export async function resendInvitation(
  writer: RecordWriter,
  mailQueue: MailQueue,
  user: StoredUser,
): Promise<void> {
  if (!user.active) {
    throw new ApiError('conflict', 'Activate this user before sending an invitation');
  }
  await queueInvitation(writer, mailQueue, user);
  await writer.logTransitions('user', [{before: user, after: user}], {action: 'invite'});
}

function isActiveStaff({role, active}: StoredUser): boolean {
  return role === 'staff' && active;
}

async function assertNotLastStaff({transaction}: RecordWriter, user: StoredUser): Promise<void> {
  if (!isActiveStaff(user)) {
    return;
  }
  // Without the lock, two staff users could each demote the other.
  await acquireTransactionLock(transaction, 'active staff');
  const otherStaff = await transaction
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({role: 'staff', active: true}))
    .where('id', '<>', user.id)
    .executeTakeFirst();
  if (!otherStaff) {
    throw new ApiError('conflict', 'This is the last active staff user. Add another one first');
  }
}

export async function assertUserDeletable(writer: RecordWriter, user: StoredUser): Promise<void> {
  // The audit entry of the deletion refers to its actor.
  if (user.id === writer.actorId) {
    throw new ApiError('conflict', 'You cannot delete your own account');
  }
  await assertNotLastStaff(writer, user);
}

export async function updateUser(
  writer: RecordWriter,
  mailQueue: MailQueue,
  user: StoredUser,
  input: UpdateUserInput,
) {
  const merged = {...user, ...input};
  assertNoFieldErrors(validateUserScope(merged));
  const updated = await writer.updateRecord('user', user, {...input, ...normalizeScope(merged)});

  if (!isActiveStaff(updated)) {
    await assertNotLastStaff(writer, user);
  }
  if (updated.role !== user.role || updated.companyId !== user.companyId) {
    const ownGrants = await findRecords(
      writer.transaction,
      'grant',
      matchesFilters({userId: user.id}),
    );
    await writer.deleteRecords('grant', ownGrants);
  }
  if (!updated.active) {
    await endUserSessions(writer.transaction, user.id);
  }
  if (!updated.active || updated.email !== user.email) {
    await revokeCodes(writer.transaction, user.id);
  }
  if (updated.email !== user.email && updated.invitationPending) {
    await queueInvitation(writer, mailQueue, updated);
  }
  return updated;
}
