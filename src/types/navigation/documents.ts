export type DocumentStackParams = {
  Document: {documentId: string};
};
