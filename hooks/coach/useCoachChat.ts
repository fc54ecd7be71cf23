import { useEffect } from 'react';
import { buildCoachThreadQuery } from '@/api/coach';
import { askCoachContract } from '@/domain/coach/contracts';
import type { CoachMessage } from '@/domain/coach/schemas';
import type { Refusal } from '@/domain/core/refusal';
import { getDeviceTimeZone } from '@/domain/core/time';
import { useIdentity } from '@/hooks/auth/useAccount';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useCallable } from '@/hooks/core/useAction';
import { useDraft } from '@/hooks/core/useDraft';
import { useLivePagedQuery } from '@/hooks/core/useLiveData';
import { createId } from '@/utility/createId';

interface QuestionDraft {
  text: string;
  /** Set once sending was tried, so that sending the same text again adds no second message. */
  messageId: string | null;
}

const EMPTY_DRAFT: QuestionDraft = { text: '', messageId: null };

interface CoachChat {
  /** Newest first. */
  messages: PagedLoadable<CoachMessage>;
  draftText: string;
  isSending: boolean;
  error: Refusal | null;
  setDraftText(text: string): void;
  sendQuestion(text: string): void;
  retryQuestion(message: CoachMessage): void;
}

export function useCoachChat(): CoachChat {
  const { userId } = useIdentity();
  const messages = useLivePagedQuery(buildCoachThreadQuery(userId));
  const { value: draft, setValue: setDraft, clear: clearDraft } = useDraft('coach', EMPTY_DRAFT);
  const askCoach = useCallable(askCoachContract);
  const isDraftInThread = messages.data?.some(({ id }) => id === draft.messageId) ?? false;

  useEffect(() => {
    if (isDraftInThread) clearDraft();
  }, [isDraftInThread, clearDraft]);

  function setDraftText(text: string): void {
    setDraft({ text, messageId: null });
    if (askCoach.error) askCoach.reset();
  }

  function submitMessage({ id, text }: Pick<CoachMessage, 'id' | 'text'>): void {
    void askCoach.run({ messageId: id, text, timeZone: getDeviceTimeZone() });
  }

  function sendQuestion(text: string): void {
    const messageId = (text === draft.text ? draft.messageId : null) ?? createId();
    setDraft({ text, messageId });
    submitMessage({ id: messageId, text });
  }

  return {
    messages,
    draftText: draft.text,
    isSending: askCoach.isPending,
    error: askCoach.error,
    setDraftText,
    sendQuestion,
    retryQuestion: submitMessage,
  };
}
