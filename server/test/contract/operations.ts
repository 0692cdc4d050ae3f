import {readFileSync} from 'node:fs';
import supertest from 'supertest';
import {testServer} from '../testServer.ts';

const openApi = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Resolves references and unions to the plain schemas that `schema` allows. */
function listVariants(schema = {}) {
  if (schema.$ref) {
    return listVariants(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
}

function isIdSchema(schema) {
  return listVariants(schema).some(
    variant => variant.format === 'uuid' || (variant.items && isIdSchema(variant.items)),
  );
}

function listFields({parameters = [], requestBody}) {
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  const bodyFields = listVariants(bodySchema)
    .flatMap(variant => Object.entries(variant.properties ?? {}))
    .map(([name, schema]) => ({in: 'body', name, schema}));
  return [...parameters, ...bodyFields].map(field => ({
    location: field.in,
    name: field.name,
    isId: isIdSchema(field.schema),
  }));
}

/** Every operation in openapi.json. The `location` of each of its `fields` is `path`, `query` or `body`. */
export const operations = Object.entries(openApi.paths).flatMap(([pathTemplate, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    operationId: operation.operationId,
    method,
    pathTemplate,
    isPublic: operation.security.length === 0,
    minimumRole: operation['x-minimum-role'] ?? 'member',
    isMultipart: 'multipart/form-data' in (operation.requestBody?.content ?? {}),
    fields: listFields(operation),
  })),
);

export const signedInOperations = operations.filter(operation => !operation.isPublic);

function formatText(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** Encodes every byte, so that a value such as ".." or a lone surrogate stays inside its own part of the URL. */
function encodeUrlValue(value) {
  return Buffer.from(formatText(value)).toString('hex').replace(/../g, '%$&');
}

/** Sends `input`, an object with `path`, `query` and `body`, and returns the Supertest request. */
export function sendOperation({method, pathTemplate, isMultipart}, {path, query = {}, body}, accessToken) {
  const pathname = pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const agent = supertest(testServer.url);
  const request = agent[method](`${pathname}?${search.join('&')}`);
  if (accessToken) {
    request.auth(accessToken, {type: 'bearer'});
  }
  if (!isMultipart) {
    return request.send(body);
  }
  const {file, ...textFields} = body;
  Object.entries(textFields).forEach(([name, value]) => request.field(name, formatText(value)));
  return request.attach('file', Buffer.from(formatText(file)), 'upload.csv');
}
