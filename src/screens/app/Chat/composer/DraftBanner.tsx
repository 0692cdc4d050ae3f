import type {ReactElement} from 'react';
import {NEEDS_CONNECTION_LABEL, useIsOnline} from '../../../../hooks/useIsOnline';
import {finishDraft, updateDraft, type Draft} from '../../../../stores/useDraftStore';
import {formatMessageSummary} from '../../../../utils/chatLabels';
import ComposerBanner from './ComposerBanner';
import {confirmLeavingEdit} from './confirmLeavingEdit';

interface DraftBannerProps {
  channelId: string;
  draft: Draft;
}

export default function DraftBanner({channelId, draft: {edit, replyTo}}: DraftBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (edit) {
    return (
      <ComposerBanner
        icon="pencil-outline"
        title="Editing your message"
        caption={isOnline ? formatMessageSummary({body: edit.originalText}) : NEEDS_CONNECTION_LABEL}
        closeLabel="Cancel editing"
        onClose={() => confirmLeavingEdit(channelId, () => finishDraft(channelId))}
      />
    );
  }
  return (
    replyTo && (
      <ComposerBanner
        icon="reply-outline"
        title={`Replying to ${replyTo.authorName}`}
        caption={formatMessageSummary(replyTo)}
        closeLabel="Cancel reply"
        onClose={() => updateDraft(channelId, {replyTo: null})}
      />
    )
  );
}
