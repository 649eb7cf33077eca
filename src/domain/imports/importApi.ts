import {
  importLayoutSchema,
  importResultSchema,
  type ImportKind,
  type ImportLayout,
  type ImportOptions,
  type ImportResult,
} from '@keelmark/core';

import type {Account} from '@infra/account';
import {uploadFile, type TransferControls} from '@infra/transfers';

import type {StagedFile} from '../files/pickedFiles';

/** The server sends nothing while an import waits for its turn and runs. */
const IMPORT_TIMEOUT_MS = 30 * 60_000;

export function inspectFile(
  account: Account,
  file: StagedFile,
  kind: ImportKind,
  controls: TransferControls,
): Promise<ImportLayout> {
  return uploadFile(account, {
    ...controls,
    apiPath: '/imports/columns',
    file,
    fields: {kind},
    schema: importLayoutSchema,
  });
}

export function importFile(
  account: Account,
  file: StagedFile,
  options: ImportOptions,
  controls: TransferControls,
): Promise<ImportResult> {
  const fields = Object.entries(options).map(
    ([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)] as const,
  );
  return uploadFile(account, {
    ...controls,
    apiPath: '/imports',
    file,
    fields: Object.fromEntries(fields),
    schema: importResultSchema,
    stallTimeoutMs: IMPORT_TIMEOUT_MS,
  });
}
