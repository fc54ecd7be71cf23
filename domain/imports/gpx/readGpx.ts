import { maxBy, minBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { DateTime } from 'luxon';
import { buildLogTimes } from '@/domain/activity/logTimes';
import { Refusal } from '@/domain/core/refusal';
import { SECOND_MS } from '@/domain/core/time';
import type { ImportedLog } from '@/domain/imports/history/importedLog';
import { inferSport } from '@/domain/imports/history/sportNames';
import { MAX_LOG_NAME_LENGTH, workoutLogSchema } from '@/domain/train/schemas';
import { measureTrack } from './measureTrack';
import { parseGpx, type GpxPoint } from './parseGpx';
import { buildRouteOutline } from './routeOutline';

const measuredFieldsSchema = workoutLogSchema.pick({
  startedAt: true,
  durationSeconds: true,
  movingSeconds: true,
  distanceKm: true,
});

function getTimestamp(point: GpxPoint): number {
  return Date.parse(point.time);
}

/** Reads a recording as one activity. `timeZone` gives its local date if its times are in UTC. */
export function readGpx(text: string, timeZone: string): ImportedLog {
  const { name, type, segments } = parseGpx(text);
  const points = segments.flat();
  const timedPoints = points.filter((point) => getTimestamp(point) > 0);
  const firstPoint = minBy(timedPoints, getTimestamp);
  const lastPoint = maxBy(timedPoints, getTimestamp);
  if (!firstPoint || !lastPoint) throw new Refusal('import_gpx_without_times');

  const start = DateTime.fromISO(firstPoint.time, { setZone: true });
  const localZone = start.isValid && start.offset !== 0 ? start.zoneName : timeZone;
  const elapsedSeconds = (getTimestamp(lastPoint) - getTimestamp(firstPoint)) / SECOND_MS;
  const { distanceKm, movingSeconds } = measureTrack(segments);

  const log: ImportedLog = {
    sourceId: null,
    name: name.slice(0, MAX_LOG_NAME_LENGTH).trim() || null,
    sportType: inferSport(type) ?? inferSport(name.replace(/\d/g, '')) ?? 'other',
    ...buildLogTimes(getTimestamp(firstPoint), elapsedSeconds, localZone),
    movingSeconds,
    distanceKm: round(distanceKm, 3),
    kcal: null,
    routineId: null,
    routeOutline: buildRouteOutline(points),
    note: '',
    exercises: [],
    sets: [],
  };
  if (!measuredFieldsSchema.safeParse(log).success) throw new Refusal('import_gpx_too_long');
  return log;
}
