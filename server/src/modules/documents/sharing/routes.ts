import {createPageSchema} from '../../../http/pagination.ts';
import {defineRoute} from '../../../http/route.ts';
import {idParamsSchema} from '../../../http/schemas.ts';
import {listEffectiveAccess} from './effectiveAccess.ts';
import {listPermissions, replacePermissions} from './permissions.ts';
import {
  documentReaderSchema,
  effectiveAccessSchema,
  grantSetSchema,
  newShareSchema,
  permissionSchema,
  readerQuerySchema,
} from './schemas.ts';
import {shareDocument} from './shareDocument.ts';

const permissionPageSchema = createPageSchema('PermissionPage', permissionSchema);

export const sharingRoutes = [
  defineRoute({
    method: 'post',
    path: '/documents/:id/shares',
    operationId: 'shareDocument',
    summary: 'Share a document with colleagues, or audit a copy that is about to be sent',
    params: idParamsSchema,
    body: newShareSchema,
    handle: (context, {params, body}) => shareDocument(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/permissions',
    operationId: 'listDocumentPermissions',
    summary: "List all of a document's grants",
    params: idParamsSchema,
    response: permissionPageSchema,
    handle: (context, {params}) => listPermissions(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/documents/:id/permissions',
    operationId: 'replaceDocumentPermissions',
    summary: "Replace all of a document's grants",
    params: idParamsSchema,
    body: grantSetSchema,
    response: permissionPageSchema,
    handle: (context, {params, body}) => replacePermissions(context, params.id, body.items),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/readers',
    operationId: 'listDocumentReaders',
    summary: 'List the users who can read a document',
    params: idParamsSchema,
    query: readerQuerySchema,
    response: createPageSchema('DocumentReaderPage', documentReaderSchema),
    handle: (context, {params, query}) => listEffectiveAccess(context, params.id, 'canComment', query),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/access',
    operationId: 'listDocumentAccess',
    summary: "List each reader's effective level, with the grant that gives it",
    params: idParamsSchema,
    query: readerQuerySchema,
    response: createPageSchema('EffectiveAccessPage', effectiveAccessSchema),
    handle: (context, {params, query}) => listEffectiveAccess(context, params.id, 'canSetPermissions', query),
  }),
];
