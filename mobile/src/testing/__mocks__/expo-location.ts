import { device } from '../device';

export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = async () => device.permissions.location;
export const getCurrentPositionAsync = async () => ({
  coords: { latitude: 14.6349, longitude: -90.5069, accuracy: 12 },
  timestamp: Date.now(),
});
