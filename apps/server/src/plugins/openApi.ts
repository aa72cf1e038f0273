import swagger from '@fastify/swagger';
import createPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves the OpenAPI document that is generated from the Zod schemas of the routes. */
export const openApiPlugin = createPlugin(async (server) => {
  await server.register(swagger, {
    openapi: {
      info: { title: 'Longarc API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.isPublic ? [] : [{ accessToken: [] }];
      return { schema: { ...schema, security }, url };
    },
  });
  server.get('/openapi.json', { config: { isPublic: true } }, () => server.swagger());
});
