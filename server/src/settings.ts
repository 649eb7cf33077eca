import {existsSync} from 'node:fs';
import {z} from 'zod';

const ENV_FILE = '.env';

function createRequiredSchema(description: string) {
  const message = `is not set; expected ${description}`;
  return z.string(message).trim().min(1, {error: message, abort: true});
}

function createUrlSchema(isValid: (url: string) => boolean, example: string) {
  return createRequiredSchema(`a URL such as ${example}`).refine(
    isValid,
    `must be a URL such as ${example}`,
  );
}

const ipRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isIpRangeList(text: string): boolean {
  return text.split(',').every(range => ipRangeSchema.safeParse(range.trim()).success);
}

const PORT_MESSAGE = 'must be an integer from 0 to 65535';

export const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(
    url => /^postgres(ql)?:\/\//.test(url),
    'postgres://user:password@host/keelmark',
  ),
  HOST: z.string().min(1, 'must be a host name or IP address').default('127.0.0.1'),
  PORT: createRequiredSchema('a TCP port').pipe(
    z.coerce
      .number<string>(PORT_MESSAGE)
      .int(PORT_MESSAGE)
      .min(0, PORT_MESSAGE)
      .max(65535, PORT_MESSAGE),
  ),
  FILES_DIR: createRequiredSchema('the directory for uploaded files'),
  SMTP_URL: createUrlSchema(
    url => /^smtps?:\/\/[^/]/.test(url) && URL.canParse(url),
    'smtps://user:password@host:465',
  ),
  MAIL_FROM: createRequiredSchema('the sender address').includes(
    '@',
    'must contain an e-mail address',
  ),
  /** Comma-separated addresses or CIDR ranges of the reverse proxies, or `true` for any. */
  TRUST_PROXY: z
    .union([z.stringbool({truthy: ['true'], falsy: ['false', '']}), z.string()])
    .refine(
      value => typeof value === 'boolean' || isIpRangeList(value),
      'must be true, false, or comma-separated IP addresses or CIDR ranges',
    )
    .default(false),
});
export type Settings = z.output<typeof settingsSchema>;

/** Adds the variables in `.env`, when it exists, to the environment; the environment wins. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
}

/** Parses `environment` with `schema`, and throws an error that names every invalid setting. */
export function parseSettings<Output>(
  schema: z.ZodType<Output>,
  environment = process.env,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}
