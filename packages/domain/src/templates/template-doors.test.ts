import { describe, expect, test } from 'vitest';
import { doorContentSchema } from '../schemas/door';
import { DOOR_IDEAS } from './ideas';
import { getTemplateDoors } from './template-doors';

const WRITTEN_TEMPLATES = ['partner', 'friend', 'family', 'long-distance'] as const;

describe.each(WRITTEN_TEMPLATES)('%s template', (templateName) => {
  test.each([24, 30] as const)('has %i doors at that length', (length) => {
    expect(getTemplateDoors(templateName, length)).toHaveLength(length);
  });

  test('ends on the same door at both lengths', () => {
    expect(getTemplateDoors(templateName, 24).at(-1)).toEqual(getTemplateDoors(templateName, 30).at(-1));
  });

  test('has only content that the door schema accepts', () => {
    const invalidDoors = getTemplateDoors(templateName, 30).filter(
      (door) => door.kind === 'content' && !doorContentSchema.safeParse(door.content).success,
    );

    expect(invalidDoors).toEqual([]);
  });

  test('names no season or holiday', () => {
    const text = JSON.stringify(getTemplateDoors(templateName, 30));

    expect(text).not.toMatch(/christmas|advent|december|snow|winter|summer/i);
  });
});

test('the blank template has no doors', () => {
  expect(getTemplateDoors('blank', 24)).toEqual([]);
});

test('no door appears in two templates', () => {
  const doors = WRITTEN_TEMPLATES.flatMap((templateName) => getTemplateDoors(templateName, 30));

  expect(new Set(doors.map((door) => JSON.stringify(door))).size).toBe(120);
});

test('there are at least 60 distinct ideas', () => {
  expect(new Set(DOOR_IDEAS.map((idea) => idea.prompt)).size).toBeGreaterThanOrEqual(60);
});
