/** An action and a target type together say what happened: `creation` of a `workspace`. */
export const AUDIT_ACTIONS = [
  'sign_in',
  'sign_in_failure',
  'sign_out',
  'password_change',
  'mfa_enrolment',
  'mfa_reset',
  'view',
  'upload',
  'download',
  'share',
  'comment',
  'permission_change',
  'version_restore',
  'creation',
  'update',
  'rename',
  'move',
  'deletion',
  'restore',
  'purge',
  'member_addition',
  'member_removal',
  'approval',
  'reassignment',
  'invitation',
  'role_change',
  'deactivation',
  'reactivation',
  'revocation',
  'erasure_request',
  'erasure_rejection',
  'erasure',
  'ip_allow_list_change',
  'sso_change',
  'import',
  'export',
] as const;

export const AUDIT_TARGET_TYPES = [
  'organisation',
  'user',
  'device',
  'workspace',
  'folder',
  'document',
  'channel',
  'message',
  'task',
  'event',
  'purchase_order',
  'dashboard',
  'widget',
  'metric',
  'api_key',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
export type AuditTargetType = (typeof AUDIT_TARGET_TYPES)[number];

/** Ids, numbers and enum values only. An entry can never be erased, so it holds no name or user text. */
export type AuditDetails = Record<string, string | number | boolean>;
