import type { Api, CallOptions } from '@/services/api';
import { deleteDeviceKey } from '@/services/biometrics';
import { readStored, store } from '@/services/storage';

/** A device key belongs to an account, and serves at every agency on its server. */
export const ownerOf = ({ scope: [server, personId] }: Api) => [server, personId];
export const keyIdKey = (api: Api) => [...ownerOf(api), 'signing-key-id'];

export async function forgetDeviceKey(api: Api): Promise<void> {
  await store(keyIdKey(api), undefined);
  await deleteDeviceKey(ownerOf(api));
}

/** Takes this phone off the account's list at sign-out. Its key is deleted whether or not this works. */
export async function retireThisPhone(api: Api, options: CallOptions): Promise<void> {
  const keyId = readStored<string>(keyIdKey(api));
  if (keyId) await api.delete(`/signing-devices/${keyId}`, options).catch(() => {});
}
