import type { CaseLocation } from '@govproc/core/cases';
import * as Location from 'expo-location';
import { AppError, PermissionError } from './errors';

const GIVE_UP_MS = 30_000;
/** On Android the library reads the position through Google Play services, or fails with this. */
const NO_PLAY_SERVICES = 'ERR_LOCATION_REQUEST_REJECTED';

async function readPosition(): Promise<Location.LocationObject | null> {
  // Android's prompt also asks for Google's network location, and a no fails even with GPS on.
  const mayShowUserSettingsDialog = !(await Location.hasServicesEnabledAsync());
  return new Promise((resolve, reject) => {
    // Indoors, a phone can wait for a fix for ever.
    const timer = setTimeout(() => resolve(null), GIVE_UP_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog,
    })
      .then(resolve, ({ code }: { code?: unknown }) =>
        code === NO_PLAY_SERVICES ? reject(new AppError('location_unsupported')) : resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for foreground permission and reads the position once. */
export async function captureLocation(): Promise<CaseLocation> {
  const { status, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (status !== 'granted') throw new PermissionError('location_denied', !canAskAgain);

  const position = await readPosition();
  if (position?.coords.accuracy == null) {
    const isOn = await Location.hasServicesEnabledAsync();
    throw new AppError(isOn ? 'location_unavailable' : 'location_off');
  }
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = position.coords;
  return { lat, lng, accuracyM, at: new Date(position.timestamp).toISOString() };
}
