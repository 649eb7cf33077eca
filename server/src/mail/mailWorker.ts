import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import type PgBoss from 'pg-boss';

const POLLING_INTERVAL_MS = 500;

interface WorkerOptions<Data> {
  boss: PgBoss;
  queueName: string;
  deliver: (data: Data) => Promise<void>;
  logger: FastifyBaseLogger;
}

/**
 * Delivers jobs one at a time, and returns a function that stops after the current one. It replaces
 * `boss.work`, which ends the process with an unhandled rejection when it cannot record an outcome.
 */
export function startMailWorker<Data>(options: WorkerOptions<Data>): () => Promise<void> {
  const {boss, queueName, deliver, logger} = options;
  const controller = new AbortController();
  const {signal} = controller;
  const waitForNextPoll = () => sleep(POLLING_INTERVAL_MS, null, {signal}).catch(() => null);

  async function attemptDelivery({id, data}: PgBoss.Job<Data>): Promise<boolean> {
    try {
      await deliver(data);
      return true;
    } catch (error) {
      logger.warn({jobId: id}, `Mail delivery failed and will be retried: ${String(error)}`);
      return false;
    }
  }

  /** Retries through a database outage, because a job without an outcome is delivered again. */
  async function recordOutcome(jobId: string, isDelivered: boolean): Promise<void> {
    do {
      try {
        await (isDelivered ? boss.complete(queueName, jobId) : boss.fail(queueName, jobId));
        return;
      } catch (error) {
        logger.error({jobId}, `Cannot record the outcome of a mail job: ${String(error)}`);
        await waitForNextPoll();
      }
    } while (!signal.aborted);
  }

  async function processJobs(): Promise<void> {
    while (!signal.aborted) {
      // `fetch` resolves to no jobs when the database is unavailable.
      const [job] = await boss.fetch<Data>(queueName);
      if (job) {
        await recordOutcome(job.id, await attemptDelivery(job));
      } else {
        await waitForNextPoll();
      }
    }
  }

  const completion = processJobs();
  return function stopWorker() {
    controller.abort();
    return completion;
  };
}
