import { Platform } from 'react-native';
import { device } from '../device';
import { authenticateAsync } from './expo-local-authentication';

async function open(key, options, asks) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (!options?.requireAuthentication) return device.secrets;
  if (asks && !(await authenticateAsync()).success) throw new Error('User canceled the operation.');
  return device.biometrics.guarded;
}

export const getItemAsync = async (key, options) =>
  (await open(key, options, device.biometrics.guarded.has(key))).get(key) ?? null;
export const setItemAsync = async (key, value, options) =>
  void (await open(key, options, Platform.OS === 'android')).set(key, value);
export const deleteItemAsync = async (key, options) =>
  void (await open(key, options, false)).delete(key);
