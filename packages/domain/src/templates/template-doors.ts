import type { CalendarLength, TemplateName } from '../options';
import { FAMILY_TEMPLATE } from './family';
import { FRIEND_TEMPLATE } from './friend';
import { LONG_DISTANCE_TEMPLATE } from './long-distance';
import { PARTNER_TEMPLATE } from './partner';
import type { Template, TemplateDoor } from './template';

export type { TemplateDoor };

const TEMPLATES: Record<Exclude<TemplateName, 'blank'>, Template> = {
  partner: PARTNER_TEMPLATE,
  friend: FRIEND_TEMPLATE,
  family: FAMILY_TEMPLATE,
  'long-distance': LONG_DISTANCE_TEMPLATE,
};

/** Returns `length` doors, door 1 first, or none for the blank template. */
export function getTemplateDoors(templateName: TemplateName, length: CalendarLength): TemplateDoor[] {
  if (templateName === 'blank') return [];
  const { leadingDoors, lastDoor } = TEMPLATES[templateName];
  return [...leadingDoors.slice(0, length - 1), lastDoor];
}
