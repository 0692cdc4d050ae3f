import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import {useAccount} from '../../../hooks/queries/account';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import BiometricUnlockRow from './BiometricUnlockRow';

export default function SecurityGroup(): ReactElement {
  const navigation = useNavigation();
  const {ssoType} = useCurrentUser().organisation;
  const hasAuthenticator = useAccount().data?.hasAuthenticator;
  return (
    <RowGroup caption="Security">
      <BiometricUnlockRow />
      <ListRow
        title="Authenticator app"
        caption="Sign-in codes without e-mail"
        leading={<IconDisc icon="shield-key-outline" tone="success" />}
        status={hasAuthenticator && {label: 'On', tone: 'success'}}
        hasChevron
        onPress={() => navigation.navigate('Authenticator')}
      />
      {ssoType === 'password' && (
        <ListRow
          title="Change password"
          leading={<IconDisc icon="lock-outline" tone="warning" />}
          hasChevron
          needsConnection
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <ListRow
        title="My devices"
        leading={<IconDisc icon="cellphone-link" />}
        hasChevron
        onPress={() => navigation.navigate('MyDevices')}
      />
    </RowGroup>
  );
}
