import type {ReactElement} from 'react';
import {View} from 'react-native';
import FileTypeDisc from '../../../../components/documents/FileTypeDisc';
import IconButton from '../../../../components/primitives/IconButton';
import ListRow from '../../../../components/primitives/ListRow';
import ProgressBar from '../../../../components/primitives/ProgressBar';
import StatusChip from '../../../../components/primitives/StatusChip';
import Text from '../../../../components/primitives/Text';
import DiscardChangeSheet from '../../../../components/records/DiscardChangeSheet';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {UploadPayload} from '../../../../services/documents/uploads';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';
import {openSheet} from '../../../../stores/useSheetStore';
import {useUploadProgressStore} from '../../../../stores/useUploadProgressStore';
import {formatFileSize} from '../../../../utils/bytes';
import {formatDayAndTime} from '../../../../utils/dates';
import {joinCaption} from '../../../../utils/text';
import UploadFailure from './UploadFailure';

interface UploadRowProps {
  entry: OutboxEntry<UploadPayload>;
}

export default function UploadRow({entry}: UploadRowProps): ReactElement {
  const {clientId} = entry;
  const {name} = entry.payload.fields;
  const fraction = useUploadProgressStore(state => state[clientId]);
  const isOnline = useIsOnline();

  function renderStatus(): ReactElement {
    if (entry.status === 'failed') {
      return <UploadFailure entry={entry} />;
    }
    if (!isOnline) {
      return (
        <StatusChip label="Waiting for a connection" tone="warning" icon="clock-outline" className="mt-1 self-start" />
      );
    }
    return (
      <View className="flex-row items-center gap-2">
        <ProgressBar className="min-w-12 flex-1" fraction={fraction ?? 0} label={`Upload of ${name}`} />
        <Text variant="caption" className="shrink">
          {fraction === undefined ? 'Waiting' : `Uploading ${Math.round(fraction * 100)}%`}
        </Text>
      </View>
    );
  }

  return (
    <ListRow
      title={name}
      caption={joinCaption(formatFileSize(entry.payload.sizeBytes), formatDayAndTime(entry.createdAt))}
      leading={<FileTypeDisc name={name} />}
      accessory={
        <IconButton
          icon="close"
          label={`Cancel upload of ${name}`}
          onPress={() => openSheet(<DiscardChangeSheet entry={entry} noun="upload" />)}
        />
      }>
      {renderStatus()}
    </ListRow>
  );
}
