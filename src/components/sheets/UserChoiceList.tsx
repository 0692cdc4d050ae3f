import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {User} from '../../api/generated';
import {useUsers} from '../../hooks/queries/users';
import type {UserFilter} from '../../services/directory/directoryQueries';
import SearchField from '../forms/SearchField';
import Avatar from '../primitives/Avatar';
import ChoiceRow from '../primitives/ChoiceRow';
import EmptyState from '../states/EmptyState';
import QueryList from '../states/QueryList';

export interface UserChoiceScope {
  filter?: Omit<UserFilter, 'query'>;
  excludedIds?: string[];
}

interface UserChoiceListProps extends UserChoiceScope {
  role: 'checkbox' | 'radio';
  checkedIds: string[];
  onPressUser: (user: User) => void;
}

/** The searchable, paged directory inside the user pickers. */
export default function UserChoiceList({
  filter,
  excludedIds = [],
  role,
  checkedIds,
  onPressUser,
}: UserChoiceListProps): ReactElement {
  const [query, setQuery] = useState('');
  const usersQuery = useUsers({...filter, query});
  const scopeName = filter?.workspaceId ? 'workspace' : 'organisation';
  return (
    <>
      <View className="px-3">
        <SearchField label="Search people" onSearch={setQuery} />
      </View>
      <QueryList
        query={{...usersQuery, data: usersQuery.data?.filter(user => !excludedIds.includes(user.id))}}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="Nobody to choose"
            message={query ? 'Try another name.' : `More people appear here once they join the ${scopeName}.`}
          />
        }
        renderItem={user => (
          <ChoiceRow
            role={role}
            title={user.name}
            caption={user.email}
            leading={<Avatar name={user.name} />}
            isChecked={checkedIds.includes(user.id)}
            onPress={() => onPressUser(user)}
          />
        )}
      />
    </>
  );
}
