import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { colors, type Icon } from './theme';

interface PickerFieldProps extends Omit<FieldProps<never>, 'value' | 'onChange'> {
  /** The chosen value as text, or null when nothing is chosen. */
  text: string | null;
  icon: Icon;
  onPress(): void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  text,
  icon: PickerIcon,
  onPress,
  ...frame
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const displayedText = text ?? t('common.choose');
  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${displayedText}`}
        onPress={() => onPress()}
        className={`active:opacity-70 ${getFieldBoxClassName(frame.error)}`}>
        <Text color={text === null ? 'muted' : 'ink'} numberOfLines={1} className="flex-1">
          {displayedText}
        </Text>
        <PickerIcon size={18} color={colors.muted} />
      </Pressable>
    </FieldFrame>
  );
}
