import {useState} from 'react';

import {describeError} from '@i18n/describeError';
import {showToast} from '@store/toastStore';

/** Wraps `action` for a button: tracks whether it is running, and shows a failure as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const [isRunning, setIsRunning] = useState(false);

  function run(...parameters: Parameters): void {
    setIsRunning(true);
    action(...parameters)
      .catch((error: unknown) => showToast('error', describeError(error)))
      .finally(() => setIsRunning(false));
  }

  return {run, isRunning};
}
