import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { SMALL_PDF } from '../server/testing';
import { button, checkScreen, expect, heading, openApp, pickFiles, test, text } from './support';
import { PARKING, pdf } from './support/town';
import { next, slot } from './support/wizard';

test('check 5: bad files are refused at their slot, and a failed upload can be retried', async ({
  page,
  server,
}) => {
  const requiredDocs = PARKING.requiredDocs.slice(1);
  const agency = await server.agency({ procedures: [{ ...PARKING, fields: [], requiredDocs }] });
  await openApp(page, { agency, path: '/file/parking' });
  const proof = slot(page, 'Proof of address');

  for (const [file, message] of [
    [
      pdf('big.pdf', Buffer.concat([SMALL_PDF, Buffer.alloc(15 * 2 ** 20)])),
      'big.pdf is too large. The size limit is 10 MB.',
    ],
    [pdf('empty.pdf', Buffer.alloc(0)), 'This file is empty.'],
    [
      pdf('page.pdf', Buffer.from('<html>')),
      'page.pdf is not a type of file accepted here. Use PDF.',
    ],
  ]) {
    await pickFiles(button(proof, 'Choose file'), file);
    await expect(proof.getByRole('alert')).toContainText(message);
  }
  await checkScreen(page, 'file-refused');
  await next(page);
  await expect(button(page, 'Submit')).toBeDisabled();
  await page.getByRole('button', { name: 'Proof of address: a file was not added' }).click();

  await page.route('**/api/files', (route) => route.abort(), { times: 1 });
  await pickFiles(button(proof, 'Choose file'), {
    ...pdf('named wrongly.txt'),
    mimeType: 'text/plain',
  });
  await expect(proof.getByText('Upload failed')).toBeVisible();
  await checkScreen(page, 'upload-failed');
  await button(proof, 'Retry').click();
  await expect(proof.getByText('Uploaded')).toBeVisible();
  await next(page);

  await test.step('a lost reply and a retry give one case, with the same code', async () => {
    await page.route('**/api/cases', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(page, 'Submit').click();
    await expect(text(page, 'The server did not answer')).toBeVisible();
    await checkScreen(page, 'submit-failed');
    await button(page, 'Submit').click();
    const code = await page.getByTestId('tracking-code').innerText();
    expect(
      (await agency.get('/office/cases')).items.map(({ trackingCode }) => trackingCode),
    ).toEqual([code]);
  });
});

test('no picked file goes missing or turns unreadable on its way', async ({ page, server }) => {
  const requiredDocs = [
    { key: 'proof', label: 'Proof' },
    { key: 'face', label: 'Portrait', mimeTypes: ['image/jpeg'], required: false },
  ];
  const agency = await server.agency({ procedures: [{ ...PARKING, fields: [], requiredDocs }] });
  await openApp(page, { agency, citizen: await server.citizen(agency), path: '/file/parking' });
  const [proof, face] = [slot(page, 'Proof'), slot(page, 'Portrait')];
  const png = async (name, width, height, background) => ({
    name,
    mimeType: 'image/png',
    buffer: await sharp({ create: { width, height, channels: 4, background } })
      .png()
      .toBuffer(),
  });
  const heic = await readFile('server/files/testing/located.heic');
  heic.write('heix', 8);

  const big = pdf('big.pdf', Buffer.concat([SMALL_PDF, Buffer.alloc(11 * 2 ** 20)]));
  await pickFiles(button(proof, 'Choose file'), await png('chat.png', 1080, 9700, 'teal'), big);
  await expect(proof.getByRole('alert')).toContainText('big.pdf is too large');
  await pickFiles(button(face, 'Choose file'), await png('clear.png', 60, 60, 'transparent'), {
    name: 'IMG_1.HEIC',
    mimeType: 'image/heic',
    buffer: heic,
  });
  await expect(text(page, 'Uploaded')).toHaveCount(3);

  await test.step('a refusal outlasts other picks and a restart, and blocks Submit', async () => {
    await page.reload();
    await next(page);
    await page.getByRole('button', { name: 'Proof: a file was not added' }).click();
    await button(proof, 'Dismiss big.pdf').click();
  });
  await pickFiles(button(proof, 'Choose file'), pdf('cut.pdf', SMALL_PDF.subarray(0, 30)));
  await expect(proof.getByRole('alert')).toContainText('cut.pdf is damaged');
  await button(proof, 'Remove cut.pdf').click();

  await test.step('a double tap on Next does not submit, and nothing changes during Submit', async () => {
    await button(page, 'Next').dblclick({ delay: 30 });
    await expect(button(page, 'Submit')).toBeEnabled();
    expect((await agency.get('/office/cases')).items).toEqual([]);
    const held = new Promise((hold) => page.route('**/api/cases', hold, { times: 1 }));
    await button(page, 'Submit').click();
    await expect(button(page, 'Edit Documents')).toBeDisabled();
    await expect(button(page, 'Discard draft')).toBeDisabled();
    await (await held).continue();
    await expect(heading(page, 'Submitted')).toBeVisible();
  });

  const [{ id }] = (await agency.get('/office/cases')).items;
  const { attachments } = await agency.get(`/office/cases/${id}`);
  expect(attachments.map(({ name, mime }) => `${name} ${mime}`)).toEqual([
    'chat.png image/png',
    'clear.jpg image/jpeg',
    'IMG_1.jpg image/jpeg',
  ]);
  const [chat, clear] = await Promise.all(
    attachments.map(({ fileKey }) => agency.download(fileKey)),
  );
  expect((await sharp(chat).metadata()).width).toBe(1080);
  expect((await sharp(clear).stats()).channels[0].min).toBeGreaterThan(250);
});
