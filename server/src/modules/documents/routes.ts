import {receiveMultipart} from '../../http/multipart.ts';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {sendFile} from '../../http/sendFile.ts';
import {MAX_FILE_SIZE_BYTES} from '../../limits.ts';
import {deleteDocument, updateDocument} from './changes.ts';
import {listDocuments, listSharedDocuments} from './lists.ts';
import {getDocument} from './queries.ts';
import {recordReportedView} from './reportedViews.ts';
import {
  documentChangesSchema,
  documentQuerySchema,
  documentSchema,
  documentVersionSchema,
  sortedPageQuerySchema,
  uploadFieldsSchema,
  viewReportSchema,
} from './schemas.ts';
import {uploadDocument} from './uploadDocument.ts';
import {listVersions, openVersionFile, openVersionPreview, restoreVersion} from './versions.ts';

const documentPageSchema = createPageSchema('DocumentPage', documentSchema);

export const documentRoutes = [
  defineRoute({
    method: 'post',
    path: '/documents',
    operationId: 'uploadDocument',
    summary: 'Upload a document, a new version of one, or an attachment',
    multipartFields: uploadFieldsSchema,
    status: 201,
    response: documentSchema,
    async handle(context, {request, response}) {
      const options = {fieldsSchema: uploadFieldsSchema, maxSizeBytes: MAX_FILE_SIZE_BYTES};
      return unwrapCreateResult(
        response,
        await receiveMultipart(request, options, upload => uploadDocument(context, upload)),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents',
    operationId: 'listDocuments',
    summary: 'List the readable documents of a folder or a workspace',
    query: documentQuerySchema,
    response: documentPageSchema,
    handle: (context, {query}) => listDocuments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/shared',
    operationId: 'listSharedDocuments',
    summary: 'List the readable documents of workspaces that the caller is not a member of',
    query: sortedPageQuerySchema,
    response: documentPageSchema,
    handle: (context, {query}) => listSharedDocuments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id',
    operationId: 'getDocument',
    summary: 'Get a document',
    params: idParamsSchema,
    response: documentSchema,
    handle: (context, {params}) => getDocument(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/documents/:id',
    operationId: 'updateDocument',
    summary: 'Rename a document, or move it within its workspace',
    params: idParamsSchema,
    body: documentChangesSchema,
    response: documentSchema,
    handle: (context, {params, body}) => updateDocument(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/documents/:id',
    operationId: 'deleteDocument',
    summary: 'Delete a document; an administrator can restore it for 30 days',
    params: idParamsSchema,
    handle: (context, {params}) => deleteDocument(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/documents/:id/views',
    operationId: 'recordDocumentView',
    summary: 'Audit a view of a copy on the device',
    params: idParamsSchema,
    body: viewReportSchema,
    handle: (context, {params, body}) => recordReportedView(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/versions',
    operationId: 'listDocumentVersions',
    summary: "List a document's versions, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema('DocumentVersionPage', documentVersionSchema),
    handle: (context, {params, query}) => listVersions(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/versions/:id/restore',
    operationId: 'restoreVersion',
    summary: 'Copy a version as the new current version',
    params: idParamsSchema,
    response: documentSchema,
    handle: (context, {params}) => restoreVersion(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/versions/:id/file',
    operationId: 'getVersionFile',
    summary: "Download a version's file; Range is honoured",
    params: idParamsSchema,
    responseContentType: 'application/octet-stream',
    handle: async (context, {params, response}) =>
      sendFile(context.fileStorage, await openVersionFile(context, params.id), response),
  }),
  defineRoute({
    method: 'get',
    path: '/versions/:id/preview',
    operationId: 'getVersionPreview',
    summary: "Download a version's preview; Range is honoured",
    params: idParamsSchema,
    responseContentType: 'application/octet-stream',
    handle: async (context, {params, response}) =>
      sendFile(context.fileStorage, await openVersionPreview(context, params.id), response),
  }),
];
