import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: true };
export const DENIED_FOR_GOOD = { ...DENIED, canAskAgain: false };

function newDevice() {
  const disk = mkdtempSync(join(tmpdir(), 'govproc-phone-'));
  for (const folder of ['cache', 'document']) mkdirSync(join(disk, folder));
  return {
    disk,
    diskFull: false,
    secrets: new Map(),
    permissions: { camera: GRANTED, location: GRANTED, notifications: GRANTED, calendar: GRANTED },
    location: { gps: true, network: true, playServices: true },
    /** `guarded` holds the secrets that need biometrics; changing the biometrics clears it. */
    biometrics: { enrolled: true, accepts: true, prompts: 0, guarded: new Map() },
    /** What the next file picker or the camera returns: files from `cachedFile`, or a promise of them. */
    picks: [],
    /** The same for the photo library, which iOS's file picker cannot reach. */
    library: [],
    /** What Android hands over after it ended the app while the camera was open. */
    pendingPhotos: null,
    /** Notification requests by their identifiers, and the tap that the app has yet to take. */
    tray: {
      shown: new Map(),
      scheduled: new Map(),
      channels: new Set(),
      listeners: new Set(),
      lastTap: null,
    },
    backgroundTasks: new Set(),
    calendarEvents: [],
  };
}

/** The state of the fake phone, which the modules in __mocks__ share. It is new for each test. */
export const device = {} as ReturnType<typeof newDevice>;
export const resetDevice = () => Object.assign(device, newDevice());

/** Puts a file where a picker would leave it. */
export function cachedFile(name, bytes) {
  const path = join(mkdtempSync(join(device.disk, 'cache', 'picked-')), 'file');
  writeFileSync(path, bytes);
  return { uri: `file://${path}`, name, fileName: name };
}

export const sidewaysPhoto = async (name = 'IMG_1.jpg') =>
  cachedFile(
    name,
    await sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );

export async function nextPick(from = 'picks') {
  const assets = await device[from];
  device[from] = [];
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
