import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import type {Channel} from '../../../../api/generated';
import MentionSuggestions from '../../../../components/mentions/MentionSuggestions';
import IconButton from '../../../../components/primitives/IconButton';
import Text from '../../../../components/primitives/Text';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useBottomInset} from '../../../../hooks/useBottomInset';
import {useIsConnectionMissing} from '../../../../hooks/useIsOnline';
import {useTheme} from '../../../../hooks/useTheme';
import {EMPTY_DRAFT, updateDraft, useDraftStore} from '../../../../stores/useDraftStore';
import {formatFileSize} from '../../../../utils/bytes';
import {validateOptionalText} from '../../../../utils/fieldRules';
import ComposerBanner from './ComposerBanner';
import DraftBanner from './DraftBanner';
import SendButton from './SendButton';
import {useAttachmentChoice} from './useAttachmentChoice';
import {useFocusOnReference} from './useFocusOnReference';
import {useMentionInput} from './useMentionInput';
import {useSubmitDraft} from './useSubmitDraft';

interface ComposerProps {
  channel: Channel;
  onMessageQueued: () => void;
}

export default function Composer({channel, onMessageQueued}: ComposerProps): ReactElement {
  const {colors} = useTheme();
  const draft = useDraftStore(drafts => drafts[channel.id] ?? EMPTY_DRAFT);
  const inputRef = useFocusOnReference(draft);
  const {suggestions, setCaretIndex, pickUser, getMentionedUsers} = useMentionInput(channel.id, draft);
  const {attachment, isAttaching, openAttachmentPicker, clearAttachment} = useAttachmentChoice(channel);
  const {submitDraft, isSubmitting} = useSubmitDraft(channel, onMessageQueued);

  const isEditing = draft.edit !== null;
  const canChangeAttachment = !isEditing && !isAttaching;
  const isConnectionMissing = useIsConnectionMissing(isEditing);
  const lengthError = validateOptionalText(draft.text);
  const isEmpty = draft.text.trim() === '' && (isEditing || !attachment);
  useAnnouncement(lengthError);
  return (
    <View className="shrink border-t border-divider bg-surface" style={{paddingBottom: useBottomInset()}}>
      <MentionSuggestions users={suggestions} onPick={pickUser} />
      <DraftBanner channelId={channel.id} draft={draft} />
      {attachment && canChangeAttachment && (
        <ComposerBanner
          icon="paperclip"
          title={attachment.name}
          caption={formatFileSize(attachment.sizeBytes)}
          closeLabel="Remove attachment"
          onClose={clearAttachment}
        />
      )}
      {lengthError && (
        <Text role="alert" aria-live="polite" variant="caption" className="px-3.5 pt-2 text-danger">
          {lengthError}
        </Text>
      )}
      <View className="flex-row items-end py-2 pr-2">
        <IconButton icon="paperclip" label="Attach" isDisabled={!canChangeAttachment} onPress={openAttachmentPicker} />
        <TextInput
          ref={inputRef}
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors['foreground-muted']}
          multiline
          textAlignVertical="center"
          value={draft.text}
          onChangeText={text => updateDraft(channel.id, {text})}
          onSelectionChange={({nativeEvent}) => setCaretIndex(nativeEvent.selection.end)}
          className="max-h-36 min-h-12 min-w-0 flex-1 rounded-3xl border border-divider bg-surface-muted px-4 py-3 font-normal text-[16px] text-foreground"
        />
        <SendButton
          isEditing={isEditing}
          isLoading={isAttaching || isSubmitting}
          isDisabled={isEmpty || isConnectionMissing || lengthError !== undefined}
          onPress={() => submitDraft(getMentionedUsers())}
        />
      </View>
    </View>
  );
}
