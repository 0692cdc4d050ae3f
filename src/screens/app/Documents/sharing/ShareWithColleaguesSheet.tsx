import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {PermissionLevel, type Document} from '../../../../api/generated';
import SearchField from '../../../../components/forms/SearchField';
import Avatar from '../../../../components/primitives/Avatar';
import ChoiceRow from '../../../../components/primitives/ChoiceRow';
import SegmentedControl from '../../../../components/primitives/SegmentedControl';
import Text from '../../../../components/primitives/Text';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import SheetButtons from '../../../../components/sheets/SheetButtons';
import {useSheetAction} from '../../../../components/sheets/useSheetAction';
import EmptyState from '../../../../components/states/EmptyState';
import QueryList from '../../../../components/states/QueryList';
import {useShareCandidates, useShareDocument} from '../../../../hooks/queries/documentAccess';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {LEVEL_LABELS} from './accessLabels';

const LEVEL_SEGMENTS = Object.values(PermissionLevel).map(value => ({value, label: LEVEL_LABELS[value]}));

interface ShareWithColleaguesSheetProps {
  document: Document;
}

export default function ShareWithColleaguesSheet({document}: ShareWithColleaguesSheetProps): ReactElement {
  const user = useCurrentUser();
  const [query, setQuery] = useState('');
  const [userIds, setUserIds] = useState<string[]>([]);
  const [level, setLevel] = useState<PermissionLevel>('view');
  const candidatesQuery = useShareCandidates(document, query);
  const submission = useSheetAction(useShareDocument(document.id).mutateAsync);

  function toggleUser(userId: string): void {
    setUserIds(userIds.includes(userId) ? userIds.filter(id => id !== userId) : [...userIds, userId]);
  }

  return (
    <BottomSheet
      title="Share with a colleague"
      hasList
      hasUnsavedInput={userIds.length > 0}
      error={submission.error}
      footer={
        <SheetButtons
          label={userIds.length > 0 ? `Share (${userIds.length})` : 'Share'}
          needsConnection
          isDisabled={userIds.length === 0}
          isLoading={submission.isPending}
          onPress={() => submission.mutate({userIds, level})}
        />
      }>
      <View className="px-3">
        <SearchField label="Search people" onSearch={setQuery} />
      </View>
      <QueryList
        query={{...candidatesQuery, data: candidatesQuery.data?.filter(candidate => candidate.id !== user.id)}}
        header={
          document.capabilities.canSetPermissions ? (
            <SegmentedControl segments={LEVEL_SEGMENTS} value={level} onChange={setLevel} />
          ) : (
            <Text variant="caption" className="px-1">
              These colleagues can already open it. Its manager can give access to others.
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="Nobody to choose"
            message={query ? 'Try another name.' : undefined}
          />
        }
        renderItem={({id, name, email}) => (
          <ChoiceRow
            role="checkbox"
            title={name}
            caption={email}
            leading={<Avatar name={name} />}
            isChecked={userIds.includes(id)}
            onPress={() => toggleUser(id)}
          />
        )}
      />
    </BottomSheet>
  );
}
