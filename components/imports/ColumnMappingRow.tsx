import { omitBy } from 'es-toolkit/object';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { Option } from '@/components/ui/theme';
import { listIgnoredColumns, type ColumnMapping } from '@/domain/imports/columns';

interface ColumnMappingRowProps<Field extends string> {
  header: string[];
  fields: Option<Field>[];
  columns: ColumnMapping<Field>;
  onChange(columns: ColumnMapping<Field>): void;
}

/** Names the columns that are not imported, and opens a sheet to assign columns to fields. */
export function ColumnMappingRow<Field extends string>({
  header,
  fields,
  columns,
  onChange,
}: ColumnMappingRowProps<Field>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const ignoredTitles = listIgnoredColumns(header, columns);
  const options: Option<number | null>[] = [
    { value: null, label: t('imports.columns.none') },
    ...header.map((title, index) => ({
      value: index,
      label: title || t('imports.columns.untitled', { number: index + 1 }),
    })),
  ];

  function assignColumn(field: Field, index: number | null): void {
    const otherColumns = omitBy(
      columns,
      (mappedIndex) => mappedIndex === index
    ) as ColumnMapping<Field>;
    onChange({ ...otherColumns, [field]: index ?? undefined });
  }

  return (
    <>
      <Row
        leading={<IconTile icon={Columns3} tone="neutral" />}
        title={t('imports.columns.title')}
        subtitle={
          ignoredTitles.length > 0
            ? t('imports.columns.ignored', { titles: ignoredTitles.join(', ') })
            : t('imports.columns.allRead')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('imports.columns.title')} onClose={() => setIsOpen(false)}>
        {fields.map(({ value: field, label }) => (
          <SelectField<number | null>
            key={field}
            label={label}
            options={options}
            value={columns[field] ?? null}
            onChange={(index) => assignColumn(field, index)}
          />
        ))}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
