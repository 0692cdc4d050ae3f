import type {Workspace} from '../../../../api/generated';

export const NAME_TAKEN_MESSAGE = 'A document that you cannot edit has this name. Choose another name.';

/** Says what an upload will become, and who will be able to read it. */
export function describeUpload(workspace: Workspace, name: string, versionNumber: number, isPrivate: boolean): string {
  if (versionNumber > 1) {
    return `This will become version ${versionNumber} of ${name}. Everyone who can open that document will be able to read it.`;
  }
  if (isPrivate) {
    return 'Only you will be able to read it, until you share it.';
  }
  return `Everyone in ${workspace.name} will be able to ${workspace.defaultLevel === 'edit' ? 'read and edit' : 'read'} it.`;
}
