import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { ColumnMapping } from '@/domain/imports/columns';
import { hasOpenQuestions, type ImportAnswers, type Reading } from '@/domain/imports/reading';
import type { Table } from '@/domain/imports/table';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';

export interface TableReading<Field extends string, ImportedRecord> {
  header: string[];
  columns: ColumnMapping<Field>;
  setColumns(columns: ColumnMapping<Field>): void;
  answers: ImportAnswers;
  setAnswers(answers: ImportAnswers): void;
  reading: Loadable<Reading<ImportedRecord>>;
  /** The reading reflects the current columns and answers, and leaves no question open. */
  isFinal: boolean;
}

/** Reads a table, and reads it again whenever the user changes a column or an answer. */
export function useTableReading<Field extends string, ImportedRecord>(
  table: Table,
  guessColumns: (header: string[]) => ColumnMapping<Field>,
  readTable: (
    table: Table,
    columns: ColumnMapping<Field>,
    answers: ImportAnswers
  ) => Promise<Reading<ImportedRecord>>
): TableReading<Field, ImportedRecord> {
  const readingId = useId();
  const [columns, setColumns] = useState(() => guessColumns(table.header));
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const result = useQuery({
    queryKey: ['importReading', readingId, columns, answers],
    queryFn: () => readTable(table, columns, answers),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });

  const isFinal =
    result.isSuccess &&
    !result.isPlaceholderData &&
    !hasOpenQuestions(result.data.questions, answers);
  return {
    header: table.header,
    columns,
    setColumns,
    answers,
    setAnswers,
    reading: toLoadable(result),
    isFinal,
  };
}
