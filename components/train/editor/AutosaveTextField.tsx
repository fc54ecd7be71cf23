import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

/**
 * A field in a sheet that reports every keystroke. It reads `value` only when it mounts, because
 * props reach a sheet one render late, which would move the caret.
 */
export function AutosaveTextField({ value, onChange, ...props }: TextFieldProps): ReactNode {
  const [text, setText] = useState(value);

  function handleChange(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return <TextField {...props} value={text} onChange={handleChange} />;
}
