import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { ColumnMapping } from '@/domain/imports/columns';
import { hasOpenQuestions, type ImportAnswers, type ReadResult } from '@/domain/imports/readResult';
import type { Table } from '@/domain/imports/table';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';

export interface TableReader<Field extends string, ImportedRecord> {
  header: string[];
  columns: ColumnMapping<Field>;
  setColumns(columns: ColumnMapping<Field>): void;
  answers: ImportAnswers;
  setAnswers(answers: ImportAnswers): void;
  result: Loadable<ReadResult<ImportedRecord>>;
  /** The result reflects the current columns and answers, and leaves no question open. */
  isFinal: boolean;
}

/** Reads a table, and reads it again whenever the user changes a column or an answer. */
export function useTableReader<Field extends string, ImportedRecord>(
  table: Table,
  inferColumns: (header: string[]) => ColumnMapping<Field>,
  readTable: (
    table: Table,
    columns: ColumnMapping<Field>,
    answers: ImportAnswers
  ) => Promise<ReadResult<ImportedRecord>>
): TableReader<Field, ImportedRecord> {
  const readerId = useId();
  const [columns, setColumns] = useState(() => inferColumns(table.header));
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const query = useQuery({
    queryKey: ['importResult', readerId, columns, answers],
    queryFn: () => readTable(table, columns, answers),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });

  const isFinal =
    query.isSuccess && !query.isPlaceholderData && !hasOpenQuestions(query.data.questions, answers);
  return {
    header: table.header,
    columns,
    setColumns,
    answers,
    setAnswers,
    result: toLoadable(query),
    isFinal,
  };
}
