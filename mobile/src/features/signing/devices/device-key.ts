import {
  deviceStatement,
  MAX_DEVICE_NAME_LENGTH,
  type DeviceProof,
  type SigningDevice,
} from '@govproc/core/signing';
import type { Api } from '@/services/api';
import { createDeviceKey, deviceName, signWithDeviceKey } from '@/services/biometrics';
import { readStored, store } from '@/services/storage';
import { text } from './text';
import { forgetDeviceKey, keyIdKey, ownerOf } from './this-phone';

export async function enrolThisPhone(api: Api, password: string): Promise<void> {
  try {
    const publicKey = await createDeviceKey(ownerOf(api), text('enrolPrompt'));
    const name = deviceName()?.trim().slice(0, MAX_DEVICE_NAME_LENGTH) || text('phone');
    const { keyId } = await api.post<SigningDevice>('/signing-devices', {
      password,
      name,
      publicKey,
    });
    await store(keyIdKey(api), keyId);
  } catch (error) {
    await forgetDeviceKey(api);
    throw error;
  }
}

export async function proveWithThisPhone(
  api: Api,
  signing: Parameters<typeof deviceStatement>[0],
): Promise<DeviceProof> {
  return {
    keyId: readStored<string>(keyIdKey(api)) ?? '',
    challenge: signing.challenge,
    signature: await signWithDeviceKey(ownerOf(api), deviceStatement(signing), text('signPrompt')),
  };
}
