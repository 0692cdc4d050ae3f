import {useState, type ReactElement} from 'react';
import SearchField from '../../../../components/forms/SearchField';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import SplitLayout from '../../../../components/layout/SplitLayout';
import FloatingButton from '../../../../components/primitives/FloatingButton';
import IconButton from '../../../../components/primitives/IconButton';
import ListFilterSheet from '../../../../components/sheets/ListFilterSheet';
import EmptyState from '../../../../components/states/EmptyState';
import NoSelectionState from '../../../../components/states/NoSelectionState';
import QueryList from '../../../../components/states/QueryList';
import {useManagedUsers, type ManagedUserFilter} from '../../../../hooks/queries/managedUsers';
import {useDetailSelection} from '../../../../hooks/useDetailSelection';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import {openSheet} from '../../../../stores/useSheetStore';
import type {RootScreenProps} from '../../../../types/navigation';
import AddUsersSheet from './AddUsersSheet';
import ManagedUserRow from './ManagedUserRow';
import UserDetail from './UserDetail';
import {USER_FILTER_GROUPS} from './userFilterGroups';

export default function AdminUsersScreen({navigation}: RootScreenProps<'AdminUsers'>): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ManagedUserFilter>({});
  const usersQuery = useManagedUsers({...filter, query});
  const isFiltered = USER_FILTER_GROUPS.some(group => group.isActive(filter));
  const {selection: selectedId, openDetail} = useDetailSelection(userId => navigation.navigate('AdminUser', {userId}));

  function openFilterSheet(): void {
    openSheet(<ListFilterSheet groups={USER_FILTER_GROUPS} filter={filter} defaultFilter={{}} onApply={setFilter} />);
  }

  return (
    <ScreenLayout
      title="Users and roles"
      offlineNote={RECONNECT_NOTE}
      actions={
        <IconButton
          icon="filter-variant"
          label="Filter"
          color="on-brand"
          hasDot={isFiltered}
          onPress={openFilterSheet}
        />
      }>
      <SplitLayout
        detail={
          selectedId ? (
            <UserDetail key={selectedId} userId={selectedId} />
          ) : (
            <NoSelectionState icon="account-outline" noun="person" />
          )
        }>
        <QueryList
          query={usersQuery}
          header={<SearchField label="Search people" onSearch={setQuery} />}
          emptyState={
            <EmptyState
              icon="account-search-outline"
              title="Nobody found"
              message="Try another name, address or filter."
              action={isFiltered ? {label: 'Clear filter', onPress: () => setFilter({})} : undefined}
            />
          }
          renderItem={user => (
            <ManagedUserRow user={user} isSelected={user.id === selectedId} onPress={() => openDetail(user.id)} />
          )}
        />
        <FloatingButton label="Add people" needsConnection onPress={() => openSheet(<AddUsersSheet />)} />
      </SplitLayout>
    </ScreenLayout>
  );
}
