import { instantSchema } from '@advent/domain/schemas/fields';
import cors from '@fastify/cors';
import { z } from 'zod';
import type { App, AppDependencies } from '../src/app-context';
import { formatInstant } from '../src/clock';
import { purgeExpiredData } from '../src/features/retention/purge-expired-data';
import type { AdjustableClock } from './adjustable-clock';

const clockSchema = z.object({ now: instantSchema });

/** The app's browser preview runs on another origin, and shows the recipient page in a frame. */
export async function allowBrowserPreview(app: App): Promise<void> {
  await app.register(cors, { origin: true, methods: ['GET', 'PUT', 'POST', 'DELETE'], maxAge: 600 });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.removeHeader('x-frame-options');
    done();
  });
}

export function registerClockRoute(app: App, clock: AdjustableClock): void {
  const body = z.object({ now: z.iso.datetime({ offset: true }) });
  app.put(
    '/dev/clock',
    { schema: { operationId: 'setClock', body, response: { 200: clockSchema } } },
    (request) => {
      clock.setTime(request.body.now);
      return { now: formatInstant(clock.getTime()) };
    },
  );
}

/** Runs the purge job at once, because its schedule follows the system clock. */
export function registerPurgeRoute(app: App, dependencies: AppDependencies): void {
  app.post('/dev/purge', { schema: { operationId: 'runPurge' } }, async (_request, reply) => {
    await purgeExpiredData({ ...dependencies, logger: app.log, signal: new AbortController().signal });
    return reply.code(204).send();
  });
}
