import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { ChoiceChips } from './Chips';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { colors, type Option } from './theme';

interface SelectChipProps<Value> {
  label: string;
  /** The chip's text. */
  text: string;
  isActive: boolean;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value>({
  text,
  isActive,
  onChange,
  ...list
}: SelectChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = list.options.find((option) => option.value === list.value);
  const surface = isActive ? 'border-brand bg-brandTint' : 'border-line bg-white';

  function applyFilter(value: Value): void {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${list.label}: ${selectedOption?.label ?? text}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-11 flex-row items-center gap-1 rounded-full border pl-3.5 pr-2.5 active:opacity-70 ${surface}`}>
        <Text variant="labelStrong" color={isActive ? 'brand' : 'ink'}>
          {text}
        </Text>
        <ChevronDown size={16} color={isActive ? colors.brandText : colors.muted} />
      </Pressable>
      <Sheet isOpen={isOpen} title={list.label} onClose={() => setIsOpen(false)}>
        <ChoiceChips {...list} onChange={applyFilter} />
      </Sheet>
    </>
  );
}
