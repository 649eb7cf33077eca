import {MAX_IMPORT_BYTES, type ImportKind, type ImportLayout} from '@keelmark/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useUploadProgress} from '@hooks/useUploadProgress';
import {useAccount} from '@infra/account';

import type {StagedFile} from '../../files/pickedFiles';
import {useFilePicker} from '../../files/useCases/useFilePicker';
import {inspectFile} from '../importApi';

/** Android and Windows label a CSV file with any of the first five. */
const SPREADSHEET_MIMES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export interface ImportSource {
  kind: ImportKind;
  file: StagedFile;
  layout: ImportLayout;
}

/** Picks a spreadsheet and fetches its columns. The result is null when the user cancels. */
export function useImportFilePicker() {
  const account = useAccount();
  const pickFile = useFilePicker(SPREADSHEET_MIMES, MAX_IMPORT_BYTES);
  const upload = useUploadProgress();
  const [totalBytes, setTotalBytes] = useState<number>();

  const mutation = useMutation({
    async mutationFn(kind: ImportKind): Promise<ImportSource | null> {
      const file = await pickFile();
      if (!file) {
        return null;
      }
      setTotalBytes(file.sizeBytes);
      const layout = await upload.runUpload(controls => inspectFile(account, file, kind, controls));
      return {kind, file, layout};
    },
  });
  return {mutation, upload, totalBytes};
}
