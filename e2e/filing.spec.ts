import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { PERMIT, SMALL_PDF } from '../server/testing';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  heading,
  openApp,
  pickFiles,
  tab,
  test,
  text,
  untilInstalled,
} from './support';
import { PARKING, pdf, photo } from './support/town';

const slot = (page, name) => page.getByRole('group', { name });
const next = (page) => button(page, 'Next').click();

async function fillParking(page) {
  await field(page, 'Owner').fill('Zoë <b>Núñez</b>');
  await field(page, 'ID number').fill('00.123-456');
  await field(page, 'Date of birth').fill('1 January 1990');
  await next(page);
  await field(page, 'Length in metres').fill('4,5');
  await page.getByRole('radio', { name: 'Electric' }).click();
  await next(page);
}

test('check 3: a guest files with a photo and a PDF, and tracks the case after a restart', async ({
  page,
  context,
  server,
}) => {
  const agency = await server.agency({ procedures: [PARKING] });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await page.getByRole('button', { name: 'Riverside Council' }).click();
  await button(page, 'Continue as guest').click();
  await text(page, PARKING.name).click();
  await button(page, 'Start').click();

  await field(page, 'Date of birth').fill('31 February 1990');
  await next(page);
  await expect(text(page, 'Owner: an answer is required.')).toBeVisible();
  await expect(text(page, 'Date of birth: enter a date that exists')).toBeVisible();
  await expect(field(page, 'Owner')).toBeFocused();
  await checkScreen(page, 'wizard-form');
  await fillParking(page);

  const card = slot(page, 'Identity card');
  await pickFiles(button(card, 'Take photo'), await photo());
  await expect(card.getByText('Uploaded')).toHaveCount(1);
  await pickFiles(button(card, 'Choose file'), pdf('wrong side.pdf'));
  await button(card, 'Replace wrong side.pdf').click();
  await pickFiles(button(card, 'Choose file'), pdf('back.pdf'));
  await pickFiles(button(slot(page, 'Proof of address'), 'Choose file'), pdf('счёт 請求書.pdf'));
  await expect(text(page, 'Uploaded')).toHaveCount(3);
  await checkScreen(page, 'wizard-documents');
  await next(page);
  await expect(text(page, 'Jan 1, 1990')).toBeVisible();
  await checkScreen(page, 'wizard-review');

  await button(page, 'Submit').dblclick();
  const code = await page.getByTestId('tracking-code').innerText();
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{10}$/);
  await page.reload();
  await button(page, 'Copy').click();
  await expect(text(page, 'Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await field(page, 'Email').fill('zoe@example.org');
  await button(page, 'Email me the code').click();
  await expect(text(page, 'on its way')).toBeVisible();
  expect((await server.sentMail('zoe@example.org'))[0].text).toContain(code);
  await checkScreen(page, 'result');
  await button(page, 'Done').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);

  await server.restart();
  await tab(page, 'Track').click();
  await field(page, 'Tracking code').fill(` ${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase());
  await button(page, 'Check status').click();
  await expect(page.getByRole('status').getByText('Submitted')).toBeVisible();
  await checkScreen(page, 'track');

  const { items } = await agency.get('/office/cases');
  expect(items).toHaveLength(1);
  const { answers, attachments } = await agency.get(`/office/cases/${items[0].id}`);
  expect(answers).toEqual({
    'owner.name': 'Zoë <b>Núñez</b>',
    id: '00123456',
    born: '1990-01-01',
    length: 4.5,
    fuel: 'Electric',
  });
  expect(attachments.map(({ name }) => name)).toEqual(['front.jpg', 'back.pdf', 'счёт 請求書.pdf']);
  const { width, height, exif } = await sharp(
    await agency.download(attachments[0].fileKey),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1000, height: 2000, exif: undefined });
  expect(await agency.download(attachments[2].fileKey)).toEqual(SMALL_PDF);

  await test.step('the code opens the case on this phone, to answer a request', async () => {
    await agency.move(items[0].id, 'action_required', {
      note: 'Send the lease.',
      requestedDocs: [{ key: 'lease', label: 'Lease' }],
    });
    await button(page, 'Open case').click();
    await page.getByRole('button', { name: /^front\.jpg/ }).click();
    await expect(page.getByRole('img', { name: 'Identity card' })).toHaveJSProperty(
      'naturalHeight',
      2000,
    );
    await checkSheet(page, 'case-photo');
    await button(page, 'Close').click();
    await checkScreen(page, 'case');
    await button(page, 'Respond to request').click();
    await field(page, 'Your answer').fill('Here it is.');
    await checkScreen(page, 'respond');
    await pickFiles(button(slot(page, 'Lease'), 'Choose file'), pdf('lease.pdf'));
    await button(page, 'Send answer').click();
    await expect(text(page, 'The agency will review it')).toBeVisible();
    const answered = await agency.get(`/office/cases/${items[0].id}`);
    expect([answered.events.at(-1).note, answered.attachments.at(-1).name]).toEqual([
      'Here it is.',
      'lease.pdf',
    ]);
  });
});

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

test('a guest’s code survives a lost reply, a sign-in and Back', async ({ page, server }) => {
  const agency = await server.agency({ procedures: [{ ...PERMIT, requiredDocs: [] }] });
  const { user, password } = await server.citizen(agency);
  await openApp(page, { agency, path: '/file/permit' });
  await field(page, 'Reason').fill('A street party');
  await next(page);
  await page.route('**/api/cases', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Submit').click();
  await expect(text(page, 'The server did not answer')).toBeVisible();

  await page.reload();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('may already have reached the agency');
  await button(page, 'Not now').click();
  await button(page, 'Continue').click();
  await button(page, 'Sign in and keep this draft').click();
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await button(page, 'Submit').click();

  const { items } = await agency.get('/office/cases');
  await expect(page.getByTestId('tracking-code')).toHaveText(items[0].trackingCode);
  await expect(text(page, 'as a guest')).toBeVisible();
  await button(page, 'Open case').click();
  await expect(text(page, 'A street party')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Have you kept the code?')).toBeVisible();
  await checkSheet(page, 'keep-code');

  await page.goto('/track');
  await button(page, 'Show the code').click();
  await expect(page.getByTestId('tracking-code')).toHaveText(items[0].trackingCode);
  expect((await agency.get('/office/cases')).items).toHaveLength(1);
});

test('a lost Submit is found after its procedure has closed', async ({ page, server }) => {
  const procedure = { ...PERMIT, fields: [], requiredDocs: [] };
  const agency = await server.agency({ procedures: [procedure] });
  await openApp(page, { agency, path: '/file/permit' });
  await page.route('**/api/cases', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Submit').click();
  await expect(text(page, 'The server did not answer')).toBeVisible();
  await agency.publish([{ ...procedure, closesOn: '2020-01-31' }]);
  await page.reload();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Applications closed on Jan 31, 2020')).toBeVisible();
  await expect(button(page, 'Show the result')).toBeVisible();
  await checkScreen(page, 'wizard-closed');
  await button(page, 'Show the result').click();
  await expect(page.getByTestId('tracking-code')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 6: a draft and its files reopen offline', async ({ page, context, server }) => {
    const agency = await server.agency({ procedures: [PARKING] });
    await openApp(page, { agency, path: '/file/parking' });
    await fillParking(page);
    await untilInstalled(page);
    await context.setOffline(true);
    for (const name of ['Identity card', 'Proof of address'])
      await pickFiles(button(slot(page, name), 'Choose file'), pdf());
    await expect(text(page, 'Waiting to upload')).toHaveCount(2);
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/file/parking');
    await expect(heading(reopened, 'There is an unfinished draft')).toBeVisible();
    await checkScreen(reopened, 'guest-draft');
    await button(reopened, 'Continue').click();
    await next(reopened);
    for (const answer of ['Zoë <b>Núñez</b>', '00123456', '4.5', 'Electric'])
      await expect(text(reopened, answer)).toBeVisible();
    await expect(text(reopened, 'You are offline')).toBeVisible();
    await expect(button(reopened, 'Submit')).toBeDisabled();
    await checkScreen(reopened, 'review-offline');

    await context.setOffline(false);
    await button(reopened, 'Submit').click();
    await expect(heading(reopened, 'Submitted')).toBeVisible();
  });
});

test('check 11: without location permission, Submit is blocked and the screen says why', async ({
  page,
  context,
  server,
}) => {
  const agency = await server.agency({
    procedures: [{ ...PERMIT, fields: [], requiredDocs: [], needsLocation: true }],
  });
  await context.grantPermissions([]);
  await openApp(page, { agency, citizen: await server.citizen(agency), path: '/file/permit' });
  await button(page, 'Share my location').click();
  await expect(text(page, 'Location permission was denied')).toBeVisible();
  await checkScreen(page, 'wizard-location');
  await next(page);
  await expect(button(page, 'Submit')).toBeDisabled();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 14.6, longitude: -90.5, accuracy: 20 });
  await page.getByRole('button', { name: 'must record where it is filed' }).click();
  await button(page, 'Share my location').click();
  await expect(text(page, '14.60000, -90.50000')).toBeVisible();
  await next(page);
  await button(page, 'Submit').click();

  await button(page, 'Open case').click();
  await expect(text(page, 'Within 20 m')).toBeVisible();
  await button(page, 'Cancel case').click();
  await expect(heading(page, 'Cancel this case?')).toBeVisible();
  await checkSheet(page, 'cancel-case');
  await button(page.getByRole('dialog'), 'Cancel case').click();
  await expect(page.getByRole('listitem').getByText('Cancelled')).toBeVisible();
});

test('a draft outlives changes to its procedure, and says why it stops when that is withdrawn', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  await openApp(page, { agency, citizen: await server.citizen(agency), path: '/file/permit' });
  await page.evaluate(() => {
    window.withRoom = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await field(page, 'Reason').fill('A street party');
  await expect(text(page, 'not saved on this phone')).toBeVisible();
  await checkScreen(page, 'storage-full');
  await page.evaluate(() => void (Storage.prototype.setItem = window.withRoom));
  await button(page, 'Retry').click();
  await expect(text(page, 'Draft saved')).toBeVisible();

  const guests = { key: 'guests', label: 'Number of guests', type: 'number', required: true };
  await agency.publish([{ ...PERMIT, fields: [...PERMIT.fields, guests] }]);
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'The agency changed' })).toContainText(
    'Number of guests',
  );
  await expect(field(page, 'Reason')).toHaveValue('A street party');
  await checkScreen(page, 'wizard-changed');

  await agency.publish([PARKING]);
  await page.reload();
  await expect(heading(page, 'This procedure is no longer offered')).toBeVisible();
  await button(page, 'Discard draft').click();
  await checkSheet(page, 'discard-draft');
  await button(page, 'Discard').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('A street party');
});
