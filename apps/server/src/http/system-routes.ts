import { z } from 'zod';
import type { App, AppContext } from '../app-context';

export function registerSystemRoutes(app: App, { database }: AppContext): void {
  app.get(
    '/health',
    { schema: { operationId: 'getHealth', response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await database.selectFrom('secrets').select('name').limit(1).execute();
      return { status: 'ok' as const };
    },
  );

  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
