import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Role} from '../../../../api/generated';
import {ROLE_LABELS} from '../../../../api/labels';
import ChoiceRow from '../../../../components/primitives/ChoiceRow';

const ROLE_CAPTIONS: Record<Role, string> = {
  member: 'Uses dashboards, documents, chat and tasks',
  manager: 'Also runs workspaces, assigns tasks and approves orders',
  admin: 'Also manages people, devices and security',
};

interface RoleChoicesProps {
  value: Role;
  onChange: (role: Role) => void;
  className: string;
}

export default function RoleChoices({value, onChange, className}: RoleChoicesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Role" className={className}>
      {Object.values(Role).map(role => (
        <ChoiceRow
          key={role}
          role="radio"
          title={ROLE_LABELS[role]}
          caption={ROLE_CAPTIONS[role]}
          isChecked={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
