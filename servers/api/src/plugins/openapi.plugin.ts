import { ErrorResponseSchema } from '@cityvane/shared';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import fastifyPlugin from 'fastify-plugin';

/** Serves the viewer at /docs and the document at /docs/json. */
export const openApiPlugin = fastifyPlugin(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cityvane API', version: '1.0.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
      security: [{}, { bearerToken: [] }],
    },
    transform: ({ schema = {}, url }) => ({
      url,
      schema: {
        ...schema,
        response: {
          ...(schema.response as object),
          default: ErrorResponseSchema,
        },
      },
    }),
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
});
