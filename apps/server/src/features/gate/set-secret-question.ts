import type { CreatorCalendar, SecretQuestionRequest } from '@advent/domain/schemas/calendar';
import type { AppContext } from '../../app-context';
import { updateCalendar } from '../calendars/calendar-queries';
import { editCalendar } from '../calendars/edit-calendar';
import { getOwnedCalendar, type CalendarRequest } from '../calendars/owner-access';
import { hashAnswer, isAnswerCorrect } from './answer-hash';
import { RESET_GATE_COLUMNS } from './gate-pause';

export async function setSecretQuestion(
  context: AppContext,
  request: CalendarRequest,
  { question, answer }: SecretQuestionRequest,
): Promise<CreatorCalendar> {
  const { secretAnswerHash: storedHash } = await getOwnedCalendar(context, request);
  // Gate cookies depend on the salted hash, so an unchanged answer must keep it.
  const isUnchanged = storedHash !== null && (await isAnswerCorrect(answer, storedHash));
  const secretAnswerHash = isUnchanged ? storedHash : await hashAnswer(answer);
  return editCalendar(context, request, (transaction, calendar) =>
    updateCalendar(transaction, calendar.id, {
      secretQuestion: question,
      secretAnswerHash,
      ...RESET_GATE_COLUMNS,
    }),
  );
}

export function removeSecretQuestion(
  context: AppContext,
  request: CalendarRequest,
): Promise<CreatorCalendar> {
  return editCalendar(context, request, (transaction, calendar) =>
    updateCalendar(transaction, calendar.id, {
      secretQuestion: null,
      secretAnswerHash: null,
      ...RESET_GATE_COLUMNS,
    }),
  );
}
