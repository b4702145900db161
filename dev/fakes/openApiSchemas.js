import { z } from 'zod';
import openApiDocument from '../../server/openapi.json';

const schemasByContent = new Map();

function convertContent(content) {
  if (!schemasByContent.has(content)) {
    // z.fromJSONSchema resolves references only under $defs.
    const schemaText = JSON.stringify({
      ...content['application/json'].schema,
      $defs: openApiDocument.components.schemas,
    }).replaceAll('#/components/schemas/', '#/$defs/');
    schemasByContent.set(content, z.fromJSONSchema(JSON.parse(schemaText)));
  }
  return schemasByContent.get(content);
}

/** Returns the zod schema of a POST route's body in server/openapi.json. */
export function getRequestSchema(path) {
  return convertContent(openApiDocument.paths[path].post.requestBody.content);
}

/** Returns the zod schema of a response. Throws if server/openapi.json does not list status. */
export function getResponseSchema(method, path, status) {
  const response = openApiDocument.paths[path][method].responses[status];
  if (!response) throw new Error(`status ${status} is not documented for ${method} ${path}`);
  return convertContent(response.content);
}
