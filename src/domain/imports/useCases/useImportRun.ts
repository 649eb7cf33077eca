import {importProgressSchema, type ImportOptions} from '@keelmark/core';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {appendQuery} from '@api/paths';
import {useUploadProgress} from '@hooks/useUploadProgress';
import {useAccount} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';

import type {StagedFile} from '../../files/pickedFiles';
import {importFile} from '../importApi';

const PROGRESS_INTERVAL_MS = 1000;

export type ImportRun = ReturnType<typeof useImportRun>;

/** Runs an import or a dry run of `file`, and polls the server for its progress. */
export function useImportRun(file: StagedFile) {
  const account = useAccount();
  const {api, device, queryClient} = account;
  const upload = useUploadProgress();
  const [progressId, setProgressId] = useState<string>();

  const mutation = useMutation({
    mutationFn(options: ImportOptions) {
      const trackedOptions = {...options, progressId: device.generateUuid()};
      setProgressId(trackedOptions.progressId);
      return upload.runUpload(controls => importFile(account, file, trackedOptions, controls));
    },
    // An import whose reply was lost may still have been saved.
    onSettled(_result, _error, {dryRun}) {
      if (!dryRun) {
        void queryClient.invalidateQueries();
      }
    },
  });

  const progressPath = appendQuery('/imports/progress', {progressId});
  const {data: progress} = useQuery({
    queryKey: queryKeys.live(progressPath),
    queryFn: () => api.request('GET', progressPath, importProgressSchema),
    enabled: mutation.isPending && progressId !== undefined,
    refetchInterval: PROGRESS_INTERVAL_MS,
    // An import has no progress at its start, so the first request waits one interval.
    initialData: null,
    staleTime: Infinity,
    retry: false,
    gcTime: 0,
  });
  return {mutation, upload, progress: progress ?? undefined, totalBytes: file.sizeBytes};
}
