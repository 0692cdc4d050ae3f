import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Config} from './config.ts';
import type {Database} from './db/database.ts';
import type {Role} from './db/schema/accounts.ts';
import type {Mailer} from './mail/mailer.ts';
import type {EventPublisher} from './realtime/eventPublisher.ts';
import type {FileStorage} from './storage/fileStorage.ts';

export interface Clock {
  now(): Date;
}

export interface Dependencies {
  config: Config;
  db: Database;
  /** For libraries that need a raw pool. It is outside any transaction. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  fileStorage: FileStorage;
  eventPublisher: EventPublisher;
  requestLimiter: RateLimiterMemory;
}

export interface PublicContext extends Dependencies {
  ip: string;
  /** The caller's IANA zone, from `X-Time-Zone`. */
  timeZone: string;
}

export interface AuthenticatedUser {
  id: string;
  orgId: string;
  name: string;
  email: string;
  role: Role;
}

export interface RequestContext extends PublicContext {
  organisation: {id: string; timeZone: string};
  user: AuthenticatedUser;
  deviceId: string;
  sessionId: string;
}
