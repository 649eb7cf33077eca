import {findFileProblems, type FileProblem} from '../files/fileCheck';
import {FileStore} from '../files/fileStore';
import {parseSettings, settingsSchema} from '../settings';
import {runCommand} from './runCommand';
import {runOnDatabase} from './runOnDatabase';

function formatProblem({kind, fileKey, reference}: FileProblem): string {
  return [kind, fileKey, ...(reference ? [reference.entity, reference.id] : [])].join('\t');
}

await runCommand(async () => {
  const {FILES_DIR} = parseSettings(settingsSchema.pick({DATABASE_URL: true, FILES_DIR: true}));
  const counts = {missing: 0, damaged: 0, unreferenced: 0};
  await runOnDatabase(async database => {
    for await (const problem of findFileProblems(database, new FileStore(FILES_DIR))) {
      counts[problem.kind] += 1;
      console.log(formatProblem(problem));
    }
  });
  const {missing, damaged, unreferenced} = counts;
  console.log(`${missing} missing, ${damaged} damaged, ${unreferenced} unreferenced`);
  // An unreferenced file wastes space, but no record is affected.
  process.exitCode = missing + damaged > 0 ? 1 : 0;
});
