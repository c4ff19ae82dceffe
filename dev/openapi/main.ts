import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';
import {OPENAPI_FILE, buildOpenApiDocument} from './document';

const options = {...(await resolveConfig(OPENAPI_FILE)), parser: 'json'};
await writeFile(OPENAPI_FILE, await format(JSON.stringify(buildOpenApiDocument()), options));
