import type { ErrorResponse } from '@cityvane/shared';
import { snakeCase } from 'es-toolkit';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { STATUS_CODES } from 'node:http';
import { isConnectionError } from '../db/connection-error';
import { ApiError } from '../utils/api-error';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500 } = error;
  if (statusCode === 415) {
    return new ApiError(
      415,
      'unsupported_media_type',
      'Content-Type must be application/json',
    );
  }
  if (statusCode < 500) {
    return new ApiError(
      statusCode,
      snakeCase(STATUS_CODES[statusCode] ?? 'Bad Request'),
      error.message,
    );
  }
  if (isConnectionError(error)) {
    return new ApiError(
      503,
      'database_unavailable',
      'The database is unavailable',
    );
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    request.log.error({ err: error }, 'request failed');
  }
  if (statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  const body: ErrorResponse = { error: { code, message } };
  reply.code(statusCode).send(body);
}

export const errorPlugin = fastifyPlugin(async app => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(
      404,
      'route_not_found',
      'No route matches this method and path',
    );
  });
});
