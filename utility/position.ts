import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import type { Coordinates } from '@/domain/business/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/domain/core/time';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export type PositionFailure = 'denied' | 'unavailable';

type PositionResult =
  { coordinates: Coordinates; failure: null } | { coordinates: null; failure: PositionFailure };

async function readPosition(
  getPermission: () => Promise<Location.PermissionResponse>,
  getLocation: () => Promise<Location.LocationObject>
): Promise<PositionResult> {
  try {
    const { status } = await getPermission();
    if (status !== Location.PermissionStatus.GRANTED) {
      return { coordinates: null, failure: 'denied' };
    }
    const { coords } = await withTimeout(getLocation, POSITION_TIMEOUT_MS);
    return { coordinates: { lat: coords.latitude, lng: coords.longitude }, failure: null };
  } catch {
    // Location services are switched off, or no fix arrived before the timeout.
    return { coordinates: null, failure: 'unavailable' };
  }
}

async function requestPermissionOnce(): Promise<Location.PermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  const isUndetermined = permission.status === Location.PermissionStatus.UNDETERMINED;
  return isUndetermined ? Location.requestForegroundPermissionsAsync() : permission;
}

async function getRecentLocation(): Promise<Location.LocationObject> {
  const lastLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return lastLocation ?? Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false });
}

/** Accepts a recent fix, and never prompts a user who has already answered. */
export function readApproximatePosition(): Promise<PositionResult> {
  return readPosition(requestPermissionOnce, getRecentLocation);
}

/** For an explicit request by the user: prompts again where the platform allows it. */
export function requestPrecisePosition(): Promise<PositionResult> {
  return readPosition(Location.requestForegroundPermissionsAsync, () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
  );
}
