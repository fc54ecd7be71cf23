import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { FieldProps } from './FieldFrame';
import { OptionList, type DescribedOption } from './OptionList';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> extends FieldProps<Value | undefined, Value> {
  options: DescribedOption<Value>[];
}

export function SelectField<const Value>({
  options,
  value,
  onChange,
  ...frame
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...frame}
        text={selectedOption?.label ?? null}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={frame.label} onClose={() => setIsOpen(false)}>
        <OptionList label={frame.label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
