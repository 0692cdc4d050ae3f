import {create} from 'zustand';

interface WorkspaceState {
  selectedWorkspaceId: string | null;
}

export const useWorkspaceStore = create<WorkspaceState>(() => ({selectedWorkspaceId: null}));

export function selectWorkspace(selectedWorkspaceId: string): void {
  useWorkspaceStore.setState({selectedWorkspaceId});
}
