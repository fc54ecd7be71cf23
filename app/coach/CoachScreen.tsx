import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CoachIntro } from '@/components/coach/CoachIntro';
import { QuestionBubble, ReplyBubble } from '@/components/coach/MessageBubbles';
import { ErrorBanner } from '@/components/ui/Banner';
import { LoadableView } from '@/components/ui/LoadableView';
import { MessageInput } from '@/components/ui/MessageInput';
import { Page } from '@/components/ui/Page';
import { MAX_QUESTION_LENGTH } from '@/domain/coach/contracts';
import { getMessageStatus } from '@/domain/coach/messages';
import type { CoachMessage } from '@/domain/coach/schemas';
import { useCoachChat } from '@/hooks/coach/useCoachChat';
import { useNow } from '@/hooks/core/useNow';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const chat = useCoachChat();
  const now = useNow();
  const threadList = useRef<FlatList<CoachMessage>>(null);

  function sendDraft(): void {
    chat.sendQuestion(chat.draftText);
    threadList.current?.scrollToOffset({ offset: 0 });
  }

  function renderMessage(message: CoachMessage): ReactElement {
    if (message.role === 'coach') return <ReplyBubble message={message} />;
    return (
      <QuestionBubble
        message={message}
        status={getMessageStatus(message, now)}
        isRetryDisabled={chat.isSending}
        onRetry={() => chat.retryQuestion(message)}
      />
    );
  }

  function renderThread(messages: CoachMessage[]): ReactNode {
    if (messages.length === 0) {
      return <CoachIntro hasDraft={chat.draftText !== ''} onAsk={chat.sendQuestion} />;
    }
    return (
      <FlatList
        ref={threadList}
        inverted
        tabIndex={0}
        data={messages}
        renderItem={({ item }) => renderMessage(item)}
        onEndReached={chat.messages.loadMore}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <Page
      layout="fill"
      title={t('common.tabs.Coach')}
      footer={
        <>
          <ErrorBanner error={chat.error} />
          <MessageInput
            label={t('coach.inputLabel')}
            sendLabel={t('coach.send')}
            value={chat.draftText}
            maxLength={MAX_QUESTION_LENGTH}
            isSending={chat.isSending}
            isSendDisabled={false}
            onChange={chat.setDraftText}
            onSend={sendDraft}
          />
        </>
      }>
      <LoadableView source={chat.messages}>{renderThread}</LoadableView>
    </Page>
  );
}
