import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {documentVersionSchema} from '../documents/schemas.ts';
import {getReadableVersion} from '../documents/versions.ts';

export const previewRoutes = [
  defineRoute({
    method: 'get',
    path: '/versions/:id',
    operationId: 'getVersion',
    summary: 'Get a version with the state of its preview',
    params: idParamsSchema,
    response: documentVersionSchema.omit({uploaderName: true}).meta({id: 'VersionSummary'}),
    handle: (context, {params}) => getReadableVersion(context, params.id),
  }),
];
