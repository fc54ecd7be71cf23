import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { Refusal } from '@/domain/core/refusal';
import { DEVICE_TIME_ZONE } from '@/domain/core/time';
import { inferClientColumns } from '@/domain/imports/clients/columns';
import { parseClientTable, readClients } from '@/domain/imports/clients/readClients';
import { DATE_ORDERS } from '@/domain/imports/dates';
import { decodeFileText, isXmlText, requireImportableSize } from '@/domain/imports/fileText';
import { readGpx } from '@/domain/imports/gpx/readGpx';
import { inferHistoryColumns, hasRequiredHistoryColumns } from '@/domain/imports/history/columns';
import { countSets, getDateRange } from '@/domain/imports/history/importedLog';
import { parseHistoryTable, readHistory } from '@/domain/imports/history/readHistory';
import {
  DISTANCE_UNIT_ANSWERS,
  WEIGHT_UNIT_ANSWERS,
  type ImportAnswers,
  type ReadResult,
} from '@/domain/imports/readResult';
import { describeRefusal } from '@/utility/describeRefusal';
import { describeRowProblem } from '@/utility/describeRowProblem';

const USAGE =
  'Usage: npm run -s preview-import -- FILE [--unit kg|lb] [--distance-unit km|mi|m] [--date-order dayFirst|monthFirst]';

const DISTANCE_UNIT_BY_WEIGHT_UNIT = { kg: 'km', lb: 'mi' } as const;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    unit: z.enum(WEIGHT_UNIT_ANSWERS).optional(),
    'distance-unit': z.enum(DISTANCE_UNIT_ANSWERS).optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
  }),
});

function readArguments(): { filePath: string; answers: ImportAnswers } {
  const option = { type: 'string' } as const;
  const options = { unit: option, 'distance-unit': option, 'date-order': option };
  const { data } = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!data) throw new Error(USAGE);

  const { unit, 'distance-unit': distanceUnit, 'date-order': dateOrder } = data.values;
  return {
    // npm runs a script in the package's directory, and names the caller's in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', data.positionals[0]),
    answers: {
      weightUnit: unit,
      distanceUnit: distanceUnit ?? (unit && DISTANCE_UNIT_BY_WEIGHT_UNIT[unit]),
      dateOrder,
    },
  };
}

/** Throws if the result depends on a missing answer, or has no readable row. */
function describeResult(
  { records, questions, unreadableRows, adjustedRows }: ReadResult<unknown>,
  answers: ImportAnswers
): object {
  if (questions.needsWeightUnit && !answers.weightUnit) {
    throw new Error('The file names no weight unit. Pass --unit kg or --unit lb.');
  }
  if (questions.needsDistanceUnit && !answers.distanceUnit) {
    throw new Error('The file names no distance unit. Pass --distance-unit km, mi or m.');
  }
  if (questions.ambiguousDate && !answers.dateOrder) {
    throw new Error(
      `The date ${questions.ambiguousDate} could start with the day or the month. Pass --date-order dayFirst or monthFirst.`
    );
  }
  if (records.length === 0) {
    throw new Error(
      ['No row could be read.', ...unreadableRows.slice(0, 5).map(describeRowProblem)].join('\n')
    );
  }
  return {
    unreadableRows: unreadableRows.map(describeRowProblem),
    adjustedRows: adjustedRows.map(describeRowProblem),
    records,
  };
}

async function previewClients(text: string, answers: ImportAnswers): Promise<object> {
  const table = await parseClientTable(text);
  const columns = inferClientColumns(table.header);
  if (columns.name === undefined) {
    throw new Error(
      'The file has neither the date and exercise columns of a history nor the name column of a client list.'
    );
  }
  const result = await readClients(table, columns, answers);
  return { clients: result.records.length, ...describeResult(result, answers) };
}

async function previewText(text: string, answers: ImportAnswers): Promise<object> {
  if (isXmlText(text)) {
    const log = readGpx(text, DEVICE_TIME_ZONE);
    return { km: log.distanceKm, elapsedSeconds: log.durationSeconds, records: [log] };
  }

  const table = await parseHistoryTable(text);
  const columns = inferHistoryColumns(table.header);
  if (columns.exerciseName === undefined && columns.reps === undefined) {
    return previewClients(text, answers);
  }
  if (!hasRequiredHistoryColumns(columns)) throw new Refusal('import_not_history');

  const result = await readHistory(table, columns, {
    timeZone: DEVICE_TIME_ZONE,
    now: Date.now(),
    answers,
  });
  const range = getDateRange(result.records);
  return {
    workouts: result.records.length,
    sets: countSets(result.records),
    first: range?.from,
    last: range?.to,
    ...describeResult(result, answers),
  };
}

async function printPreview(): Promise<void> {
  const { filePath, answers } = readArguments();
  requireImportableSize(statSync(filePath).size);
  const preview = await previewText(decodeFileText(readFileSync(filePath)), answers);
  console.log(JSON.stringify(preview, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error instanceof Refusal ? describeRefusal(error) : error.message);
  process.exitCode = 1;
});
