import { z } from 'zod';
import { systemClock } from '../src/clock';
import { readConfig } from '../src/config';
import { createApp } from '../src/create-app';
import { openDatabase } from '../src/database/open-database';
import { createPolledNotificationSender } from '../src/features/events/polled-notification-sender';
import { startServer } from '../src/start-server';
import { createAdjustableClock } from './adjustable-clock';
import { seedDemoCalendars } from './demos/seed-demo-calendars';
import { allowBrowserPreview, registerClockRoute, registerPurgeRoute } from './dev-routes';
import { FakePurchaseVerifier } from './fake-purchase-verifier';

const devVariables = z
  .object({
    SEED_DEMOS: z.stringbool().default(true),
    CLOCK_START: z.iso.datetime({ offset: true }).optional(),
  })
  .parse(process.env);

// A separate default directory keeps test purchases and demos out of the data of `npm start`.
const config = readConfig({ DATA_DIRECTORY: 'data/dev', LOG_LEVEL: 'warn', ...process.env });
const database = await openDatabase(config);
const clock = createAdjustableClock(systemClock);
if (devVariables.CLOCK_START) clock.setTime(devVariables.CLOCK_START);

const dependencies = {
  config,
  database,
  clock,
  purchaseVerifier: new FakePurchaseVerifier(),
  notificationSender: createPolledNotificationSender(database),
};
const app = await createApp(dependencies);
await allowBrowserPreview(app);
registerClockRoute(app, clock);
registerPurgeRoute(app, dependencies);

const demos = devVariables.SEED_DEMOS ? await seedDemoCalendars(app, dependencies) : [];
const address = await startServer(app, dependencies);

console.log(`Server listening at ${address}`);
for (const { label, shareToken } of demos) console.log(`  Demo, ${label}: ${address}/c/${shareToken}`);
// Tells a parent that started this process with `fork` that the server is ready.
process.send?.({ address });
process.channel?.unref();
