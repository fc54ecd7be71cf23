import { buildLogTimes } from '@/domain/activity/logTimes';
import { DAY_MS, SECOND_MS } from '@/domain/core/time';
import type { DateReader } from '@/domain/imports/dates';
import { RowError } from '@/domain/imports/rowProblem';
import { validateCell, type CellGetter } from '@/domain/imports/rows';
import { workoutLogSchema } from '@/domain/train/schemas';
import type { HistoryField } from './columns';
import { readDuration } from './durations';
import type { ImportedLog } from './importedLog';
import { readCount, readDecimal, type DecimalMark } from '@/domain/imports/quantities';

const { shape } = workoutLogSchema;

function readLogDuration(
  getCell: CellGetter<HistoryField>,
  dates: DateReader,
  startedAt: number
): number {
  const endCell = getCell('endedAt');
  if (endCell.text !== '') {
    const seconds = Math.round((dates.readDate(endCell).toMillis() - startedAt) / SECOND_MS);
    return validateCell(endCell, shape.durationSeconds, seconds);
  }
  const durationCell = getCell('duration');
  return validateCell(durationCell, shape.durationSeconds, readDuration(durationCell) ?? 0);
}

/** Reads the columns that describe the whole workout. */
export function readLogFields(
  getCell: CellGetter<HistoryField>,
  dates: DateReader,
  decimalMark: DecimalMark,
  now: number
): ImportedLog {
  const start = dates.readDate(getCell('startedAt'));
  const startedAt = start.toMillis();
  if (startedAt > now + DAY_MS) throw new RowError('future_date', getCell('startedAt'));

  function readOptionalText(
    field: HistoryField,
    property: 'name' | 'routineId' | 'routeOutline'
  ): string | null {
    return validateCell(getCell(field), shape[property], getCell(field).text || null);
  }

  const sport = getCell('sport');
  const moving = getCell('movingSeconds');
  const distance = getCell('totalDistanceKm');
  const kcal = getCell('kcal');
  return {
    sourceId: getCell('logId').text || null,
    name: readOptionalText('workoutName', 'name'),
    sportType: validateCell(sport, shape.sportType, sport.text || 'strength'),
    ...buildLogTimes(startedAt, readLogDuration(getCell, dates, startedAt), start.zoneName),
    movingSeconds: validateCell(moving, shape.movingSeconds, readDuration(moving)),
    distanceKm: validateCell(distance, shape.distanceKm, readDecimal(distance, decimalMark ?? '.')),
    kcal: validateCell(kcal, shape.kcal, readCount(kcal)),
    routineId: readOptionalText('routineId', 'routineId'),
    routeOutline: readOptionalText('routeOutline', 'routeOutline'),
    note: '',
    exercises: [],
    sets: [],
  };
}
