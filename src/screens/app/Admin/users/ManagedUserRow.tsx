import type {ReactElement} from 'react';
import type {ManagedUser} from '../../../../api/generated';
import Avatar from '../../../../components/primitives/Avatar';
import ListRow from '../../../../components/primitives/ListRow';
import {getRoleChip, getUserStatusChip} from './userChips';

interface ManagedUserRowProps {
  user: ManagedUser;
  isSelected: boolean;
  onPress: () => void;
}

export default function ManagedUserRow({user, isSelected, onPress}: ManagedUserRowProps): ReactElement {
  return (
    <ListRow
      title={user.name}
      caption={user.email}
      leading={<Avatar name={user.name} />}
      status={getUserStatusChip(user) ?? getRoleChip(user.role)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
