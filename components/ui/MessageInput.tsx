import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { colors } from './theme';

interface MessageInputProps {
  /** Also the placeholder. */
  label: string;
  /** Read by screen readers. */
  sendLabel: string;
  value: string;
  maxLength: number;
  isSending: boolean;
  isSendDisabled: boolean;
  onChange(value: string): void;
  onSend(): void;
}

/** A text box with a send button, for the footer of a page. */
export function MessageInput({
  label,
  sendLabel,
  value,
  maxLength,
  isSending,
  isSendDisabled,
  onChange,
  onSend,
}: MessageInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-end gap-2 rounded-sheet border border-outline bg-white p-1 pl-4 web:focus-within:border-ink">
      <Input
        multiline
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={maxLength}
        readOnly={isSending}
        onChangeText={onChange}
        className="max-h-32 flex-1 self-center py-2.5 web:[field-sizing:content]"
      />
      {isSending ? (
        <View className="h-11 w-11 justify-center">
          <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
        </View>
      ) : (
        <IconButton
          icon={ArrowUp}
          variant="filled"
          label={sendLabel}
          isDisabled={isSendDisabled || value.trim() === ''}
          onPress={onSend}
        />
      )}
    </View>
  );
}
