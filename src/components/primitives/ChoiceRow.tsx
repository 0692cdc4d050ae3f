import type {ReactElement} from 'react';
import Icon, {type IconName} from './Icon';
import ListRow, {type ListRowProps} from './ListRow';

const ROLE_ICONS: Record<'checkbox' | 'radio', {checked: IconName; unchecked: IconName}> = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
};

interface ChoiceRowProps extends ListRowProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

export default function ChoiceRow(rowProps: ChoiceRowProps): ReactElement {
  const {checked, unchecked} = ROLE_ICONS[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      trailing={
        rowProps.isChecked ? <Icon name={checked} color="accent" /> : <Icon name={unchecked} color="control-outline" />
      }
    />
  );
}
