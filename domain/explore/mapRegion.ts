import { wrapLongitude } from 'geofire-common';
import type { Coordinates } from '@/domain/business/coordinates';
import { getExtent } from '@/domain/core/extent';

/** About one kilometre of latitude, so that a single marker is not shown at full zoom. */
const MIN_SPAN_DEGREES = 0.01;
const PADDING_FACTOR = 1.5;

export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

function padSpan(spanDegrees: number): number {
  return Math.max(spanDegrees, MIN_SPAN_DEGREES) * PADDING_FACTOR;
}

/** Returns a region that shows `origin` and all `points` with a margin. */
export function fitRegion(origin: Coordinates, points: Coordinates[]): MapRegion {
  const allPoints = [origin, ...points];
  const latExtent = getExtent(allPoints.map(({ lat }) => lat));
  // Offsets from the origin stay continuous across the antimeridian.
  const lngExtent = getExtent(allPoints.map(({ lng }) => wrapLongitude(lng - origin.lng)));
  return {
    lat: latExtent.center,
    lng: wrapLongitude(origin.lng + lngExtent.center),
    latSpan: padSpan(latExtent.size),
    lngSpan: padSpan(lngExtent.size),
  };
}
