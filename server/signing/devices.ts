import { createPublicKey, randomUUID, verify } from 'node:crypto';
import { deviceStatement, type DeviceProof, type Enrolment } from '@govproc/core/signing';
import { getUser, type UserRow } from '../accounts';
import { ApiError, invalid, lock, notFound, timestamp, type Context } from '../platform';
import type { DeviceRow } from './tables';

const MAX_DEVICES = 20;

const deviceRefused = () =>
  new ApiError(
    403,
    'device_refused',
    'This device cannot sign for this account. Use the password.',
  );

const lockDevices = (tx: Context, userId: string) => lock(tx, `signing devices ${userId}`);

function readPublicKey(hex: string): string {
  const point = Buffer.from(hex, 'hex');
  const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
  try {
    const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
    return key.export({ type: 'spki', format: 'pem' }).toString();
  } catch {
    throw invalid('The public key is not valid', { publicKey: 'Use a point on the curve P-256' });
  }
}

export function listDevices(ctx: Context, userId: string): Promise<DeviceRow[]> {
  return ctx.db
    .selectFrom('signing_devices')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

/** `user` is the account as it was when its password was confirmed. */
export function enrolDevice(
  ctx: Context,
  user: UserRow,
  { name, publicKey }: Enrolment,
  deviceId: string = randomUUID(),
) {
  const owner = { userId: user.id, deviceId };
  const device: DeviceRow = {
    ...owner,
    keyId: randomUUID(),
    name,
    publicKey: readPublicKey(publicKey),
    createdAt: timestamp(ctx),
    lastUsedAt: null,
  };
  return ctx.transaction(async (tx) => {
    await lockDevices(tx, user.id);
    // A reset since the password was checked must not leave this key behind.
    if ((await getUser(tx, user.id)).passwordHash !== user.passwordHash) throw deviceRefused();
    await tx.db
      .deleteFrom('signing_devices')
      .where((eb) => eb.and(owner))
      .execute();
    if ((await listDevices(tx, user.id)).length >= MAX_DEVICES) {
      throw new ApiError(
        409,
        'too_many_devices',
        `An account has ${MAX_DEVICES} signing devices at most`,
      );
    }
    await tx.db.insertInto('signing_devices').values(device).execute();
    return device;
  });
}

export async function revokeDevice(ctx: Context, userId: string, keyId: string): Promise<void> {
  await ctx.db
    .deleteFrom('signing_devices')
    .where((eb) => eb.and({ userId, keyId }))
    .returning('keyId')
    .executeTakeFirstOrThrow(() => notFound('Device'));
}

export async function revokeAllDevices(tx: Context, userId: string): Promise<void> {
  await lockDevices(tx, userId);
  await tx.db.deleteFrom('signing_devices').where('userId', '=', userId).execute();
}

/** The account's device that made the proof. Whether its challenge is fresh is checked apart. */
export async function confirmDevice(
  ctx: Context,
  userId: string,
  { keyId, challenge, signature }: DeviceProof,
  document: { caseId: string; sha256: string },
): Promise<DeviceRow> {
  const device = (await listDevices(ctx, userId)).find((each) => each.keyId === keyId);
  if (!device) throw deviceRefused();
  const statement = Buffer.from(deviceStatement({ ...document, challenge }));
  const key = { key: device.publicKey, dsaEncoding: 'ieee-p1363' } as const;
  if (!verify('sha256', statement, key, Buffer.from(signature, 'hex'))) throw deviceRefused();
  return device;
}

/** Throws if the device was revoked while its signature was being made. */
export async function recordDeviceUse(tx: Context, keyId: string): Promise<void> {
  await tx.db
    .updateTable('signing_devices')
    .set({ lastUsedAt: timestamp(tx) })
    .where('keyId', '=', keyId)
    .returning('keyId')
    .executeTakeFirstOrThrow(deviceRefused);
}
