export type DocumentSection = 'versions' | 'comments' | 'activity';

export type DocumentStackParams = {
  Document: {documentId: string; section?: DocumentSection};
  DocumentPermissions: {documentId: string};
  SharedDocuments: undefined;
  DeletedDocuments: undefined;
  UnmanagedDocuments: undefined;
};
