import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 15_000;

type LocationResult =
  { status: 'found'; lat: number; lon: number } | { status: 'denied' | 'unavailable' };

/** Asks for the permission if needed. The position is rounded to 0.1°, about 11 km of latitude. */
export async function requestCoarseLocation(): Promise<LocationResult> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const { latitude, longitude } = (await getPositionWithTimeout()).coords;
    return { status: 'found', lat: roundDegrees(latitude), lon: roundDegrees(longitude) };
  } catch {
    return { status: 'unavailable' };
  }
}

function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}
