import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';

export default function AddUsersSheet(): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionMenuSheet
      title="Add people"
      actions={[
        {
          icon: 'account-plus-outline',
          label: 'Add one person',
          caption: 'They get an invitation by e-mail',
          onPress: () => navigation.navigate('UserEditor', {}),
        },
        {
          icon: 'file-delimited-outline',
          label: 'Import a CSV file',
          caption: 'Up to 20,000 people at once',
          onPress: () => navigation.navigate('UserImport'),
        },
      ]}
    />
  );
}
