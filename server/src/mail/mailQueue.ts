import type {FastifyBaseLogger} from 'fastify';
import {CompiledQuery} from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';

import {createPool, REQUEST_POOL, type Database} from '../database/connection';
import {acquireTransactionLock} from '../database/expressions';
import type {CodePurpose} from '../database/tables';
import {startMailWorker} from './mailWorker';

/**
 * A job names what to send, and its message is composed at delivery. So the queue stores no code,
 * and access is checked when the mail leaves.
 */
export type MailJob =
  | {kind: 'code'; purpose: CodePurpose; email: string}
  | {kind: 'visit_published'; userId: string; visitId: string; publishedAt: string | null}
  | {kind: 'weekly_deadlines'; userId: string};

const QUEUE_NAME = 'mail';
const RETRY_DELAY_SECONDS = 10;
const RETENTION_MINUTES = 30 * 24 * 60;

/** A queue in PostgreSQL that retries each job until it is delivered, for up to 30 days. */
export class MailQueue {
  private readonly pool: pg.Pool;
  private readonly boss: PgBoss;
  private stopWorker?: () => Promise<void>;

  constructor(
    databaseUrl: string,
    private readonly logger: FastifyBaseLogger,
  ) {
    // The library's own pool has no timeouts, so one lost connection would stop all mail.
    this.pool = createPool(databaseUrl, {...REQUEST_POOL, size: 2});
    this.boss = new PgBoss({
      db: {executeSql: (text, values) => this.pool.query(text, values)},
      schedule: false,
    });
    this.boss.on('error', error => logger.error(`Mail queue failed: ${error.message}`));
  }

  /** Installs the queue when it is missing, and starts passing jobs to `deliver`. */
  async start(database: Database, deliver: (job: MailJob) => Promise<void>): Promise<void> {
    await database.transaction().execute(async transaction => {
      // Concurrent calls of `createQueue` can deadlock, so servers take turns.
      await acquireTransactionLock(transaction, 'mail queue installation');
      await this.boss.start();
      await this.boss.createQueue(QUEUE_NAME, {
        name: QUEUE_NAME,
        retryDelay: RETRY_DELAY_SECONDS,
        retryLimit: (RETENTION_MINUTES * 60) / RETRY_DELAY_SECONDS,
        retentionMinutes: RETENTION_MINUTES,
        expireInSeconds: 120,
      });
    });

    const {boss, logger} = this;
    this.stopWorker = startMailWorker({boss, queueName: QUEUE_NAME, deliver, logger});
  }

  /** Adds `jobs` through `database`; in a transaction, they exist only if it commits. */
  async enqueue(database: Database, jobs: readonly MailJob[]): Promise<void> {
    await this.boss.insert(
      // Someone is waiting for a code, so it goes ahead of any backlog of notices.
      jobs.map(data => ({name: QUEUE_NAME, data, priority: data.kind === 'code' ? 1 : 0})),
      {db: {executeSql: (text, values) => database.executeQuery(CompiledQuery.raw(text, values))}},
    );
  }

  async stop(): Promise<void> {
    await this.stopWorker?.();
    await this.boss.stop();
    if (!this.pool.ending) {
      await this.pool.end();
    }
  }
}
