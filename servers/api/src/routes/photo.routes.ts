import { IdParamsSchema } from '@cityvane/shared';
import { findPhotoContent } from '../db/repositories/photo.repository';
import type { RoutePlugin } from '../types/route.types';
import { ApiError } from '../utils/api-error';

const PHOTO_HEADERS = {
  'content-type': 'image/jpeg',
  // The id is a hash of the content, so the content never changes.
  'cache-control': 'public, max-age=31536000, immutable',
  'cross-origin-resource-policy': 'cross-origin',
};

/** An image view sends no token. Only Premium responses reveal the ids, which cannot be guessed. */
export const photoRoutes: RoutePlugin = async (app, { database }) => {
  app.get(
    '/photos/:id',
    {
      schema: {
        summary: 'Returns a photo of a place as JPEG',
        params: IdParamsSchema,
      },
    },
    async (request, reply) => {
      const content = await findPhotoContent(database, request.params.id);
      if (!content) {
        throw new ApiError(404, 'photo_not_found', 'No photo has this id');
      }
      return reply.headers(PHOTO_HEADERS).send(content);
    },
  );
};
