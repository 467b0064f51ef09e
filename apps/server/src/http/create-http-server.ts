import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { App, AppDependencies } from '../app-context';
import { MINUTE_MS } from '../clock';
import { registerBodyParser } from './body-parser';
import { handleError, handleUnknownRoute } from './error-handler';
import { createLoggerOptions, registerRequestLog } from './logging';
import { registerRateLimits } from './rate-limits';
import { registerRequestBatching } from './request-batching';
import { registerSecurityHeaders } from './security-headers';

const MAX_JSON_BODY_BYTES = 64 * 1024;
// A page fits. Larger responses use the thread pool, where they can wait behind image encoding.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;
const MAX_SIGNED_TOKEN_LENGTH = 512;
// Long enough for a 10 MB upload at 150 kbit/s.
const REQUEST_RECEIVE_TIMEOUT_MS = 10 * MINUTE_MS;

/** Returns Fastify with the behavior that all routes share, and no routes. */
export async function createHttpServer(dependencies: AppDependencies): Promise<App> {
  const { config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(dependencies),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_SIGNED_TOKEN_LENGTH, ignoreTrailingSlash: true },
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is served, not refused.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The compiler checks responses against their schemas; parsing them again would double the cost of a read.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
  // Compression, Content-Length and the socket would otherwise each scan the string as UTF-8.
  app.addHook('onSend', (_request, _reply, payload, done) => {
    done(null, typeof payload === 'string' ? Buffer.from(payload) : payload);
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  registerBodyParser(app);
  registerRequestBatching(app);
  if (config.logLevel === 'debug') registerRequestLog(app);
  registerSecurityHeaders(app);
  await registerRateLimits(app, config.limits);
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await app.register(staticFiles, { serve: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Advent calendar API', version: '1' },
      components: { securitySchemes: { ownerKey: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
