import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {IMPORT_KINDS, importOptionsSchema, MAX_IMPORT_BYTES} from '@keelmark/core';

import {importFile} from '../imports/importer';
import {formatImportResult} from './importOutput';
import {runCommand} from './runCommand';
import {runOnDatabase} from './runOnDatabase';

const USAGE = `Usage: npm run import -- KIND FILE [options]
KIND is one of: ${IMPORT_KINDS.join(', ')}. FILE is CSV or XLSX.
  --dry-run             report what would happen, and change nothing
  --mapping JSON        column heading by field, such as '{"name": "Vessel"}'
  --fixed JSON          one value for every row by field, such as '{"kind": "statutory"}'
  --date-order dmy|mdy  for dates such as 01/02/2030
  --grant-access        give each row's owner and manager access to the ship
  --overwrite           overwrite records changed in Keelmark since the last import
  --json                print the result as POST /imports returns it`;

function parseCommandLine() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': {type: 'boolean'},
      mapping: {type: 'string'},
      fixed: {type: 'string'},
      'date-order': {type: 'string'},
      'grant-access': {type: 'boolean'},
      overwrite: {type: 'boolean'},
      json: {type: 'boolean'},
    },
  });
  const [kind, fileName] = positionals;
  if (fileName === undefined || positionals.length > 2) {
    throw new Error(USAGE);
  }
  const {data: options, error} = importOptionsSchema.safeParse({
    kind,
    mapping: values.mapping,
    fixed: values.fixed,
    dateOrder: values['date-order'],
    dryRun: values['dry-run']?.toString(),
    grantAccess: values['grant-access']?.toString(),
    overwrite: values.overwrite?.toString(),
  });
  if (error) {
    const problems = error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error([...problems, USAGE].join('\n'));
  }
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  return {options, filePath, printsJson: values.json};
}

await runCommand(async () => {
  const {options, filePath, printsJson} = parseCommandLine();
  if ((await stat(filePath)).size > MAX_IMPORT_BYTES) {
    throw new Error(
      `File exceeds ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Split it into smaller files`,
    );
  }
  const content = await readFile(filePath);
  const result = await runOnDatabase(database =>
    importFile(database, {content, options, actorId: null}),
  );
  console.log(printsJson ? JSON.stringify(result) : formatImportResult(result, options));
});
