import {useState, type ReactElement} from 'react';
import SearchField from '../../../../components/forms/SearchField';
import Avatar from '../../../../components/primitives/Avatar';
import ListRow from '../../../../components/primitives/ListRow';
import EmptyState from '../../../../components/states/EmptyState';
import QueryList from '../../../../components/states/QueryList';
import {useEffectiveAccess} from '../../../../hooks/queries/documentAccess';
import {formatAccessReason, LEVEL_CHIPS} from './accessLabels';

interface EffectiveAccessListProps {
  documentId: string;
}

export default function EffectiveAccessList({documentId}: EffectiveAccessListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <QueryList
      query={useEffectiveAccess(documentId, query)}
      header={<SearchField label="Search people" onSearch={setQuery} />}
      emptyState={
        <EmptyState
          icon="account-off-outline"
          title="No access"
          message="Nobody by that name can open this document."
        />
      }
      renderItem={access => (
        <ListRow
          title={access.name}
          caption={formatAccessReason(access)}
          leading={<Avatar name={access.name} />}
          status={LEVEL_CHIPS[access.level]}
        />
      )}
    />
  );
}
