import type {SsoFailureReason} from './schemas.ts';

/** Ends a sign-in at the provider's callback. Only `reason` reaches the app; `cause` is for the log. */
export class SsoError extends Error {
  readonly reason: SsoFailureReason;

  constructor(reason: SsoFailureReason, cause?: unknown) {
    super(`SSO sign-in failed with reason "${reason}"`, {cause});
    this.name = 'SsoError';
    this.reason = reason;
  }
}
