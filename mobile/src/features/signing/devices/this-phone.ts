import type { Api } from '@/services/api';
import { deleteDeviceKey } from '@/services/biometrics';
import { readStored, store } from '@/services/storage';
import type { LastCall } from '@/state/sign-outs';

/** A device key belongs to an account, and serves at every agency on its server. */
export const ownerOf = ({ scope: [server, personId] }: Api) => [server, personId];
export const keyIdKey = (api: Api) => [...ownerOf(api), 'signing-key-id'];

export async function forgetDeviceKey(api: Api): Promise<void> {
  await store(keyIdKey(api), undefined);
  await deleteDeviceKey(ownerOf(api));
}

/** The request that takes this phone off the account's list at sign-out, if it is on it. */
export function retireThisPhone(api: Api): LastCall[] {
  const keyId = readStored<string>(keyIdKey(api));
  return keyId ? [['DELETE', `/signing-devices/${keyId}`]] : [];
}
