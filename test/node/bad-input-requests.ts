import { newAssetInputSchema } from '@yonkoma/domain/assets/schemas';
import { guestFormSchema } from '@yonkoma/server/guest-reviews/guest-service';
import { toJsonSchema } from '@yonkoma/server/http/openapi';
import { z } from 'zod';

import { createRoutePath } from '../support/route-resources';
import {
  createExample,
  generateBodies,
  generateQueries,
  generateUploads,
  getAlternatives,
  MULTIPART_TYPE,
} from './bad-input-values';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';

const BAD_PATH_SEGMENTS = ['', '%00', '%ED%A0%80', '%', '%2F..', 'a'.repeat(600)];
const BAD_RAW_BODIES = [
  [JSON_TYPE, '{"a":'],
  [JSON_TYPE, '{"__proto__":{"a":1}}'],
  [`${JSON_TYPE}; charset=utf-16`, Buffer.from('\ufeff{}', 'utf16le')],
  [FORM_TYPE, 'email=%00&email=%'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\ntruncated'],
  [';=ÿ"', '{}'],
  ['text/plain', '\0'],
  [JSON_TYPE, '{"email":["a"],"event":7}'],
];
const BAD_AUTHORIZATIONS = ['Bearer', 'Basic ÿ', `Bearer ${'ÿ'.repeat(8_000)}`];
/** None of these ends a request early, so one request can carry several. */
const BAD_HEADERS = [
  { range: 'bytes=-0', 'accept-language': '__proto__, constructor', 'x-forwarded-for': ',ÿ' },
  { range: 'bytes=5-1', 'accept-language': ',;q=,*;q=x,zh-', 'if-none-match': '"' },
  { range: 'bytes=0-99999999999999999999', 'accept-language': 'a-'.repeat(4_000) },
  { range: 'bytes=-99999999999999999999', 'accept-language': 'ÿ', accept: ';' },
  { range: 'bytes=0-0,2-3,a-b', 'accept-language': '../en', 'accept-encoding': ';q=' },
];

/** The inputs of the routes that have no endpoint declaration. */
const INPUTS_BY_ROUTE_NAME = {
  'GET /authorizations/callback': {
    query: z.object({
      state: z.string(),
      code: z.string().optional(),
      session: z.string().optional(),
    }),
  },
  'GET /review/:token': { query: z.object({ sent: z.string() }) },
  // The first valid decision ends the review, so the forms that vary another field are comments.
  'POST /review/:token': { form: guestFormSchema.extend({ action: z.enum(['comment']) }) },
  'POST /delete-account': { form: z.object({ email: z.string() }) },
  'POST /delete-account/:token': { form: z.object({ workspaceId: z.string() }) },
  'POST /assets/upload': { upload: newAssetInputSchema.extend({ thumbnail: z.string() }) },
};

export const getRouteName = ({ method, url }) => `${method} ${url}`;

/** The route's zod schemas: any of `query`, `body`, `form` and `upload`. */
export function getInputs(route) {
  return route.config.endpoint ?? INPUTS_BY_ROUTE_NAME[getRouteName(route)] ?? {};
}

/** One JSON Schema for each alternative of `inputSchema`, which may be undefined. */
export function listJsonSchemas(inputSchema) {
  return inputSchema ? getAlternatives(toJsonSchema(inputSchema, 'input')) : [];
}

/** The route's path with valid parameters, but for `overrides`, and a valid query. */
export function createValidPath(route, { team, ids, parameters, examples }, overrides = {}) {
  const [querySchema] = listJsonSchemas(getInputs(route).query);
  const query = new URLSearchParams({
    workspaceId: team.workspaceId,
    ...(querySchema && createExample(querySchema, examples)),
  });
  return `${createRoutePath(route.url, ids, { ...parameters, ...overrides })}?${query}`;
}

function* generatePaths(route, workspace) {
  for (const [, name] of route.url.matchAll(/:(\w+)/g)) {
    for (const segment of BAD_PATH_SEGMENTS)
      yield createValidPath(route, workspace, { [name]: segment });
  }
  const path = createRoutePath(route.url, workspace.ids, workspace.parameters);
  for (const schema of listJsonSchemas(getInputs(route).query)) {
    for (const query of generateQueries(schema, workspace.examples)) yield `${path}?${query}`;
  }
}

/** Yields pairs of a content type and a body. */
function* generateContents(route, { examples, photo }) {
  const { body, form, upload } = getInputs(route);
  // A route that takes a form also parses JSON.
  for (const schema of listJsonSchemas(body ?? form)) {
    for (const content of generateBodies(schema, examples)) yield [JSON_TYPE, content];
  }
  for (const schema of listJsonSchemas(form)) {
    for (const content of generateQueries(schema, examples)) yield [FORM_TYPE, content];
  }
  for (const schema of listJsonSchemas(upload)) {
    for (const content of generateUploads(schema, photo)) yield [MULTIPART_TYPE, content];
  }
  if (route.method !== 'GET') yield* BAD_RAW_BODIES;
}

/** Yields `{ path, headers, body }`, each malformed or at a boundary in its path, body or headers. */
export function* generateRequests(route, workspace) {
  for (const badPath of generatePaths(route, workspace)) yield { path: badPath };
  const path = createValidPath(route, workspace);
  for (const [contentType, body] of generateContents(route, workspace))
    yield { path, headers: { 'content-type': contentType }, body };
  for (const authorization of BAD_AUTHORIZATIONS) yield { path, headers: { authorization } };
  for (const headers of BAD_HEADERS) yield { path, headers };
}
