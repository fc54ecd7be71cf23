import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { CODE_LENGTH, parseCodeInput } from '@/domain/auth/signInCode';

// iOS sends no touch to a fully transparent view, and Android draws transparent text in black.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: colors.white };

interface CodeInputProps {
  label: string;
  value: string;
  onChange(code: string): void;
}

/** One box for each digit, under a single input that receives typing, paste and autofill. */
export function CodeInput({ label, value, onChange }: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBoxClassName(index: number): string {
    if (index < value.length) return 'border border-brand bg-brandTint';
    return isFocused && index === value.length ? 'border-2 border-ink' : 'border border-outline';
  }

  return (
    <View className="w-full max-w-96">
      <View aria-hidden className="flex-row justify-between gap-1">
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            className={`h-14 w-12 shrink items-center justify-center rounded-thumbnail ${getBoxClassName(index)}`}>
            <Text variant="title" color="brand">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(parseCodeInput(value, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        className="absolute inset-0"
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  );
}
