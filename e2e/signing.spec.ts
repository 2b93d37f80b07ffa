import { readFile } from 'node:fs/promises';
import { agreementPdf } from '../server/signing/testing/agreement';
import { permitForm } from '../server/signing/testing/form-pdfs';
import { enrolPhone, LICENCE, requestSignature, signCase } from '../server/signing/testing/scenes';
import { startTestServer } from '../server/testing';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  expectRefusal,
  field,
  heading,
  openApp,
  pickFiles,
  test,
  text,
} from './support';
import { picture, showAs, sign } from './support/signing';
import { pdf } from './support/town';

test('an application is read, signed, voided by an edit, submitted, corrected and signed again', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: [{ ...LICENCE, requiredDocs: [] }] });
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: '/file/licence' });
  await field(page, 'Trade name').fill('Flores Ana');
  await button(page, 'Next').click();
  await expect(picture(page, 1)).toBeVisible();
  await expect(text(page, 'then sign below it')).toBeInViewport();

  await sign(page, 'not my password');
  await expectRefusal(field(page, 'Password'), 'That password is wrong.');
  await checkScreen(page, 'signing-step');
  await showAs(page, 'Text');
  await expect(text(page, 'Flores Ana')).toHaveCount(2);
  await sign(page, citizen.password);
  await expect(heading(page, 'Application signed')).toBeInViewport();
  const firstCode = await page.getByTestId('verification-code').innerText();
  await checkScreen(page, 'signing-receipt');

  await page.reload();
  await expect(text(page, firstCode)).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Trade name').fill('Frutas Ana');
  await expect(text(page, 'that signature no longer counts')).toBeVisible();
  await button(page, 'Next').click();
  await showAs(page, 'Text');
  await expect(text(page, 'Frutas Ana')).toHaveCount(2);
  await sign(page, citizen.password);
  await button(page, 'Next').click();
  // The name changes on another phone.
  await citizen.patch('/users/me', { fullName: 'Eva Paz' });
  await button(page, 'Submit').click();
  await page.getByRole('button', { name: /no longer counts/ }).click();
  await expect(text(page, 'Sign as Eva Paz')).toBeVisible();
  await sign(page, citizen.password);
  const code = await page.getByTestId('verification-code').innerText();
  await button(page, 'Next').click();
  // A new description is no part of what was signed.
  await agency.publish([{ ...LICENCE, requiredDocs: [], description: 'Now with a description' }]);
  await button(page, 'Submit').click();
  await expect(text(page, 'has just changed this procedure')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(text(page, 'Case number')).toBeVisible();

  const [{ id }] = (await agency.get('/office/cases')).items;
  const { items } = await agency.get(`/office/cases/${id}/signatures`);
  expect(items).toMatchObject([{ verificationCode: code, method: 'password' }]);
  expect(code).not.toBe(firstCode);

  await agency.move(id, 'action_required', { correctFields: ['trade'] });
  await page.goto(`/case/${id}/respond`);
  await field(page, 'Trade name').fill('Verduras Ana');
  await button(page, 'Send answer').click();
  await expect(heading(page, 'Your answers')).toBeVisible();
  expect((await agency.get(`/office/cases/${id}`)).answers.trade).toBe('Frutas Ana');
  await sign(page, citizen.password);
  await button(page, 'Back to the case').click();
  await expect(text(page, 'Replaced by a correction')).toBeVisible();
  await expect(page.getByTestId('verification-code')).not.toHaveText(code);
  expect((await agency.get(`/office/cases/${id}`)).answers.trade).toBe('Verduras Ana');
});

test('the agency’s PDF is read in full screen, signed despite a lost reply, and shared', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const { id } = await requestSignature(agency, citizen, await agreementPdf(30));
  async function jumpTo(number) {
    await page.getByRole('button', { name: 'Go to a page' }).click();
    await field(page, 'Page number').fill(String(number));
    await button(page, 'Go').click();
  }
  const fetched = new Set();
  page.on('request', (request) => fetched.add(request.url().match(/pages\/(\d+)\?/)?.[1]));
  await openApp(page, { agency, citizen, path: `/case/${id}` });
  await button(page, 'Sign').click();
  await expect(text(page, 'Page 1 of 30')).toBeVisible();
  await expect(text(page, 'then sign below it')).toBeInViewport();
  await checkScreen(page, 'signing-request');
  await expect(text(page, 'covers all 30 pages.')).toBeVisible();

  await page.route(
    /pages\/17\?/,
    (route) => route.fulfill({ status: 422, json: { error: { code: 'too_heavy' } } }),
    { times: 1 },
  );
  await jumpTo(17);
  await expect(text(page, 'Page 17 did not load.')).toBeVisible();
  await expect(button(page, 'Sign')).toBeDisabled();
  await button(page, 'Load page 17').click();
  await expect(button(page, 'Sign')).toBeEnabled();
  await jumpTo(1);
  await button(page, 'Next page').click();

  await button(page, 'Open in full screen').click();
  await expect(button(page, 'Zoom out')).toBeDisabled();
  await expect(picture(page, 2)).toBeInViewport({ ratio: 0.9 });
  await checkScreen(page, 'signing-reader');
  const { x, width } = await picture(page, 2).boundingBox();
  expect((await picture(page, 3).boundingBox()).x).toBe(x);
  // There is no box while a sharper picture takes the place of the first.
  const zoom = async () => (await picture(page, 2).boundingBox())?.width / width;
  await button(page, 'Zoom in').click();
  await expect.poll(zoom).toBeCloseTo(2, 1);
  await expect(picture(page, 2)).toBeInViewport({ ratio: 0.2 });

  const fingers = await page.context().newCDPSession(page);
  const touch = (type, ...places) =>
    fingers.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: places.map((x, id) => ({ id, x, y: 400 })),
    });
  await touch('touchStart', 150, 250);
  await touch('touchMove', 125, 275);
  await touch('touchEnd');
  await expect.poll(zoom).toBeCloseTo(3, 1);
  expect(fetched.size).toBeLessThan(12);

  // Text is chosen while the pages are still scrolling.
  const textChoice = await page.getByRole('radio', { name: 'Text' }).elementHandle();
  await picture(page, 2).evaluate((shown, choice) => {
    for (let box = shown; box; box = box.parentElement) box.dispatchEvent(new Event('scroll'));
    choice.click();
  }, textChoice);
  await expect(text(page, /^Clause 2$/)).toBeInViewport();
  await checkScreen(page, 'signing-reader-text');
  await expect(button(page, 'Read from page 1')).toBeVisible();
  await jumpTo(9);
  await expect(text(page, /^Clause 9$/)).toBeInViewport();
  await button(page, 'Back').click();
  await expect(picture(page, 9)).toBeVisible();

  await page.route('**/api/cases/*/sign', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sign(page, citizen.password);
  await expect(heading(page, 'Document signed')).toBeVisible();
  await button(page, 'Back to the case').click();
  await expect(button(page, 'Sign')).toBeHidden();
  await expect(heading(page, 'What the agency asked for')).toBeVisible();

  const { items } = await agency.get(`/office/cases/${id}/signatures`);
  expect(items).toHaveLength(1);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Agreement (signed).pdf');
  expect(
    (await readFile(await download.path())).equals(await agency.download(items[0].fileKey)),
  ).toBe(true);
  await checkScreen(page, 'signing-case');
  await button(page, 'Audit record').click();
  await expect(text(page, items[0].documentSha256.slice(0, 8))).toBeVisible();
  await checkSheet(page, 'signing-audit');
});

test('a requested form is filled in and signed, another is declined, and a device is revoked', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const { id } = await requestSignature(agency, citizen);
  await enrolPhone(citizen, 'Lost phone');
  await openApp(page, { agency, citizen, path: `/case/${id}/sign` });
  await button(page, 'Decline to sign').click();
  await field(page, 'Reason').fill('Meant for the first');
  const { fileKey: signFileKey } = await agency.upload(permitForm(), 'Permit.pdf');
  const ask = () =>
    agency.move(id, 'action_required', { signFileKey, signField: 'holder', dueOn: '2099-05-04' });
  await ask();
  await expect(text(page, 'The agency replaced its request')).toBeVisible();
  await expect(button(page, 'Decline and send')).toBeHidden();

  await expect(text(page, 'needs it by May 4, 2099')).toBeVisible();
  await button(page, 'Continue to the document').click();
  await expectRefusal(field(page, 'Number plate'), /required/);
  await field(page, 'Number plate').fill('P-204');
  await checkScreen(page, 'signing-inputs');
  await button(page, 'Continue to the document').click();
  await showAs(page, 'Text');
  await expect(text(page, 'P-204')).toBeVisible();
  await expect(text(page, 'in the box “Permit holder”')).toBeVisible();
  await button(page, 'Show where I sign').click();
  await expect(page.getByTestId('signature-box')).toBeVisible();
  await sign(page, citizen.password);
  await expect(heading(page, 'Document signed')).toBeVisible();

  await ask();
  await button(page, 'Decline to sign').click();
  await button(page, 'Decline and send').click();
  await expect(text(page, 'Say why you will not sign')).toBeVisible();
  await field(page, 'Reason').fill('The fee is wrong');
  await checkSheet(page, 'signing-decline');
  await button(page, 'Decline and send').click();
  await expect(page).toHaveURL(`/case/${id}`);
  await expect(text(page, 'The fee is wrong')).toBeVisible();
  for (const outcome of [/Agreement.pdf.*Request withdrawn/, /Permit.pdf.*You declined/])
    await expect(page.getByRole('button', { name: outcome })).toBeVisible();

  await page.goto('/profile');
  await text(page, 'Signing devices').click();
  await expect(text(page, 'Lost phone')).toBeVisible();
  await checkSheet(page, 'signing-devices');
  await button(page, 'Remove Lost phone').click();
  await expect(text(page, 'No device can sign for you.')).toBeVisible();
  expect((await citizen.get('/signing-devices')).items).toEqual([]);
});

async function signedAt(server) {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const { id } = await requestSignature(agency, citizen);
  const { fileKey, verificationCode } = await signCase(citizen, id);
  return { code: verificationCode, bytes: await citizen.download(fileKey) };
}

test('anyone verifies a document by its code or its file', async ({ page, server }) => {
  const { code, bytes } = await signedAt(server);
  const other = await signedAt(server);
  const stranger = await startTestServer();
  const foreign = await signedAt(stranger).finally(stranger.stop);

  await page.goto(`/verify?code=${code}`);
  await expect(text(page, 'A. M. N.')).toBeVisible();
  await expect(text(page, 'Núñez')).toBeHidden();
  await checkScreen(page, 'verify-code');
  await pickFiles(button(page, 'Choose file'), pdf('other.pdf', other.bytes));
  await expect(heading(page, 'Not the document of this code')).toBeVisible();
  await expect(text(page, /Current|Intact/)).toBeHidden();
  await button(page, 'Check this file by itself').click();
  await expect(heading(page, 'Current')).toBeVisible();
  await expect(text(page, 'Ana María Núñez')).toBeVisible();
  await expect(text(page, 'Nobody checked it against an identity document')).toBeVisible();
  await checkScreen(page, 'verify-intact');

  const edited = Buffer.from(bytes.toString('latin1').replace('612 792', '612 793'), 'latin1');
  for (const [verdict, file] of [
    ['Changed after signing', pdf('edited.pdf', edited)],
    ['Signed by someone this server does not know', pdf('foreign.pdf', foreign.bytes)],
    ['Damaged', pdf('cut.pdf', bytes.subarray(0, -2000))],
    ['Not signed', pdf()],
  ]) {
    await button(page, 'Verify another document').click();
    await pickFiles(button(page, 'Choose file'), file);
    await expect(heading(page, verdict)).toBeVisible();
    await checkScreen(page, `verify-${file.name}`);
  }

  await button(page, 'Verify another document').click();
  await field(page, 'Verification code').fill('AAAA AAAA AAAA');
  await button(page, 'Check code').click();
  await expect(text(page, 'No signature here has this code')).toBeVisible();
  await checkScreen(page, 'verify');
  await field(page, 'Verification code').fill(code.toLowerCase());
  await expect(text(page, 'No signature here has this code')).toBeHidden();
  await button(page, 'Check code').click();
  await expect(text(page, 'A. M. N.')).toBeVisible();
});
