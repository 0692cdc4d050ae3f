import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ERROR_MESSAGES} from '../../../api/errorMessages';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import IconButton from '../../../components/primitives/IconButton';
import ListRow from '../../../components/primitives/ListRow';
import ProgressBar from '../../../components/primitives/ProgressBar';
import Text from '../../../components/primitives/Text';
import {useAppServices} from '../../../hooks/useAppServices';
import type {UploadPayload} from '../../../services/documents/uploads';
import type {OutboxEntry} from '../../../stores/useOutboxStore';
import {useUploadProgressStore} from '../../../stores/useUploadProgressStore';

interface UploadRowProps {
  entry: OutboxEntry<UploadPayload>;
}

export default function UploadRow({entry}: UploadRowProps): ReactElement {
  const {outbox} = useAppServices();
  const {clientId, errorCode} = entry;
  const {name} = entry.payload.fields;
  const fraction = useUploadProgressStore(state => state[clientId]);
  return (
    <ListRow
      title={name}
      leading={<FileTypeDisc name={name} />}
      accessory={
        <>
          {errorCode && (
            <IconButton icon="refresh" label={`Retry upload of ${name}`} onPress={() => outbox.retryEntry(clientId)} />
          )}
          <IconButton icon="close" label={`Cancel upload of ${name}`} onPress={() => outbox.discardEntry(clientId)} />
        </>
      }>
      {errorCode ? (
        <Text variant="caption" className="text-danger">
          {ERROR_MESSAGES[errorCode]}
        </Text>
      ) : (
        <View className="flex-row items-center gap-2">
          <ProgressBar className="flex-1" fraction={fraction ?? 0} label={`Upload of ${name}`} />
          <Text variant="caption">
            {fraction === undefined ? 'Waiting' : `Uploading ${Math.round(fraction * 100)}%`}
          </Text>
        </View>
      )}
    </ListRow>
  );
}
