import type { FastifyError, FastifyLoggerOptions, FastifyRequest } from 'fastify';
import type { App, AppDependencies } from '../app-context';

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

// Other properties are omitted, because a database error's `detail` quotes the row.
function serializeError(error: Error & Partial<FastifyError>): LoggedError {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

// The route pattern replaces the URL, which contains the share token.
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions({ config, logStream }: AppDependencies): FastifyLoggerOptions {
  return {
    level: config.logLevel,
    stream: logStream,
    serializers: { err: serializeError, req: serializeRequest },
  };
}

export function registerRequestLog(app: App): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.debug({ req: request, res: reply, durationMs: reply.elapsedTime }, 'request completed');
    done();
  });
}
