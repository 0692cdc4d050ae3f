import {createPageSchema, pageQuerySchema} from '../../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../../http/route.ts';
import {idParamsSchema, idSchema} from '../../../http/schemas.ts';
import {commentSchema, newCommentSchema} from './schemas.ts';
import {createComment, deleteComment, listComments} from './service.ts';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/:id/comments',
    operationId: 'listDocumentComments',
    summary: "List a document's comments, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema('DocumentCommentPage', commentSchema),
    handle: (context, {params, query}) => listComments(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/documents/:id/comments',
    operationId: 'createDocumentComment',
    summary: 'Comment on a document, and notify the tagged users who can read it',
    params: idParamsSchema,
    body: newCommentSchema,
    status: 201,
    response: commentSchema,
    handle: async (context, {params, body, response}) =>
      unwrapCreateResult(response, await createComment(context, params.id, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/documents/:id/comments/:commentId',
    operationId: 'deleteDocumentComment',
    summary: "Delete the caller's own comment",
    params: idParamsSchema.extend({commentId: idSchema}),
    handle: (context, {params}) => deleteComment(context, params.id, params.commentId),
  }),
];
