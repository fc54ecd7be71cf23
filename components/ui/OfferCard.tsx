import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ActionState } from '@/hooks/core/useAction';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Icon } from './theme';

interface OfferCardProps {
  icon: Icon;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
  /** The state of the action that `onAnswer` runs. */
  action: ActionState;
  onAnswer(isAccepted: boolean): void;
}

/** An offer or invitation that the user accepts or declines. */
export function OfferCard({
  icon,
  title,
  message,
  acceptLabel,
  declineLabel,
  action,
  onAnswer,
}: OfferCardProps): ReactNode {
  const [lastAnswer, setLastAnswer] = useState<boolean | null>(null);

  function submitAnswer(isAccepted: boolean): void {
    setLastAnswer(isAccepted);
    onAnswer(isAccepted);
  }

  return (
    <View role="group" aria-label={title}>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="label" color="muted">
          {message}
        </Text>
        <ErrorBanner error={action.error} />
        <View className="flex-row gap-3">
          {[false, true].map((isAccepted) => (
            <Button
              key={String(isAccepted)}
              size="small"
              className="flex-1"
              variant={isAccepted ? 'primary' : 'secondary'}
              label={isAccepted ? acceptLabel : declineLabel}
              isLoading={action.isPending && lastAnswer === isAccepted}
              isDisabled={action.isPending && lastAnswer !== isAccepted}
              onPress={() => submitAnswer(isAccepted)}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}
