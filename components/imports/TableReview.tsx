import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { LoadableView } from '@/components/ui/LoadableView';
import type { Option } from '@/components/ui/theme';
import type { TableReader } from '@/hooks/imports/useTableReader';
import { ColumnMappingRow } from './ColumnMappingRow';
import { ImportQuestionFields } from './ImportQuestionFields';
import { RowProblemList } from './RowProblemList';

interface TableReviewProps<Field extends string> {
  table: TableReader<Field, unknown>;
  fields: Option<Field>[];
  /** Replaces the review while a required column is not assigned. */
  missingColumnMessage: string | null;
  /** The counts, above the questions. */
  summary: ReactNode;
  /** Further questions and a sample of what was read. */
  children: ReactNode;
}

/** The preview of a CSV file: its summary, open questions, unreadable rows and columns. */
export function TableReview<Field extends string>({
  table,
  fields,
  missingColumnMessage,
  summary,
  children,
}: TableReviewProps<Field>): ReactNode {
  const { t } = useTranslation();
  const columnMapping = (
    <ColumnMappingRow
      header={table.header}
      fields={fields}
      columns={table.columns}
      onChange={table.setColumns}
    />
  );

  if (missingColumnMessage) {
    return (
      <>
        <Banner tone="warning" message={missingColumnMessage} />
        {columnMapping}
      </>
    );
  }
  return (
    <LoadableView source={table.result}>
      {({ questions, unreadableRows, adjustedRows }) => (
        <>
          {summary}
          <ImportQuestionFields
            questions={questions}
            answers={table.answers}
            onChange={table.setAnswers}
          />
          <RowProblemList
            title={t('imports.preview.unreadableRows', { count: unreadableRows.length })}
            problems={unreadableRows}
          />
          <RowProblemList
            title={t('imports.preview.adjustedRows', { count: adjustedRows.length })}
            problems={adjustedRows}
          />
          {columnMapping}
          {children}
        </>
      )}
    </LoadableView>
  );
}
