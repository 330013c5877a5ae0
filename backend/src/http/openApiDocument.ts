import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { codeRequestSchema, refreshRequestSchema, tokensSchema, verifyRequestSchema } from '../auth/authSchemas.js';
import { photoParametersSchema, photoQuerySchema, uploadResponseSchema } from '../photos/photoSchemas.js';
import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema } from '../sync/syncSchemas.js';
import { errorResponseSchema } from './httpError.js';

interface Body {
  description: string;
  content: Record<string, { schema: z.ZodType }>;
}

function describeBody(description: string, schema: z.ZodType, mediaType = 'application/json'): Body {
  return { description, content: { [mediaType]: { schema } } };
}

const binarySchema = z.string().meta({ format: 'binary' });
const security = [{ accessToken: [] }];

const ROUTES: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/request-code',
    request: { body: describeBody('The recipient of the code', codeRequestSchema) },
    responses: { 204: { description: 'The code was sent, whether or not the account exists' } },
  },
  {
    method: 'post',
    path: '/auth/verify',
    request: { body: describeBody('The emailed code', verifyRequestSchema) },
    responses: { 200: describeBody('The tokens of a new session', tokensSchema) },
  },
  {
    method: 'post',
    path: '/auth/refresh',
    request: { body: describeBody('The token to rotate', refreshRequestSchema) },
    responses: { 200: describeBody('The next tokens of the session', tokensSchema) },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    request: { body: describeBody('A token of the session to revoke', refreshRequestSchema) },
    responses: { 204: { description: 'The session is revoked; other sessions stay valid' } },
  },
  {
    method: 'delete',
    path: '/account',
    security,
    responses: { 204: { description: 'The account, its records, photo files and sessions are deleted' } },
  },
  {
    method: 'post',
    path: '/sync/push',
    security,
    request: { body: describeBody('Records to merge, at most 5 MB', pushRequestSchema) },
    responses: { 200: describeBody('The winning version of every accepted record', pushResponseSchema) },
  },
  {
    method: 'get',
    path: '/sync/pull',
    security,
    request: { query: pullQuerySchema },
    responses: { 200: describeBody('One page of records changed after the cursor', pullResponseSchema) },
  },
  {
    method: 'put',
    path: '/photos/{id}',
    security,
    request: {
      params: photoParametersSchema,
      body: describeBody('A JPEG of at most 10 MB', z.object({ file: binarySchema }), 'multipart/form-data'),
    },
    responses: { 200: describeBody('The photo is stored', uploadResponseSchema) },
  },
  {
    method: 'get',
    path: '/photos/{id}',
    security,
    request: { params: photoParametersSchema, query: photoQuerySchema },
    responses: { 200: describeBody('The photo or its thumbnail', binarySchema, 'image/jpeg') },
  },
  { method: 'get', path: '/health', responses: { 204: { description: 'The database answers' } } },
];

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' });
  const errorResponse = describeBody('An error', errorResponseSchema);
  for (const route of ROUTES) {
    registry.registerPath({ ...route, responses: { ...route.responses, default: errorResponse } });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dermafolio API', version: '1.0.0' },
  });
}
