import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Config} from './config.ts';
import type {Dependencies} from './context.ts';
import {createDatabase, createPool} from './db/database.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {createBlobStorage} from './storage/createBlobStorage.ts';
import {createFileStorage} from './storage/fileStorage.ts';

/** The dependencies that exist without a listening server, which supplies `eventPublisher`. */
export type BaseDependencies = Omit<Dependencies, 'eventPublisher'>;

export function createBaseDependencies(config: Config): BaseDependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    pool,
    db: createDatabase(pool),
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStorage: createFileStorage(createBlobStorage(config), config.ENCRYPTION_KEY),
    requestLimiter: new RateLimiterMemory({points: config.RATE_LIMIT_PER_MINUTE, duration: 60}),
  };
}
