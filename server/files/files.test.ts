import { randomUUID } from 'node:crypto';
import { readdir, readFile, readlink } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { MB } from '@govproc/core/limits';
import { parse } from 'content-disposition';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { discardFiles, eraseFiles, getFile, holdFiles } from '.';
import { erasePerson } from '../accounts';
import { writeRows } from '../backup/tables';
import { DAY, HOUR, MINUTE } from '../platform';
import {
  fileForm,
  PATIENTLY,
  SMALL_PDF,
  startTestServer,
  type TestAgency,
  type TestGuest,
  type TestServer,
} from '../testing';
import { openUpload } from '../testing/raw-upload';
import { MOST_UNSENT_FILES } from './allowance';
import { findFlaw } from './find-flaw';

let server: TestServer;
let agency: TestAgency;
let guest: TestGuest;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency({
    procedures: [
      {
        id: 'permit',
        name: 'Permit',
        mode: 'online',
        guestAllowed: true,
        requiredDocs: [{ key: 'proof', label: 'Proof', maxMB: 50 }],
      },
    ],
  });
  guest = await server.guest(agency);
});
afterAll(() => server.stop());

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const tryUpload = (bytes: Buffer | string, who = guest) =>
  who.outcome('POST', '/files', fileForm(bytes));
const storedCount = async () =>
  (await server.ctx.db.selectFrom('files').select('fileKey').execute()).length;

test('a file is judged by its content, not its name', async () => {
  const png = await picture(40, 20).png().toBuffer();
  const uploaded = await guest.upload(png, 'scan.pdf');
  expect(uploaded).toMatchObject({ mime: 'image/png', sizeBytes: png.length });
  expect(await guest.download(uploaded.fileKey)).toEqual(png);
  expect((await guest.upload(`\r\n${SMALL_PDF}`, 'photo.jpg')).mime).toBe('application/pdf');
  expect(await tryUpload('')).toBe('422 empty_file');
  expect(await tryUpload(Buffer.concat([Buffer.from('MZ')], 200))).toBe('422 unsupported_type');
  expect(await tryUpload(Buffer.alloc(200, 1))).toBe('422 unsupported_type');
  expect(await tryUpload(png.subarray(0, 60))).toBe('422 damaged_file');
  expect(await guest.outcome('POST', '/files', { file: 'text' })).toBe('422 invalid');
});

test('an upload can never run as a page', async () => {
  const { fileKey } = await guest.upload('<html><script>alert(1)</script></html>', 'page.html');
  const { headers } = await guest.send('GET', `/files/${fileKey}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/plain',
    'content-disposition': 'attachment; filename="page.html.txt"',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
});

test.each(['Cédula de Ñandú.pdf', '住民票.pdf', 'شهادة.pdf', '100% final.pdf'])(
  '%s keeps its name, sent by a browser or by a phone',
  async (name) => {
    for (const sent of [name, name.normalize('NFD'), encodeURIComponent(name)]) {
      const file = await guest.upload(SMALL_PDF, sent);
      const { headers } = await guest.send('GET', `/files/${file.fileKey}`);
      expect([file.name, parse(headers.get('content-disposition')).parameters.filename]).toEqual([
        name,
        name,
      ]);
    }
  },
);

test.each([
  ['jpeg', 2400, { format: 'jpeg', width: 120, height: 2400 }],
  ['jpeg', 240, { format: 'jpeg', width: 120, height: 240 }],
  ['png', 240, { format: 'png', width: 120, height: 240 }],
  ['webp', 240, { format: 'webp', width: 120, height: 240 }],
  ['avif', 240, { format: 'jpeg', width: 120, height: 240 }],
])(
  'a %s photo %i px wide arrives upright and without its place',
  async (format, width, expected) => {
    const photo = await picture(width, 120)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '14/1 38/1 3/1' } })
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const stored = await sharp(
      await guest.download((await guest.upload(photo)).fileKey),
    ).metadata();
    expect(stored).toMatchObject(expected);
    expect(stored.exif).toBeUndefined();
  },
);

test.each([
  [3000, 1500, 2000],
  [1080, 2400, 900],
  [6000, 300, 2000],
])('a photo of %i × %i is cut to 2000 px', async (width, height, expected) => {
  const { fileKey } = await guest.upload(await picture(width, height).jpeg().toBuffer());
  expect((await sharp(await guest.download(fileKey)).metadata()).width).toBe(expected);
});

test('a HEIC photo becomes a JPEG without its place', async () => {
  const photo = await readFile(new URL('testing/located.heic', import.meta.url));
  const { fileKey, mime } = await guest.upload(photo, 'IMG_0001.HEIC');
  const { format, width, exif } = await sharp(await guest.download(fileKey)).metadata();
  expect([mime, format, width, exif]).toEqual(['image/jpeg', 'jpeg', 240, undefined]);
});

test('a small image that unpacks past 100 megapixels is refused from its header', async () => {
  const png = await picture(8, 8).png().toBuffer();
  png.writeUInt32BE(10_001, 16);
  png.writeUInt32BE(10_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect(await tryUpload(png)).toBe('413 too_large');
});

test.each([{}, { 'content-length': String(1024 * MB) }])(
  'a 1 GB upload is refused long before its end (%o)',
  async (length) => {
    const before = await storedCount();
    const upload = openUpload(server.url, { ...guest.headers, ...length });
    expect(await upload.sendMegabytes(1024)).toBeLessThan(200);
    expect(await upload.reply).toMatchObject({
      status: 413,
      body: { error: { code: 'too_large' } },
    });
    upload.cut();
    expect(await storedCount()).toBe(before);
  },
);

async function openSpools() {
  const handles = await readdir('/proc/self/fd');
  const paths = await Promise.all(
    handles.map((fd) => readlink(`/proc/self/fd/${fd}`).catch(() => '')),
  );
  return paths.filter((path) => /govproc-[\w-]{36} \(deleted\)/.test(path)).length;
}

test.runIf(process.platform === 'linux')(
  'an upload cut halfway leaves nothing behind',
  async () => {
    const before = await storedCount();
    const upload = openUpload(server.url, guest.headers);
    await upload.sendMegabytes(5);
    await expect.poll(openSpools, PATIENTLY).toBe(1);
    upload.cut();
    await expect.poll(openSpools, PATIENTLY).toBe(0);
    expect(await storedCount()).toBe(before);
  },
);

test('a file may be 50 MB, and a person’s unsubmitted files 200 MB', async () => {
  const hoarder = await server.guest(agency);
  const tooLarge = Buffer.concat([SMALL_PDF], 50 * MB + 1);
  expect(await tryUpload(tooLarge, hoarder)).toBe('413 too_large');
  // Signing makes the largest upload larger still.
  expect(await server.anonymous.outcome('POST', '/verify', fileForm(tooLarge))).toBe('200');
  const { fileKey, sizeBytes } = await hoarder.upload(tooLarge.subarray(0, -1));
  expect(sizeBytes).toBe(50 * MB);

  await server.ctx.db
    .updateTable('files')
    .set({ sizeBytes: 200 * MB - SMALL_PDF.length })
    .where('fileKey', '=', fileKey)
    .execute();
  const lastTwo = await Promise.all([tryUpload(SMALL_PDF, hoarder), tryUpload(SMALL_PDF, hoarder)]);
  expect(lastTwo.sort()).toEqual(['200', '413 too_large']);
  const attachments = [{ docKey: 'proof', fileKey }];
  const { id } = await hoarder.fileCase({ attachments, draft: true });
  // What is refused does not count against the other guests at the address.
  const counts = server.ctx.db.selectFrom('rate_limits').selectAll().orderBy('key');
  const before = await counts.execute();
  expect(await tryUpload(SMALL_PDF, hoarder)).toBe('413 too_large');
  expect(await counts.execute()).toEqual(before);
  await hoarder.fileCase({ id, attachments });
  expect(await tryUpload(SMALL_PDF, hoarder)).toBe('200');
});

test('a person may have 10,000 unsubmitted files, however small', async () => {
  const hoarder = await server.guest(agency);
  const { ctx } = server;
  const model = await getFile(ctx, (await hoarder.upload()).fileKey);
  const copies = Array.from({ length: MOST_UNSENT_FILES - 2 }, () => ({
    ...model,
    fileKey: randomUUID(),
  }));
  await writeRows(ctx, 'files', copies);
  onTestFinished(async () => {
    await ctx.db.deleteFrom('files').where('ownerId', '=', model.ownerId).execute();
  });
  expect(await tryUpload(SMALL_PDF, hoarder)).toBe('200');
  expect(await tryUpload(SMALL_PDF, hoarder)).toBe('413 too_large');
});

test('a caller may have 100 large uploads in hand, counting those that still arrive', async () => {
  const citizen = await server.citizen(agency);
  const uploads = Array.from({ length: 101 }, () => openUpload(server.url, citizen.headers));
  expect((await Promise.race(uploads.map(({ reply }) => reply))).status).toBe(429);
  expect(await tryUpload(SMALL_PDF, citizen)).toBe('200');
  expect((await openUpload(server.url, guest.headers).finish()).status).toBe(200);
  for (const upload of uploads) upload.cut();
  const another = async () => (await openUpload(server.url, citizen.headers).finish()).status;
  await expect.poll(another, PATIENTLY).toBe(200);
});

test('bytes that reach the store after their owner’s erasure do not stay there', async () => {
  const citizen = await server.citizen(agency);
  const { store } = server.ctx;
  const { put } = store;
  const putting = vi.spyOn(store, 'put').mockImplementationOnce(async (key, bytes) => {
    await erasePerson(server.ctx, citizen.user.id);
    await put(key, bytes);
  });
  onTestFinished(() => putting.mockRestore());
  expect(await tryUpload(SMALL_PDF, citizen)).toBe('422 file_missing');
  await expect(store.read(putting.mock.calls[0][0])).rejects.toThrow('not found');
});

test('a record that would hold a file just erased is refused as one that names no file', async () => {
  const { fileKey } = await guest.upload();
  await discardFiles(server.ctx, [{ fileKey }]);
  const hold = { holder: 'late', personId: 'someone', agencyId: null, shared: false };
  await expect(holdFiles(server.ctx, hold, [fileKey])).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('a PDF’s end is found behind any padding, also across two megabytes', async () => {
  for (const before of [MB - 3, MB - 5, MB]) {
    const start = Buffer.concat([Buffer.from('%PDF-1.4')], before);
    const padded = (end: string) => Buffer.concat([start, Buffer.from(end)], 3 * MB);
    expect(await findFlaw('application/pdf', padded('%%EOF'))).toBe(null);
    expect(await findFlaw('application/pdf', padded('%%EOF 7 0 obj'))).toBe('cut_short');
  }
});

test('a JPEG over a megabyte loses its place and keeps its pixels', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const photo = await sharp({
    create: { width: 900, height: 900, channels: 3, background: 'white', noise },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(MB);
  const stored = await guest.download((await guest.upload(photo)).fileKey);
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
  expect(stored.subarray(-MB).equals(photo.subarray(-MB))).toBe(true);
});

test('the guests at one address share 2 GB of uploads an hour, which an account does not', async () => {
  await guest.upload();
  await server.ctx.db
    .updateTable('rate_limits')
    .set({ count: 2 * MB })
    .execute();
  expect(await tryUpload(SMALL_PDF, guest)).toBe('429 rate_limited');
  server.clock.advance(MINUTE);
  expect(await tryUpload(SMALL_PDF, await server.guest(agency))).toBe('429 rate_limited');
  expect(await tryUpload(SMALL_PDF, await server.citizen(agency))).toBe('200');
  server.clock.advance(HOUR);
  expect(await tryUpload(SMALL_PDF, guest)).toBe('200');
});

test('a file is erased when its two holders let go at the same moment', async () => {
  const { ctx } = server;
  for (let round = 0; round < 5; round++) {
    const { fileKey } = await guest.upload();
    const holders = ['one', 'other'].map((name) => `${name}:${fileKey}`);
    for (const holder of holders) {
      await holdFiles(ctx, { holder, personId: 'someone', agencyId: null, shared: false }, [
        fileKey,
      ]);
    }
    await Promise.all(holders.map((holder) => ctx.transaction((tx) => eraseFiles(tx, holder))));
    await expect(ctx.store.read(fileKey)).rejects.toThrow('not found');
  }
});

test('an unattached upload is removed after 30 days, and an attached one stays', async () => {
  const [loose, attached] = [await guest.upload(), await guest.upload()];
  await guest.fileCase({ attachments: [{ docKey: 'proof', fileKey: attached.fileKey }] });
  server.clock.advance(29 * DAY);
  await server.runJobs();
  expect(await guest.download(loose.fileKey)).toEqual(SMALL_PDF);
  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect(await guest.outcome('GET', `/files/${loose.fileKey}`)).toBe('404 not_found');
  await expect(server.ctx.store.open(loose.fileKey)).rejects.toThrow('not found');
  expect(await guest.download(attached.fileKey)).toEqual(SMALL_PDF);
});
