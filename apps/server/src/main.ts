import { systemClock } from './clock';
import { readConfig } from './config';
import { createApp } from './create-app';
import { openDatabase } from './database/open-database';
import { createPolledNotificationSender } from './features/events/polled-notification-sender';
import { readStoreConfig } from './features/purchases/store-config';
import { createStorePurchaseVerifier } from './features/purchases/store-purchase-verifier';
import { startServer } from './start-server';

const config = readConfig(process.env);
const purchaseVerifier = createStorePurchaseVerifier(readStoreConfig(process.env));
const database = await openDatabase(config);
const dependencies = {
  config,
  database,
  clock: systemClock,
  purchaseVerifier,
  notificationSender: createPolledNotificationSender(database),
};

await startServer(await createApp(dependencies), dependencies);
