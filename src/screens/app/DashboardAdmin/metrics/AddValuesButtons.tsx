import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Button from '../../../../components/primitives/Button';
import ButtonRow from '../../../../components/primitives/ButtonRow';

interface AddValuesButtonsProps {
  metricKey?: string;
}

export default function AddValuesButtons({metricKey}: AddValuesButtonsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        icon="plus"
        label="Add a value"
        needsConnection
        onPress={() => navigation.navigate('NewMetricPoint', {metricKey})}
      />
      <Button
        variant="secondary"
        icon="file-upload-outline"
        label="Import CSV"
        needsConnection
        onPress={() => navigation.navigate('MetricImport', {metricKey})}
      />
    </ButtonRow>
  );
}
