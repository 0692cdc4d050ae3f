import type {ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import SwitchRow from '../../../components/primitives/SwitchRow';
import {useAccount, useUpdateAccount} from '../../../hooks/queries/account';

const ROW_PROPS = {
  title: 'E-mail notifications',
  caption: 'For mentions, tasks and approvals still unread after 15 minutes',
  leading: <IconDisc icon="email-outline" />,
  needsConnection: true,
};

export default function EmailNotificationsRow(): ReactElement {
  const {data: account, error, refetch} = useAccount();
  const updateAccount = useUpdateAccount();

  if (!account) {
    return error ? (
      <ListRow {...ROW_PROPS} caption="This could not be loaded" link={{label: 'Retry', onPress: refetch}} />
    ) : (
      <ListRow {...ROW_PROPS} isDisabled />
    );
  }
  const settings = updateAccount.isPending ? {...account, ...updateAccount.variables} : account;
  return (
    <SwitchRow
      {...ROW_PROPS}
      value={settings.emailNotificationsEnabled}
      onChange={emailNotificationsEnabled => updateAccount.mutate({emailNotificationsEnabled})}
    />
  );
}
