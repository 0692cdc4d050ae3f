export type DocumentStackParams = {
  Document: {documentId: string};
  DeletedDocuments: undefined;
  UnmanagedDocuments: undefined;
};
