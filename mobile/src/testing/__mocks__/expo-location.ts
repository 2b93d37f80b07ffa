import { device } from '../device';

const failure = (code) => Object.assign(new Error(code), { code });

export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = async () => device.permissions.location;
export const hasServicesEnabledAsync = async () => device.location.gps || device.location.network;

/** As on Android, with someone who declines Google's prompt. */
export async function getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
  const { gps, network, playServices } = device.location;
  if (!network && mayShowUserSettingsDialog) throw failure('ERR_LOCATION_SETTINGS_UNSATISFIED');
  if (!playServices) throw failure('ERR_LOCATION_REQUEST_REJECTED');
  if (!gps && !network) throw failure('ERR_CURRENT_LOCATION_IS_UNAVAILABLE');
  return {
    coords: { latitude: 14.6349, longitude: -90.5069, accuracy: 12 },
    timestamp: Date.now(),
  };
}
