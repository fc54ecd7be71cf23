import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import type { Option } from './theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const surface = isSelected ? 'border-brand bg-brandTint' : 'border-line bg-white';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full border px-3.5 active:opacity-70 ${surface}`}>
      <Text variant="labelStrong" color={isSelected ? 'brand' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  );
}

type SingleChoiceProps<Value> = FieldProps<Value> & { options: Option<Value>[] };

function RadioChips<Value>({ options, value, onChange }: SingleChoiceProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A single-choice filter that scrolls sideways to the edges of the page. */
export function FilterChips<const Value>(props: SingleChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0">
      <View role="radiogroup" aria-label={props.label} className="flex-row gap-2 px-4">
        <RadioChips {...props} />
      </View>
    </ScrollView>
  );
}

/** A single choice whose options wrap. Its label is only read by screen readers. */
export function ChoiceChips<const Value>(props: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
      <RadioChips {...props} />
    </View>
  );
}

/** A labelled single choice among a few options. */
export function ChoiceField<const Value>(props: SingleChoiceProps<Value>): ReactNode {
  return (
    <FieldFrame {...props}>
      <ChoiceChips {...props} />
    </FieldFrame>
  );
}

export function MultiChoiceField<const Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldProps<Value[]> & { options: Option<Value>[] }): ReactNode {
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
