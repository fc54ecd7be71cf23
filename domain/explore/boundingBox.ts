import type { Coordinates } from '@/domain/business/coordinates';

/** Slightly below the radius that `getDistanceKm` uses, so that rounding never excludes a point. */
const EARTH_RADIUS_KM = 6370;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Encloses a circle. If that reaches a pole or the antimeridian, the box spans every longitude. */
export function getBoundingBox({ lat, lng }: Coordinates, radiusKm: number): BoundingBox {
  const latitudeDelta = (radiusKm / EARTH_RADIUS_KM) * DEGREES_PER_RADIAN;
  const polewardLatitude = Math.min(90, Math.abs(lat) + latitudeDelta);
  const longitudeDelta = latitudeDelta / Math.cos(polewardLatitude / DEGREES_PER_RADIAN);
  const wrapsAround = Math.abs(lng) + longitudeDelta >= 180;
  return {
    south: lat - latitudeDelta,
    north: lat + latitudeDelta,
    west: wrapsAround ? -180 : lng - longitudeDelta,
    east: wrapsAround ? 180 : lng + longitudeDelta,
  };
}
