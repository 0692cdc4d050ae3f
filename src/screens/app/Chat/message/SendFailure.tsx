import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Message} from '../../../../api/generated';
import Button from '../../../../components/primitives/Button';
import Icon from '../../../../components/primitives/Icon';
import Text from '../../../../components/primitives/Text';
import DiscardChangeSheet from '../../../../components/records/DiscardChangeSheet';
import {getRefusalReason} from '../../../../components/records/refusalReasons';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useOutboxEntry} from '../../../../hooks/useOutboxEntries';
import {canRetryEntry} from '../../../../services/outbox/entries';
import {openSheet} from '../../../../stores/useSheetStore';

interface SendFailureProps {
  message: Message;
}

export default function SendFailure({message}: SendFailureProps): ReactElement | null {
  const {outbox} = useAppServices();
  const {clientId} = message;
  const entry = useOutboxEntry(clientId);
  useAnnouncement('A message was not sent');
  if (!entry) {
    return null;
  }
  return (
    <View className="-mb-2">
      <Text variant="caption" className="text-foreground/75">
        {getRefusalReason(entry)}
      </Text>
      <View className="-mr-3 flex-row flex-wrap items-center">
        <View className="grow flex-row items-center gap-1">
          <Icon name="alert-circle" size={14} color="danger" />
          <Text role="alert" aria-live="polite" variant="caption" className="font-semibold text-danger">
            Not sent
          </Text>
        </View>
        <View className="ml-auto flex-row">
          <Button
            variant="link"
            label="Discard"
            onPress={() => openSheet(<DiscardChangeSheet entry={entry} noun="message" />)}
          />
          {canRetryEntry(entry) && <Button variant="link" label="Retry" onPress={() => outbox.retryEntry(clientId)} />}
        </View>
      </View>
    </View>
  );
}
