import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {hasErrorCode} from '@api/requestError';
import type {TransferControls} from '@infra/transfers';

type LoadState<Result> =
  | {status: 'loading'; receivedBytes: number}
  | {status: 'loaded'; result: Result}
  | {status: 'cancelled' | 'failed'};

export interface FileLoader<Result> {
  state: LoadState<Result>;
  cancel: () => void;
  retry: () => void;
}

const INITIAL_STATE = {status: 'loading', receivedBytes: 0} as const;

/** Runs `load` on mount and on each retry, and cancels it on unmount. */
export function useFileLoader<Result>(
  load: (controls: TransferControls) => Promise<Result>,
): FileLoader<Result> {
  const [state, setState] = useState<LoadState<Result>>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(1);
  const controllerRef = useRef<AbortController>(null);
  const startLoading = useEffectEvent(load);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    startLoading({
      signal: controller.signal,
      onProgress: receivedBytes => setState({status: 'loading', receivedBytes}),
    }).then(
      result => setState({status: 'loaded', result}),
      (error: unknown) =>
        setState({status: hasErrorCode(error, 'cancelled') ? 'cancelled' : 'failed'}),
    );
    return () => controller.abort();
  }, [attemptCount]);

  return {
    state,
    cancel: () => controllerRef.current?.abort(),
    retry: () => {
      setState(INITIAL_STATE);
      setAttemptCount(attemptCount + 1);
    },
  };
}
