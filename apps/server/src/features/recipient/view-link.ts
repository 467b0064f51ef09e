import {
  viewLinkRequestSchema,
  type ExpiringLink,
  type ViewLinkRequest,
} from '@advent/domain/schemas/calendar';
import { z } from 'zod';
import type { AppContext } from '../../app-context';
import { formatInstant, HOUR_MS } from '../../clock';
import { signToken } from '../../security/signed-token';

const VIEW_LINK_LIFETIME_MS = HOUR_MS;

export const VIEW_TOKEN_TYPE = {
  purpose: 'view',
  payloadSchema: viewLinkRequestSchema.extend({ calendarId: z.string() }),
};

/** Returns the creator's link to the recipient page. Its token skips the gate and records nothing. */
export function createViewLink(
  context: AppContext,
  calendarId: string,
  view: ViewLinkRequest['view'],
): ExpiringLink {
  const expiresAt = context.clock.getTime() + VIEW_LINK_LIFETIME_MS;
  const token = signToken(context, VIEW_TOKEN_TYPE, { calendarId, view }, expiresAt);
  return { url: `/c/${token}`, expiresAt: formatInstant(expiresAt) };
}
