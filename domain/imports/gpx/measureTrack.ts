import { distanceBetween } from 'geofire-common';
import { HOUR_MS, SECOND_MS } from '@/domain/core/time';
import type { GpxPoint } from './parseGpx';

const MIN_MOVING_SPEED_KMH = 1;

/** Sums within segments only, since nothing was recorded between them. */
export function measureTrack(segments: GpxPoint[][]): {
  distanceKm: number;
  movingSeconds: number;
} {
  let distanceKm = 0;
  let movingMs = 0;
  for (const points of segments) {
    points.forEach((point, index) => {
      const previous = points[index - 1];
      if (!previous) return;
      const stepKm = distanceBetween([previous.lat, previous.lon], [point.lat, point.lon]);
      const stepMs = Date.parse(point.time) - Date.parse(previous.time);
      distanceKm += stepKm;
      if (stepMs > 0 && stepKm / (stepMs / HOUR_MS) >= MIN_MOVING_SPEED_KMH) movingMs += stepMs;
    });
  }
  return { distanceKm, movingSeconds: Math.round(movingMs / SECOND_MS) };
}
