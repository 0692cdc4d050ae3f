import {useState, type ReactElement} from 'react';
import type {UserReference} from '../../../../api/generated';
import SearchField from '../../../../components/forms/SearchField';
import ChoiceRow from '../../../../components/primitives/ChoiceRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import Text from '../../../../components/primitives/Text';
import QueryList from '../../../../components/states/QueryList';
import {useManagedUsers} from '../../../../hooks/queries/managedUsers';

interface ActorChoicesProps {
  value: UserReference | undefined;
  onChange: (actor: UserReference | undefined) => void;
}

/** Unlike the directory, it includes deactivated users, whose entries remain. */
export default function ActorChoices({value, onChange}: ActorChoicesProps): ReactElement {
  const [query, setQuery] = useState('');
  const usersQuery = useManagedUsers({query});
  return (
    <QueryList
      query={usersQuery}
      header={
        <>
          <SearchField label="Search people" onSearch={setQuery} />
          <RowGroup>
            <ChoiceRow role="radio" title="Anyone" isChecked={!value} onPress={() => onChange(undefined)} />
          </RowGroup>
        </>
      }
      emptyState={<Text className="text-center text-foreground-muted">Nobody found. Try another name.</Text>}
      renderItem={({id, name, email, active}) => (
        <ChoiceRow
          role="radio"
          title={name}
          caption={active ? email : 'Deactivated'}
          isChecked={id === value?.id}
          onPress={() => onChange({id, name})}
        />
      )}
    />
  );
}
