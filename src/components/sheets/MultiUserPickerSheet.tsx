import {useState, type ReactElement} from 'react';
import type {UserReference} from '../../api/generated';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import Button from '../primitives/Button';
import BottomSheet from './BottomSheet';
import UserChoiceList, {type UserChoiceScope} from './UserChoiceList';

interface MultiUserPickerSheetProps extends UserChoiceScope {
  title: string;
  initialUsers?: UserReference[];
  confirmLabel?: string;
  onPick: (users: UserReference[]) => void;
}

export default function MultiUserPickerSheet({
  title,
  initialUsers = [],
  confirmLabel = 'Done',
  onPick,
  ...scope
}: MultiUserPickerSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [users, setUsers] = useState(initialUsers);
  const checkedIds = users.map(user => user.id);

  function toggleUser({id, name}: UserReference): void {
    setUsers(checkedIds.includes(id) ? users.filter(user => user.id !== id) : [...users, {id, name}]);
  }

  function confirmChoice(): void {
    closeSheet();
    onPick(users);
  }

  const isChoiceEmpty = users.length === 0 && initialUsers.length === 0;
  return (
    <BottomSheet
      title={title}
      hasList
      footer={
        <Button
          label={users.length > 0 ? `${confirmLabel} (${users.length})` : confirmLabel}
          isDisabled={isChoiceEmpty}
          onPress={confirmChoice}
        />
      }>
      <UserChoiceList {...scope} role="checkbox" checkedIds={checkedIds} onPressUser={toggleUser} />
    </BottomSheet>
  );
}
