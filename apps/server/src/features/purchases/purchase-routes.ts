import { PRODUCTS } from '@advent/domain/options';
import {
  paymentSchema,
  purchaseListSchema,
  recordPurchaseRequestSchema,
  recordPurchaseResultSchema,
} from '@advent/domain/schemas/purchase';
import type { App, AppContext } from '../../app-context';
import { CALENDAR_ROUTE_SCHEMA } from '../calendars/calendar-routes';
import { getOwnerId, OWNER_SECURITY } from '../calendars/owner-access';
import { listPurchases } from './list-purchases';
import { purchaseProduct, recordPurchase } from './purchase-product';

export function registerPurchaseRoutes(app: App, context: AppContext): void {
  for (const product of PRODUCTS) {
    app.post(
      `/api/calendars/:calendarId/${product}`,
      { schema: { ...CALENDAR_ROUTE_SCHEMA, operationId: `${product}Calendar`, body: paymentSchema } },
      (request) =>
        purchaseProduct(context, {
          ownerId: getOwnerId(request),
          calendarId: request.params.calendarId,
          product,
          payment: request.body,
        }),
    );
  }

  app.post(
    '/api/purchases',
    {
      schema: {
        operationId: 'recordPurchase',
        security: OWNER_SECURITY,
        body: recordPurchaseRequestSchema,
        response: { 200: recordPurchaseResultSchema },
      },
    },
    (request) => recordPurchase(context, getOwnerId(request), request.body),
  );

  app.get(
    '/api/purchases',
    {
      schema: {
        operationId: 'listPurchases',
        security: OWNER_SECURITY,
        response: { 200: purchaseListSchema },
      },
    },
    (request) => listPurchases(context, getOwnerId(request)),
  );
}
