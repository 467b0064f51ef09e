import type { DoorContentInput, DoorType } from '../schemas/door';

/** Content can be sent unchanged. A prompt counts as an empty door and never reaches the recipient. */
export type TemplateDoor =
  { kind: 'content'; content: DoorContentInput } | { kind: 'prompt'; type: DoorType; prompt: string };

export interface Template {
  /** 29 doors; a 24-door calendar uses the first 23. */
  leadingDoors: readonly TemplateDoor[];
  lastDoor: TemplateDoor;
}

export function createPrompt(type: DoorType, prompt: string): TemplateDoor {
  return { kind: 'prompt', type, prompt };
}

export function createCoupon(title: string, text: string): TemplateDoor {
  return { kind: 'content', content: { type: 'coupon', title, text } };
}

export function createQuestion(text: string): TemplateDoor {
  return { kind: 'content', content: { type: 'question', text } };
}

export function createScratchCard(text: string): TemplateDoor {
  return { kind: 'content', content: { type: 'scratch', text } };
}
