import type { SigningDevice } from '@govproc/core/signing';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { findSensor } from '@/services/biometrics';
import { hasCode } from '@/services/errors';
import { readStored, useStored } from '@/services/storage';
import { useApi } from '@/state/api';
import { enrolThisPhone } from './device-key';
import { forgetDeviceKey, keyIdKey, ownerOf } from './this-phone';

const devicesKey = (api: Api) => [...ownerOf(api), 'signing-devices'];

/** The phone's sensor, if it has one, and the id of its key, if this account enrolled it. */
export function useBiometrics() {
  const keyId = useStored<string>(keyIdKey(useApi()));
  const { data: sensor = null } = useQuery({
    queryKey: ['sensor'],
    queryFn: findSensor,
    networkMode: 'always',
  });
  return { sensor, keyId };
}

export function useDevices() {
  const api = useApi();
  return useQuery({
    queryKey: devicesKey(api),
    queryFn: () => api.get<Page<SigningDevice>>('/signing-devices'),
  });
}

export function useEnrol() {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (password: string) => enrolThisPhone(api, password),
    gcTime: 0,
    onSuccess: () => queries.invalidateQueries({ queryKey: devicesKey(api) }),
  });
}

export function useRevoke(keyId: string) {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    async mutationFn() {
      await api.delete(`/signing-devices/${keyId}`).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      });
      if (keyId === readStored(keyIdKey(api))) await forgetDeviceKey(api);
    },
    onSuccess: () => queries.invalidateQueries({ queryKey: devicesKey(api) }),
  });
}
