import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ChoiceField } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, type Option } from '@/components/ui/theme';

interface FilterSelectProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Null applies no filter. */
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A filter with too many options for a row of chips. */
export function FilterSelect<Value>({
  label,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const surface = selectedLabel ? 'border-brand bg-brandTint' : 'border-line bg-white';

  function selectValue(selectedValue: Value | null): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel ?? t('common.all')}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-full border px-3 active:opacity-70 ${surface}`}>
        <Text
          variant="labelStrong"
          color={selectedLabel ? 'brand' : 'ink'}
          numberOfLines={1}
          className="shrink">
          {selectedLabel ?? label}
        </Text>
        <ChevronDown size={16} color={selectedLabel ? colors.brandText : colors.muted} />
      </Pressable>
      <Sheet isOpen={isOpen} title={t('train.exercises.filter')} onClose={() => setIsOpen(false)}>
        <ChoiceField<Value | null>
          label={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
}
