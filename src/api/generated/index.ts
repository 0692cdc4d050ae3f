/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import { sendRequest } from '../client';
export interface AccountChanges {
  emailNotificationsEnabled: boolean;
}

export interface PasswordChange {
  /**
   * @minLength 1
   * @maxLength 255
   */
  currentPassword: string;
  /**
   * @minLength 12
   * @maxLength 255
   */
  newPassword: string;
}

export interface MfaCodeBody {
  /** @maxLength 64 */
  mfaCode: string;
}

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
  invitation: 'invitation',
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
  /**
   * @minLength 43
   * @maxLength 43
   * @pattern ^(?:[A-Za-z0-9_-]{4})*(?:[A-Za-z0-9_-]{2,3})?$
   */
  codeChallenge?: string;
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

export interface NewChannel {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  name: string;
  /** @maxItems 20000 */
  memberIds?: string[];
}

export interface NewDirectChannel {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  userId: string;
}

export interface ChannelChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name: string;
}

export interface ReadMarker {
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  sequence: number;
}

export type NewMessageAttachmentDocId = string | null;

export type NewMessageReplyToId = string | null;

export interface NewMessage {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /** @maxLength 16000 */
  body: string;
  /** @maxItems 200 */
  mentions?: string[];
  attachmentDocId?: NewMessageAttachmentDocId;
  replyToId?: NewMessageReplyToId;
}

export interface MessageChanges {
  /** @maxLength 16000 */
  body: string;
  /** @maxItems 200 */
  mentions?: string[];
}

export type ReactionType = typeof ReactionType[keyof typeof ReactionType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReactionType = {
  like: 'like',
  love: 'love',
  laugh: 'laugh',
  celebrate: 'celebrate',
  seen: 'seen',
  done: 'done',
} as const;

export interface LayoutChanges {
  /** @maxItems 20000 */
  widgetOrder: string[];
  /** @maxItems 20000 */
  hidden: string[];
  /** @maxItems 20000 */
  pinnedWidgetIds: string[];
}

export type RangeName = typeof RangeName[keyof typeof RangeName];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RangeName = {
  '7d': '7d',
  '30d': '30d',
  '90d': '90d',
  '1y': '1y',
  all: 'all',
} as const;

export type NewDashboardWorkspaceId = string | null;

export interface NewDashboard {
  /**
   * @minLength 1
   * @maxLength 255
   */
  title: string;
  minimumRole: Role;
  workspaceId?: NewDashboardWorkspaceId;
}

export type Role = typeof Role[keyof typeof Role];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  member: 'member',
  manager: 'manager',
  admin: 'admin',
} as const;

export type DashboardChangesWorkspaceId = string | null;

export interface DashboardChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  title?: string;
  minimumRole?: Role;
  workspaceId?: DashboardChangesWorkspaceId;
  /**
   * The default order. Widgets that are not listed go last
   * @maxItems 20000
   */
  widgetIds?: string[];
}

export type NewWidgetTargetValueAnyOf = number | string;

export type NewWidgetTargetValue = NewWidgetTargetValueAnyOf | null;

export interface NewWidget {
  /**
   * @minLength 1
   * @maxLength 255
   */
  metricKey: string;
  type: WidgetType;
  /**
   * @minLength 1
   * @maxLength 255
   */
  title: string;
  /** @maxLength 24 */
  unit: string;
  aggregation: Aggregation;
  targetValue?: NewWidgetTargetValue;
  isLowerBetter?: boolean;
}

export type WidgetType = typeof WidgetType[keyof typeof WidgetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const WidgetType = {
  kpi: 'kpi',
  line: 'line',
  bar: 'bar',
  pie: 'pie',
} as const;

export type Aggregation = typeof Aggregation[keyof typeof Aggregation];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Aggregation = {
  sum: 'sum',
  average: 'average',
  last: 'last',
} as const;

export type WidgetChangesTargetValueAnyOf = number | string;

export type WidgetChangesTargetValue = WidgetChangesTargetValueAnyOf | null;

export interface WidgetChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  metricKey?: string;
  type?: WidgetType;
  /**
   * @minLength 1
   * @maxLength 255
   */
  title?: string;
  /** @maxLength 24 */
  unit?: string;
  aggregation?: Aggregation;
  targetValue?: WidgetChangesTargetValue;
  isLowerBetter?: boolean;
}

export type DeviceStatus = typeof DeviceStatus[keyof typeof DeviceStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeviceStatus = {
  active: 'active',
  revoked: 'revoked',
} as const;

export type DocumentSort = typeof DocumentSort[keyof typeof DocumentSort];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentSort = {
  newest: 'newest',
  oldest: 'oldest',
  name: 'name',
} as const;

export interface DocumentChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  folderId?: string;
}

export interface ViewReport {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  versionId: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  viewedAt: string;
}

export interface NewShare {
  /**
   * @minItems 1
   * @maxItems 200
   */
  userIds?: string[];
  level?: PermissionLevel;
  isCopy?: boolean;
  /**
   * With isCopy: the version that is sent. Defaults to the current one.
   * @minimum 1
   * @maximum 9007199254740991
   */
  versionNumber?: number;
}

export type PermissionLevel = typeof PermissionLevel[keyof typeof PermissionLevel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PermissionLevel = {
  view: 'view',
  edit: 'edit',
  manage: 'manage',
} as const;

export interface GrantSet {
  /** @maxItems 5000 */
  items: Grant[];
}

export interface Grant {
  principalType: PrincipalType;
  principalId: string;
  level: PermissionLevel;
}

export type PrincipalType = typeof PrincipalType[keyof typeof PrincipalType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PrincipalType = {
  user: 'user',
  role: 'role',
  workspace: 'workspace',
} as const;

export interface NewDocumentComment {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /**
   * @minLength 1
   * @maxLength 16000
   */
  body: string;
  /** @maxItems 200 */
  mentions?: string[];
}

export interface ManagerAppointment {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  userId: string;
}

export type NewEventRecurrenceAnyOfUntilAnyOf = string | string;

/**
 * The latest start: a date in timeZone, or an instant
 */
export type NewEventRecurrenceAnyOfUntil = NewEventRecurrenceAnyOfUntilAnyOf | null;

export type NewEventRecurrenceAnyOf = {
  frequency: Frequency;
  /** The latest start: a date in timeZone, or an instant */
  until?: NewEventRecurrenceAnyOfUntil;
};

export type NewEventRecurrence = NewEventRecurrenceAnyOf | null;

export type NewEventChannelId = string | null;

export interface NewEvent {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  title: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  start: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  end: string;
  /** @maxLength 64 */
  timeZone: string;
  /** Requires start and end to be midnights in timeZone */
  isAllDay?: boolean;
  recurrence?: NewEventRecurrence;
  /** @maxItems 500 */
  attendeeIds?: string[];
  channelId?: NewEventChannelId;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
}

export type Frequency = typeof Frequency[keyof typeof Frequency];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Frequency = {
  daily: 'daily',
  weekly: 'weekly',
  monthly: 'monthly',
} as const;

export type EventChangesRecurrenceAnyOfUntilAnyOf = string | string;

/**
 * The latest start: a date in timeZone, or an instant
 */
export type EventChangesRecurrenceAnyOfUntil = EventChangesRecurrenceAnyOfUntilAnyOf | null;

export type EventChangesRecurrenceAnyOf = {
  frequency: Frequency;
  /** The latest start: a date in timeZone, or an instant */
  until?: EventChangesRecurrenceAnyOfUntil;
};

export type EventChangesRecurrence = EventChangesRecurrenceAnyOf | null;

export type EventChangesChannelId = string | null;

export interface EventChanges {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  title?: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  start?: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  end?: string;
  /** @maxLength 64 */
  timeZone?: string;
  /** Requires start and end to be midnights in timeZone */
  isAllDay?: boolean;
  recurrence?: EventChangesRecurrence;
  /** @maxItems 500 */
  attendeeIds?: string[];
  channelId?: EventChangesChannelId;
}

export interface NewFolder {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  parentId: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  name: string;
}

export interface FolderChanges {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  parentId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
}

export interface MetricPointBatch {
  /** @maxItems 5000 */
  points: NewMetricPoint[];
}

export type NewMetricPointTs = string | string;

export type NewMetricPointValue = number | string;

export type NewMetricPointLabel = string | null;

export interface NewMetricPoint {
  /**
   * @minLength 1
   * @maxLength 255
   */
  metricKey: string;
  ts: NewMetricPointTs;
  value: NewMetricPointValue;
  label?: NewMetricPointLabel;
}

export interface NewApiKey {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name: string;
}

export type NotificationKind = typeof NotificationKind[keyof typeof NotificationKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationKind = {
  mention: 'mention',
  task: 'task',
  approval: 'approval',
  share: 'share',
  event: 'event',
} as const;

export interface NotificationSelection {
  /** @maxItems 20000 */
  notificationIds?: string[];
  /**
   * Leaves out notifications created after this
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  createdUntil?: string;
}

export interface PushRegistration {
  /**
   * @minLength 1
   * @maxLength 4096
   */
  pushToken: string;
}

export interface OrganisationChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
  /** @maxLength 64 */
  timeZone?: string;
  mfaRequired?: boolean;
  /**
   * An empty list admits every address
   * @maxItems 200
   */
  ipAllowList?: string[];
  /** Required to save an ipAllowList that excludes the caller */
  confirmLockout?: boolean;
}

export type PurchaseOrderStatus = typeof PurchaseOrderStatus[keyof typeof PurchaseOrderStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseOrderStatus = {
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
} as const;

export type NewPurchaseOrderAttachmentDocId = string | null;

export interface NewPurchaseOrder {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  supplier: string;
  /** @maxLength 16000 */
  description: string;
  /** @pattern ^\d{1,15}(\.\d{1,15})?$ */
  amount: string;
  /**
   * @minLength 3
   * @maxLength 3
   */
  currency: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  approverId: string;
  attachmentDocId?: NewPurchaseOrderAttachmentDocId;
}

export type PurchaseOrderDecisionStatus = typeof PurchaseOrderDecisionStatus[keyof typeof PurchaseOrderDecisionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseOrderDecisionStatus = {
  approved: 'approved',
  rejected: 'rejected',
} as const;

export type PurchaseOrderDecisionComment = string | null;

export interface PurchaseOrderDecision {
  status: PurchaseOrderDecisionStatus;
  comment?: PurchaseOrderDecisionComment;
}

export interface PurchaseOrderReassignment {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  approverId: string;
}

export type SearchTargetType = typeof SearchTargetType[keyof typeof SearchTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SearchTargetType = {
  user: 'user',
  document: 'document',
  message: 'message',
  task: 'task',
  event: 'event',
  purchase_order: 'purchase_order',
} as const;

export interface SsoExchange {
  /** @maxLength 128 */
  authorizationCode: string;
  /**
   * @minLength 43
   * @maxLength 128
   */
  codeVerifier: string;
  device: DeviceDetails;
}

export type SsoChangesOneOfSsoType = typeof SsoChangesOneOfSsoType[keyof typeof SsoChangesOneOfSsoType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoChangesOneOfSsoType = {
  password: 'password',
} as const;

export type SsoChangesOneOf = {
  ssoType: SsoChangesOneOfSsoType;
};

export type SsoChangesOneOfThreeSsoType = typeof SsoChangesOneOfThreeSsoType[keyof typeof SsoChangesOneOfThreeSsoType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoChangesOneOfThreeSsoType = {
  saml: 'saml',
} as const;

export type SsoChangesOneOfThree = {
  ssoType: SsoChangesOneOfThreeSsoType;
  createsMembers?: boolean;
  /**
   * @minLength 1
   * @maxLength 2048
   */
  metadataUrl?: string;
  /** @minLength 1 */
  metadataXml?: string;
};

export type SsoChangesOneOfFiveSsoType = typeof SsoChangesOneOfFiveSsoType[keyof typeof SsoChangesOneOfFiveSsoType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoChangesOneOfFiveSsoType = {
  oauth: 'oauth',
} as const;

export type SsoChangesOneOfFive = {
  ssoType: SsoChangesOneOfFiveSsoType;
  createsMembers?: boolean;
  /**
   * @minLength 1
   * @maxLength 2048
   */
  issuer: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  clientId: string;
  /**
   * @minLength 1
   * @maxLength 2048
   */
  clientSecret?: string;
};

export type SsoChanges = SsoChangesOneOf | SsoChangesOneOfThree | SsoChangesOneOfFive;

export type TaskStatus = typeof TaskStatus[keyof typeof TaskStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TaskStatus = {
  todo: 'todo',
  in_progress: 'in_progress',
  done: 'done',
} as const;

export type NewTaskDueDate = string | null;

export type NewTaskDocumentId = string | null;

export interface NewTask {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  title: string;
  /** @maxLength 16000 */
  description?: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  assigneeId: string;
  dueDate?: NewTaskDueDate;
  status?: TaskStatus;
  documentId?: NewTaskDocumentId;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
}

export type TaskChangesDueDate = string | null;

export type TaskChangesDocumentId = string | null;

export interface TaskChanges {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
  /**
   * @minLength 1
   * @maxLength 255
   */
  title?: string;
  /** @maxLength 16000 */
  description?: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  assigneeId?: string;
  dueDate?: TaskChangesDueDate;
  status?: TaskStatus;
  documentId?: TaskChangesDocumentId;
}

export type DeletionStatus = typeof DeletionStatus[keyof typeof DeletionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeletionStatus = {
  none: 'none',
  pending: 'pending',
  rejected: 'rejected',
  erased: 'erased',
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

export interface UserChanges {
  /**
   * @minLength 1
   * @maxLength 255
   */
  name?: string;
  /** @maxLength 255 */
  email?: string;
  role?: Role;
  active?: boolean;
}

export type DeletionDecisionStatus = typeof DeletionDecisionStatus[keyof typeof DeletionDecisionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeletionDecisionStatus = {
  erased: 'erased',
  rejected: 'rejected',
} as const;

export interface DeletionDecision {
  status: DeletionDecisionStatus;
}

export interface NewWorkspace {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId?: string;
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

/**
 * Only a device holds pending and failed messages
 */
export type MessageStatus = typeof MessageStatus[keyof typeof MessageStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MessageStatus = {
  pending: 'pending',
  sent: 'sent',
  failed: 'failed',
} as const;

export type MessageAttachmentDocId = string | null;

export type MessageReplyTo = MessageSummary | null;

export type MessageEditedAt = string | null;

export type MessageDeletedAt = string | null;

export interface Message {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  channelId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  authorId: string;
  authorName: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /** Only a device holds pending and failed messages */
  status: MessageStatus;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sequence: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  changeSequence: number;
  body: string;
  mentions: string[];
  mentionedUsers: UserReference[];
  attachmentDocId: MessageAttachmentDocId;
  replyTo: MessageReplyTo;
  reactions: Reaction[];
  sentAt: string;
  editedAt: MessageEditedAt;
  deletedAt: MessageDeletedAt;
}

export interface MessageSummary {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sequence: number;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  authorId: string;
  authorName: string;
  /** The first 200 characters */
  body: string;
  hasAttachment: boolean;
  isDeleted: boolean;
}

export interface Reaction {
  type: ReactionType;
  userIds: string[];
}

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

export interface UserReference {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
}

export interface Account {
  emailNotificationsEnabled: boolean;
  hasAuthenticator: boolean;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  recoveryCodeCount: number;
}

export interface AuthenticatorKey {
  secret: string;
  otpauthUrl: string;
}

export interface RecoveryCodeSet {
  recoveryCodes: string[];
}

export type AuditEntryPageNextCursor = string | null;

export interface AuditEntryPage {
  items: AuditEntry[];
  nextCursor: AuditEntryPageNextCursor;
}

export type AuditEntryActorId = string | null;

export type AuditEntryActorName = string | null;

export type AuditEntryActorEmail = string | null;

/**
 * The current name. Null once the target no longer exists
 */
export type AuditEntryTargetName = string | null;

export type AuditEntryDetails = {[key: string]: string | number | boolean};

export type AuditEntryIp = string | null;

export type AuditEntryDeviceId = string | null;

export type AuditEntryDeviceModel = string | null;

export interface AuditEntry {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  actorId: AuditEntryActorId;
  actorName: AuditEntryActorName;
  actorEmail: AuditEntryActorEmail;
  action: AuditAction;
  targetType: AuditTargetType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  targetId: string;
  /** The current name. Null once the target no longer exists */
  targetName: AuditEntryTargetName;
  details: AuditEntryDetails;
  /** The entry as a sentence for the user */
  description: string;
  ip: AuditEntryIp;
  deviceId: AuditEntryDeviceId;
  deviceModel: AuditEntryDeviceModel;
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
  message: 'message',
  task: 'task',
  event: 'event',
  purchase_order: 'purchase_order',
  dashboard: 'dashboard',
  widget: 'widget',
  metric: 'metric',
  api_key: 'api_key',
} as const;

export interface SignInOptions {
  organisationName: string;
  domain: string;
  ssoType: SsoType;
  authorizationUrl?: string;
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

export type ChannelPageNextCursor = string | null;

export interface ChannelPage {
  items: Channel[];
  nextCursor: ChannelPageNextCursor;
}

export type ChannelWorkspaceId = string | null;

export type ChannelKind = typeof ChannelKind[keyof typeof ChannelKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChannelKind = {
  channel: 'channel',
  direct: 'direct',
} as const;

export type ChannelLastMessage = MessageSummaryOutput | null;

export type ChannelCapabilities = {
  canManage: boolean;
  canLeave: boolean;
};

export interface Channel {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  workspaceId: ChannelWorkspaceId;
  kind: ChannelKind;
  /** For a direct channel, the other member's name */
  name: string;
  memberIds: string[];
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  unreadCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  readSequence: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  lastSequence: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  lastChangeSequence: number;
  lastActivityAt: string;
  lastMessage: ChannelLastMessage;
  capabilities: ChannelCapabilities;
}

export type ChannelMemberPageNextCursor = string | null;

export interface ChannelMemberPage {
  items: User[];
  nextCursor: ChannelMemberPageNextCursor;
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

export type MessagePageNextCursor = string | null;

export interface MessagePage {
  items: MessageOutput[];
  nextCursor: MessagePageNextCursor;
}

export type DashboardPageNextCursor = string | null;

export interface DashboardPage {
  items: DashboardSummary[];
  nextCursor: DashboardPageNextCursor;
}

export type DashboardSummaryWorkspaceId = string | null;

export type DashboardSummaryWorkspaceName = string | null;

export interface DashboardSummary {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  title: string;
  minimumRole: Role;
  workspaceId: DashboardSummaryWorkspaceId;
  workspaceName: DashboardSummaryWorkspaceName;
  widgetIds: string[];
}

export type DashboardWorkspaceId = string | null;

export type DashboardWorkspaceName = string | null;

export interface Dashboard {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  title: string;
  minimumRole: Role;
  workspaceId: DashboardWorkspaceId;
  workspaceName: DashboardWorkspaceName;
  widgetIds: string[];
  widgets: Widget[];
  layout: Layout;
}

export type WidgetTargetValue = number | null;

export interface Widget {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  dashboardId: string;
  /**
   * The widget's index in the dashboard's default order
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sortIndex: number;
  metricKey: string;
  type: WidgetType;
  title: string;
  unit: string;
  aggregation: Aggregation;
  targetValue: WidgetTargetValue;
  isLowerBetter: boolean;
}

export interface Layout {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  userId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  dashboardId: string;
  /** Widgets that are not listed follow in the dashboard's order */
  widgetOrder: string[];
  hidden: string[];
  pinnedWidgetIds: string[];
}

export type WidgetPageNextCursor = string | null;

export interface WidgetPage {
  items: Widget[];
  nextCursor: WidgetPageNextCursor;
}

export type WidgetSeriesCurrentValue = number | null;

/**
 * For the same number of days before `from`
 */
export type WidgetSeriesPreviousValue = number | null;

/**
 * The total of a pie's smallest labels, when `points` leaves them out
 */
export type WidgetSeriesOmittedValue = number | null;

/**
 * The newest point that is not in the future, in any period
 */
export type WidgetSeriesNewestPointAt = string | null;

export interface WidgetSeries {
  /** One per bucket that has data, or one per label for a pie */
  points: SeriesPoint[];
  bucketInterval: BucketInterval;
  from: string;
  to: string;
  currentValue: WidgetSeriesCurrentValue;
  /** For the same number of days before `from` */
  previousValue: WidgetSeriesPreviousValue;
  /** The total of a pie's smallest labels, when `points` leaves them out */
  omittedValue: WidgetSeriesOmittedValue;
  /** The newest point that is not in the future, in any period */
  newestPointAt: WidgetSeriesNewestPointAt;
  /** Whether `newestPointAt` starts a day, as a point without a time does */
  isNewestPointWholeDay: boolean;
}

export type SeriesPointLabel = string | null;

export interface SeriesPoint {
  /** The start of `date` */
  ts: string;
  /** The bucket's first day, or the last day on which a pie's label has a point */
  date: string;
  value: number;
  label: SeriesPointLabel;
}

export type BucketInterval = typeof BucketInterval[keyof typeof BucketInterval];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BucketInterval = {
  day: 'day',
  month: 'month',
  quarter: 'quarter',
  year: 'year',
} as const;

export type DevicePageNextCursor = string | null;

export interface DevicePage {
  items: Device[];
  nextCursor: DevicePageNextCursor;
}

export type DevicePushToken = string | null;

export interface Device {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  userId: string;
  userName: string;
  platform: string;
  model: string;
  pushToken: DevicePushToken;
  enrolledAt: string;
  lastSeenAt: string;
  status: DeviceStatus;
  /** Whether this device made the request */
  isCurrent: boolean;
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

export interface DocumentCapabilities {
  canComment: boolean;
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

export type DocumentVersionPreviewKey = string | null;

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
  storageKey: string;
  previewKey: DocumentVersionPreviewKey;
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

export type PermissionPageNextCursor = string | null;

export interface PermissionPage {
  items: Permission[];
  nextCursor: PermissionPageNextCursor;
}

export interface Permission {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  documentId: string;
  principalType: PrincipalType;
  principalId: string;
  principalName: string;
  level: PermissionLevel;
}

export type DocumentReaderPageNextCursor = string | null;

export interface DocumentReaderPage {
  items: DocumentReader[];
  nextCursor: DocumentReaderPageNextCursor;
}

export interface DocumentReader {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  email: string;
}

export type EffectiveAccessPageNextCursor = string | null;

export interface EffectiveAccessPage {
  items: EffectiveAccess[];
  nextCursor: EffectiveAccessPageNextCursor;
}

export interface EffectiveAccess {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  email: string;
  principalType: PrincipalType;
  principalId: string;
  principalName: string;
  level: PermissionLevel;
}

export type DocumentCommentPageNextCursor = string | null;

export interface DocumentCommentPage {
  items: DocumentComment[];
  nextCursor: DocumentCommentPageNextCursor;
}

export interface DocumentComment {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  documentId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  authorId: string;
  authorName: string;
  /** Empty once the comment is deleted */
  body: string;
  mentions: string[];
  mentionedUsers: UserReferenceOutput[];
  createdAt: string;
}

export type DocumentActivityPageNextCursor = string | null;

export interface DocumentActivityPage {
  items: DocumentActivity[];
  nextCursor: DocumentActivityPageNextCursor;
}

/**
 * Only for a caller who can set permissions, like level
 */
export type DocumentActivityPrincipalName = string | null;

export interface DocumentActivity {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  action: AuditAction;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  actorId: string;
  actorName: string;
  at: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  versionNumber?: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sourceVersionNumber?: number;
  isCopy?: boolean;
  isRemoval?: boolean;
  principalType?: PrincipalType;
  /** Only for a caller who can set permissions, like level */
  principalName?: DocumentActivityPrincipalName;
  level?: PermissionLevel;
}

export type DeletedDocumentPageNextCursor = string | null;

export interface DeletedDocumentPage {
  items: DeletedDocument[];
  nextCursor: DeletedDocumentPageNextCursor;
}

export type DeletedDocumentDeletedByName = string | null;

export interface DeletedDocument {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
  workspaceName: string;
  deletedAt: string;
  deletedByName: DeletedDocumentDeletedByName;
  purgeAt: string;
}

export type RestoredDocumentWorkspaceId = string | null;

export type RestoredDocumentFolderId = string | null;

export type RestoredDocumentDeletedAt = string | null;

export type RestoredDocumentPreviewKind = PreviewKind | null;

export type RestoredDocumentPreviewSha256 = string | null;

export type RestoredDocumentPreviewMimeType = string | null;

export type RestoredDocumentLevel = PermissionLevel | null;

export interface RestoredDocument {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  workspaceId: RestoredDocumentWorkspaceId;
  folderId: RestoredDocumentFolderId;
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
  deletedAt: RestoredDocumentDeletedAt;
  mimeType: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sizeBytes: number;
  sha256: string;
  previewStatus: PreviewStatus;
  previewKind: RestoredDocumentPreviewKind;
  previewSha256: RestoredDocumentPreviewSha256;
  previewMimeType: RestoredDocumentPreviewMimeType;
  level: RestoredDocumentLevel;
  capabilities: DocumentCapabilities;
}

export type UnmanagedDocumentPageNextCursor = string | null;

export interface UnmanagedDocumentPage {
  items: UnmanagedDocument[];
  nextCursor: UnmanagedDocumentPageNextCursor;
}

export interface UnmanagedDocument {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
  workspaceName: string;
  ownerName: string;
}

export type CalendarEventPageNextCursor = string | null;

export interface CalendarEventPage {
  items: CalendarEvent[];
  nextCursor: CalendarEventPageNextCursor;
}

export type CalendarEventRecurrence = Recurrence | null;

export type CalendarEventChannelId = string | null;

/**
 * Null unless the caller is a member of the channel
 */
export type CalendarEventChannelName = string | null;

export type CalendarEventCapabilities = {
  canEdit: boolean;
};

export interface CalendarEvent {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
  title: string;
  start: string;
  end: string;
  /**
   * The first date, in timeZone
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  startDate: string;
  /**
   * The last date, in timeZone
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  endDate: string;
  firstOccurrence: EventPeriod;
  timeZone: string;
  isAllDay: boolean;
  recurrence: CalendarEventRecurrence;
  cancelledDates: string[];
  isCancelled: boolean;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  creatorId: string;
  creatorName: string;
  attendeeIds: string[];
  attendees: UserReferenceOutput[];
  channelId: CalendarEventChannelId;
  /** Null unless the caller is a member of the channel */
  channelName: CalendarEventChannelName;
  capabilities: CalendarEventCapabilities;
}

export interface EventPeriod {
  start: string;
  end: string;
  /**
   * The first date, in timeZone
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  startDate: string;
  /**
   * The last date, in timeZone
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  endDate: string;
}

/**
 * The last date, in timeZone, on which an occurrence may start
 */
export type RecurrenceUntil = string | null;

export interface Recurrence {
  frequency: Frequency;
  /** The last date, in timeZone, on which an occurrence may start */
  until?: RecurrenceUntil;
}

export type FolderPageNextCursor = string | null;

export interface FolderPage {
  items: Folder[];
  nextCursor: FolderPageNextCursor;
}

export type FolderParentId = string | null;

export interface Folder {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
  parentId: FolderParentId;
  name: string;
}

/**
 * Readable documents, by subfolder id
 */
export type SubfolderDocumentCountsDocumentCounts = {[key: string]: number};

export interface SubfolderDocumentCounts {
  /** Readable documents, by subfolder id */
  documentCounts: SubfolderDocumentCountsDocumentCounts;
  /**
   * Counting stops at this number
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxDocumentCount: number;
}

export interface Health {
  status: string;
}

export type HomeNextEvent = CalendarEvent | null;

/**
 * Null unless the caller is an administrator
 */
export type HomeFirstSteps = FirstSteps | null;

export interface Home {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  unreadMessageCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  unreadNotificationCount: number;
  /**
   * Pending purchase orders whose approver is the caller
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  approvalCount: number;
  pinnedWidgets: Widget[];
  /** The caller's first 5 open tasks that are overdue or due within 7 days */
  dueTasks: Task[];
  hasMoreDueTasks: boolean;
  nextEvent: HomeNextEvent;
  /** Null unless the caller is an administrator */
  firstSteps: HomeFirstSteps;
}

export type TaskDueDate = string | null;

export type TaskDocumentId = string | null;

export type TaskCompletedAt = string | null;

export type TaskCapabilities = {
  canEdit: boolean;
  canDelete: boolean;
};

export interface Task {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  workspaceId: string;
  title: string;
  description: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  assigneeId: string;
  assigneeName: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  creatorId: string;
  creatorName: string;
  dueDate: TaskDueDate;
  status: TaskStatus;
  documentId: TaskDocumentId;
  createdAt: string;
  completedAt: TaskCompletedAt;
  capabilities: TaskCapabilities;
}

export interface FirstSteps {
  hasWorkspace: boolean;
  hasColleague: boolean;
  hasDocument: boolean;
  hasChannel: boolean;
  hasDashboard: boolean;
}

export type MetricPageNextCursor = string | null;

export interface MetricPage {
  items: Metric[];
  nextCursor: MetricPageNextCursor;
}

/**
 * The date of the last point, in the organisation's time zone
 */
export type MetricLastDay = string | null;

export interface Metric {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  key: string;
  isBuiltIn: boolean;
  /** The date of the last point, in the organisation's time zone */
  lastDay: MetricLastDay;
}

export interface MetricImportResult {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  importedCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  skippedCount: number;
  /** Set by a dry run that needs another field to read the file */
  question?: ImportQuestion;
  preview?: ImportPreview;
}

export type ImportQuestionField = typeof ImportQuestionField[keyof typeof ImportQuestionField];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ImportQuestionField = {
  dateColumn: 'dateColumn',
  valueColumn: 'valueColumn',
  labelColumn: 'labelColumn',
  dateOrder: 'dateOrder',
  decimalMark: 'decimalMark',
} as const;

export type ImportQuestionAmbiguousCell = {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  rowNumber: number;
  text: string;
};

export type ImportQuestionOptionsItem = {
  value: string;
  /** The column's first cell, or how this option reads ambiguousCell */
  example: string;
};

export interface ImportQuestion {
  field: ImportQuestionField;
  ambiguousCell?: ImportQuestionAmbiguousCell;
  options: ImportQuestionOptionsItem[];
}

export type ImportPreviewLabelColumn = string | null;

/**
 * HH:mm in the organisation's time zone, or null for a point given as a date
 */
export type ImportPreviewRowsItemTime = string | null;

export type ImportPreviewRowsItemLabel = string | null;

export type ImportPreviewRowsItem = {
  ts: string;
  /** In the organisation's time zone */
  date: string;
  /** HH:mm in the organisation's time zone, or null for a point given as a date */
  time: ImportPreviewRowsItemTime;
  value: number;
  label: ImportPreviewRowsItemLabel;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  rowNumber: number;
};

export interface ImportPreview {
  columnNames: string[];
  dateColumn: string;
  valueColumn: string;
  labelColumn: ImportPreviewLabelColumn;
  /** The first points */
  rows: ImportPreviewRowsItem[];
}

export type MetricPointPageNextCursor = string | null;

export interface MetricPointPage {
  items: MetricPoint[];
  nextCursor: MetricPointPageNextCursor;
}

/**
 * HH:mm in the organisation's time zone, or null for a point given as a date
 */
export type MetricPointTime = string | null;

export type MetricPointLabel = string | null;

export interface MetricPoint {
  ts: string;
  /** In the organisation's time zone */
  date: string;
  /** HH:mm in the organisation's time zone, or null for a point given as a date */
  time: MetricPointTime;
  value: number;
  label: MetricPointLabel;
}

export type ApiKeyPageNextCursor = string | null;

export interface ApiKeyPage {
  items: ApiKey[];
  nextCursor: ApiKeyPageNextCursor;
}

export type ApiKeyLastUsedAt = string | null;

export type ApiKeyRevokedAt = string | null;

export interface ApiKey {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  secretSuffix: string;
  createdAt: string;
  lastUsedAt: ApiKeyLastUsedAt;
  revokedAt: ApiKeyRevokedAt;
}

export type CreatedApiKeyLastUsedAt = string | null;

export type CreatedApiKeyRevokedAt = string | null;

export interface CreatedApiKey {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  secretSuffix: string;
  createdAt: string;
  lastUsedAt: CreatedApiKeyLastUsedAt;
  revokedAt: CreatedApiKeyRevokedAt;
  secret: string;
}

export type NotificationPageNextCursor = string | null;

export interface NotificationPage {
  items: Notification[];
  nextCursor: NotificationPageNextCursor;
}

export type NotificationReason = typeof NotificationReason[keyof typeof NotificationReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationReason = {
  message_mention: 'message_mention',
  comment_mention: 'comment_mention',
  document_shared: 'document_shared',
  task_assigned: 'task_assigned',
  task_completed: 'task_completed',
  event_invited: 'event_invited',
  event_changed: 'event_changed',
  event_cancelled: 'event_cancelled',
  approval_requested: 'approval_requested',
  approval_reassigned: 'approval_reassigned',
  order_approved: 'order_approved',
  order_rejected: 'order_rejected',
} as const;

export type NotificationTargetType = typeof NotificationTargetType[keyof typeof NotificationTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationTargetType = {
  message: 'message',
  document: 'document',
  task: 'task',
  event: 'event',
  purchase_order: 'purchase_order',
} as const;

export type NotificationChannelId = string | null;

export type NotificationSequence = number | null;

/**
 * Set when one occurrence of a series was cancelled
 */
export type NotificationOccurrenceStart = string | null;

export interface Notification {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  userId: string;
  kind: NotificationKind;
  reason: NotificationReason;
  actorName: string;
  /** The target's name at the time; empty for a direct message */
  title: string;
  targetType: NotificationTargetType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  refId: string;
  channelId: NotificationChannelId;
  sequence: NotificationSequence;
  /** Set when one occurrence of a series was cancelled */
  occurrenceStart: NotificationOccurrenceStart;
  read: boolean;
  createdAt: string;
}

export type UnreadNotificationSummaryNewestCreatedAt = string | null;

export interface UnreadNotificationSummary {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  unreadCount: number;
  newestCreatedAt: UnreadNotificationSummaryNewestCreatedAt;
}

export interface Organisation {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
  domain: string;
  ssoType: SsoType;
  mfaRequired: boolean;
  ipAllowList: string[];
  timeZone: string;
  /** The address of this request, as the allow list sees it */
  callerIp: string;
}

export interface OrganisationCounts {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  activeUserCount: number;
  /**
   * Active users who have signed in at least once
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  signedInUserCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  activeDeviceCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  pendingDeletionCount: number;
}

export type TimeZonePageNextCursor = string | null;

export interface TimeZonePage {
  items: TimeZoneOption[];
  nextCursor: TimeZonePageNextCursor;
}

export interface TimeZoneOption {
  name: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  offsetMinutes: number;
}

export type VersionSummaryPreviewKey = string | null;

export type VersionSummaryPreviewKind = PreviewKind | null;

export type VersionSummaryPreviewSha256 = string | null;

export type VersionSummaryPreviewMimeType = string | null;

export interface VersionSummary {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  documentId: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  number: number;
  storageKey: string;
  previewKey: VersionSummaryPreviewKey;
  mimeType: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sizeBytes: number;
  sha256: string;
  previewStatus: PreviewStatus;
  previewKind: VersionSummaryPreviewKind;
  previewSha256: VersionSummaryPreviewSha256;
  previewMimeType: VersionSummaryPreviewMimeType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  uploadedBy: string;
  uploadedAt: string;
}

export type CurrencyPageNextCursor = string | null;

export interface CurrencyPage {
  items: Currency[];
  nextCursor: CurrencyPageNextCursor;
}

export interface Currency {
  code: string;
  name: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minorUnits: number;
}

export type PurchaseOrderPageNextCursor = string | null;

export interface PurchaseOrderPage {
  items: PurchaseOrder[];
  nextCursor: PurchaseOrderPageNextCursor;
}

export type PurchaseOrderAttachmentDocId = string | null;

export type PurchaseOrderAttachmentName = string | null;

export type PurchaseOrderComment = string | null;

export type PurchaseOrderDecidedAt = string | null;

export type PurchaseOrderCapabilities = {
  canDecide: boolean;
  canReassign: boolean;
};

export interface PurchaseOrder {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  number: string;
  supplier: string;
  description: string;
  amount: string;
  currency: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  requesterId: string;
  requesterName: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  approverId: string;
  approverName: string;
  attachmentDocId: PurchaseOrderAttachmentDocId;
  attachmentName: PurchaseOrderAttachmentName;
  status: PurchaseOrderStatus;
  comment: PurchaseOrderComment;
  createdAt: string;
  decidedAt: PurchaseOrderDecidedAt;
  capabilities: PurchaseOrderCapabilities;
}

export type PurchaseOrderWithHistoryAttachmentDocId = string | null;

export type PurchaseOrderWithHistoryAttachmentName = string | null;

export type PurchaseOrderWithHistoryComment = string | null;

export type PurchaseOrderWithHistoryDecidedAt = string | null;

export type PurchaseOrderWithHistoryCapabilities = {
  canDecide: boolean;
  canReassign: boolean;
};

export interface PurchaseOrderWithHistory {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  number: string;
  supplier: string;
  description: string;
  amount: string;
  currency: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  requesterId: string;
  requesterName: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  approverId: string;
  approverName: string;
  attachmentDocId: PurchaseOrderWithHistoryAttachmentDocId;
  attachmentName: PurchaseOrderWithHistoryAttachmentName;
  status: PurchaseOrderStatus;
  comment: PurchaseOrderWithHistoryComment;
  createdAt: string;
  decidedAt: PurchaseOrderWithHistoryDecidedAt;
  capabilities: PurchaseOrderWithHistoryCapabilities;
  history: PurchaseOrderHistoryEntry[];
}

export interface PurchaseOrderHistoryEntry {
  action: PurchaseOrderAction;
  actorName: string;
  approverName: string;
  at: string;
}

export type PurchaseOrderAction = typeof PurchaseOrderAction[keyof typeof PurchaseOrderAction];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseOrderAction = {
  requested: 'requested',
  reassigned: 'reassigned',
  approved: 'approved',
  rejected: 'rejected',
} as const;

export interface ApprovalCount {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  count: number;
}

export type SearchResultPageNextCursor = string | null;

export interface SearchResultPage {
  items: SearchResult[];
  nextCursor: SearchResultPageNextCursor;
}

export type SearchResult = UserSearchResult | DocumentSearchResult | MessageSearchResult | TaskSearchResult | EventSearchResult | PurchaseOrderSearchResult;

export type UserSearchResultTargetType = typeof UserSearchResultTargetType[keyof typeof UserSearchResultTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserSearchResultTargetType = {
  user: 'user',
} as const;

export interface UserSearchResult {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  title: string;
  titleMatches: TextRange[];
  /** Plain text around the match; empty when the target has only a title */
  snippet: string;
  snippetMatches: TextRange[];
  targetType: UserSearchResultTargetType;
}

/**
 * Offsets in UTF-16 code units; end is exclusive
 */
export interface TextRange {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  start: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  end: number;
}

export type DocumentSearchResultTargetType = typeof DocumentSearchResultTargetType[keyof typeof DocumentSearchResultTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentSearchResultTargetType = {
  document: 'document',
} as const;

export interface DocumentSearchResult {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  title: string;
  titleMatches: TextRange[];
  /** Plain text around the match; empty when the target has only a title */
  snippet: string;
  snippetMatches: TextRange[];
  targetType: DocumentSearchResultTargetType;
  isAttachment: boolean;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  currentVersion: number;
  updatedAt: string;
}

export type MessageSearchResultTargetType = typeof MessageSearchResultTargetType[keyof typeof MessageSearchResultTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MessageSearchResultTargetType = {
  message: 'message',
} as const;

/**
 * The title is the author's name
 */
export interface MessageSearchResult {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  title: string;
  titleMatches: TextRange[];
  /** Plain text around the match; empty when the target has only a title */
  snippet: string;
  snippetMatches: TextRange[];
  targetType: MessageSearchResultTargetType;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  channelId: string;
  isDirect: boolean;
  /** For a direct message, the other member's name */
  channelName: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sequence: number;
  sentAt: string;
}

export type TaskSearchResultTargetType = typeof TaskSearchResultTargetType[keyof typeof TaskSearchResultTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TaskSearchResultTargetType = {
  task: 'task',
} as const;

export type TaskSearchResultDueDate = string | null;

export interface TaskSearchResult {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  title: string;
  titleMatches: TextRange[];
  /** Plain text around the match; empty when the target has only a title */
  snippet: string;
  snippetMatches: TextRange[];
  targetType: TaskSearchResultTargetType;
  status: TaskStatus;
  dueDate: TaskSearchResultDueDate;
  assigneeName: string;
}

export type EventSearchResultTargetType = typeof EventSearchResultTargetType[keyof typeof EventSearchResultTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EventSearchResultTargetType = {
  event: 'event',
} as const;

/**
 * At its next occurrence, or else at its first
 */
export interface EventSearchResult {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  title: string;
  titleMatches: TextRange[];
  /** Plain text around the match; empty when the target has only a title */
  snippet: string;
  snippetMatches: TextRange[];
  targetType: EventSearchResultTargetType;
  isAllDay: boolean;
  start: string;
  end: string;
  /**
   * The first date, in timeZone
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  startDate: string;
  /**
   * The last date, in timeZone
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  endDate: string;
}

export type PurchaseOrderSearchResultTargetType = typeof PurchaseOrderSearchResultTargetType[keyof typeof PurchaseOrderSearchResultTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseOrderSearchResultTargetType = {
  purchase_order: 'purchase_order',
} as const;

export interface PurchaseOrderSearchResult {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  title: string;
  titleMatches: TextRange[];
  /** Plain text around the match; empty when the target has only a title */
  snippet: string;
  snippetMatches: TextRange[];
  targetType: PurchaseOrderSearchResultTargetType;
  status: PurchaseOrderStatus;
  amount: string;
  currency: string;
}

export type SsoSettingsSaml = {
  entityId: string;
  signOnUrl: string;
  certificateExpiresAt: string;
};

export type SsoSettingsOidc = {
  issuer: string;
  clientId: string;
};

export interface SsoSettings {
  ssoType: SsoType;
  createsMembers: boolean;
  serviceProvider: ServiceProvider;
  saml?: SsoSettingsSaml;
  oidc?: SsoSettingsOidc;
}

export interface ServiceProvider {
  entityId: string;
  acsUrl: string;
  redirectUri: string;
}

export type TaskPageNextCursor = string | null;

export interface TaskPage {
  items: Task[];
  nextCursor: TaskPageNextCursor;
}

export type DeletionRequestRequestedAt = string | null;

export interface DeletionRequest {
  status: DeletionStatus;
  requestedAt: DeletionRequestRequestedAt;
}

export type UserPageNextCursor = string | null;

export interface UserPage {
  items: User[];
  nextCursor: UserPageNextCursor;
}

export type ManagedUserPageNextCursor = string | null;

export interface ManagedUserPage {
  items: ManagedUser[];
  nextCursor: ManagedUserPageNextCursor;
}

export type ManagedUserDeletionRequestedAt = string | null;

/**
 * Null until the first sign-in
 */
export type ManagedUserLastSeenAt = string | null;

export interface ManagedUser {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  orgId: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
  createdAt: string;
  deletionStatus: DeletionStatus;
  deletionRequestedAt: ManagedUserDeletionRequestedAt;
  /** Null until the first sign-in */
  lastSeenAt: ManagedUserLastSeenAt;
  hasAuthenticator: boolean;
}

export type UserImportResultImportedCountByRole = {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  member: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  manager: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  admin: number;
};

export type UserImportResultSampleUsersItem = {
  name: string;
  email: string;
  role: Role;
};

export interface UserImportResult {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  importedCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  skippedCount: number;
  importedCountByRole: UserImportResultImportedCountByRole;
  /** The first new users, highest role first */
  sampleUsers: UserImportResultSampleUsersItem[];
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

export type ErrorResponseOutputFieldErrors = {[key: string]: string};

export interface ErrorResponseOutput {
  code: ErrorCode;
  message: string;
  fieldErrors?: ErrorResponseOutputFieldErrors;
}

export interface MessageSummaryOutput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sequence: number;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  authorId: string;
  authorName: string;
  /** The first 200 characters */
  body: string;
  hasAttachment: boolean;
  isDeleted: boolean;
}

/**
 * Only a device holds pending and failed messages
 */
export type MessageOutputStatus = typeof MessageOutputStatus[keyof typeof MessageOutputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MessageOutputStatus = {
  pending: 'pending',
  sent: 'sent',
  failed: 'failed',
} as const;

export type MessageOutputAttachmentDocId = string | null;

export type MessageOutputReplyTo = MessageSummaryOutput | null;

export type MessageOutputEditedAt = string | null;

export type MessageOutputDeletedAt = string | null;

export interface MessageOutput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  channelId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  authorId: string;
  authorName: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /** Only a device holds pending and failed messages */
  status: MessageOutputStatus;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  sequence: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  changeSequence: number;
  body: string;
  mentions: string[];
  mentionedUsers: UserReferenceOutput[];
  attachmentDocId: MessageOutputAttachmentDocId;
  replyTo: MessageOutputReplyTo;
  reactions: ReactionOutput[];
  sentAt: string;
  editedAt: MessageOutputEditedAt;
  deletedAt: MessageOutputDeletedAt;
}

export interface ReactionOutput {
  type: ReactionType;
  userIds: string[];
}

export interface UserReferenceOutput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: string;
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

export type SocketMessageAttachmentDocId = string | null;

export type SocketMessageReplyToId = string | null;

export interface SocketMessage {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  channelId: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  clientId: string;
  /** @maxLength 16000 */
  body: string;
  /** @maxItems 200 */
  mentions?: string[];
  attachmentDocId?: SocketMessageAttachmentDocId;
  replyToId?: SocketMessageReplyToId;
}

export type MessageAcknowledgementClientId = string | null;

export interface MessageAcknowledgement {
  clientId: MessageAcknowledgementClientId;
  message?: MessageOutput;
  error?: ErrorResponseOutput;
}

export interface ReadPosition {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  channelId: string;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  sequence: number;
}

export interface MetricUpdate {
  metricKey: string;
}

export type SsoFailureReason = typeof SsoFailureReason[keyof typeof SsoFailureReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoFailureReason = {
  request_expired: 'request_expired',
  invalid_response: 'invalid_response',
  provider_refused: 'provider_refused',
  provider_unavailable: 'provider_unavailable',
  missing_email: 'missing_email',
  unknown_user: 'unknown_user',
  ip_not_allowed: 'ip_not_allowed',
} as const;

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
 * An instant, or a date in the caller's time zone. Inclusive
 */
from?: string | string;
/**
 * An instant (exclusive), or a date in the caller's time zone (inclusive)
 */
to?: string | string;
};

export type ExportAuditEntriesParams = {
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
actorId?: string;
action?: AuditAction;
/**
 * An instant, or a date in the caller's time zone. Inclusive
 */
from?: string | string;
/**
 * An instant (exclusive), or a date in the caller's time zone (inclusive)
 */
to?: string | string;
};

export type ListChannelsParams = {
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

export type ListChannelMembersParams = {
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
};

export type ListMessagesParams = {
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
 * @minimum 0
 * @maximum 2147483647
 */
beforeSequence?: number;
/**
 * @minimum 0
 * @maximum 2147483647
 */
aroundSequence?: number;
/**
 * @minimum 0
 * @maximum 2147483647
 */
afterChangeSequence?: number;
};

export type ListDashboardsParams = {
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

export type GetWidgetSeriesParams = {
/**
 * The first day. An instant stands for the whole of its day
 */
from?: string | string;
/**
 * The last day, or the instant before which the last day lies
 */
to?: string | string;
/**
 * The length of the period when `from` is absent. Defaults to `all`
 */
range?: RangeName;
};

export type ListAdminDashboardsParams = {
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

export type PreviewWidgetSeriesParams = {
/**
 * The first day. An instant stands for the whole of its day
 */
from?: string | string;
/**
 * The last day, or the instant before which the last day lies
 */
to?: string | string;
/**
 * The length of the period when `from` is absent. Defaults to `all`
 */
range?: RangeName;
/**
 * @minLength 1
 * @maxLength 255
 */
metricKey: string;
type: WidgetType;
aggregation: Aggregation;
};

export type ListMyDevicesParams = {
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

export type ListDevicesParams = {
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
userId?: string;
status?: DeviceStatus;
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
sort?: DocumentSort;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
folderId?: string;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
workspaceId?: string;
/**
 * Text that the name contains, ignoring case and accents
 * @maxLength 255
 */
query?: string;
/**
 * With folderId: the document that has the same name
 * @minLength 1
 * @maxLength 255
 */
name?: string;
};

export type ListSharedDocumentsParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
sort?: DocumentSort;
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

export type ListDocumentReadersParams = {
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
};

export type ListDocumentAccessParams = {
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
};

export type ListDocumentCommentsParams = {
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

export type ListDocumentActivityParams = {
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

export type ListDeletedDocumentsParams = {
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

export type ListUnmanagedDocumentsParams = {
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

export type ListEventsParams = {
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
 * An instant, or a date in the caller's time zone. Inclusive
 */
from: string | string;
/**
 * An instant (exclusive), or a date in the caller's time zone (inclusive)
 */
to: string | string;
};

export type GetEventParams = {
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
occurrenceStart?: string;
};

export type CancelEventParams = {
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
clientId?: string;
};

export type CancelOccurrenceParams = {
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
clientId?: string;
};

export type ListFoldersParams = {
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
workspaceId: string;
};

export type ListMetricsParams = {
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
};

export type ImportMetricPointsBodyDateOrder = typeof ImportMetricPointsBodyDateOrder[keyof typeof ImportMetricPointsBodyDateOrder];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ImportMetricPointsBodyDateOrder = {
  day_first: 'day_first',
  month_first: 'month_first',
  year_first: 'year_first',
} as const;

export type ImportMetricPointsBodyDecimalMark = typeof ImportMetricPointsBodyDecimalMark[keyof typeof ImportMetricPointsBodyDecimalMark];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ImportMetricPointsBodyDecimalMark = {
  point: 'point',
  comma: 'comma',
} as const;

export type ImportMetricPointsBody = {
  /**
   * @minLength 1
   * @maxLength 255
   */
  metricKey: string;
  dryRun?: boolean;
  dateColumn?: string;
  valueColumn?: string;
  /** An empty value imports no labels */
  labelColumn?: string;
  dateOrder?: ImportMetricPointsBodyDateOrder;
  decimalMark?: ImportMetricPointsBodyDecimalMark;
  file: Blob;
};

export type ListMetricPointsParams = {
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

export type DeleteMetricPointParams = {
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
ts: string;
/**
 * @maxLength 255
 */
label?: string;
};

export type ListApiKeysParams = {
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

export type ListNotificationsParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
kind?: NotificationKind;
read?: boolean;
};

export type ListPurchaseOrdersParams = {
/**
 * @maxLength 4096
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 200
 */
limit?: number;
status?: PurchaseOrderStatus;
isDecided?: boolean;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
requesterId?: string;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
approverId?: string;
};

export type ListSearchResultsParams = {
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
query: string;
targetType?: SearchTargetType;
/**
 * Returns only the first results of each type, as a single page
 * @minimum 1
 * @maximum 200
 */
limitPerType?: number;
};

export type ListTasksParams = {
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
workspaceId?: string;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
assigneeId?: string;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
creatorId?: string;
status?: TaskStatus;
isDone?: boolean;
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
 */
dueFrom?: string;
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
 */
dueTo?: string;
};

export type DeleteTaskParams = {
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
clientId?: string;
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

export type ListManagedUsersParams = {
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
role?: Role;
/**
 * An invited user is active and has never signed in
 */
status?: ListManagedUsersStatus;
deletionStatus?: DeletionStatus;
};

export type ListManagedUsersStatus = typeof ListManagedUsersStatus[keyof typeof ListManagedUsersStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListManagedUsersStatus = {
  active: 'active',
  invited: 'invited',
  deactivated: 'deactivated',
} as const;

export type ImportUsersBody = {
  dryRun?: boolean;
  /**
   * Every active user in the file joins this workspace
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  workspaceId?: string;
  file: Blob;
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
 * @summary Get the caller's account settings
 */
export const getAccount = (
    
 ) => {
      return sendRequest<Account>(
      {url: `/me/account`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Turn e-mail notifications on or off
 */
export const updateAccount = (
    accountChanges: AccountChanges,
 ) => {
      return sendRequest<Account>(
      {url: `/me/account`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: accountChanges
    },
      );
    }
  
/**
 * @summary Change the caller's password, ending their other sessions
 */
export const changePassword = (
    passwordChange: PasswordChange,
 ) => {
      return sendRequest<void>(
      {url: `/me/password`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passwordChange
    },
      );
    }
  
/**
 * @summary Create a TOTP key, which takes effect once it is confirmed
 */
export const createAuthenticatorKey = (
    
 ) => {
      return sendRequest<AuthenticatorKey>(
      {url: `/me/authenticator`, method: 'POST'
    },
      );
    }
  
/**
 * @summary Confirm the TOTP key with one of its codes
 */
export const confirmAuthenticator = (
    mfaCodeBody: MfaCodeBody,
 ) => {
      return sendRequest<RecoveryCodeSet>(
      {url: `/me/authenticator/confirm`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mfaCodeBody
    },
      );
    }
  
/**
 * @summary Replace the recovery codes, given a TOTP code or a recovery code
 */
export const replaceRecoveryCodes = (
    mfaCodeBody: MfaCodeBody,
 ) => {
      return sendRequest<RecoveryCodeSet>(
      {url: `/me/authenticator/recovery-codes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mfaCodeBody
    },
      );
    }
  
/**
 * @summary Return to e-mailed codes, given a TOTP code or a recovery code
 */
export const removeAuthenticator = (
    mfaCodeBody: MfaCodeBody,
 ) => {
      return sendRequest<void>(
      {url: `/me/authenticator/remove`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mfaCodeBody
    },
      );
    }
  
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
 * @summary Download the matching audit entries as CSV, newest first
 */
export const exportAuditEntries = (
    params?: ExportAuditEntriesParams,
 ) => {
      return sendRequest<string>(
      {url: `/admin/audit-entries/export`, method: 'GET',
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
 * @summary List the caller's channels and direct messages, most recently active first
 */
export const listChannels = (
    params?: ListChannelsParams,
 ) => {
      return sendRequest<ChannelPage>(
      {url: `/channels`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create a channel for members of a workspace, with the caller as a member
 */
export const createChannel = (
    newChannel: NewChannel,
 ) => {
      return sendRequest<Channel>(
      {url: `/channels`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newChannel
    },
      );
    }
  
/**
 * @summary Create the caller's direct channel with a user, or return the existing one with 200
 */
export const openDirectChannel = (
    newDirectChannel: NewDirectChannel,
 ) => {
      return sendRequest<Channel>(
      {url: `/channels/direct`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newDirectChannel
    },
      );
    }
  
/**
 * @summary Get a channel
 */
export const getChannel = (
    id: string,
 ) => {
      return sendRequest<Channel>(
      {url: `/channels/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Rename a channel
 */
export const renameChannel = (
    id: string,
    channelChanges: ChannelChanges,
 ) => {
      return sendRequest<Channel>(
      {url: `/channels/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: channelChanges
    },
      );
    }
  
/**
 * @summary List a channel's members by name
 */
export const listChannelMembers = (
    id: string,
    params?: ListChannelMembersParams,
 ) => {
      return sendRequest<ChannelMemberPage>(
      {url: `/channels/${id}/members`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Add a member of the channel's workspace to the channel
 */
export const addChannelMember = (
    id: string,
    userId: string,
 ) => {
      return sendRequest<void>(
      {url: `/channels/${id}/members/${userId}`, method: 'PUT'
    },
      );
    }
  
/**
 * @summary Leave a channel or, as a manager in it, remove a member
 */
export const removeChannelMember = (
    id: string,
    userId: string,
 ) => {
      return sendRequest<void>(
      {url: `/channels/${id}/members/${userId}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary Move the caller's read position forward
 */
export const markChannelRead = (
    id: string,
    readMarker: ReadMarker,
 ) => {
      return sendRequest<void>(
      {url: `/channels/${id}/read`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: readMarker
    },
      );
    }
  
/**
 * @summary List messages, newest first; with afterChangeSequence, the changed ones, oldest change first
 */
export const listMessages = (
    id: string,
    params?: ListMessagesParams,
 ) => {
      return sendRequest<MessagePage>(
      {url: `/channels/${id}/messages`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Send a message
 */
export const sendMessage = (
    id: string,
    newMessage: NewMessage,
 ) => {
      return sendRequest<MessageOutput>(
      {url: `/channels/${id}/messages`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newMessage
    },
      );
    }
  
/**
 * @summary Edit one of the caller's messages
 */
export const editMessage = (
    id: string,
    messageChanges: MessageChanges,
 ) => {
      return sendRequest<MessageOutput>(
      {url: `/messages/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: messageChanges
    },
      );
    }
  
/**
 * @summary Delete the content of one of the caller's messages, and return what remains
 */
export const deleteMessage = (
    id: string,
 ) => {
      return sendRequest<MessageOutput>(
      {url: `/messages/${id}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary React to a message
 */
export const addReaction = (
    id: string,
    type: ReactionType,
 ) => {
      return sendRequest<MessageOutput>(
      {url: `/messages/${id}/reactions/${type}`, method: 'PUT'
    },
      );
    }
  
/**
 * @summary Remove the caller's reaction from a message
 */
export const removeReaction = (
    id: string,
    type: ReactionType,
 ) => {
      return sendRequest<MessageOutput>(
      {url: `/messages/${id}/reactions/${type}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary List the dashboards whose audience the caller is in
 */
export const listDashboards = (
    params?: ListDashboardsParams,
 ) => {
      return sendRequest<DashboardPage>(
      {url: `/dashboards`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Get a dashboard with its widgets and the caller's layout
 */
export const getDashboard = (
    id: string,
 ) => {
      return sendRequest<Dashboard>(
      {url: `/dashboards/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Replace the caller's layout. Ids that are not widgets of the dashboard are dropped
 */
export const saveDashboardLayout = (
    id: string,
    layoutChanges: LayoutChanges,
 ) => {
      return sendRequest<Layout>(
      {url: `/dashboards/${id}/layout`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: layoutChanges
    },
      );
    }
  
/**
 * @summary List all of the caller's pinned widgets, in one page
 */
export const listPinnedWidgets = (
    
 ) => {
      return sendRequest<WidgetPage>(
      {url: `/widgets/pinned`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Get a widget's points, aggregated over whole days of the organisation's time zone
 */
export const getWidgetSeries = (
    id: string,
    params?: GetWidgetSeriesParams,
 ) => {
      return sendRequest<WidgetSeries>(
      {url: `/widgets/${id}/points`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary List all dashboards, whatever their audience
 */
export const listAdminDashboards = (
    params?: ListAdminDashboardsParams,
 ) => {
      return sendRequest<DashboardPage>(
      {url: `/admin/dashboards`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create a dashboard
 */
export const createDashboard = (
    newDashboard: NewDashboard,
 ) => {
      return sendRequest<Dashboard>(
      {url: `/admin/dashboards`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newDashboard
    },
      );
    }
  
/**
 * @summary Get a dashboard, whatever its audience
 */
export const getAdminDashboard = (
    id: string,
 ) => {
      return sendRequest<Dashboard>(
      {url: `/admin/dashboards/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Change a dashboard's title, audience or default widget order
 */
export const updateDashboard = (
    id: string,
    dashboardChanges: DashboardChanges,
 ) => {
      return sendRequest<Dashboard>(
      {url: `/admin/dashboards/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: dashboardChanges
    },
      );
    }
  
/**
 * @summary Delete a dashboard with its widgets. The points stay
 */
export const deleteDashboard = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/admin/dashboards/${id}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary Add a widget to the end of a dashboard
 */
export const createWidget = (
    id: string,
    newWidget: NewWidget,
 ) => {
      return sendRequest<Widget>(
      {url: `/admin/dashboards/${id}/widgets`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newWidget
    },
      );
    }
  
/**
 * @summary Get the points that a widget with these settings would show
 */
export const previewWidgetSeries = (
    params: PreviewWidgetSeriesParams,
 ) => {
      return sendRequest<WidgetSeries>(
      {url: `/admin/widgets/preview`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Change a widget
 */
export const updateWidget = (
    id: string,
    widgetChanges: WidgetChanges,
 ) => {
      return sendRequest<Widget>(
      {url: `/admin/widgets/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: widgetChanges
    },
      );
    }
  
/**
 * @summary Delete a widget. The points stay
 */
export const deleteWidget = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/admin/widgets/${id}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary List the caller's active devices
 */
export const listMyDevices = (
    params?: ListMyDevicesParams,
 ) => {
      return sendRequest<DevicePage>(
      {url: `/me/devices`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Revoke one of the caller's devices
 */
export const revokeMyDevice = (
    id: string,
 ) => {
      return sendRequest<Device>(
      {url: `/me/devices/${id}/revoke`, method: 'POST'
    },
      );
    }
  
/**
 * @summary List the organisation's devices by their user's name
 */
export const listDevices = (
    params?: ListDevicesParams,
 ) => {
      return sendRequest<DevicePage>(
      {url: `/admin/devices`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Revoke a device, which signs it out and wipes it at its next contact
 */
export const revokeDevice = (
    id: string,
 ) => {
      return sendRequest<Device>(
      {url: `/admin/devices/${id}/revoke`, method: 'POST'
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
 * @summary List the readable documents of a folder or a workspace
 */
export const listDocuments = (
    params?: ListDocumentsParams,
 ) => {
      return sendRequest<DocumentPage>(
      {url: `/documents`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary List the readable documents of workspaces that the caller is not a member of
 */
export const listSharedDocuments = (
    params?: ListSharedDocumentsParams,
 ) => {
      return sendRequest<DocumentPage>(
      {url: `/documents/shared`, method: 'GET',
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
 * @summary Rename a document, or move it within its workspace
 */
export const updateDocument = (
    id: string,
    documentChanges: DocumentChanges,
 ) => {
      return sendRequest<Document>(
      {url: `/documents/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: documentChanges
    },
      );
    }
  
/**
 * @summary Delete a document; an administrator can restore it for 30 days
 */
export const deleteDocument = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/documents/${id}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary Audit a view of a copy on the device
 */
export const recordDocumentView = (
    id: string,
    viewReport: ViewReport,
 ) => {
      return sendRequest<void>(
      {url: `/documents/${id}/views`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: viewReport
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
 * @summary Copy a version as the new current version
 */
export const restoreVersion = (
    id: string,
 ) => {
      return sendRequest<Document>(
      {url: `/versions/${id}/restore`, method: 'POST'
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
 * @summary Share a document with colleagues, or audit a copy that is about to be sent
 */
export const shareDocument = (
    id: string,
    newShare: NewShare,
 ) => {
      return sendRequest<void>(
      {url: `/documents/${id}/shares`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newShare
    },
      );
    }
  
/**
 * @summary List all of a document's grants
 */
export const listDocumentPermissions = (
    id: string,
 ) => {
      return sendRequest<PermissionPage>(
      {url: `/documents/${id}/permissions`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Replace all of a document's grants
 */
export const replaceDocumentPermissions = (
    id: string,
    grantSet: GrantSet,
 ) => {
      return sendRequest<PermissionPage>(
      {url: `/documents/${id}/permissions`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: grantSet
    },
      );
    }
  
/**
 * @summary List the users who can read a document
 */
export const listDocumentReaders = (
    id: string,
    params?: ListDocumentReadersParams,
 ) => {
      return sendRequest<DocumentReaderPage>(
      {url: `/documents/${id}/readers`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary List each reader's effective level, with the grant that gives it
 */
export const listDocumentAccess = (
    id: string,
    params?: ListDocumentAccessParams,
 ) => {
      return sendRequest<EffectiveAccessPage>(
      {url: `/documents/${id}/access`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary List a document's comments, newest first
 */
export const listDocumentComments = (
    id: string,
    params?: ListDocumentCommentsParams,
 ) => {
      return sendRequest<DocumentCommentPage>(
      {url: `/documents/${id}/comments`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Comment on a document, and notify the tagged users who can read it
 */
export const createDocumentComment = (
    id: string,
    newDocumentComment: NewDocumentComment,
 ) => {
      return sendRequest<DocumentComment>(
      {url: `/documents/${id}/comments`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newDocumentComment
    },
      );
    }
  
/**
 * @summary Delete the caller's own comment
 */
export const deleteDocumentComment = (
    id: string,
    commentId: string,
 ) => {
      return sendRequest<void>(
      {url: `/documents/${id}/comments/${commentId}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary List a document's audit entries, newest first
 */
export const listDocumentActivity = (
    id: string,
    params?: ListDocumentActivityParams,
 ) => {
      return sendRequest<DocumentActivityPage>(
      {url: `/documents/${id}/activity`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary List the deleted documents that can still be restored
 */
export const listDeletedDocuments = (
    params?: ListDeletedDocumentsParams,
 ) => {
      return sendRequest<DeletedDocumentPage>(
      {url: `/admin/documents/deleted`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Restore a document within 30 days of its deletion
 */
export const restoreDocument = (
    id: string,
 ) => {
      return sendRequest<RestoredDocument>(
      {url: `/documents/${id}/restore`, method: 'POST'
    },
      );
    }
  
/**
 * @summary List the documents on which no active manager or administrator has manage
 */
export const listUnmanagedDocuments = (
    params?: ListUnmanagedDocumentsParams,
 ) => {
      return sendRequest<UnmanagedDocumentPage>(
      {url: `/admin/documents/unmanaged`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Grant manage on an unmanaged document to a manager or an administrator
 */
export const appointDocumentManager = (
    id: string,
    managerAppointment: ManagerAppointment,
 ) => {
      return sendRequest<void>(
      {url: `/admin/documents/${id}/manager`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: managerAppointment
    },
      );
    }
  
/**
 * @summary List the occurrences in the caller's workspaces that overlap a range of at most 400 days
 */
export const listEvents = (
    params: ListEventsParams,
 ) => {
      return sendRequest<CalendarEventPage>(
      {url: `/events`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create an event
 */
export const createEvent = (
    newEvent: NewEvent,
 ) => {
      return sendRequest<CalendarEvent>(
      {url: `/events`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newEvent
    },
      );
    }
  
/**
 * @summary Get an event at its first occurrence, or at the one of occurrenceStart
 */
export const getEvent = (
    id: string,
    params?: GetEventParams,
 ) => {
      return sendRequest<CalendarEvent>(
      {url: `/events/${id}`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Change the given fields of an event, for all its occurrences
 */
export const updateEvent = (
    id: string,
    eventChanges: EventChanges,
 ) => {
      return sendRequest<CalendarEvent>(
      {url: `/events/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: eventChanges
    },
      );
    }
  
/**
 * @summary Cancel an event with all its occurrences
 */
export const cancelEvent = (
    id: string,
    params?: CancelEventParams,
 ) => {
      return sendRequest<void>(
      {url: `/events/${id}`, method: 'DELETE',
        params
    },
      );
    }
  
/**
 * @summary Cancel one occurrence of an event
 */
export const cancelOccurrence = (
    id: string,
    startDate: string,
    params?: CancelOccurrenceParams,
 ) => {
      return sendRequest<void>(
      {url: `/events/${id}/occurrences/${startDate}`, method: 'DELETE',
        params
    },
      );
    }
  
/**
 * @summary Download an event as an iCalendar file
 */
export const getEventIcs = (
    id: string,
 ) => {
      return sendRequest<string>(
      {url: `/events/${id}/ics`, method: 'GET'
    },
      );
    }
  
/**
 * @summary List all of a workspace's folders by name, its root folder included
 */
export const listFolders = (
    params: ListFoldersParams,
 ) => {
      return sendRequest<FolderPage>(
      {url: `/folders`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create a folder
 */
export const createFolder = (
    newFolder: NewFolder,
 ) => {
      return sendRequest<Folder>(
      {url: `/folders`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newFolder
    },
      );
    }
  
/**
 * @summary Count the readable documents in each subfolder
 */
export const getSubfolderDocumentCounts = (
    id: string,
 ) => {
      return sendRequest<SubfolderDocumentCounts>(
      {url: `/folders/${id}/document-counts`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Rename a folder, or move it within its workspace
 */
export const updateFolder = (
    id: string,
    folderChanges: FolderChanges,
 ) => {
      return sendRequest<Folder>(
      {url: `/folders/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: folderChanges
    },
      );
    }
  
/**
 * @summary Delete an empty folder
 */
export const deleteFolder = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/folders/${id}`, method: 'DELETE'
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
 * @summary Get the caller's counts, pinned widgets, due tasks and next event
 */
export const getHome = (
    
 ) => {
      return sendRequest<Home>(
      {url: `/home`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Add or replace points. The bearer token is an API key or an administrator's access token
 */
export const ingestMetricPoints = (
    metricPointBatch: MetricPointBatch,
 ) => {
      return sendRequest<void>(
      {url: `/metrics/points`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: metricPointBatch
    },
      );
    }
  
/**
 * @summary List the organisation's metrics by key
 */
export const listMetrics = (
    params?: ListMetricsParams,
 ) => {
      return sendRequest<MetricPage>(
      {url: `/admin/metrics`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Import the points of one metric from a CSV file
 */
export const importMetricPoints = (
    importMetricPointsBody: ImportMetricPointsBody,
 ) => {const formData = new FormData();
formData.append(`metricKey`, importMetricPointsBody.metricKey)
if(importMetricPointsBody.dryRun !== undefined) {
 formData.append(`dryRun`, importMetricPointsBody.dryRun.toString())
 }
if(importMetricPointsBody.dateColumn !== undefined) {
 formData.append(`dateColumn`, importMetricPointsBody.dateColumn)
 }
if(importMetricPointsBody.valueColumn !== undefined) {
 formData.append(`valueColumn`, importMetricPointsBody.valueColumn)
 }
if(importMetricPointsBody.labelColumn !== undefined) {
 formData.append(`labelColumn`, importMetricPointsBody.labelColumn)
 }
if(importMetricPointsBody.dateOrder !== undefined) {
 formData.append(`dateOrder`, importMetricPointsBody.dateOrder)
 }
if(importMetricPointsBody.decimalMark !== undefined) {
 formData.append(`decimalMark`, importMetricPointsBody.decimalMark)
 }
formData.append(`file`, importMetricPointsBody.file)

      return sendRequest<MetricImportResult>(
      {url: `/admin/metrics/import`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      );
    }
  
/**
 * @summary Delete a metric with all its points
 */
export const deleteMetric = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/admin/metrics/${id}`, method: 'DELETE'
    },
      );
    }
  
/**
 * @summary List a metric's stored points, newest first
 */
export const listMetricPoints = (
    id: string,
    params?: ListMetricPointsParams,
 ) => {
      return sendRequest<MetricPointPage>(
      {url: `/admin/metrics/${id}/points`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Delete the point with this time and label
 */
export const deleteMetricPoint = (
    id: string,
    params: DeleteMetricPointParams,
 ) => {
      return sendRequest<void>(
      {url: `/admin/metrics/${id}/points`, method: 'DELETE',
        params
    },
      );
    }
  
/**
 * @summary List API keys, newest first
 */
export const listApiKeys = (
    params?: ListApiKeysParams,
 ) => {
      return sendRequest<ApiKeyPage>(
      {url: `/admin/api-keys`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create an API key. Only this response holds its secret
 */
export const createApiKey = (
    newApiKey: NewApiKey,
 ) => {
      return sendRequest<CreatedApiKey>(
      {url: `/admin/api-keys`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newApiKey
    },
      );
    }
  
/**
 * @summary Revoke an API key
 */
export const revokeApiKey = (
    id: string,
 ) => {
      return sendRequest<ApiKey>(
      {url: `/admin/api-keys/${id}/revoke`, method: 'POST'
    },
      );
    }
  
/**
 * @summary List the caller's notifications, newest first
 */
export const listNotifications = (
    params?: ListNotificationsParams,
 ) => {
      return sendRequest<NotificationPage>(
      {url: `/notifications`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Count the caller's unread notifications
 */
export const summariseUnreadNotifications = (
    
 ) => {
      return sendRequest<UnreadNotificationSummary>(
      {url: `/notifications/unread`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Mark the selected notifications as read, or all of the caller's with an empty body
 */
export const markNotificationsRead = (
    notificationSelection: NotificationSelection,
 ) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: notificationSelection
    },
      );
    }
  
/**
 * @summary Store the push token of the caller's device
 */
export const registerPushToken = (
    pushRegistration: PushRegistration,
 ) => {
      return sendRequest<void>(
      {url: `/notifications/push-token`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pushRegistration
    },
      );
    }
  
/**
 * @summary Get the organisation's settings
 */
export const getOrganisation = (
    
 ) => {
      return sendRequest<Organisation>(
      {url: `/admin/organisation`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Change the organisation's name, time zone, MFA requirement or IP allow list
 */
export const updateOrganisation = (
    organisationChanges: OrganisationChanges,
 ) => {
      return sendRequest<Organisation>(
      {url: `/admin/organisation`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: organisationChanges
    },
      );
    }
  
/**
 * @summary Count users, devices and pending deletion requests
 */
export const getOrganisationCounts = (
    
 ) => {
      return sendRequest<OrganisationCounts>(
      {url: `/admin/organisation/counts`, method: 'GET'
    },
      );
    }
  
/**
 * @summary List the time zones that an organisation can use
 */
export const listTimeZones = (
    
 ) => {
      return sendRequest<TimeZonePage>(
      {url: `/admin/time-zones`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Get a version with the state of its preview
 */
export const getVersion = (
    id: string,
 ) => {
      return sendRequest<VersionSummary>(
      {url: `/versions/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary List the currencies that an order can use, in one page
 */
export const listCurrencies = (
    
 ) => {
      return sendRequest<CurrencyPage>(
      {url: `/currencies`, method: 'GET'
    },
      );
    }
  
/**
 * @summary List the orders that the caller can read, most recently raised or decided first
 */
export const listPurchaseOrders = (
    params?: ListPurchaseOrdersParams,
 ) => {
      return sendRequest<PurchaseOrderPage>(
      {url: `/purchase-orders`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Raise an order
 */
export const createPurchaseOrder = (
    newPurchaseOrder: NewPurchaseOrder,
 ) => {
      return sendRequest<PurchaseOrderWithHistory>(
      {url: `/purchase-orders`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newPurchaseOrder
    },
      );
    }
  
/**
 * @summary Count the pending orders that the caller must decide
 */
export const getApprovalCount = (
    
 ) => {
      return sendRequest<ApprovalCount>(
      {url: `/purchase-orders/approval-count`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Get an order with its history
 */
export const getPurchaseOrder = (
    id: string,
 ) => {
      return sendRequest<PurchaseOrderWithHistory>(
      {url: `/purchase-orders/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Approve or reject a pending order
 */
export const decidePurchaseOrder = (
    id: string,
    purchaseOrderDecision: PurchaseOrderDecision,
 ) => {
      return sendRequest<PurchaseOrderWithHistory>(
      {url: `/purchase-orders/${id}/decision`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: purchaseOrderDecision
    },
      );
    }
  
/**
 * @summary Give a pending order to another approver
 */
export const reassignPurchaseOrder = (
    id: string,
    purchaseOrderReassignment: PurchaseOrderReassignment,
 ) => {
      return sendRequest<void>(
      {url: `/purchase-orders/${id}/approver`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: purchaseOrderReassignment
    },
      );
    }
  
/**
 * @summary Search everything that the caller can open. Results are grouped by type, newest first
 */
export const listSearchResults = (
    params: ListSearchResultsParams,
 ) => {
      return sendRequest<SearchResultPage>(
      {url: `/search`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Get an organisation's SAML service provider metadata
 */
export const getSamlMetadata = (
    domain: string,
 ) => {
      return sendRequest<string>(
      {url: `/auth/saml/${domain}/metadata`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Receive the form fields SAMLResponse and RelayState, and redirect the browser to the app
 */
export const handleSamlResponse = (
    domain: string,
 ) => {
      return sendRequest<ErrorResponseOutput>(
      {url: `/auth/saml/${domain}/acs`, method: 'POST'
    },
      );
    }
  
/**
 * @summary Receive an OpenID Connect authorisation response, and redirect the browser to the app
 */
export const handleOidcResponse = (
    
 ) => {
      return sendRequest<ErrorResponseOutput>(
      {url: `/auth/oidc/callback`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Continue an SSO sign-in with its single-use code and PKCE verifier
 */
export const exchangeAuthorizationCode = (
    ssoExchange: SsoExchange,
 ) => {
      return sendRequest<SignInResult>(
      {url: `/auth/sso/exchange`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ssoExchange
    },
      );
    }
  
/**
 * @summary Get the organisation's sign-in method, without its secrets
 */
export const getSsoSettings = (
    
 ) => {
      return sendRequest<SsoSettings>(
      {url: `/admin/sso`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Set the organisation's sign-in method, keeping omitted metadata or an omitted client secret
 */
export const updateSsoSettings = (
    ssoChanges: SsoChanges,
 ) => {
      return sendRequest<SsoSettings>(
      {url: `/admin/sso`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ssoChanges
    },
      );
    }
  
/**
 * @summary List the tasks of the caller's workspaces: open ones by due date, then done ones
 */
export const listTasks = (
    params?: ListTasksParams,
 ) => {
      return sendRequest<TaskPage>(
      {url: `/tasks`, method: 'GET',
        params
    },
      );
    }
  
/**
 * @summary Create a task
 */
export const createTask = (
    newTask: NewTask,
 ) => {
      return sendRequest<Task>(
      {url: `/tasks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newTask
    },
      );
    }
  
/**
 * @summary Get a task
 */
export const getTask = (
    id: string,
 ) => {
      return sendRequest<Task>(
      {url: `/tasks/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Change the given fields of a task
 */
export const updateTask = (
    id: string,
    taskChanges: TaskChanges,
 ) => {
      return sendRequest<Task>(
      {url: `/tasks/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: taskChanges
    },
      );
    }
  
/**
 * @summary Delete a task
 */
export const deleteTask = (
    id: string,
    params?: DeleteTaskParams,
 ) => {
      return sendRequest<void>(
      {url: `/tasks/${id}`, method: 'DELETE',
        params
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
 * @summary Get the state of the caller's data deletion request
 */
export const getMyDeletionRequest = (
    
 ) => {
      return sendRequest<DeletionRequest>(
      {url: `/me/deletion-request`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Ask the administrators to erase the caller's personal data
 */
export const requestDataDeletion = (
    
 ) => {
      return sendRequest<DeletionRequest>(
      {url: `/me/deletion-request`, method: 'PUT'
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
 * @summary List users by name, deactivated ones included
 */
export const listManagedUsers = (
    params?: ListManagedUsersParams,
 ) => {
      return sendRequest<ManagedUserPage>(
      {url: `/admin/users`, method: 'GET',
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
 * @summary Add and invite the users in a CSV file
 */
export const importUsers = (
    importUsersBody: ImportUsersBody,
 ) => {const formData = new FormData();
if(importUsersBody.dryRun !== undefined) {
 formData.append(`dryRun`, importUsersBody.dryRun.toString())
 }
if(importUsersBody.workspaceId !== undefined) {
 formData.append(`workspaceId`, importUsersBody.workspaceId)
 }
formData.append(`file`, importUsersBody.file)

      return sendRequest<UserImportResult>(
      {url: `/admin/users/import`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      );
    }
  
/**
 * @summary Get a user
 */
export const getManagedUser = (
    id: string,
 ) => {
      return sendRequest<ManagedUser>(
      {url: `/admin/users/${id}`, method: 'GET'
    },
      );
    }
  
/**
 * @summary Edit, deactivate or reactivate a user
 */
export const updateUser = (
    id: string,
    userChanges: UserChanges,
 ) => {
      return sendRequest<ManagedUser>(
      {url: `/admin/users/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: userChanges
    },
      );
    }
  
/**
 * @summary E-mail the invitation again
 */
export const resendInvitation = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/admin/users/${id}/invitation`, method: 'POST'
    },
      );
    }
  
/**
 * @summary Remove a user's authenticator and recovery codes
 */
export const resetUserMfa = (
    id: string,
 ) => {
      return sendRequest<void>(
      {url: `/admin/users/${id}/reset-mfa`, method: 'POST'
    },
      );
    }
  
/**
 * @summary Erase a user's personal data as they requested, or reject the request
 */
export const decideDeletionRequest = (
    id: string,
    deletionDecision: DeletionDecision,
 ) => {
      return sendRequest<void>(
      {url: `/admin/users/${id}/deletion-decision`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deletionDecision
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
  
export type GetAccountResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>
export type UpdateAccountResult = NonNullable<Awaited<ReturnType<typeof updateAccount>>>
export type ChangePasswordResult = NonNullable<Awaited<ReturnType<typeof changePassword>>>
export type CreateAuthenticatorKeyResult = NonNullable<Awaited<ReturnType<typeof createAuthenticatorKey>>>
export type ConfirmAuthenticatorResult = NonNullable<Awaited<ReturnType<typeof confirmAuthenticator>>>
export type ReplaceRecoveryCodesResult = NonNullable<Awaited<ReturnType<typeof replaceRecoveryCodes>>>
export type RemoveAuthenticatorResult = NonNullable<Awaited<ReturnType<typeof removeAuthenticator>>>
export type ListAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type ExportAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof exportAuditEntries>>>
export type StartSignInResult = NonNullable<Awaited<ReturnType<typeof startSignIn>>>
export type SignInWithPasswordResult = NonNullable<Awaited<ReturnType<typeof signInWithPassword>>>
export type VerifyMfaCodeResult = NonNullable<Awaited<ReturnType<typeof verifyMfaCode>>>
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type RequestPasswordResetResult = NonNullable<Awaited<ReturnType<typeof requestPasswordReset>>>
export type ConfirmPasswordResetResult = NonNullable<Awaited<ReturnType<typeof confirmPasswordReset>>>
export type ListChannelsResult = NonNullable<Awaited<ReturnType<typeof listChannels>>>
export type CreateChannelResult = NonNullable<Awaited<ReturnType<typeof createChannel>>>
export type OpenDirectChannelResult = NonNullable<Awaited<ReturnType<typeof openDirectChannel>>>
export type GetChannelResult = NonNullable<Awaited<ReturnType<typeof getChannel>>>
export type RenameChannelResult = NonNullable<Awaited<ReturnType<typeof renameChannel>>>
export type ListChannelMembersResult = NonNullable<Awaited<ReturnType<typeof listChannelMembers>>>
export type AddChannelMemberResult = NonNullable<Awaited<ReturnType<typeof addChannelMember>>>
export type RemoveChannelMemberResult = NonNullable<Awaited<ReturnType<typeof removeChannelMember>>>
export type MarkChannelReadResult = NonNullable<Awaited<ReturnType<typeof markChannelRead>>>
export type ListMessagesResult = NonNullable<Awaited<ReturnType<typeof listMessages>>>
export type SendMessageResult = NonNullable<Awaited<ReturnType<typeof sendMessage>>>
export type EditMessageResult = NonNullable<Awaited<ReturnType<typeof editMessage>>>
export type DeleteMessageResult = NonNullable<Awaited<ReturnType<typeof deleteMessage>>>
export type AddReactionResult = NonNullable<Awaited<ReturnType<typeof addReaction>>>
export type RemoveReactionResult = NonNullable<Awaited<ReturnType<typeof removeReaction>>>
export type ListDashboardsResult = NonNullable<Awaited<ReturnType<typeof listDashboards>>>
export type GetDashboardResult = NonNullable<Awaited<ReturnType<typeof getDashboard>>>
export type SaveDashboardLayoutResult = NonNullable<Awaited<ReturnType<typeof saveDashboardLayout>>>
export type ListPinnedWidgetsResult = NonNullable<Awaited<ReturnType<typeof listPinnedWidgets>>>
export type GetWidgetSeriesResult = NonNullable<Awaited<ReturnType<typeof getWidgetSeries>>>
export type ListAdminDashboardsResult = NonNullable<Awaited<ReturnType<typeof listAdminDashboards>>>
export type CreateDashboardResult = NonNullable<Awaited<ReturnType<typeof createDashboard>>>
export type GetAdminDashboardResult = NonNullable<Awaited<ReturnType<typeof getAdminDashboard>>>
export type UpdateDashboardResult = NonNullable<Awaited<ReturnType<typeof updateDashboard>>>
export type DeleteDashboardResult = NonNullable<Awaited<ReturnType<typeof deleteDashboard>>>
export type CreateWidgetResult = NonNullable<Awaited<ReturnType<typeof createWidget>>>
export type PreviewWidgetSeriesResult = NonNullable<Awaited<ReturnType<typeof previewWidgetSeries>>>
export type UpdateWidgetResult = NonNullable<Awaited<ReturnType<typeof updateWidget>>>
export type DeleteWidgetResult = NonNullable<Awaited<ReturnType<typeof deleteWidget>>>
export type ListMyDevicesResult = NonNullable<Awaited<ReturnType<typeof listMyDevices>>>
export type RevokeMyDeviceResult = NonNullable<Awaited<ReturnType<typeof revokeMyDevice>>>
export type ListDevicesResult = NonNullable<Awaited<ReturnType<typeof listDevices>>>
export type RevokeDeviceResult = NonNullable<Awaited<ReturnType<typeof revokeDevice>>>
export type UploadDocumentResult = NonNullable<Awaited<ReturnType<typeof uploadDocument>>>
export type ListDocumentsResult = NonNullable<Awaited<ReturnType<typeof listDocuments>>>
export type ListSharedDocumentsResult = NonNullable<Awaited<ReturnType<typeof listSharedDocuments>>>
export type GetDocumentResult = NonNullable<Awaited<ReturnType<typeof getDocument>>>
export type UpdateDocumentResult = NonNullable<Awaited<ReturnType<typeof updateDocument>>>
export type DeleteDocumentResult = NonNullable<Awaited<ReturnType<typeof deleteDocument>>>
export type RecordDocumentViewResult = NonNullable<Awaited<ReturnType<typeof recordDocumentView>>>
export type ListDocumentVersionsResult = NonNullable<Awaited<ReturnType<typeof listDocumentVersions>>>
export type RestoreVersionResult = NonNullable<Awaited<ReturnType<typeof restoreVersion>>>
export type GetVersionFileResult = NonNullable<Awaited<ReturnType<typeof getVersionFile>>>
export type GetVersionPreviewResult = NonNullable<Awaited<ReturnType<typeof getVersionPreview>>>
export type ShareDocumentResult = NonNullable<Awaited<ReturnType<typeof shareDocument>>>
export type ListDocumentPermissionsResult = NonNullable<Awaited<ReturnType<typeof listDocumentPermissions>>>
export type ReplaceDocumentPermissionsResult = NonNullable<Awaited<ReturnType<typeof replaceDocumentPermissions>>>
export type ListDocumentReadersResult = NonNullable<Awaited<ReturnType<typeof listDocumentReaders>>>
export type ListDocumentAccessResult = NonNullable<Awaited<ReturnType<typeof listDocumentAccess>>>
export type ListDocumentCommentsResult = NonNullable<Awaited<ReturnType<typeof listDocumentComments>>>
export type CreateDocumentCommentResult = NonNullable<Awaited<ReturnType<typeof createDocumentComment>>>
export type DeleteDocumentCommentResult = NonNullable<Awaited<ReturnType<typeof deleteDocumentComment>>>
export type ListDocumentActivityResult = NonNullable<Awaited<ReturnType<typeof listDocumentActivity>>>
export type ListDeletedDocumentsResult = NonNullable<Awaited<ReturnType<typeof listDeletedDocuments>>>
export type RestoreDocumentResult = NonNullable<Awaited<ReturnType<typeof restoreDocument>>>
export type ListUnmanagedDocumentsResult = NonNullable<Awaited<ReturnType<typeof listUnmanagedDocuments>>>
export type AppointDocumentManagerResult = NonNullable<Awaited<ReturnType<typeof appointDocumentManager>>>
export type ListEventsResult = NonNullable<Awaited<ReturnType<typeof listEvents>>>
export type CreateEventResult = NonNullable<Awaited<ReturnType<typeof createEvent>>>
export type GetEventResult = NonNullable<Awaited<ReturnType<typeof getEvent>>>
export type UpdateEventResult = NonNullable<Awaited<ReturnType<typeof updateEvent>>>
export type CancelEventResult = NonNullable<Awaited<ReturnType<typeof cancelEvent>>>
export type CancelOccurrenceResult = NonNullable<Awaited<ReturnType<typeof cancelOccurrence>>>
export type GetEventIcsResult = NonNullable<Awaited<ReturnType<typeof getEventIcs>>>
export type ListFoldersResult = NonNullable<Awaited<ReturnType<typeof listFolders>>>
export type CreateFolderResult = NonNullable<Awaited<ReturnType<typeof createFolder>>>
export type GetSubfolderDocumentCountsResult = NonNullable<Awaited<ReturnType<typeof getSubfolderDocumentCounts>>>
export type UpdateFolderResult = NonNullable<Awaited<ReturnType<typeof updateFolder>>>
export type DeleteFolderResult = NonNullable<Awaited<ReturnType<typeof deleteFolder>>>
export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
export type GetHomeResult = NonNullable<Awaited<ReturnType<typeof getHome>>>
export type IngestMetricPointsResult = NonNullable<Awaited<ReturnType<typeof ingestMetricPoints>>>
export type ListMetricsResult = NonNullable<Awaited<ReturnType<typeof listMetrics>>>
export type ImportMetricPointsResult = NonNullable<Awaited<ReturnType<typeof importMetricPoints>>>
export type DeleteMetricResult = NonNullable<Awaited<ReturnType<typeof deleteMetric>>>
export type ListMetricPointsResult = NonNullable<Awaited<ReturnType<typeof listMetricPoints>>>
export type DeleteMetricPointResult = NonNullable<Awaited<ReturnType<typeof deleteMetricPoint>>>
export type ListApiKeysResult = NonNullable<Awaited<ReturnType<typeof listApiKeys>>>
export type CreateApiKeyResult = NonNullable<Awaited<ReturnType<typeof createApiKey>>>
export type RevokeApiKeyResult = NonNullable<Awaited<ReturnType<typeof revokeApiKey>>>
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type SummariseUnreadNotificationsResult = NonNullable<Awaited<ReturnType<typeof summariseUnreadNotifications>>>
export type MarkNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>
export type RegisterPushTokenResult = NonNullable<Awaited<ReturnType<typeof registerPushToken>>>
export type GetOrganisationResult = NonNullable<Awaited<ReturnType<typeof getOrganisation>>>
export type UpdateOrganisationResult = NonNullable<Awaited<ReturnType<typeof updateOrganisation>>>
export type GetOrganisationCountsResult = NonNullable<Awaited<ReturnType<typeof getOrganisationCounts>>>
export type ListTimeZonesResult = NonNullable<Awaited<ReturnType<typeof listTimeZones>>>
export type GetVersionResult = NonNullable<Awaited<ReturnType<typeof getVersion>>>
export type ListCurrenciesResult = NonNullable<Awaited<ReturnType<typeof listCurrencies>>>
export type ListPurchaseOrdersResult = NonNullable<Awaited<ReturnType<typeof listPurchaseOrders>>>
export type CreatePurchaseOrderResult = NonNullable<Awaited<ReturnType<typeof createPurchaseOrder>>>
export type GetApprovalCountResult = NonNullable<Awaited<ReturnType<typeof getApprovalCount>>>
export type GetPurchaseOrderResult = NonNullable<Awaited<ReturnType<typeof getPurchaseOrder>>>
export type DecidePurchaseOrderResult = NonNullable<Awaited<ReturnType<typeof decidePurchaseOrder>>>
export type ReassignPurchaseOrderResult = NonNullable<Awaited<ReturnType<typeof reassignPurchaseOrder>>>
export type ListSearchResultsResult = NonNullable<Awaited<ReturnType<typeof listSearchResults>>>
export type GetSamlMetadataResult = NonNullable<Awaited<ReturnType<typeof getSamlMetadata>>>
export type HandleSamlResponseResult = NonNullable<Awaited<ReturnType<typeof handleSamlResponse>>>
export type HandleOidcResponseResult = NonNullable<Awaited<ReturnType<typeof handleOidcResponse>>>
export type ExchangeAuthorizationCodeResult = NonNullable<Awaited<ReturnType<typeof exchangeAuthorizationCode>>>
export type GetSsoSettingsResult = NonNullable<Awaited<ReturnType<typeof getSsoSettings>>>
export type UpdateSsoSettingsResult = NonNullable<Awaited<ReturnType<typeof updateSsoSettings>>>
export type ListTasksResult = NonNullable<Awaited<ReturnType<typeof listTasks>>>
export type CreateTaskResult = NonNullable<Awaited<ReturnType<typeof createTask>>>
export type GetTaskResult = NonNullable<Awaited<ReturnType<typeof getTask>>>
export type UpdateTaskResult = NonNullable<Awaited<ReturnType<typeof updateTask>>>
export type DeleteTaskResult = NonNullable<Awaited<ReturnType<typeof deleteTask>>>
export type GetCurrentUserResult = NonNullable<Awaited<ReturnType<typeof getCurrentUser>>>
export type GetMyDeletionRequestResult = NonNullable<Awaited<ReturnType<typeof getMyDeletionRequest>>>
export type RequestDataDeletionResult = NonNullable<Awaited<ReturnType<typeof requestDataDeletion>>>
export type ListUsersResult = NonNullable<Awaited<ReturnType<typeof listUsers>>>
export type ListManagedUsersResult = NonNullable<Awaited<ReturnType<typeof listManagedUsers>>>
export type CreateUserResult = NonNullable<Awaited<ReturnType<typeof createUser>>>
export type ImportUsersResult = NonNullable<Awaited<ReturnType<typeof importUsers>>>
export type GetManagedUserResult = NonNullable<Awaited<ReturnType<typeof getManagedUser>>>
export type UpdateUserResult = NonNullable<Awaited<ReturnType<typeof updateUser>>>
export type ResendInvitationResult = NonNullable<Awaited<ReturnType<typeof resendInvitation>>>
export type ResetUserMfaResult = NonNullable<Awaited<ReturnType<typeof resetUserMfa>>>
export type DecideDeletionRequestResult = NonNullable<Awaited<ReturnType<typeof decideDeletionRequest>>>
export type ListWorkspacesResult = NonNullable<Awaited<ReturnType<typeof listWorkspaces>>>
export type CreateWorkspaceResult = NonNullable<Awaited<ReturnType<typeof createWorkspace>>>
export type GetWorkspaceResult = NonNullable<Awaited<ReturnType<typeof getWorkspace>>>
export type UpdateWorkspaceResult = NonNullable<Awaited<ReturnType<typeof updateWorkspace>>>
export type AddWorkspaceMemberResult = NonNullable<Awaited<ReturnType<typeof addWorkspaceMember>>>
export type RemoveWorkspaceMemberResult = NonNullable<Awaited<ReturnType<typeof removeWorkspaceMember>>>
