import { round } from 'es-toolkit/math';
import { getExtent } from '@/domain/core/extent';
import type { GpxPoint } from './parseGpx';

const MAX_POINT_COUNT = 200;
const BOX_SIZE = 100;

/** Scales a route into the outline's box, north up. Returns null if it never moves. */
export function buildRouteOutline(points: GpxPoint[]): string | null {
  const step = Math.ceil(points.length / MAX_POINT_COUNT);
  const samples = points.filter((_, index) => index % step === 0 || index === points.length - 1);
  const latitudes = getExtent(samples.map(({ lat }) => lat));
  const longitudes = getExtent(samples.map(({ lon }) => lon));

  // A degree of longitude shortens toward the poles.
  const longitudeScale = Math.cos((latitudes.center * Math.PI) / 180);
  const size = Math.max(latitudes.size, longitudes.size * longitudeScale);
  if (size === 0) return null;

  function toBoxCoordinate(offset: number): number {
    return round((0.5 + offset / size) * BOX_SIZE, 1);
  }

  return samples
    .map(({ lat, lon }) => {
      const x = toBoxCoordinate((lon - longitudes.center) * longitudeScale);
      return `${x},${toBoxCoordinate(latitudes.center - lat)}`;
    })
    .join(' ');
}
