import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {getSubfolderDocumentCounts, listFolders} from './queries.ts';
import {
  folderChangesSchema,
  folderQuerySchema,
  folderSchema,
  newFolderSchema,
  subfolderDocumentCountsSchema,
} from './schemas.ts';
import {createFolder, deleteFolder, updateFolder} from './service.ts';

export const folderRoutes = [
  defineRoute({
    method: 'get',
    path: '/folders',
    operationId: 'listFolders',
    summary: "List all of a workspace's folders by name, its root folder included",
    query: folderQuerySchema,
    response: createPageSchema('FolderPage', folderSchema),
    handle: (context, {query}) => listFolders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/folders/:id/document-counts',
    operationId: 'getSubfolderDocumentCounts',
    summary: 'Count the readable documents in each subfolder',
    params: idParamsSchema,
    response: subfolderDocumentCountsSchema,
    handle: (context, {params}) => getSubfolderDocumentCounts(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/folders',
    operationId: 'createFolder',
    summary: 'Create a folder',
    body: newFolderSchema,
    status: 201,
    response: folderSchema,
    handle: (context, {body}) => createFolder(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/folders/:id',
    operationId: 'updateFolder',
    summary: 'Rename a folder, or move it within its workspace',
    params: idParamsSchema,
    body: folderChangesSchema,
    response: folderSchema,
    handle: (context, {params, body}) => updateFolder(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/folders/:id',
    operationId: 'deleteFolder',
    summary: 'Delete an empty folder',
    params: idParamsSchema,
    handle: (context, {params}) => deleteFolder(context, params.id),
  }),
];
