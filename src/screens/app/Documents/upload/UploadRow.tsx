import type {ReactElement} from 'react';
import {View} from 'react-native';
import FileTypeDisc from '../../../../components/documents/FileTypeDisc';
import IconButton from '../../../../components/primitives/IconButton';
import ListRow from '../../../../components/primitives/ListRow';
import ProgressBar from '../../../../components/primitives/ProgressBar';
import Text from '../../../../components/primitives/Text';
import DiscardChangeSheet from '../../../../components/records/DiscardChangeSheet';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {UploadPayload} from '../../../../services/documents/uploads';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';
import {openSheet} from '../../../../stores/useSheetStore';
import {useUploadProgressStore} from '../../../../stores/useUploadProgressStore';
import UploadFailure from './UploadFailure';

interface UploadRowProps {
  entry: OutboxEntry<UploadPayload>;
}

export default function UploadRow({entry}: UploadRowProps): ReactElement {
  const {clientId} = entry;
  const {name} = entry.payload.fields;
  const fraction = useUploadProgressStore(state => state[clientId]);
  const waitingLabel = useIsOnline() ? 'Waiting' : 'Waiting for a connection';
  return (
    <ListRow
      title={name}
      leading={<FileTypeDisc name={name} />}
      accessory={
        <IconButton
          icon="close"
          label={`Cancel upload of ${name}`}
          onPress={() => openSheet(<DiscardChangeSheet entry={entry} noun="upload" />)}
        />
      }>
      {entry.status === 'failed' ? (
        <UploadFailure entry={entry} />
      ) : (
        <View className="flex-row items-center gap-2">
          <ProgressBar className="flex-1" fraction={fraction ?? 0} label={`Upload of ${name}`} />
          <Text variant="caption" className="shrink">
            {fraction === undefined ? waitingLabel : `Uploading ${Math.round(fraction * 100)}%`}
          </Text>
        </View>
      )}
    </ListRow>
  );
}
