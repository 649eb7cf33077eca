import {expect, onTestFinished, test, vi} from 'vitest';

import {extractCode, startMailCatcher} from '../../dev/support/mailCatcher';
import {generateEmail} from './support/factories';
import {fetchStatus} from './support/responses';
import {anonymous, backend, runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

test('an invitation outlasts repeated SMTP failures', async () => {
  await backend.mailCatcher.stop();
  const {email} = await staff.post('/users', {email: generateEmail(), role: 'psc'});
  const skipRetryDelay = () =>
    runSql(`update pgboss.job set start_after = now() where name = 'mail' returning retry_count`);
  await vi.waitUntil(async () => (await skipRetryDelay())[0]?.retry_count >= 4, {timeout: 30_000});

  const mailCatcher = await startMailCatcher({
    port: Number(new URL(backend.settings.SMTP_URL).port),
  });
  onTestFinished(() => mailCatcher.stop());
  await vi.waitUntil(
    async () => {
      await skipRetryDelay();
      return mailCatcher.inbox.length > 0;
    },
    {timeout: 30_000},
  );

  const code = extractCode(await mailCatcher.takeMail(email));
  expect(await fetchStatus(anonymous, 'POST', '/auth/code', {email, code})).toBe(200);
});
