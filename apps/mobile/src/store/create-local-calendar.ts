import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import { getTemplateDoors, type TemplateDoor } from '@advent/domain/templates/template-doors';
import isEqual from 'fast-deep-equal';
import { createDoorDraft } from './door-draft';
import { createEmptyDoor, type LocalCalendar, type LocalDoor } from './local-calendar';

function createDoorFromTemplate(id: string, templateDoor: TemplateDoor | undefined): LocalDoor {
  const door = createEmptyDoor(id);
  if (!templateDoor) return door;
  if (templateDoor.kind === 'content') {
    return { ...door, draft: createDoorDraft(templateDoor.content), isDirty: true };
  }
  return { ...door, prompt: { type: templateDoor.type, prompt: templateDoor.prompt } };
}

/** Returns an unsynced calendar with the doors of `settings.template`. */
export function createLocalCalendar(
  settings: CalendarSettings,
  createdAt: string,
  createId: () => string,
): LocalCalendar {
  const templateDoors = getTemplateDoors(settings.template, settings.length);
  return {
    id: createId(),
    createdAt,
    settings,
    secret: null,
    coverMediaId: null,
    media: {},
    dirty: { settings: true, secret: false, coverMediaId: false },
    pendingSwaps: [],
    revertReason: null,
    server: null,
    doors: Array.from({ length: settings.length }, (_, offset) =>
      createDoorFromTemplate(createId(), templateDoors[offset]),
    ),
    hiddenDoors: [],
  };
}

/** Gives the unedited doors of a resized draft the template's doors, so that its last door stays last. */
export function refitTemplate(previous: LocalCalendar, resized: LocalCalendar): LocalCalendar {
  const { template, length } = resized.settings;
  const previousTemplateDoors = getTemplateDoors(template, previous.settings.length);
  const templateDoors = getTemplateDoors(template, length);
  const doors = resized.doors.map((door, offset) => {
    const previousDefault = createDoorFromTemplate(door.id, previousTemplateDoors[offset]);
    const isUnedited = isEqual([door.draft, door.prompt], [previousDefault.draft, previousDefault.prompt]);
    if (!isUnedited || isEqual(previousTemplateDoors[offset], templateDoors[offset])) return door;
    return { ...createDoorFromTemplate(door.id, templateDoors[offset]), isDirty: true };
  });
  return { ...resized, doors };
}
