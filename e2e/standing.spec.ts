import { issuePermit } from '../server/signing/testing/scenes';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  heading,
  openApp,
  pickFiles,
  test,
  text,
} from './support';
import { pdf } from './support/town';

test('a permit is issued, attached, checked with no account, revoked and checked again', async ({
  page,
  browser,
  server,
}) => {
  const agency = await server.agency();
  const holder = await server.citizen(agency);
  const permit = await issuePermit(agency, holder, { resultValidUntil: '2099-12-31' });
  const file = pdf('permit.pdf', await holder.download(permit.fileKey));

  await openApp(page, { agency, citizen: holder, path: '/file/permit' });
  await button(page, 'Next').click();
  await button(page, 'From my documents').click();
  await checkSheet(page, 'kept-files');
  await page.getByRole('button', { name: /^Permit.pdf/ }).click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(text(page, 'Case number')).toBeVisible();
  const [{ id }] = (await agency.get('/office/cases?status=submitted')).items;
  expect((await agency.get(`/office/cases/${id}`)).attachments).toMatchObject([
    { fileKey: permit.fileKey },
  ]);

  const inspector = await (await browser.newContext({ baseURL: server.url })).newPage();
  await inspector.goto('/');
  await button(inspector, 'Verify a document').click();
  await pickFiles(button(inspector, 'Choose file'), file);
  await expect(heading(inspector, 'Current')).toBeVisible();
  await expect(text(inspector, 'Street permit')).toBeVisible();
  await expect(text(inspector, 'Dec 31, 2099')).toBeVisible();

  await agency.post(`/office/documents/${permit.verificationCode}/revoke`, {
    reason: 'The stall was sold',
  });
  await openApp(inspector, { agency, path: '/track' });
  await field(inspector, 'Tracking code').fill(permit.verificationCode);
  await inspector.keyboard.press('Enter');
  await expect(heading(inspector, 'Revoked')).toBeVisible();
  await pickFiles(button(inspector, 'Choose file'), file);
  await expect(text(inspector, 'permit.pdf')).toBeVisible();
  await expect(heading(inspector, 'Revoked')).toBeVisible();
  await expect(text(inspector, 'The stall was sold')).toBeHidden();
  await checkScreen(inspector, 'verify-revoked');
  await inspector.context().close();

  await page.goto('/notifications');
  await text(page, 'The agency revoked a document').click();
  await expect(text(page, 'The stall was sold')).toBeVisible();
  await page.goto('/cases');
  await page.getByRole('button', { name: 'My documents' }).click();
  await expect(text(page, 'The stall was sold')).toBeVisible();
  await checkScreen(page, 'documents');
});
