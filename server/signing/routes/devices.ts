import { enrolmentSchema, signingDeviceSchema } from '@govproc/core/signing';
import { ACCOUNT, accountOf } from '../../access';
import { confirmPassword } from '../../accounts';
import { idParams, listOf, noContent, sha256, type Api, type Context } from '../../platform';
import { enrolDevice, listDevices, revokeDevice } from '../devices';

export function deviceRoutes(api: Api, ctx: Context): void {
  api.get(
    '/signing-devices',
    {
      config: ACCOUNT,
      schema: {
        summary: 'List the devices that can sign for me',
        response: { 200: listOf(signingDeviceSchema) },
      },
    },
    async (request) => ({ items: await listDevices(ctx, accountOf(request).userId) }),
  );

  api.post(
    '/signing-devices',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Let this device sign with biometrics',
        body: enrolmentSchema,
        response: { 200: signingDeviceSchema },
      },
    },
    async (request) => {
      const user = await confirmPassword(
        ctx,
        accountOf(request),
        request.body.password,
        request.ip,
      );
      const deviceId = request.headers['x-device-id']?.toString();
      return enrolDevice(ctx, user, request.body, deviceId ? sha256(deviceId) : undefined);
    },
  );

  api.delete(
    '/signing-devices/:id',
    {
      config: ACCOUNT,
      schema: { summary: 'Revoke a signing device', params: idParams, response: noContent },
    },
    async (request, reply) => {
      await revokeDevice(ctx, accountOf(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );
}
