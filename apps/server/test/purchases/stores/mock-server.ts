import Fastify, { type FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';

/** Serves `registerRoutes` on loopback until the current test finishes, and returns the origin. */
export async function startMockServer(registerRoutes: (server: FastifyInstance) => void) {
  const server = Fastify({ forceCloseConnections: true });
  registerRoutes(server);
  onTestFinished(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

export function waitForever() {
  return new Promise<never>(() => undefined);
}
