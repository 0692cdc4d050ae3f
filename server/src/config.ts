import {z} from 'zod';
import {cidrSchema} from './http/clientIp.ts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}

const secretSchema = z
  .base64()
  .transform(value => Buffer.from(value, 'base64'))
  .refine(secret => secret.length === 32, 'must be 32 random bytes in base64 (openssl rand -base64 32)');

const publicUrlSchema = z
  .url({protocol: /^https?$/})
  .transform(value => new URL(value))
  .refine(url => url.protocol === 'https:' || isLoopbackUrl(url), 'must be HTTPS unless its host is loopback')
  .transform(url => url.href.replace(/\/$/, ''));

const cidrListSchema = z
  .string()
  .transform(value => value.split(','))
  .pipe(z.array(cidrSchema));

const configSchema = z
  .object({
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string(),
    PUBLIC_URL: publicUrlSchema,
    JWT_SECRET: secretSchema,
    ENCRYPTION_KEY: secretSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    STORAGE_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: z.url().optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: cidrListSchema.default([]),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    WORKER_CONCURRENCY: z.coerce.number().int().min(0).default(2),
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
