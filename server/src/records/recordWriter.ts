import {randomUUID} from 'node:crypto';
import type {AuditEntry} from '@keelmark/core';
import {sql} from 'kysely';

import {describeChange, listChangedFields} from '../audit/auditEntries';
import {insertRows, updateRows} from '../database/bulkWrites';
import type {Database} from '../database/connection';
import {isForeignKeyViolation} from '../database/databaseErrors';
import {isAnyOf} from '../database/expressions';
import {ApiError} from '../http/apiError';
import {ENTITIES, type Entity, type RecordValues, type StoredRecord} from './entities';
import {findRecords} from './recordQueries';

export interface RecordUpdate<Name extends Entity> {
  record: StoredRecord<Name>;
  values: RecordValues<Name>;
}

type LogOptions = Pick<AuditEntry, 'action'> & {reason?: string};

type Transition<Name extends Entity> =
  | {before: StoredRecord<Name> | null; after: StoredRecord<Name>}
  | {before: StoredRecord<Name>; after: null};

function getLatestState(transition: Transition<Entity>): StoredRecord<Entity> {
  if (transition.after === null) {
    return transition.before;
  }
  return transition.after;
}

/** Changes records within one transaction and logs each change. Created by `writeRecords`. */
export class RecordWriter {
  /** Ships with a change that non-staff users can see. */
  readonly changedShipIds = new Set<string>();
  /** Keys of the files that belonged to deleted records. */
  readonly orphanedFileKeys: string[] = [];

  constructor(
    readonly transaction: Database,
    /** Null when the change comes from the command line. */
    readonly actorId: string | null,
  ) {}

  /** Locks rows in id order, which prevents deadlocks between writers that lock several. */
  async lockRecords(entity: Entity, ids: readonly string[]): Promise<void> {
    await sql`
      select from ${sql.table(ENTITIES[entity].table)} where ${isAnyOf('id', ids)}
      order by id for no key update
    `.execute(this.transaction);
  }

  async insertRecords<Name extends Entity>(
    entity: Name,
    valueList: readonly RecordValues<Name>[],
  ): Promise<StoredRecord<Name>[]> {
    const rows = valueList.map(values => ({
      ...values,
      id: (values as {id?: string}).id ?? randomUUID(),
    }));
    await insertRows<(typeof ENTITIES)[Name]['table']>(
      this.transaction,
      ENTITIES[entity].table,
      rows,
    );
    const records = await this.reloadRecords(entity, rows);
    await this.logTransitions(
      entity,
      records.map(after => ({before: null, after})),
      {action: 'create'},
    );
    return records;
  }

  async insertRecord<Name extends Entity>(
    entity: Name,
    values: RecordValues<Name>,
  ): Promise<StoredRecord<Name>> {
    const [record] = await this.insertRecords(entity, [values]);
    if (!record) {
      throw new Error(`${ENTITIES[entity].view} has no row for the inserted ${entity}`);
    }
    return record;
  }

  /** Returns the updated records. An update that changes no value is skipped. */
  async updateRecords<Name extends Entity>(
    entity: Name,
    updates: readonly RecordUpdate<Name>[],
    logOptions: LogOptions = {action: 'update'},
  ): Promise<StoredRecord<Name>[]> {
    const rows = updates
      .filter(({record, values}) => listChangedFields(record, values).length > 0)
      .map(({record, values}) => ({...values, id: record.id, version: record.version + 1}));
    await updateRows<(typeof ENTITIES)[Name]['table']>(
      this.transaction,
      ENTITIES[entity].table,
      rows,
    );

    const originals = new Map(updates.map(({record}) => [record.id, record]));
    const records = await this.reloadRecords(entity, rows);
    const transitions = records.map(after => ({before: originals.get(after.id) ?? null, after}));
    await this.logTransitions(entity, transitions, logOptions);
    return records;
  }

  async updateRecord<Name extends Entity>(
    entity: Name,
    record: StoredRecord<Name>,
    values: RecordValues<Name>,
    logOptions?: LogOptions,
  ): Promise<StoredRecord<Name>> {
    const [updated] = await this.updateRecords(entity, [{record, values}], logOptions);
    return updated ?? record;
  }

  async deleteRecords<Name extends Entity>(
    entity: Name,
    records: readonly StoredRecord<Name>[],
  ): Promise<void> {
    const hasId = isAnyOf(
      'id',
      records.map(({id}) => id),
    );
    try {
      await sql`delete from ${sql.table(ENTITIES[entity].table)} where ${hasId}`.execute(
        this.transaction,
      );
    } catch (error) {
      if (!isForeignKeyViolation(error)) {
        throw error;
      }
      const dependents = String(error.table).replace('_', ' ');
      throw new ApiError(
        'conflict',
        `This cannot be deleted, because it is used by: ${dependents}`,
      );
    }
    await this.logTransitions(
      entity,
      records.map(before => ({before, after: null})),
      {action: 'delete'},
    );
    for (const record of records) {
      if ('fileKey' in record && record.fileKey) {
        this.orphanedFileKeys.push(record.fileKey);
      }
    }
  }

  async logTransitions<Name extends Entity>(
    entity: Name,
    transitions: readonly Transition<Name>[],
    logOptions: LogOptions,
  ): Promise<void> {
    const entries = transitions.map(transition => {
      const record = getLatestState(transition);
      return {
        userId: this.actorId,
        shipId: record.shipId,
        entity,
        entityId: record.id,
        entityLabel: record.label,
        ...logOptions,
        ...describeChange(entity, transition.before, transition.after),
      };
    });
    await insertRows(this.transaction, 'audit_log', entries);

    // Grants and attachments belong to one company, so they are not part of the ship's revision.
    if (entity !== 'grant' && entity !== 'attachment') {
      for (const record of transitions.flatMap(({before, after}) => [before, after])) {
        if (record?.shipId && !record.draft) {
          this.changedShipIds.add(record.shipId);
        }
      }
    }
  }

  private async reloadRecords<Name extends Entity>(
    entity: Name,
    rows: readonly {id: string}[],
  ): Promise<StoredRecord<Name>[]> {
    const ids = rows.map(({id}) => id);
    return ids.length === 0 ? [] : findRecords(this.transaction, entity, isAnyOf('id', ids));
  }
}
