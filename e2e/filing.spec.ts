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
import { fillParking, next, slot } from './support/wizard';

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
