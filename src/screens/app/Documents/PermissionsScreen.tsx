import {useState, type ReactElement} from 'react';
import ListToolbar from '../../../components/layout/ListToolbar';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SegmentedControl from '../../../components/primitives/SegmentedControl';
import {useDocument} from '../../../hooks/queries/documents';
import type {RootScreenProps} from '../../../types/navigation';
import EffectiveAccessList from './sharing/EffectiveAccessList';
import GrantList from './sharing/GrantList';

const VIEWS = [
  {value: 'grants', label: 'Given to'},
  {value: 'people', label: 'Who has access'},
] as const;

export default function PermissionsScreen({route}: RootScreenProps<'DocumentPermissions'>): ReactElement {
  const {documentId} = route.params;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('grants');
  return (
    <ScreenLayout title="Permissions" subtitle={useDocument(documentId).data?.name} isNarrow>
      <ListToolbar>
        <SegmentedControl segments={VIEWS} value={view} onChange={setView} />
      </ListToolbar>
      {view === 'grants' ? <GrantList documentId={documentId} /> : <EffectiveAccessList documentId={documentId} />}
    </ScreenLayout>
  );
}
