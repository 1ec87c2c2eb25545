import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, getErrorMessage } from './error.utils';

/** Logs the route pattern, because the URL holds coordinates and tokens. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the values that PostgreSQL quotes in messages, and every extra error property. */
function serializeError(error: unknown): object {
  const message = getErrorMessage(error);
  const stackLines =
    error instanceof Error ? error.stack?.split('\n') : undefined;
  return {
    code: getErrorCode(error),
    message:
      error instanceof pg.DatabaseError
        ? message.replace(/: ".*"/s, '')
        : message,
    stack: stackLines?.filter(line => line.startsWith('    at ')).join('\n'),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { req: serializeRequest, err: serializeError } },
    destination,
  );
}

/** Logs one line per request instead of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      req: request,
      res: reply,
      responseTime: reply.elapsedTime,
    };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'request failed');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
