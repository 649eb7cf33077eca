import type {Company, Page, SearchQuery, UpdateCompanyInput} from '@keelmark/core';
import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {containsText} from '../database/expressions';
import {fetchPage} from '../database/pagination';
import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';

export function listCompanies(database: Database, query: SearchQuery): Promise<Page<Company>> {
  const companies = database
    .selectFrom('companies')
    .selectAll()
    .where(containsText('name', query.q));
  return fetchPage(companies, {keys: [[sql`lower(name)`, 'text']], direction: 'asc'}, query);
}

/** A ship's particulars include the names of its owner and manager. */
async function markCompanyShipsChanged(writer: RecordWriter, companyId: string): Promise<void> {
  const {transaction} = writer;
  // Unlike `lockRecords`, this lock waits for a write that is assigning a ship to the company.
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forUpdate()
    .execute();
  const ships = await transaction
    .selectFrom('ships')
    .select('id')
    .where(eb => eb.or({ownerCompanyId: companyId, managerCompanyId: companyId}))
    .execute();
  const shipIds = ships.map(({id}) => id);
  await writer.lockRecords('ship', shipIds);
  shipIds.forEach(shipId => writer.changedShipIds.add(shipId));
}

export async function updateCompany(
  writer: RecordWriter,
  company: StoredRecord<'company'>,
  input: UpdateCompanyInput,
) {
  const updated = await writer.updateRecord('company', company, input);
  if (updated.name !== company.name) {
    await markCompanyShipsChanged(writer, company.id);
  }
  return updated;
}
