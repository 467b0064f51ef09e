import type { App, AppContext, AppDependencies } from './app-context';
import { registerAlbumRoutes } from './features/album/album-routes';
import { registerCalendarRoutes } from './features/calendars/calendar-routes';
import { registerDoorRoutes } from './features/doors/door-routes';
import { registerEventRoutes } from './features/events/event-routes';
import { registerGateRoutes } from './features/gate/gate-routes';
import { registerLegalRoutes } from './features/legal/legal-routes';
import { registerMediaRoutes } from './features/media/media-routes';
import { registerOwnerRoutes } from './features/owners/owner-routes';
import { registerPageRoutes } from './features/pages/page-routes';
import { registerPurchaseRoutes } from './features/purchases/purchase-routes';
import { registerRecipientRoutes } from './features/recipient/recipient-routes';
import { registerReportRoutes } from './features/reports/report-routes';
import { registerRetentionRoutes } from './features/retention/retention-routes';
import { createHttpServer } from './http/create-http-server';
import { registerSystemRoutes } from './http/system-routes';
import { loadSigningSecret } from './security/signing-secret';

export async function createApp(dependencies: AppDependencies): Promise<App> {
  const app = await createHttpServer(dependencies);
  const signingSecret = await loadSigningSecret(dependencies.database);
  const context: AppContext = { ...dependencies, signingSecret, logger: app.log };

  registerSystemRoutes(app, context);
  registerCalendarRoutes(app, context);
  registerDoorRoutes(app, context);
  registerEventRoutes(app, context);
  registerGateRoutes(app, context);
  registerRecipientRoutes(app, context);
  registerAlbumRoutes(app, context);
  registerPurchaseRoutes(app, context);
  registerRetentionRoutes(app, context);
  registerOwnerRoutes(app, context);
  registerReportRoutes(app, context);
  registerLegalRoutes(app, context);
  await registerMediaRoutes(app, context);
  registerPageRoutes(app, context);
  return app;
}
