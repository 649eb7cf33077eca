import {emailSchema} from '@keelmark/core';

import {CODE_LIFETIMES} from '../accounts/oneTimeCodes';
import {createStaffAccount} from '../users/staffAccount';
import {runCommand} from './runCommand';
import {runOnDatabase} from './runOnDatabase';

await runCommand(async () => {
  const {data: email} = emailSchema.safeParse(process.argv[2]);
  if (email === undefined || process.argv.length !== 3) {
    throw new Error(
      'Usage: npm run create-staff -- EMAIL\nEMAIL must be one valid e-mail address.',
    );
  }
  const code = await runOnDatabase(database => createStaffAccount(database, email));
  console.log(`In the app, choose "Use a one-time code" and sign in as ${email}.`);
  console.log(`This code works once and lasts ${CODE_LIFETIMES.invitation}:`);
  console.log(code);
});
