import {useState, type ReactElement} from 'react';
import type {UserReference} from '../../api/generated';
import BottomSheet from './BottomSheet';
import SheetButtons from './SheetButtons';
import UserChoiceList, {type UserChoiceScope} from './UserChoiceList';
import {useSheetAction} from './useSheetAction';

interface MultiUserPickerSheetProps extends UserChoiceScope {
  title: string;
  initialUsers?: UserReference[];
  confirmLabel?: string;
  /** The sheet waits for a returned promise. It keeps the choice on a rejection, which it shows. */
  onPick: (users: UserReference[]) => unknown;
}

export default function MultiUserPickerSheet({
  title,
  initialUsers = [],
  confirmLabel = 'Done',
  onPick,
  ...scope
}: MultiUserPickerSheetProps): ReactElement {
  // The result is dropped: a form field's `onChange` can resolve with false, which would keep the sheet open.
  const confirmation = useSheetAction(async (pickedUsers: UserReference[]) => {
    await onPick(pickedUsers);
  });
  const [users, setUsers] = useState(initialUsers);
  const checkedIds = users.map(user => user.id);

  function toggleUser({id, name}: UserReference): void {
    setUsers(checkedIds.includes(id) ? users.filter(user => user.id !== id) : [...users, {id, name}]);
  }

  const isChoiceEmpty = users.length === 0 && initialUsers.length === 0;
  return (
    <BottomSheet
      title={title}
      hasList
      hasUnsavedInput={users.length > initialUsers.length}
      error={confirmation.error}
      footer={
        <SheetButtons
          label={users.length > 0 ? `${confirmLabel} (${users.length})` : confirmLabel}
          isDisabled={isChoiceEmpty}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(users)}
        />
      }>
      <UserChoiceList {...scope} role="checkbox" checkedIds={checkedIds} onPressUser={toggleUser} />
    </BottomSheet>
  );
}
