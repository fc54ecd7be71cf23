import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps
  extends
    FieldProps<string | null | undefined, string>,
    Omit<InputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur'> {
  /** A unit shown at the end of the box. */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className={getFieldBoxClassName(error, isFocused)}>
        <Input
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`flex-1 self-stretch ${inputProps.multiline ? 'min-h-28 py-4 web:[field-sizing:content]' : ''}`}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="label" color="muted">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
