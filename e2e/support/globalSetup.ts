import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {exportWebApp} from '../../dev/support/webApp';

/** Builds the browser app once per run, unless `E2E_APP_DIRECTORY` names an existing build. */
export default async function buildApp() {
  if (process.env.E2E_APP_DIRECTORY) {
    return undefined;
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'keelmark-web-'));
  await exportWebApp(directory);
  process.env.E2E_APP_DIRECTORY = directory;
  return () => rm(directory, {recursive: true, force: true});
}
