export type WorkspaceStackParams = {
  Workspaces: undefined;
  Workspace: {workspaceId: string};
  NewWorkspace: undefined;
};
