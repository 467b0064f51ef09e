import { MEDIA_KINDS, type ImageSize } from '@advent/domain/options';
import { mediaSchema } from '@advent/domain/schemas/media';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { App, AppContext } from '../../app-context';
import type { MediaRow } from '../../database/tables';
import { calendarMediaParamsSchema, mediaQuerySchema, sharedMediaParamsSchema } from '../../http/params';
import { getOwnedCalendar, OWNER_SECURITY } from '../calendars/owner-access';
import { findVisibleMedia } from '../recipient/door-visibility';
import { getRecipientAccess } from '../recipient/recipient-access';
import { describeMedia, getCreatorMediaBasePath } from './describe-media';
import { getMediaDirectory, getMediaFileName } from './media-paths';
import { findMedia } from './media-queries';
import { uploadMedia } from './upload-media';

const CREATOR_MEDIA_PATH = '/api/calendars/:calendarId/media/:mediaId';

function registerUploadRoute(scope: App, context: AppContext): void {
  // The handler streams the body itself, whatever its Content-Type.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => {
    done(null);
  });

  scope.put(
    CREATOR_MEDIA_PATH,
    {
      schema: {
        operationId: 'uploadMedia',
        description: 'The body is the raw bytes of the file.',
        security: OWNER_SECURITY,
        params: calendarMediaParamsSchema,
        querystring: z.object({ kind: z.enum(MEDIA_KINDS) }),
        response: { 200: mediaSchema },
      },
    },
    async (request) =>
      describeMedia(await uploadMedia(context, request), getCreatorMediaBasePath(request.params.calendarId)),
  );
}

export async function registerMediaRoutes(app: App, context: AppContext): Promise<void> {
  const { config, database } = context;

  function sendMedia(reply: FastifyReply, media: MediaRow | undefined, size?: ImageSize): FastifyReply {
    if (!media) throw new ApiError('MEDIA_NOT_FOUND', 'mediaId does not exist or is not visible');
    return reply
      .header('cache-control', 'private, max-age=604800, immutable')
      .sendFile(getMediaFileName(media.kind, size), getMediaDirectory(config, media), {
        cacheControl: false,
      });
  }

  await app.register((scope: App, _options, done) => {
    registerUploadRoute(scope, context);
    done();
  });

  app.get(
    CREATOR_MEDIA_PATH,
    {
      compress: false,
      schema: {
        operationId: 'getCreatorMedia',
        security: OWNER_SECURITY,
        params: calendarMediaParamsSchema,
        querystring: mediaQuerySchema,
      },
    },
    async (request, reply) => {
      const calendar = await getOwnedCalendar(context, request);
      return sendMedia(
        reply,
        await findMedia(database, calendar.id, request.params.mediaId),
        request.query.size,
      );
    },
  );

  app.get(
    '/api/shared/:shareToken/media/:mediaId',
    {
      compress: false,
      schema: { operationId: 'getMedia', params: sharedMediaParamsSchema, querystring: mediaQuerySchema },
    },
    async (request, reply) => {
      const access = await getRecipientAccess(context, request);
      return sendMedia(
        reply,
        await findVisibleMedia(database, access, request.params.mediaId),
        request.query.size,
      );
    },
  );
}
