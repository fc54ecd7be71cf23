import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodecField, type NumberFieldProps } from '@/components/ui/NumberField';
import { parseGroupedNumber } from '@/domain/core/numbers';
import { useFormatter } from '@/hooks/core/useFormatter';

/** The size of a portion: "12,5" is 12.5 g, and "1,000" is 1000 g. */
export function GramsField(props: Omit<NumberFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const { formatEditableNumber } = useFormatter();
  return (
    <CodecField
      {...props}
      label={t('nutrition.portion.amount')}
      suffix="g"
      codec={{ parse: parseGroupedNumber, format: formatEditableNumber }}
    />
  );
}
