import {
  openedDoorSchema,
  reactionRequestSchema,
  recipientResponseSchema,
  redemptionRequestSchema,
  replyRequestSchema,
} from '@advent/domain/schemas/recipient';
import type { FastifyReply } from 'fastify';
import type { App, AppContext } from '../../app-context';
import { sharedDoorParamsSchema, sharedParamsSchema } from '../../http/params';
import { getPublicOrigin } from '../../http/public-origin';
import { getDoor, listDoors } from '../doors/door-queries';
import {
  getVisibleContent,
  openDoor,
  redeemCoupon,
  revealScratchCard,
  setReaction,
  setReply,
} from './door-actions';
import { createInviteIcs, createRemindersIcs } from './ics-files';
import { performDoorAction } from './perform-door-action';
import { getRecipientAccess } from './recipient-access';
import { loadRecipientResponse } from './recipient-calendar';

const DOOR_PATH = '/api/shared/:shareToken/doors/:doorIndex';
const DOOR_ACTION_SCHEMA = { params: sharedDoorParamsSchema, response: { 200: openedDoorSchema } };

function sendIcsFile(reply: FastifyReply, fileName: string, content: string): FastifyReply {
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

function registerDoorActionRoutes(app: App, context: AppContext): void {
  app.post(`${DOOR_PATH}/open`, { schema: { ...DOOR_ACTION_SCHEMA, operationId: 'openDoor' } }, (request) =>
    performDoorAction(context, request, openDoor),
  );

  app.put(
    `${DOOR_PATH}/reaction`,
    { schema: { ...DOOR_ACTION_SCHEMA, operationId: 'setReaction', body: reactionRequestSchema } },
    (request) =>
      performDoorAction(context, request, (access, door) => setReaction(access, door, request.body.emoji)),
  );

  app.put(
    `${DOOR_PATH}/reply`,
    { schema: { ...DOOR_ACTION_SCHEMA, operationId: 'setReply', body: replyRequestSchema } },
    (request) =>
      performDoorAction(context, request, (access, door) => setReply(access, door, request.body.text)),
  );

  app.post(
    `${DOOR_PATH}/reveal`,
    { schema: { ...DOOR_ACTION_SCHEMA, operationId: 'revealScratchCard' } },
    (request) => performDoorAction(context, request, revealScratchCard),
  );

  app.post(
    `${DOOR_PATH}/redemption`,
    { schema: { ...DOOR_ACTION_SCHEMA, operationId: 'redeemCoupon', body: redemptionRequestSchema } },
    (request) =>
      performDoorAction(context, request, (access, door) =>
        redeemCoupon(access, door, request.body.requestId),
      ),
  );
}

export function registerRecipientRoutes(app: App, context: AppContext): void {
  app.get(
    '/api/shared/:shareToken',
    {
      schema: {
        operationId: 'getRecipientCalendar',
        params: sharedParamsSchema,
        response: { 200: recipientResponseSchema },
      },
    },
    (request) => loadRecipientResponse(context, request),
  );

  registerDoorActionRoutes(app, context);

  app.get(
    `${DOOR_PATH}/invite.ics`,
    { schema: { operationId: 'getInviteIcs', params: sharedDoorParamsSchema } },
    async (request, reply) => {
      const access = await getRecipientAccess(context, request);
      const door = await getDoor(context.database, access.calendar, request.params.doorIndex);
      const invite = getVisibleContent(access, door, 'invite');
      return sendIcsFile(reply, 'invite.ics', createInviteIcs(door, invite, access.now));
    },
  );

  app.get(
    '/api/shared/:shareToken/reminders.ics',
    { schema: { operationId: 'getRemindersIcs', params: sharedParamsSchema } },
    async (request, reply) => {
      const access = await getRecipientAccess(context, request);
      const doors = await listDoors(context.database, access.calendar.id);
      const pageUrl = `${getPublicOrigin(context.config, request)}/c/${access.token}`;
      return sendIcsFile(reply, 'reminders.ics', createRemindersIcs(access, doors, pageUrl));
    },
  );
}
