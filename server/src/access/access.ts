import type {Profile, ShipReader} from '@keelmark/core';
import {sql, type Expression, type RawBuilder, type SqlBool} from 'kysely';

import type {Database} from '../database/connection';

// The only definition of who may read what. Each function returns a SQL condition on the named
// column, and every query that serves a caller applies them.

export interface Reader extends Pick<Profile, 'role' | 'companyId' | 'flagCode'> {
  userId: string;
}

export interface Caller extends Reader {
  sessionId: string;
}

/** A `Reader` whose values may be the placeholders of a statement that is compiled once. */
export type ReaderScope = Pick<Reader, 'role'> &
  Record<Exclude<keyof Reader, 'role'>, string | null | Expression<string | null>>;

type Condition = RawBuilder<SqlBool>;

const ALWAYS: Condition = sql`true`;
const IS_GRANT_ACTIVE = sql`(grants."expiresOn" is null or grants."expiresOn" >= current_date)`;
const IS_INSPECTION_ACTIVE = sql`(inspections."expiresAt" > now() and ${hasPublishedData('inspections.shipId')})`;

function hasPublishedData(shipIdColumn: string): Condition {
  const shipId = sql.ref(shipIdColumn);
  return sql`(
    exists (select from visit_view v where v."shipId" = ${shipId} and not v.draft)
    or exists (select from certificate_view c where c."shipId" = ${shipId} and not c.draft)
  )`;
}

/** A subquery for the ids of the ships that `reader` may read. An id may occur twice. */
export function selectReadableShipIds(reader: ReaderScope): RawBuilder<string> {
  switch (reader.role) {
    case 'staff':
      return sql`(select s.id from ships s)`;
    case 'owner':
    case 'manager':
      return sql`(
        select grants."shipId" from grants
        where grants."companyId" = ${reader.companyId} and ${IS_GRANT_ACTIVE}
        union all
        select grants."shipId" from grants
        where grants."userId" = ${reader.userId} and ${IS_GRANT_ACTIVE}
      )`;
    case 'flag':
      return sql`(select s.id from ships s where s."flagCode" = ${reader.flagCode})`;
    case 'psc':
      return sql`(
        select inspections."shipId" from inspections
        where inspections."userId" = ${reader.userId} and ${IS_INSPECTION_ACTIVE}
      )`;
    case null:
      return sql`(select null::uuid where false)`;
  }
}

export function canReadShip(reader: ReaderScope, shipIdColumn: string): Condition {
  return reader.role === 'staff'
    ? ALWAYS
    : sql`${sql.ref(shipIdColumn)} in ${selectReadableShipIds(reader)}`;
}

/** A port state control officer finds any ship with published data; others only their own. */
export function canLookUpShip(reader: Reader, shipIdColumn: string): Condition {
  return reader.role === 'psc' ? hasPublishedData(shipIdColumn) : canReadShip(reader, shipIdColumn);
}

/** Applies within a ship that passes `canReadShip`. */
export function canReadDraft(reader: ReaderScope, draftColumn: string): Condition {
  return reader.role === 'staff' ? ALWAYS : sql`not ${sql.ref(draftColumn)}`;
}

/** Applies within a ship that passes `canReadShip`. */
export function canReadAttachment(reader: ReaderScope, companyIdColumn: string): Condition {
  return reader.role === 'staff' ? ALWAYS : sql`${sql.ref(companyIdColumn)} = ${reader.companyId}`;
}

/** The inverse of `canReadShip`: the active non-staff users who can read `shipId`, and why. */
export async function listShipReaders(database: Database, shipId: string): Promise<ShipReader[]> {
  const {rows} = await sql<ShipReader>`
    select u.id as "userId", u.email, u."companyName", access.reason
    from user_view u, lateral (
      select case when grants."userId" is null then 'company_grant' else 'user_grant' end
      from grants
      where u.role in ('owner', 'manager') and grants."shipId" = ${shipId}
        and (grants."userId" = u.id or grants."companyId" = u."companyId") and ${IS_GRANT_ACTIVE}
      union all
      select 'flag' from ships
      where u.role = 'flag' and ships.id = ${shipId} and ships."flagCode" = u."flagCode"
      union all
      select 'lookup' from inspections
      where u.role = 'psc' and inspections."shipId" = ${shipId} and inspections."userId" = u.id
        and ${IS_INSPECTION_ACTIVE}
    ) as access (reason)
    where u.active
    order by access.reason, u.email
  `.execute(database);
  return rows;
}
