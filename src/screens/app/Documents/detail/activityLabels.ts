import type {AuditAction, DocumentActivity} from '../../../../api/generated';
import {formatPrincipal} from '../sharing/accessLabels';

export interface ActivitySummary extends DocumentActivity {
  description: string;
  repeatCount: number;
}

function describePermissionChange({principalType, principalName, level}: DocumentActivity): string {
  if (!principalType || !principalName) {
    return 'Changed the permissions';
  }
  const principal = formatPrincipal({principalType, principalName});
  return level ? `Allowed ${principal} to ${level}` : `Removed the access of ${principal}`;
}

const DESCRIBERS: Partial<Record<AuditAction, (activity: DocumentActivity) => string>> = {
  upload: ({versionNumber}) => `Uploaded version ${versionNumber}`,
  view: ({versionNumber}) => `Viewed version ${versionNumber}`,
  download: ({versionNumber}) => `Downloaded version ${versionNumber}`,
  version_restore: ({sourceVersionNumber, versionNumber}) =>
    `Restored version ${sourceVersionNumber} as version ${versionNumber}`,
  share: ({isCopy, principalName}) => (isCopy ? 'Sent a copy' : `Shared with ${principalName ?? 'a colleague'}`),
  comment: ({isRemoval}) => (isRemoval ? 'Deleted a comment' : 'Commented'),
  permission_change: describePermissionChange,
  rename: () => 'Renamed the document',
  move: () => 'Moved the document',
  deletion: () => 'Deleted the document',
  restore: () => 'Restored the document',
};

export function describeActivity(activity: DocumentActivity): string {
  return DESCRIBERS[activity.action]?.(activity) ?? 'Changed the document';
}

/** Merges each run of the same action by the same user, such as repeated views, into its newest entry. */
export function collapseRepeats(activities: DocumentActivity[]): ActivitySummary[] {
  const summaries: ActivitySummary[] = [];
  for (const activity of activities) {
    const description = describeActivity(activity);
    const previous = summaries.at(-1);
    if (previous?.actorId === activity.actorId && previous.description === description) {
      previous.repeatCount += 1;
    } else {
      summaries.push({...activity, description, repeatCount: 1});
    }
  }
  return summaries;
}
