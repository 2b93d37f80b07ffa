import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { AppError } from './errors';
import { secretName, type StorageKey } from './storage-key';

export type Sensor = 'face' | 'fingerprint';

const SEED_BYTES = 48;

// The system releases this key only to the biometrics enrolled when it was stored.
const guarded = (authenticationPrompt?: string): SecureStore.SecureStoreOptions => ({
  requireAuthentication: true,
  authenticationPrompt,
  // Guarded entries do not work under the service that holds unguarded ones.
  keychainService: 'signing',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
});

const keyName = (owner: StorageKey) => secretName(['signing-key', ...owner]);

function notConfirmed(): never {
  throw new AppError('biometrics_not_confirmed');
}

export const deviceName = (): string | undefined => Constants.deviceName;

/** Null unless biometrics are set up, and strong enough to guard a key. */
export async function findSensor(): Promise<Sensor | null> {
  const { SecurityLevel, AuthenticationType } = LocalAuthentication;
  if ((await LocalAuthentication.getEnrolledLevelAsync()) < SecurityLevel.BIOMETRIC_STRONG)
    return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

export async function deleteDeviceKey(owner: StorageKey): Promise<void> {
  // A key left behind cannot be used once the phone has forgotten its id.
  await SecureStore.deleteItemAsync(keyName(owner), guarded()).catch(() => {});
}

/** Makes a P-256 key that only biometrics unlock, and returns its public point in hex. */
export async function createDeviceKey(owner: StorageKey, prompt: string): Promise<string> {
  // Android asks for biometrics as the key is stored. iOS would not until the first signature.
  if (Platform.OS === 'ios') {
    const options = { promptMessage: prompt, disableDeviceFallback: true, fallbackLabel: '' };
    if (!(await LocalAuthentication.authenticateAsync(options)).success) notConfirmed();
  }
  const key = p256.utils.randomSecretKey(getRandomValues(new Uint8Array(SEED_BYTES)));
  await deleteDeviceKey(owner);
  await SecureStore.setItemAsync(keyName(owner), bytesToHex(key), guarded(prompt)).catch(
    notConfirmed,
  );
  return bytesToHex(p256.getPublicKey(key, false));
}

/** Asks for biometrics, then signs. The signature is in hex. */
export async function signWithDeviceKey(
  owner: StorageKey,
  statement: string,
  prompt: string,
): Promise<string> {
  const key = await SecureStore.getItemAsync(keyName(owner), guarded(prompt)).catch(notConfirmed);
  if (!key) throw new AppError('biometrics_changed');
  return bytesToHex(p256.sign(new TextEncoder().encode(statement), hexToBytes(key)));
}
