import {createPageSchema, pageQuerySchema} from '../../../http/pagination.ts';
import {defineRoute} from '../../../http/route.ts';
import {idParamsSchema} from '../../../http/schemas.ts';
import {listDeletedDocuments, restoreDocument} from './deletedDocuments.ts';
import {
  deletedDocumentSchema,
  managerAppointmentSchema,
  restoredDocumentSchema,
  unmanagedDocumentSchema,
} from './schemas.ts';
import {appointDocumentManager, listUnmanagedDocuments} from './unmanagedDocuments.ts';

export const administrationRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/documents/deleted',
    operationId: 'listDeletedDocuments',
    summary: 'List the deleted documents that can still be restored',
    minimumRole: 'admin',
    query: pageQuerySchema,
    response: createPageSchema('DeletedDocumentPage', deletedDocumentSchema),
    handle: (context, {query}) => listDeletedDocuments(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/documents/:id/restore',
    operationId: 'restoreDocument',
    summary: 'Restore a document within 30 days of its deletion',
    minimumRole: 'admin',
    params: idParamsSchema,
    response: restoredDocumentSchema,
    handle: (context, {params}) => restoreDocument(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/documents/unmanaged',
    operationId: 'listUnmanagedDocuments',
    summary: 'List the documents on which no active manager or administrator has manage',
    minimumRole: 'admin',
    query: pageQuerySchema,
    response: createPageSchema('UnmanagedDocumentPage', unmanagedDocumentSchema),
    handle: (context, {query}) => listUnmanagedDocuments(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/documents/:id/manager',
    operationId: 'appointDocumentManager',
    summary: 'Grant manage on an unmanaged document to a manager or an administrator',
    minimumRole: 'admin',
    params: idParamsSchema,
    body: managerAppointmentSchema,
    handle: (context, {params, body}) => appointDocumentManager(context, params.id, body.userId),
  }),
];
