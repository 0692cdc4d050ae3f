/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import { sendRequest } from '../client';
export type AuditAction = typeof AuditAction[keyof typeof AuditAction];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuditAction = {
  sign_in: 'sign_in',
  sign_in_failure: 'sign_in_failure',
  sign_out: 'sign_out',
  password_change: 'password_change',
  mfa_enrolment: 'mfa_enrolment',
  mfa_reset: 'mfa_reset',
  view: 'view',
  upload: 'upload',
  download: 'download',
  share: 'share',
  comment: 'comment',
  permission_change: 'permission_change',
  version_restore: 'version_restore',
  creation: 'creation',
  update: 'update',
  rename: 'rename',
  move: 'move',
  deletion: 'deletion',
  restore: 'restore',
  purge: 'purge',
  member_addition: 'member_addition',
  member_removal: 'member_removal',
  approval: 'approval',
  reassignment: 'reassignment',
  role_change: 'role_change',
  deactivation: 'deactivation',
  reactivation: 'reactivation',
  revocation: 'revocation',
  erasure_request: 'erasure_request',
  erasure_rejection: 'erasure_rejection',
  erasure: 'erasure',
  ip_allow_list_change: 'ip_allow_list_change',
  sso_change: 'sso_change',
  import: 'import',
  export: 'export',
} as const;

export interface SignInStart {
  /** @maxLength 255 */
  domain: string;
}

export interface PasswordSignIn {
  /** @maxLength 255 */
  domain: string;
  /** @maxLength 255 */
  email: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  password: string;
  device: DeviceDetails;
}

export interface DeviceDetails {
  /**
   * @minLength 1
   * @maxLength 255
   */
  installationId: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  platform: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  model: string;
}

export interface MfaVerification {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  challengeId: string;
  /** @maxLength 64 */
  mfaCode: string;
}

export interface RefreshTokenBody {
  /** @maxLength 2048 */
  refreshToken: string;
}

export interface PasswordResetRequest {
  /** @maxLength 255 */
  domain: string;
  /** @maxLength 255 */
  email: string;
}

export interface PasswordResetConfirmation {
  /** @maxLength 255 */
  domain: string;
  /** @maxLength 255 */
  email: string;
  /** @maxLength 64 */
  resetCode: string;
  /**
   * @minLength 12
   * @maxLength 255
   */
  password: string;
}

export type Role = typeof Role[keyof typeof Role];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  member: 'member',
  manager: 'manager',
  admin: 'admin',
} as const;

export interface NewUser {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name: string;
  /** @maxLength 255 */
  email: string;
  role: Role;
}

export interface NewWorkspace {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name: string;
  /** @maxItems 20000 */
  memberIds?: string[];
}

export type WorkspaceChangesDefaultLevel = typeof WorkspaceChangesDefaultLevel[keyof typeof WorkspaceChangesDefaultLevel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const WorkspaceChangesDefaultLevel = {
  view: 'view',
  edit: 'edit',
} as const;

export interface WorkspaceChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
  defaultLevel?: WorkspaceChangesDefaultLevel;
}

export type AuditEntryPageNextCursor = string | null;

export interface AuditEntryPage {
  items: AuditEntry[];
  nextCursor: AuditEntryPageNextCursor;
}

export type AuditEntryActorId = string | null;

export type AuditEntryDetails = {[key: string]: string | number | boolean};

export type AuditEntryIp = string | null;

export type AuditEntryDeviceId = string | null;

export interface AuditEntry {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  actorId: AuditEntryActorId;
  action: AuditAction;
  targetType: AuditTargetType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  targetId: string;
  details: AuditEntryDetails;
  ip: AuditEntryIp;
  deviceId: AuditEntryDeviceId;
  at: string;
}

export type AuditTargetType = typeof AuditTargetType[keyof typeof AuditTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuditTargetType = {
  organisation: 'organisation',
  user: 'user',
  device: 'device',
  workspace: 'workspace',
  folder: 'folder',
  document: 'document',
  channel: 'channel',
  task: 'task',
  event: 'event',
  purchase_order: 'purchase_order',
  dashboard: 'dashboard',
  widget: 'widget',
  metric: 'metric',
  api_key: 'api_key',
} as const;

export type ErrorResponseFieldErrors = {[key: string]: string};

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  fieldErrors?: ErrorResponseFieldErrors;
}

export type ErrorCode = typeof ErrorCode[keyof typeof ErrorCode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ErrorCode = {
  validation_failed: 'validation_failed',
  unauthenticated: 'unauthenticated',
  invalid_credentials: 'invalid_credentials',
  invalid_code: 'invalid_code',
  challenge_expired: 'challenge_expired',
  forbidden: 'forbidden',
  device_revoked: 'device_revoked',
  ip_not_allowed: 'ip_not_allowed',
  not_found: 'not_found',
  conflict: 'conflict',
  name_taken: 'name_taken',
  folder_not_empty: 'folder_not_empty',
  version_conflict: 'version_conflict',
  already_decided: 'already_decided',
  last_admin: 'last_admin',
  allow_list_excludes_caller: 'allow_list_excludes_caller',
  untrusted_proxy: 'untrusted_proxy',
  file_too_large: 'file_too_large',
  payload_too_large: 'payload_too_large',
  executable_refused: 'executable_refused',
  range_not_satisfiable: 'range_not_satisfiable',
  rate_limited: 'rate_limited',
  internal_error: 'internal_error',
  service_unavailable: 'service_unavailable',
} as const;

export interface SignInOptions {
  organisationName: string;
  domain: string;
  ssoType: SsoType;
}

export type SsoType = typeof SsoType[keyof typeof SsoType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoType = {
  saml: 'saml',
  oauth: 'oauth',
  password: 'password',
} as const;

export type SignInResult = MfaRequiredResult | AuthenticatedResult;

export type MfaRequiredResultStatus = typeof MfaRequiredResultStatus[keyof typeof MfaRequiredResultStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MfaRequiredResultStatus = {
  mfa_required: 'mfa_required',
} as const;

export interface MfaRequiredResult {
  status: MfaRequiredResultStatus;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  challengeId: string;
  mfaMethod: MfaMethod;
}

export type MfaMethod = typeof MfaMethod[keyof typeof MfaMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MfaMethod = {
  email: 'email',
  totp: 'totp',
} as const;

export type AuthenticatedResultStatus = typeof AuthenticatedResultStatus[keyof typeof AuthenticatedResultStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuthenticatedResultStatus = {
  authenticated: 'authenticated',
} as const;

export interface AuthenticatedResult {
  status: AuthenticatedResultStatus;
  accessToken: string;
  refreshToken: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  deviceId: string;
  user: CurrentUser;
}

export type CurrentUserOrganisation = {
  name: string;
  domain: string;
  ssoType: SsoType;
  timeZone: string;
};

export type CurrentUserCapabilities = {
  canCreateWorkspace: boolean;
  canCreateChannel: boolean;
  canAssignTasks: boolean;
  canUploadPrivately: boolean;
  canDecideOrders: boolean;
  canAdminister: boolean;
};

export interface CurrentUser {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
  createdAt: string;
  organisation: CurrentUserOrganisation;
  capabilities: CurrentUserCapabilities;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export type DocumentWorkspaceId = string | null;

export type DocumentFolderId = string | null;

export type DocumentDeletedAt = string | null;

export type DocumentPreviewKind = PreviewKind | null;

export type DocumentPreviewSha256 = string | null;

export type DocumentPreviewMimeType = string | null;

export interface Document {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  workspaceId: DocumentWorkspaceId;
  folderId: DocumentFolderId;
  name: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  currentVersion: number;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  currentVersionId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  ownerId: string;
  updatedAt: string;
  deletedAt: DocumentDeletedAt;
  mimeType: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sizeBytes: number;
  sha256: string;
  previewStatus: PreviewStatus;
  previewKind: DocumentPreviewKind;
  previewSha256: DocumentPreviewSha256;
  previewMimeType: DocumentPreviewMimeType;
  level: PermissionLevel;
  capabilities: DocumentCapabilities;
}

export type PreviewStatus = typeof PreviewStatus[keyof typeof PreviewStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreviewStatus = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
  unsupported: 'unsupported',
} as const;

export type PreviewKind = typeof PreviewKind[keyof typeof PreviewKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreviewKind = {
  pdf: 'pdf',
  image: 'image',
  text: 'text',
  table: 'table',
} as const;

export type PermissionLevel = typeof PermissionLevel[keyof typeof PermissionLevel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PermissionLevel = {
  view: 'view',
  edit: 'edit',
  manage: 'manage',
} as const;

export interface DocumentCapabilities {
  canEdit: boolean;
  canShare: boolean;
  canSetPermissions: boolean;
  canDelete: boolean;
}

export type DocumentPageNextCursor = string | null;

export interface DocumentPage {
  items: Document[];
  nextCursor: DocumentPageNextCursor;
}

export type DocumentVersionPageNextCursor = string | null;

export interface DocumentVersionPage {
  items: DocumentVersion[];
  nextCursor: DocumentVersionPageNextCursor;
}

export type DocumentVersionPreviewKind = PreviewKind | null;

export type DocumentVersionPreviewSha256 = string | null;

export type DocumentVersionPreviewMimeType = string | null;

export interface DocumentVersion {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  documentId: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  number: number;
  mimeType: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sizeBytes: number;
  sha256: string;
  previewStatus: PreviewStatus;
  previewKind: DocumentVersionPreviewKind;
  previewSha256: DocumentVersionPreviewSha256;
  previewMimeType: DocumentVersionPreviewMimeType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  uploadedBy: string;
  uploaderName: string;
  uploadedAt: string;
}

export interface Health {
  status: string;
}

export type UserPageNextCursor = string | null;

export interface UserPage {
  items: User[];
  nextCursor: UserPageNextCursor;
}

export interface User {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
  createdAt: string;
}

export type WorkspacePageNextCursor = string | null;

export interface WorkspacePage {
  items: Workspace[];
  nextCursor: WorkspacePageNextCursor;
}

export type WorkspaceCapabilities = {
  canManage: boolean;
};

export interface Workspace {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  name: string;
  memberIds: string[];
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  rootFolderId: string;
  defaultLevel: PermissionLevel;
  isMember: boolean;
  capabilities: WorkspaceCapabilities;
}

export type EntityChangeEntityType = typeof EntityChangeEntityType[keyof typeof EntityChangeEntityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EntityChangeEntityType = {
  user: 'user',
  workspace: 'workspace',
  folder: 'folder',
  document: 'document',
  channel: 'channel',
  notification: 'notification',
  task: 'task',
  event: 'event',
  purchase_order: 'purchase_order',
  dashboard: 'dashboard',
} as const;

export interface EntityChange {
  entityType: EntityChangeEntityType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  entityId: string;
}

export interface UserReference {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
}

export type ListAuditEntriesParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
actorId?: string;
action?: AuditAction;
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
from?: string;
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
to?: string;
};

export type UploadDocumentBody = {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  folderId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /**
   * @minimum 0
   * @maximum 9007199254740991
   */
  baseVersion?: number;
  isPrivate?: boolean;
  file: Blob;
};

export type ListDocumentsParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
folderId: string;
};

export type ListDocumentVersionsParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
};

export type ListUsersParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
/**
 * @maxLength 255
 */
query?: string;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
workspaceId?: string;
minimumRole?: Role;
};

export type ListWorkspacesParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
};

/**
 * @summary List audit entries, newest first
 */
export const listAuditEntries = (
    params?: ListAuditEntriesParams,
 ) => {
      return sendRequest<AuditEntryPage>(
      {url: `/admin/audit-entries`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Look up an organisation's sign-in method
 */
export const startSignIn = (
    signInStart: SignInStart,
 ) => {
      return sendRequest<SignInOptions>(
      {url: `/auth/start`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInStart
    },
      );
    }
  
/**
 * @summary Sign in with an e-mail address and a password
 */
export const signInWithPassword = (
    passwordSignIn: PasswordSignIn,
 ) => {
      return sendRequest<SignInResult>(
      {url: `/auth/password`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passwordSignIn
    },
      );
    }
  
/**
 * @summary Complete a sign-in with an MFA code
 */
export const verifyMfaCode = (
    mfaVerification: MfaVerification,
 ) => {
      return sendRequest<SignInResult>(
      {url: `/auth/mfa`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mfaVerification
    },
      );
    }
  
/**
 * @summary Exchange a refresh token for new tokens
 */
export const refreshSession = (
    refreshTokenBody: RefreshTokenBody,
 ) => {
      return sendRequest<TokenPair>(
      {url: `/auth/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshTokenBody
    },
      );
    }
  
/**
 * @summary End a session
 */
export const signOut = (
    refreshTokenBody: RefreshTokenBody,
 ) => {
      return sendRequest<void>(
      {url: `/auth/logout`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshTokenBody
    },
      );
    }
  
/**
 * @summary E-mail a code for setting a password, if the account exists
 */
export const requestPasswordReset = (
    passwordResetRequest: PasswordResetRequest,
 ) => {
      return sendRequest<void>(
      {url: `/auth/password-reset`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passwordResetRequest
    },
      );
    }
  
/**
 * @summary Set a password with the e-mailed code, ending the user's sessions
 */
export const confirmPasswordReset = (
    passwordResetConfirmation: PasswordResetConfirmation,
 ) => {
      return sendRequest<void>(
      {url: `/auth/password-reset/confirm`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passwordResetConfirmation
    },
      );
    }
  
/**
 * @summary Upload a document, a new version of one, or an attachment
 */
export const uploadDocument = (
    uploadDocumentBody: UploadDocumentBody,
 ) => {const formData = new FormData();
if(uploadDocumentBody.folderId !== undefined) {
 formData.append(`folderId`, uploadDocumentBody.folderId)
 }
if(uploadDocumentBody.name !== undefined) {
 formData.append(`name`, uploadDocumentBody.name)
 }
if(uploadDocumentBody.clientId !== undefined) {
 formData.append(`clientId`, uploadDocumentBody.clientId)
 }
if(uploadDocumentBody.baseVersion !== undefined) {
 formData.append(`baseVersion`, uploadDocumentBody.baseVersion.toString())
 }
if(uploadDocumentBody.isPrivate !== undefined) {
 formData.append(`isPrivate`, uploadDocumentBody.isPrivate.toString())
 }
formData.append(`file`, uploadDocumentBody.file)

      return sendRequest<Document>(
      {url: `/documents`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      );
    }
  
/**
 * @summary List the documents that the caller can read
 */
export const listDocuments = (
    params: ListDocumentsParams,
 ) => {
      return sendRequest<DocumentPage>(
      {url: `/documents`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Get a document
 */
export const getDocument = (
    id: string,
 ) => {
      return sendRequest<Document>(
      {url: `/documents/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary List a document's versions, newest first
 */
export const listDocumentVersions = (
    id: string,
    params?: ListDocumentVersionsParams,
 ) => {
      return sendRequest<DocumentVersionPage>(
      {url: `/documents/${id}/versions`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Download a version's file; Range is honoured
 */
export const getVersionFile = (
    id: string,
 ) => {
      return sendRequest<Blob>(
      {url: `/versions/${id}/file`, method: 'GET',
        responseType: 'blob'
    },
      );
    }
  
/**
 * @summary Download a version's preview; Range is honoured
 */
export const getVersionPreview = (
    id: string,
 ) => {
      return sendRequest<Blob>(
      {url: `/versions/${id}/preview`, method: 'GET',
        responseType: 'blob'
    },
      );
    }
  
/**
 * @summary Report whether the server can reach its database
 */
export const getHealth = (
    
 ) => {
      return sendRequest<Health>(
      {url: `/health`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Get the signed-in user
 */
export const getCurrentUser = (
    
 ) => {
      return sendRequest<CurrentUser>(
      {url: `/me`, method: 'GET'
    },
      );
    }
  
/**
 * @summary List active users by name
 */
export const listUsers = (
    params?: ListUsersParams,
 ) => {
      return sendRequest<UserPage>(
      {url: `/users`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Add a user and e-mail an invitation
 */
export const createUser = (
    newUser: NewUser,
 ) => {
      return sendRequest<User>(
      {url: `/admin/users`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newUser
    },
      );
    }
  
/**
 * @summary List the caller's workspaces, or all of them for an administrator
 */
export const listWorkspaces = (
    params?: ListWorkspacesParams,
 ) => {
      return sendRequest<WorkspacePage>(
      {url: `/workspaces`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create a workspace, with the caller as a member
 */
export const createWorkspace = (
    newWorkspace: NewWorkspace,
 ) => {
      return sendRequest<Workspace>(
      {url: `/workspaces`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newWorkspace
    },
      );
    }
  
/**
 * @summary Get a workspace
 */
export const getWorkspace = (
    id: string,
 ) => {
      return sendRequest<Workspace>(
      {url: `/workspaces/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Rename a workspace, or change the level that new documents grant to it
 */
export const updateWorkspace = (
    id: string,
    workspaceChanges: WorkspaceChanges,
 ) => {
      return sendRequest<Workspace>(
      {url: `/workspaces/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: workspaceChanges
    },
      );
    }
  
/**
 * @summary Add a member to a workspace
 */
export const addWorkspaceMember = (
    id: string,
    userId: string,
 ) => {
      return sendRequest<void>(
      {url: `/workspaces/${id}/members/${userId}`, method: 'PUT'
    },
      );
    }
  
/**
 * @summary Remove a member from a workspace, its channels, its events and its document grants
 */
export const removeWorkspaceMember = (
    id: string,
    userId: string,
 ) => {
      return sendRequest<void>(
      {url: `/workspaces/${id}/members/${userId}`, method: 'DELETE'
    },
      );
    }
  
export type ListAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type StartSignInResult = NonNullable<Awaited<ReturnType<typeof startSignIn>>>
export type SignInWithPasswordResult = NonNullable<Awaited<ReturnType<typeof signInWithPassword>>>
export type VerifyMfaCodeResult = NonNullable<Awaited<ReturnType<typeof verifyMfaCode>>>
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type RequestPasswordResetResult = NonNullable<Awaited<ReturnType<typeof requestPasswordReset>>>
export type ConfirmPasswordResetResult = NonNullable<Awaited<ReturnType<typeof confirmPasswordReset>>>
export type UploadDocumentResult = NonNullable<Awaited<ReturnType<typeof uploadDocument>>>
export type ListDocumentsResult = NonNullable<Awaited<ReturnType<typeof listDocuments>>>
export type GetDocumentResult = NonNullable<Awaited<ReturnType<typeof getDocument>>>
export type ListDocumentVersionsResult = NonNullable<Awaited<ReturnType<typeof listDocumentVersions>>>
export type GetVersionFileResult = NonNullable<Awaited<ReturnType<typeof getVersionFile>>>
export type GetVersionPreviewResult = NonNullable<Awaited<ReturnType<typeof getVersionPreview>>>
export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
export type GetCurrentUserResult = NonNullable<Awaited<ReturnType<typeof getCurrentUser>>>
export type ListUsersResult = NonNullable<Awaited<ReturnType<typeof listUsers>>>
export type CreateUserResult = NonNullable<Awaited<ReturnType<typeof createUser>>>
export type ListWorkspacesResult = NonNullable<Awaited<ReturnType<typeof listWorkspaces>>>
export type CreateWorkspaceResult = NonNullable<Awaited<ReturnType<typeof createWorkspace>>>
export type GetWorkspaceResult = NonNullable<Awaited<ReturnType<typeof getWorkspace>>>
export type UpdateWorkspaceResult = NonNullable<Awaited<ReturnType<typeof updateWorkspace>>>
export type AddWorkspaceMemberResult = NonNullable<Awaited<ReturnType<typeof addWorkspaceMember>>>
export type RemoveWorkspaceMemberResult = NonNullable<Awaited<ReturnType<typeof removeWorkspaceMember>>>
