import { DataResponse } from '@cityvane/shared';
import { Type } from '@sinclair/typebox';
import { pingDatabase } from '../db/database';
import type { RoutePlugin } from '../types/route.types';

export const healthRoutes: RoutePlugin = async (app, { database }) => {
  app.get(
    '/health',
    {
      config: { rateLimit: false, ignoresToken: true },
      schema: {
        summary: 'Answers 200 when the database answers, else 503',
        response: { 200: DataResponse(Type.Object({ status: Type.String() })) },
      },
    },
    async () => {
      await pingDatabase(database);
      return { data: { status: 'ok' } };
    },
  );
};
