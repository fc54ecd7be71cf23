import type { ReactNode } from 'react';
import { parseCents, parseDecimal, parseGroupedNumber } from '@/domain/core/numbers';
import { useFormatter } from '@/hooks/core/useFormatter';
import { TextField, type TextFieldProps } from './TextField';
import { useParsedText, type NumberCodec } from './useParsedText';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Receives null for a blank field and NaN for unreadable text, which a schema rejects. */
  onChange(value: number | null): void;
}

/** A text field for a number that is stored in another form than it is typed. */
export function CodecField({
  value,
  onChange,
  codec,
  ...props
}: NumberFieldProps & { codec: NumberCodec }): ReactNode {
  const { text, setText } = useParsedText(value, onChange, codec);
  return (
    <TextField inputMode="decimal" selectTextOnFocus {...props} value={text} onChange={setText} />
  );
}

export function DecimalField(props: NumberFieldProps): ReactNode {
  const { formatEditableNumber } = useFormatter();
  return <CodecField {...props} codec={{ parse: parseDecimal, format: formatEditableNumber }} />;
}

export function IntegerField(props: NumberFieldProps): ReactNode {
  return (
    <CodecField
      inputMode="numeric"
      {...props}
      codec={{ parse: parseGroupedNumber, format: String }}
    />
  );
}

/** Shows euros; its value is integer cents. */
export function MoneyField(props: NumberFieldProps): ReactNode {
  const { formatEditableNumber } = useFormatter();
  return (
    <CodecField
      suffix="€"
      {...props}
      codec={{ parse: parseCents, format: (cents) => formatEditableNumber(cents / 100) }}
    />
  );
}
