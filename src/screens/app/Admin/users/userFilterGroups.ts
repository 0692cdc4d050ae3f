import {Role} from '../../../../api/generated';
import {ROLE_LABELS} from '../../../../api/labels';
import {createChoiceGroup, type FilterGroup} from '../../../../components/sheets/ListFilterSheet';
import type {ManagedUserFilter} from '../../../../hooks/queries/managedUsers';

export const USER_FILTER_GROUPS: FilterGroup<ManagedUserFilter>[] = [
  createChoiceGroup('Role', 'role', [
    {value: undefined, label: 'Any role'},
    ...Object.values(Role).map(role => ({value: role, label: ROLE_LABELS[role]})),
  ]),
  createChoiceGroup('Status', 'status', [
    {value: undefined, label: 'Any status'},
    {value: 'active', label: 'Active'},
    {value: 'invited', label: 'Not signed in yet'},
    {value: 'deactivated', label: 'Deactivated'},
  ]),
];
