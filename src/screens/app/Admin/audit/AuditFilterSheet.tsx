import type {ReactElement} from 'react';
import {AuditAction} from '../../../../api/generated';
import ListFilterSheet, {createChoiceGroup, type FilterGroup} from '../../../../components/sheets/ListFilterSheet';
import ActorChoices from './ActorChoices';
import {AUDIT_ACTION_STYLES} from './auditActions';
import type {AuditFilter} from './auditFilter';
import DateRangeChoices from './DateRangeChoices';

const FILTER_GROUPS: FilterGroup<AuditFilter>[] = [
  {
    label: 'User',
    isActive: ({actor}) => Boolean(actor),
    renderChoices: (filter, changeFilter) => (
      <ActorChoices value={filter.actor} onChange={actor => changeFilter({actor})} />
    ),
  },
  createChoiceGroup('Action', 'action', [
    {value: undefined, label: 'Any action'},
    ...Object.values(AuditAction).map(action => ({value: action, label: AUDIT_ACTION_STYLES[action].label})),
  ]),
  {
    label: 'Date',
    isActive: ({from, to}) => Boolean(from ?? to),
    renderChoices: ({from, to}, changeFilter) => <DateRangeChoices value={{from, to}} onChange={changeFilter} />,
  },
];

interface AuditFilterSheetProps {
  filter: AuditFilter;
  onApply: (filter: AuditFilter) => void;
}

export default function AuditFilterSheet({filter, onApply}: AuditFilterSheetProps): ReactElement {
  return <ListFilterSheet groups={FILTER_GROUPS} filter={filter} defaultFilter={{}} onApply={onApply} />;
}
