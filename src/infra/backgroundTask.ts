import {CancelledError} from '@tanstack/react-query';

import {RequestError} from '@api/requestError';

/**
 * Detaches a task that no screen waits for. A failed request is expected at sea and is retried at
 * the next contact; any other failure is logged.
 */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!(error instanceof RequestError) && !(error instanceof CancelledError)) {
      console.error('A background task failed', error);
    }
  });
}
