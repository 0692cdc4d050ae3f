import {useCurrentWorkspace} from '../../../../hooks/queries/workspaces';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {UploadPayload} from '../../../../services/documents/uploads';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';
import {openSheet} from '../../../../stores/useSheetStore';
import {useJoinedWorkspace} from '../useJoinedWorkspace';
import UploadSheet from './UploadSheet';

/** Returns a function that reopens a refused upload's sheet with `name`, unless the user has no workspace to file it in. */
export function useUploadEditor(entry: OutboxEntry<UploadPayload>): ((name: string) => void) | undefined {
  const {uploads} = useAppServices();
  const {fields, sizeBytes} = entry.payload;
  const currentWorkspace = useCurrentWorkspace();
  const workspace = useJoinedWorkspace(fields.workspaceId) ?? currentWorkspace;
  if (!workspace) {
    return undefined;
  }
  return name =>
    openSheet(
      <UploadSheet
        workspace={workspace}
        initialFields={{...fields, name}}
        sizeBytes={sizeBytes}
        onSubmit={newFields => uploads.requeueUpload(entry, newFields)}
      />,
    );
}
