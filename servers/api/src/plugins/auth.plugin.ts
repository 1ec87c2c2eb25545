import fastifyPlugin from 'fastify-plugin';
import {
  authenticateToken,
  type AuthenticatedUser,
} from '../services/session.service';
import type { AppDependencies } from '../types/dependency.types';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null for an anonymous request. */
    user: AuthenticatedUser | null;
  }
}

export const authPlugin = fastifyPlugin<AppDependencies>(
  async (app, dependencies) => {
    app.decorateRequest('user', null);
    // preParsing follows the rate limiter's onRequest hook, so refused tokens count as requests.
    app.addHook('preParsing', async request => {
      const { authorization } = request.headers;
      if (authorization !== undefined) {
        request.user = await authenticateToken(
          dependencies,
          authorization.replace(/^Bearer +/i, ''),
        );
      }
    });
  },
);
