export type PreviewStackParams = {
  /** Without `versionId`, the current version. */
  Preview: {documentId: string; versionId?: string};
  OfflineDocuments: undefined;
};
