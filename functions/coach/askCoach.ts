import { requireProfile } from '@/functions/auth/requireProfile';
import * as logger from 'firebase-functions/logger';
import { askCoachContract } from '@/domain/coach/contracts';
import { isMedicalQuestion } from '@/domain/coach/medicalQuestions';
import { getMessageStatus } from '@/domain/coach/messages';
import { coachMessageCollection, type CoachMessage } from '@/domain/coach/schemas';
import type { ParsedInput } from '@/domain/core/contract';
import { Refusal } from '@/domain/core/refusal';
import { HOUR_MS, toLocalDate } from '@/domain/core/time';
import { defineCallable } from '@/functions/core/callable';
import { deriveId } from '@/functions/core/documents';
import { consumeRateLimit } from '@/functions/core/rateLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { composeReply, type ReplyContent } from './composeReply';
import { consumeQuota } from './quota';

/** A retry spends no message, but it does call the model. */
const RETRY_LIMIT = { name: 'coachRetry', maxCount: 10, windowMs: HOUR_MS };

/** Stores the question as pending. Returns null if it is answered or being answered already. */
async function claimQuestion(
  work: UnitOfWork,
  userId: string,
  { messageId, text, timeZone }: ParsedInput<typeof askCoachContract>
): Promise<CoachMessage | null> {
  await requireProfile(work, userId);
  const storedQuestion = await work.find(coachMessageCollection, messageId);
  if (storedQuestion) {
    if (storedQuestion.userId !== userId) throw new Refusal('not_found');
    if (getMessageStatus(storedQuestion, work.now) !== 'failed') return null;
    await consumeRateLimit(work, RETRY_LIMIT, userId);
    return work.update(coachMessageCollection, messageId, {
      status: 'pending',
      createdAt: work.now,
    });
  }

  await consumeQuota(work, userId, toLocalDate(work.now, timeZone));
  return work.save(coachMessageCollection, {
    id: messageId,
    userId,
    role: 'user',
    text,
    status: 'pending',
    medicalNote: null,
    routine: null,
    createdAt: work.now,
  });
}

/** Stores `reply`, or marks the question failed when `reply` is null. */
async function saveOutcome(
  work: UnitOfWork,
  questionId: string,
  reply: ReplyContent | null
): Promise<void> {
  const question = await work.get(coachMessageCollection, questionId);
  work.update(coachMessageCollection, questionId, { status: reply ? 'sent' : 'failed' });
  if (!reply) return;
  work.save(coachMessageCollection, {
    ...reply,
    id: deriveId('coachReply', questionId),
    userId: question.userId,
    role: 'coach',
    status: 'sent',
    // Sorts the reply directly after its question.
    createdAt: question.createdAt + 1,
  });
}

export const askCoach = defineCallable(askCoachContract, async (input, context) => {
  if (!context.coachModel && !isMedicalQuestion(input.text)) throw new Refusal('coach_unavailable');

  const { userId } = context.caller;
  const question = await runUnitOfWork(context, (work) => claimQuestion(work, userId, input));
  if (!question) return null;

  const today = toLocalDate(question.createdAt, input.timeZone);
  const reply = await composeReply(context, question.text, today).catch((error: unknown) => {
    logger.warn(`Coach message ${question.id} got no reply`, error);
    return null;
  });
  await runUnitOfWork(context, (work) => saveOutcome(work, question.id, reply));
  return null;
});
