import type {Account} from '@infra/account';
import type {FileSystem} from '@infra/device/files';

function getRootDirectories({dataDirectory, cacheDirectory}: FileSystem) {
  return {filesRoot: `${dataDirectory}/accounts`, temporaryRoot: `${cacheDirectory}/sessions`};
}

export function createAccountDirectories(
  files: FileSystem,
  storageId: string,
  instanceId: string,
): Pick<Account, 'filesDirectory' | 'temporaryDirectory'> {
  const {filesRoot, temporaryRoot} = getRootDirectories(files);
  return {
    filesDirectory: `${filesRoot}/${storageId}`,
    temporaryDirectory: `${temporaryRoot}/${instanceId}`,
  };
}

/** Removes the files of other accounts, and the partial downloads and shared copies of past runs. */
export async function sweepAccountDirectories(
  files: FileSystem,
  keptStorageId = '',
  keptTemporaryDirectory = '',
): Promise<void> {
  const {filesRoot, temporaryRoot} = getRootDirectories(files);
  const keptPaths = [`${filesRoot}/${keptStorageId}`, keptTemporaryDirectory];
  const listings = await Promise.all(
    [filesRoot, temporaryRoot].map(async root =>
      (await files.listDirectory(root)).map(name => `${root}/${name}`),
    ),
  );
  for (const path of listings.flat().filter(candidate => !keptPaths.includes(candidate))) {
    await files.removePath(path);
  }
}
