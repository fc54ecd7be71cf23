import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { colors } from './theme';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-outline bg-surface pl-4 pr-1 web:focus-within:border-ink">
      <Search size={18} color={colors.muted} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        className="flex-1 self-stretch"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
