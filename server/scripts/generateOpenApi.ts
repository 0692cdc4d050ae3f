import {writeFile} from 'node:fs/promises';
import {createOpenApiDocument} from '../src/http/openApi.ts';
import {routes, componentSchemas} from '../src/modules/index.ts';

const openApiDocument = createOpenApiDocument(routes, componentSchemas);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(openApiDocument, null, 2)}\n`);
