import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../../../../components/primitives/Button';
import Card from '../../../../components/primitives/Card';
import Notice from '../../../../components/primitives/Notice';
import Text from '../../../../components/primitives/Text';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useCopyText} from '../../../../hooks/useCopyText';
import {openSheet} from '../../../../stores/useSheetStore';

interface RecoveryCodeListProps {
  recoveryCodes: string[];
  onDone: () => void;
}

export default function RecoveryCodeList({recoveryCodes, onDone}: RecoveryCodeListProps): ReactElement {
  const navigation = useNavigation();
  const copyText = useCopyText();

  usePreventRemove(true, ({data}) =>
    openSheet(
      <ConfirmActionSheet
        icon="key-alert-outline"
        title="Leave without your codes?"
        message="They cannot be shown again. Your authenticator stays on, and you can get new codes here later."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    ),
  );

  return (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="sectionTitle">
          Save your recovery codes
        </Text>
        <Text className="text-foreground-muted">If you lose your authenticator, each of these signs you in once.</Text>
        <View className="flex-row flex-wrap gap-y-2 rounded-xl border border-divider py-3.5">
          {recoveryCodes.map(code => (
            <Text key={code} variant="cardTitle" selectable className="min-w-[50%] pl-3.5">
              {code}
            </Text>
          ))}
        </View>
        <Button
          variant="secondary"
          icon="content-copy"
          label="Copy codes"
          onPress={() => copyText(recoveryCodes.join('\n'))}
        />
      </Card>
      <Notice tone="warning" message="They are shown only now. Keep them somewhere other than this device." />
      <Button label="I have saved them" onPress={onDone} />
    </>
  );
}
