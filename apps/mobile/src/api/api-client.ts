import {
  type Activity,
  activitySchema,
  type EventPage,
  eventPageSchema,
} from '@advent/domain/schemas/activity';
import {
  type CalendarList,
  calendarListSchema,
  type CalendarSettings,
  type CreatorCalendar,
  creatorCalendarSchema,
  type ExpiringLink,
  expiringLinkSchema,
  type SecretQuestionRequest,
  type ViewLinkRequest,
} from '@advent/domain/schemas/calendar';
import type { DoorContent, SwapDoorsRequest } from '@advent/domain/schemas/door';
import {
  type Payment,
  type PurchaseList,
  purchaseListSchema,
  type RecordPurchaseRequest,
  type RecordPurchaseResult,
  recordPurchaseResultSchema,
} from '@advent/domain/schemas/purchase';
import { z } from 'zod';
import { type ApiRequest, type ApiServices, sendRequest, type ServerStatus } from './send-request';

/** The creator routes. Every method rejects with an `ApiError`. */
export interface ApiClient {
  listCalendars: () => Promise<CalendarList>;
  getCalendar: (calendarId: string) => Promise<CreatorCalendar>;
  upsertCalendar: (calendarId: string, settings: CalendarSettings) => Promise<CreatorCalendar>;
  deleteCalendar: (calendarId: string, options?: { leaveRecipientTime: boolean }) => Promise<null>;
  upsertDoor: (calendarId: string, doorIndex: number, content: DoorContent) => Promise<CreatorCalendar>;
  clearDoor: (calendarId: string, doorIndex: number) => Promise<CreatorCalendar>;
  swapDoors: (calendarId: string, swap: SwapDoorsRequest) => Promise<CreatorCalendar>;
  setSecretQuestion: (calendarId: string, secret: SecretQuestionRequest) => Promise<CreatorCalendar>;
  clearSecretQuestion: (calendarId: string) => Promise<CreatorCalendar>;
  setCover: (calendarId: string, mediaId: string | null) => Promise<CreatorCalendar>;
  replaceShareToken: (calendarId: string, requestId: string) => Promise<CreatorCalendar>;
  sendCalendar: (calendarId: string, payment: Payment) => Promise<CreatorCalendar>;
  keepCalendar: (calendarId: string, payment: Payment) => Promise<CreatorCalendar>;
  setRecipientKeepAllowed: (calendarId: string, allowed: boolean) => Promise<CreatorCalendar>;
  createViewLink: (calendarId: string, view: ViewLinkRequest['view']) => Promise<ExpiringLink>;
  getActivity: (calendarId: string) => Promise<Activity>;
  listEvents: (afterCursor: number) => Promise<EventPage>;
  recordPurchase: (purchase: RecordPurchaseRequest) => Promise<RecordPurchaseResult>;
  listPurchases: () => Promise<PurchaseList>;
  adoptOwner: (recoveredOwnerKey: string) => Promise<null>;
  deleteOwner: () => Promise<null>;
}

type Method = ApiRequest<unknown>['method'];

export function createApiClient(
  services: ApiServices,
  onServerStatus?: (status: ServerStatus) => void,
): ApiClient {
  function callRoute<T>(method: Method, route: string, schema: z.ZodType<T>, body?: object): Promise<T> {
    return sendRequest(services, { method, path: `/api/${route}`, schema, body }, onServerStatus);
  }

  function callCalendarRoute(method: Method, route: string, body?: object): Promise<CreatorCalendar> {
    return callRoute(method, `calendars/${route}`, creatorCalendarSchema, body);
  }

  return {
    listCalendars: () => callRoute('GET', 'calendars', calendarListSchema),
    getCalendar: (id) => callCalendarRoute('GET', id),
    upsertCalendar: (id, settings) => callCalendarRoute('PUT', id, settings),
    deleteCalendar: (id, options) =>
      callRoute(
        'DELETE',
        `calendars/${id}?leaveRecipientTime=${options?.leaveRecipientTime ?? false}`,
        z.null(),
      ),
    upsertDoor: (id, doorIndex, content) => callCalendarRoute('PUT', `${id}/doors/${doorIndex}`, content),
    clearDoor: (id, doorIndex) => callCalendarRoute('DELETE', `${id}/doors/${doorIndex}`),
    swapDoors: (id, swap) => callCalendarRoute('POST', `${id}/door-swaps`, swap),
    setSecretQuestion: (id, secret) => callCalendarRoute('PUT', `${id}/secret-question`, secret),
    clearSecretQuestion: (id) => callCalendarRoute('DELETE', `${id}/secret-question`),
    setCover: (id, mediaId) => callCalendarRoute('PUT', `${id}/cover`, { mediaId }),
    replaceShareToken: (id, requestId) => callCalendarRoute('POST', `${id}/share-token`, { requestId }),
    sendCalendar: (id, payment) => callCalendarRoute('POST', `${id}/send`, payment),
    keepCalendar: (id, payment) => callCalendarRoute('POST', `${id}/keep`, payment),
    setRecipientKeepAllowed: (id, allowed) => callCalendarRoute('PUT', `${id}/recipient-keep`, { allowed }),
    createViewLink: (id, view) =>
      callRoute('POST', `calendars/${id}/view-links`, expiringLinkSchema, { view }),
    getActivity: (id) => callRoute('GET', `calendars/${id}/activity`, activitySchema),
    listEvents: (afterCursor) => callRoute('GET', `events?afterCursor=${afterCursor}`, eventPageSchema),
    recordPurchase: (purchase) => callRoute('POST', 'purchases', recordPurchaseResultSchema, purchase),
    listPurchases: () => callRoute('GET', 'purchases', purchaseListSchema),
    adoptOwner: (recoveredOwnerKey) => callRoute('POST', 'owner/adoption', z.null(), { recoveredOwnerKey }),
    deleteOwner: () => callRoute('DELETE', 'owner', z.null()),
  };
}
