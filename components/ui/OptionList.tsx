import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';
import type { Option } from './theme';

export interface DescribedOption<Value> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: DescribedOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice as full-width radio rows. */
export function OptionList<const Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-14 flex-row items-center gap-3 rounded-control border px-4 py-3 active:opacity-70 ${isSelected ? 'border-brand' : 'border-line'}`}>
            {option.leading}
            <View className="flex-1">
              <Text variant="strong">{option.label}</Text>
              {option.description ? (
                <Text variant="label" color="muted">
                  {option.description}
                </Text>
              ) : null}
            </View>
            <View
              className={`h-5 w-5 rounded-full ${isSelected ? 'border-[6px] border-brand' : 'border border-outline'}`}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
