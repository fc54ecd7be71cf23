import { compact } from 'es-toolkit/array';
import { listDuplicateKeys } from '@/domain/clients/search';
import { normalizeText } from '@/domain/core/text';
import type { ColumnMapping } from '@/domain/imports/columns';
import { importedClientSchema, type ImportedClient } from '@/domain/imports/contracts';
import { createDateReader, type DateReader } from '@/domain/imports/dates';
import { readCount } from '@/domain/imports/quantities';
import { NO_QUESTIONS, type ImportAnswers, type ReadResult } from '@/domain/imports/readResult';
import { RowError, type RowProblem } from '@/domain/imports/rowProblem';
import {
  listDistinctTexts,
  readRows,
  validateCell,
  type Cell,
  type CellGetter,
} from '@/domain/imports/rows';
import { parseTable, type Table } from '@/domain/imports/table';
import { inferClientColumns, type ClientField } from './columns';
import { isSamePerson } from './matching';

const NO_VALUE = /^([-–—]+|n\/a|none|ningun[oa]|sin plan)$/i;
const TOTAL_LABEL = /^((sub|grand )?total(e?s)?|suma?):?$/i;
const ONLY_SYMBOLS = /^[^\p{L}\p{N}]+$/u;
const UNLIMITED = /^(unlimited|ilimitad[oa]s?|never|nunca|∞)$/i;

/** Keeps reading linear when a wrongly assigned column gives every row the same name. */
const MAX_COMPARED_NAMESAKE_COUNT = 20;

const { shape } = importedClientSchema;

function clearMatchingText(cell: Cell, ...patterns: RegExp[]): Cell {
  return patterns.some((pattern) => pattern.test(cell.text)) ? { ...cell, text: '' } : cell;
}

function readName(getCell: CellGetter<ClientField>): string {
  const parts = [getCell('name'), getCell('lastName'), getCell('secondLastName')];
  const text = compact(parts.map((part) => clearMatchingText(part, NO_VALUE).text)).join(' ');
  const cell = { column: getCell('name').column, text };
  if (TOTAL_LABEL.test(text)) throw new RowError('total_row');
  if (ONLY_SYMBOLS.test(text)) throw new RowError('invalid_value', cell);
  return validateCell(cell, shape.name);
}

function readClient(getCell: CellGetter<ClientField>, dates: DateReader): ImportedClient {
  const tags = clearMatchingText(getCell('tags'), NO_VALUE);
  const plan = clearMatchingText(getCell('plan'), NO_VALUE);
  const credits = clearMatchingText(getCell('creditsLeft'), NO_VALUE, UNLIMITED);
  const expiry = clearMatchingText(getCell('expiry'), NO_VALUE, UNLIMITED);

  const creditsLeft = validateCell(credits, shape.creditsLeft, readCount(credits));
  const expiryDate = expiry.text === '' ? null : dates.readDate(expiry).toISODate();
  const hasMembership = plan.text !== '' || Boolean(creditsLeft) || expiryDate !== null;
  return {
    name: readName(getCell),
    email: validateCell(clearMatchingText(getCell('email'), NO_VALUE), shape.email),
    phone: validateCell(clearMatchingText(getCell('phone'), NO_VALUE), shape.phone),
    tags: validateCell(tags, shape.tags, compact(tags.text.split(/\s*[,;|]\s*/))),
    planName: hasMembership ? validateCell(plan, shape.planName) : null,
    creditsLeft,
    expiryDate,
    note: validateCell(getCell('note'), shape.note, getCell('note').text || null),
  };
}

/** Identifies a row by person and plan, ignoring spelling and the values that change over time. */
function getRowKey(client: ImportedClient): string {
  return [...listDuplicateKeys(client), normalizeText(client.planName ?? '')].join('\n');
}

export function parseClientTable(text: string): Promise<Table> {
  return parseTable(text, inferClientColumns);
}

export async function readClients(
  table: Table,
  columns: ColumnMapping<ClientField>,
  answers: ImportAnswers
): Promise<ReadResult<ImportedClient>> {
  const dates = createDateReader(
    listDistinctTexts(table, [columns.expiry]),
    'utc',
    answers.dateOrder
  );
  const clientsByKey = new Map<string, ImportedClient>();
  const clientsByName = new Map<string, ImportedClient[]>();
  const adjustedRows: RowProblem[] = [];

  /** Reports a row that the server will match with the client of an earlier row. */
  function reportMergedRow(client: ImportedClient, rowNumber: number): void {
    const [nameKey = ''] = listDuplicateKeys(client);
    const namesakes = clientsByName.get(nameKey) ?? [];
    if (namesakes.some((namesake) => isSamePerson(namesake, client))) {
      adjustedRows.push({ rowNumber, reason: 'merged_row', column: '', value: client.name });
    } else {
      clientsByName.set(nameKey, [...namesakes, client].slice(-MAX_COMPARED_NAMESAKE_COUNT));
    }
  }

  const unreadableRows = await readRows(table, columns, (getCell, rowNumber) => {
    const client = readClient(getCell, dates);
    const key = getRowKey(client);
    if (clientsByKey.has(key)) {
      throw new RowError('duplicate_row', { column: '', text: client.name });
    }
    clientsByKey.set(key, client);
    reportMergedRow(client, rowNumber);
  });

  return {
    records: [...clientsByKey.values()],
    unreadableRows,
    adjustedRows,
    questions: { ...NO_QUESTIONS, ambiguousDate: dates.ambiguousDate },
  };
}
