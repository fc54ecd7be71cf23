import { degreesToRadians, METERS_PER_DEGREE_LATITUDE, wrapLongitude } from 'geofire-common';
import type { Coordinates } from '@/domain/business/coordinates';
import type { MapRegion } from './mapRegion';

export interface Projection {
  pixelsPerKm: number;
  toPixel(coordinates: Coordinates): { x: number; y: number };
}

/** An equirectangular projection that fits `region` into a viewport, with north at the top. */
export function createProjection(region: MapRegion, width: number, height: number): Projection {
  const lngScale = Math.cos(degreesToRadians(region.lat));
  const pixelsPerDegree = Math.min(width / (region.lngSpan * lngScale), height / region.latSpan);
  return {
    pixelsPerKm: (pixelsPerDegree * 1000) / METERS_PER_DEGREE_LATITUDE,
    toPixel: ({ lat, lng }) => ({
      x: width / 2 + wrapLongitude(lng - region.lng) * lngScale * pixelsPerDegree,
      y: height / 2 - (lat - region.lat) * pixelsPerDegree,
    }),
  };
}
