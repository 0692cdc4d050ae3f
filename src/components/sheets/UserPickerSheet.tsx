import type {ReactElement} from 'react';
import type {User} from '../../api/generated';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import BottomSheet from './BottomSheet';
import UserChoiceList, {type UserChoiceScope} from './UserChoiceList';

interface UserPickerSheetProps extends UserChoiceScope {
  title: string;
  selectedId?: string;
  onPick: (user: User) => void;
}

export default function UserPickerSheet({title, selectedId, onPick, ...scope}: UserPickerSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <BottomSheet title={title} hasList>
      <UserChoiceList
        {...scope}
        role="radio"
        checkedIds={selectedId ? [selectedId] : []}
        onPressUser={user => {
          closeSheet();
          onPick(user);
        }}
      />
    </BottomSheet>
  );
}
