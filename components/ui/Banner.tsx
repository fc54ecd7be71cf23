import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Refusal } from '@/domain/core/refusal';
import { retryRequest } from '@/hooks/core/retryRequest';
import { describeRefusal } from '@/utility/describeRefusal';
import { Text } from './Text';
import { TONES, type Icon, type Tone } from './theme';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: Icon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  tone = 'neutral',
  icon: BannerIcon = Info,
  action,
}: BannerProps): ReactNode {
  const { background, text, color } = TONES[tone];
  return (
    <View
      role={tone === 'neutral' ? undefined : 'alert'}
      className={`flex-row items-center gap-3 rounded-control px-4 ${background}`}>
      <View>
        <BannerIcon size={18} color={color} />
      </View>
      <Text variant="label" color={text} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-11 min-w-11 justify-center">
          <Text variant="labelStrong" color={text} className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows why an action or a reload failed, and nothing when `error` is null. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: Refusal | null;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isOffline = error.code === 'offline';
  return (
    <Banner
      message={describeRefusal(error)}
      tone={isOffline ? 'warning' : 'brand'}
      icon={isOffline ? WifiOff : CircleAlert}
      action={onRetry && { label: t('common.retry'), onPress: () => retryRequest(error, onRetry) }}
    />
  );
}
