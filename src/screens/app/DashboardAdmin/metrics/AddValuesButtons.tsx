import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../../../../components/primitives/Button';

interface AddValuesButtonsProps {
  metricKey?: string;
}

export default function AddValuesButtons({metricKey}: AddValuesButtonsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        icon="plus"
        label="Add a value"
        needsConnection
        onPress={() => navigation.navigate('NewMetricPoint', {metricKey})}
      />
      <Button
        className="flex-1"
        variant="secondary"
        icon="file-upload-outline"
        label="Import CSV"
        needsConnection
        onPress={() => navigation.navigate('MetricImport', {metricKey})}
      />
    </View>
  );
}
