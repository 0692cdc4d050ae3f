import {z} from 'zod';
import {cidrSchema} from './http/clientIp.ts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}

const SECRET_MESSAGE = 'must be 32 random bytes in base64 (openssl rand -base64 32)';

const secretSchema = z
  .base64(describeExpectedValue(SECRET_MESSAGE))
  .transform(value => Buffer.from(value, 'base64'))
  .refine(secret => secret.length === 32, SECRET_MESSAGE);

/** Returning undefined leaves an absent setting to the message of `parseConfig`. */
function describeExpectedValue(message: string): {error: (issue: {input?: unknown}) => string | undefined} {
  return {error: issue => (issue.input === undefined ? undefined : message)};
}

/** A password with an unencoded "/", "?" or "#" ends the authority early, so a part of it would be used as the host. */
function defineUrl(protocol: RegExp, example: string): z.ZodURL {
  return z
    .url({protocol, ...describeExpectedValue(`must be a URL such as ${example}`)})
    .refine(value => !/\/\/[^/?#]*[/?#][^=]*@/.test(value), 'must have a percent-encoded password');
}

function defineInteger(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

const publicUrlSchema = defineUrl(/^https?$/, 'https://portico.example.com')
  .transform(value => new URL(value))
  .refine(url => url.protocol === 'https:' || isLoopbackUrl(url), 'must be HTTPS unless its host is loopback')
  .refine(url => url.href === `${url.origin}/`, 'must be an origin, without a path')
  .transform(url => url.origin);

const cidrListSchema = z
  .string()
  .transform(value => value.split(','))
  .pipe(z.array(cidrSchema));

const configSchema = z
  .object({
    DATABASE_URL: defineUrl(/^postgres(ql)?$/, 'postgres://user:percent-encoded-password@host/database'),
    DATABASE_TIMEOUT_MS: defineInteger(5000, 3_600_000).default(60_000),
    SMTP_URL: defineUrl(/^smtps?$/, 'smtps://user:percent-encoded-password@host'),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
    PUBLIC_URL: publicUrlSchema,
    JWT_SECRET: secretSchema,
    ENCRYPTION_KEY: secretSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: defineInteger(0, 65_535).default(3000),
    STORAGE_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: defineUrl(/^https?$/, 'https://s3.example.com').optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: cidrListSchema.default([]),
    RATE_LIMIT_PER_MINUTE: defineInteger(1, Number.MAX_SAFE_INTEGER).default(1200),
    WORKER_CONCURRENCY: defineInteger(0, 64).default(2),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(config => Boolean(config.STORAGE_DIRECTORY) !== Boolean(config.S3_BUCKET), {
    path: ['STORAGE_DIRECTORY'],
    message: 'set exactly one of STORAGE_DIRECTORY and S3_BUCKET',
  })
  .refine(config => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    path: ['TLS_KEY_FILE'],
    message: 'set both TLS_CERT_FILE and TLS_KEY_FILE, or neither',
  });

export type Config = z.output<typeof configSchema>;

/** Validates the settings in `environment`. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
