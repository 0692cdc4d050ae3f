import type {ReactElement} from 'react';
import {View} from 'react-native';
import IconDisc from '../../../../components/primitives/IconDisc';
import SwitchRow from '../../../../components/primitives/SwitchRow';

interface PrivacySwitchProps {
  isPrivate: boolean;
  isDisabled: boolean;
  onChange: (isPrivate: boolean) => void;
}

export default function PrivacySwitch({isPrivate, isDisabled, onChange}: PrivacySwitchProps): ReactElement {
  return (
    <View className="-mx-3.5 -my-1">
      <SwitchRow
        title="Private"
        caption="Do not share it with the workspace"
        leading={<IconDisc icon="lock-outline" />}
        value={isPrivate}
        isDisabled={isDisabled}
        onChange={onChange}
      />
    </View>
  );
}
