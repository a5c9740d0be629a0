import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../version.js';
import {PUBLIC} from './access.js';
import {DATA_HEADERS} from './headers.js';

function describe(document) {
  const {schema, url} = jsonSchemaTransform(document);
  const access = document.route.config?.access ?? 'user';
  return {url, schema: {...schema, 'x-access': access, ...(access === 'public' && {security: []})}};
}

/** Describes every route that is declared after it, from the route's own schemas. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Gym Training Workout', version},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
      security: [{accessToken: []}],
    },
    transform: describe,
  });
  app.get(
    '/openapi.json',
    {config: PUBLIC, schema: {summary: 'This description'}},
    (_request, reply) => reply.headers(DATA_HEADERS).send(app.swagger()),
  );
}
