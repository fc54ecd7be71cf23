import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { CoachMessage } from '@/domain/coach/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { SuggestedRoutineCard } from './SuggestedRoutineCard';

const COACH_BUBBLE = 'max-w-[92%] self-start rounded-control rounded-bl bg-track px-4 py-3';

interface QuestionBubbleProps {
  message: CoachMessage;
  status: CoachMessage['status'];
  isRetryDisabled: boolean;
  onRetry(): void;
}

export function QuestionBubble({
  message,
  status,
  isRetryDisabled,
  onRetry,
}: QuestionBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <View className="gap-2 px-4 pb-3 pt-4">
      <Text variant="caption" color="muted" className="text-center">
        {formatDateTime(message.createdAt)}
      </Text>
      <View className="max-w-[85%] self-end rounded-control rounded-br bg-brand px-4 py-3">
        <Text color="white" selectable>
          {message.text}
        </Text>
      </View>
      {status === 'pending' && (
        <View role="status" className={`mt-1 flex-row items-center gap-2 ${COACH_BUBBLE}`}>
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text color="muted">{t('coach.pending')}</Text>
        </View>
      )}
      {status === 'failed' && (
        <View className="flex-row items-center justify-end gap-3">
          <Text role="alert" variant="label" color="brand" className="shrink">
            {t('coach.failed')}
          </Text>
          <Button
            variant="tinted"
            size="small"
            icon={RotateCw}
            label={t('common.retry')}
            isDisabled={isRetryDisabled}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

export function ReplyBubble({ message }: { message: CoachMessage }): ReactNode {
  return (
    <View className="gap-2 px-4 pb-1">
      {message.text !== '' && (
        <View className={COACH_BUBBLE}>
          <Text selectable>{message.text}</Text>
        </View>
      )}
      {message.routine && <SuggestedRoutineCard routineId={message.id} routine={message.routine} />}
      <Text variant="caption" color="muted" className="px-1">
        {message.medicalNote}
      </Text>
    </View>
  );
}
