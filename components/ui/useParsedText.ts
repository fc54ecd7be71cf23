import { useState } from 'react';

export interface NumberCodec {
  /** Returns null for blank text and NaN for unreadable text. */
  parse(text: string): number | null;
  format(value: number): string;
}

/** Keeps the text as it was typed ("65,") while reporting its number, until the value changes. */
export function useParsedText(
  value: number | null | undefined,
  onChange: (value: number | null) => void,
  codec: NumberCodec
): { text: string; setText(text: string): void } {
  const [typedText, setTypedText] = useState('');
  const currentValue = value ?? null;
  const isTypedTextCurrent = Object.is(codec.parse(typedText), currentValue);
  const formattedText =
    currentValue === null || Number.isNaN(currentValue) ? '' : codec.format(currentValue);

  return {
    text: isTypedTextCurrent ? typedText : formattedText,
    setText(text) {
      setTypedText(text);
      onChange(codec.parse(text));
    },
  };
}
