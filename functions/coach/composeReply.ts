import { userCollection } from '@/domain/auth/schemas';
import { isMedicalQuestion } from '@/domain/coach/medicalQuestions';
import type { CoachMessage } from '@/domain/coach/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { CallerContext } from '@/functions/core/context';
import { getDocument } from '@/functions/core/documents';
import { i18n } from '@/locales/i18n';
import { parseModelOutput, REFERRAL_MARKER } from './modelOutput';
import { buildPrompt } from './prompt';
import { loadUserSummary } from './summary';

export type ReplyContent = Pick<CoachMessage, 'text' | 'routine' | 'medicalNote'>;

/** A medical question gets a fixed referral, and is never sent to the model if a keyword matches. */
export async function composeReply(
  { db, caller, coachModel }: CallerContext,
  question: string,
  today: string
): Promise<ReplyContent> {
  const { locale, units } = await getDocument(db, userCollection, caller.userId);
  const t = i18n.getFixedT(locale);
  const medicalNote = t('coach.medicalNote');
  const referral = { text: t('coach.referral'), routine: null, medicalNote };
  if (isMedicalQuestion(question)) return referral;
  if (!coachModel) throw new Refusal('coach_unavailable');

  const summary = await loadUserSummary(db, caller.userId, today);
  const prompt = buildPrompt({ question, ...summary }, { locale, units });
  const output = await coachModel.completeChat(prompt);
  if (output.includes(REFERRAL_MARKER)) return referral;

  const { text, routine, hasInvalidRoutine } = parseModelOutput(output);
  if (text === '' && !routine) throw new Error('The model returned neither text nor a routine');
  return {
    text: hasInvalidRoutine ? `${text}\n\n${t('coach.routine.invalid')}` : text,
    routine,
    medicalNote,
  };
}
