import { adoptOwnerRequestSchema } from '@advent/domain/schemas/retention';
import type { App, AppContext } from '../../app-context';
import { hashSecret } from '../../security/hash';
import { getOwnerId, OWNER_SECURITY } from '../calendars/owner-access';
import { adoptOwner } from './adopt-owner';
import { deleteOwnerData } from './delete-owner-data';

export function registerOwnerRoutes(app: App, context: AppContext): void {
  app.post(
    '/api/owner/adoption',
    { schema: { operationId: 'adoptOwner', security: OWNER_SECURITY, body: adoptOwnerRequestSchema } },
    async (request, reply) => {
      await adoptOwner(context, getOwnerId(request), hashSecret(request.body.recoveredOwnerKey));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/api/owner',
    { schema: { operationId: 'deleteOwnerData', security: OWNER_SECURITY } },
    async (request, reply) => {
      await deleteOwnerData(context, getOwnerId(request));
      return reply.code(204).send();
    },
  );
}
