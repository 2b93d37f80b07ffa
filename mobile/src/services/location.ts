import type { CaseLocation } from '@govproc/core/cases';
import * as Location from 'expo-location';
import { AppError, PermissionError } from './errors';

const GIVE_UP_MS = 30_000;

/** Asks for foreground permission and reads the position once. */
export async function captureLocation(): Promise<CaseLocation> {
  const { status, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (status !== 'granted') throw new PermissionError('location_denied', !canAskAgain);

  const position = await new Promise<Location.LocationObject | null>((resolve) => {
    // Indoors, a phone can wait for a fix for ever.
    const timer = setTimeout(() => resolve(null), GIVE_UP_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
  if (position?.coords.accuracy == null) throw new AppError('location_unavailable');

  const { latitude: lat, longitude: lng, accuracy: accuracyM } = position.coords;
  return { lat, lng, accuracyM, at: new Date(position.timestamp).toISOString() };
}
