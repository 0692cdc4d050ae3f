import type {ReactElement} from 'react';
import {View} from 'react-native';
import Card from '../../../components/primitives/Card';
import IconButton from '../../../components/primitives/IconButton';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import ProgressBar from '../../../components/primitives/ProgressBar';
import Text from '../../../components/primitives/Text';
import DiscardChangeSheet from '../../../components/records/DiscardChangeSheet';
import FailureActions from '../../../components/records/FailureActions';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOutboxEntries, type TitledOutboxEntry} from '../../../hooks/useOutboxEntries';
import {UPLOAD_KIND} from '../../../services/documents/uploads';
import {openSheet} from '../../../stores/useSheetStore';
import {useUploadProgressStore} from '../../../stores/useUploadProgressStore';
import {formatDayAndTime} from '../../../utils/dates';
import {joinCaption} from '../../../utils/text';
import UploadFailureActions from './UploadFailureActions';
import {useEntryDetails} from './useEntryDetails';

interface UnsentChangeCardProps {
  entry: TitledOutboxEntry;
}

export default function UnsentChangeCard({entry}: UnsentChangeCardProps): ReactElement {
  const {clientId, title, createdAt} = entry;
  const {icon, text, openItem} = useEntryDetails(entry);
  const attachment = useOutboxEntries(UPLOAD_KIND).find(upload => upload.clientId === entry.dependencyId);
  const uploadFraction = useUploadProgressStore(state => state[attachment?.clientId ?? clientId]);
  const pendingLabel = useIsOnline() ? 'Sending' : 'Waiting';
  const isFailed = entry.status === 'failed';
  const confirmDiscard = (): void => openSheet(<DiscardChangeSheet entry={entry} />);
  const discardButton = <IconButton icon="trash-can-outline" label={`Discard: ${title}`} onPress={confirmDiscard} />;
  const rowProps = {
    title,
    caption: joinCaption(
      isFailed ? 'Not sent' : pendingLabel,
      formatDayAndTime(createdAt),
      attachment?.payload.fields.name,
    ),
    leading: <IconDisc icon={icon} tone={isFailed ? 'danger' : 'warning'} />,
  };

  if (!isFailed) {
    return (
      <Card className="p-0">
        <ListRow {...rowProps} accessory={discardButton} onPress={openItem}>
          {text ? <Text numberOfLines={2}>{text}</Text> : null}
          {uploadFraction !== undefined && <ProgressBar className="mt-1.5" fraction={uploadFraction} label={title} />}
        </ListRow>
      </Card>
    );
  }
  return (
    <Card className="p-0">
      <ListRow {...rowProps} hasChevron={openItem !== undefined} onPress={openItem} />
      <View className="gap-3 px-3.5 pb-3.5">
        {/* Its conversation or document may be gone, so the text can be copied here. */}
        {text ? <Text selectable>{text}</Text> : null}
        {UPLOAD_KIND.matchesEntry(entry) && entry.payload.fields.folderId ? (
          <UploadFailureActions entry={entry} onDiscard={confirmDiscard} />
        ) : (
          <FailureActions entry={entry} onDiscard={confirmDiscard} />
        )}
      </View>
    </Card>
  );
}
