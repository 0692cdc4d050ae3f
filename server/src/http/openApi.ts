import {z} from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiParameters,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import {errorResponseSchema} from './ApiError.ts';
import type {Route} from './route.ts';

const binarySchema = z.string().meta({format: 'binary'});

function describeRequestContent({body, multipartFields}: Route): ZodOpenApiContentObject | undefined {
  if (multipartFields) {
    return {'multipart/form-data': {schema: z.object({...multipartFields.shape, file: binarySchema})}};
  }
  return body && {'application/json': {schema: body}};
}

function describeResponseContent({response, responseContentType}: Route): ZodOpenApiContentObject | undefined {
  if (responseContentType) {
    return {[responseContentType]: {schema: responseContentType.startsWith('text/') ? z.string() : binarySchema}};
  }
  return response && {'application/json': {schema: response}};
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const requestContent = describeRequestContent(route);
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{accessToken: []}],
    'x-minimum-role': route.minimumRole,
    requestParams: {path: route.params ?? z.object({}), query: route.query ?? z.object({})} as ZodOpenApiParameters,
    requestBody: requestContent && {required: true, content: requestContent},
    responses: {
      [route.status]: {description: 'Success', content: describeResponseContent(route)},
      default: {description: 'Error', content: {'application/json': {schema: errorResponseSchema}}},
    },
  };
}

export function createOpenApiDocument(routes: Route[], componentSchemas: Record<string, z.ZodType>): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Portico API', version: '1.1.0'},
    paths,
    components: {
      schemas: componentSchemas,
      securitySchemes: {accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}},
    },
  });
}
