import {useEffect, useRef, useState} from 'react';

import type {TransferControls} from '@infra/transfers';

/** Tracks one upload at a time, and cancels it when the screen unmounts. */
export function useUploadProgress() {
  const [sentBytes, setSentBytes] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runUpload<Result>(
    upload: (controls: TransferControls) => Promise<Result>,
  ): Promise<Result> {
    controllerRef.current = new AbortController();
    setSentBytes(0);
    try {
      return await upload({signal: controllerRef.current.signal, onProgress: setSentBytes});
    } finally {
      setSentBytes(null);
    }
  }

  /** `sentBytes` is null while no upload runs. */
  return {sentBytes, runUpload, cancel: () => controllerRef.current?.abort()};
}
