import { confirmAtDesk } from '../server/identity/testing/desk';
import { publishHousingForm } from '../server/signing/testing/form-pdfs';
import { HOUSING, inviteSpouse, signCase, signInvited } from '../server/signing/testing/scenes';
import { fileForm } from '../server/testing';
import { button, checkScreen, checkSheet, expect, field, openApp, test, text } from './support';
import { showAs, sign } from './support/signing';

test('an agency’s own form is answered on a phone, and signed by two people', async ({
  page,
  browser,
  server,
}) => {
  const agency = await server.agency();
  await publishHousingForm(agency, { needsIdentity: true });
  const ana = await server.citizen(agency);
  const luis = await server.citizen(agency, { fullName: 'Luis Ortega' });
  await confirmAtDesk(agency, ana);
  await openApp(page, { agency, citizen: ana, path: '/file/housing' });
  await field(page, 'Address').fill('1 Elm Street');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Next').click();
  await expect(text(page, '1 Elm Street')).toBeInViewport();
  await expect(text(page, 'All that I state here is true.')).toBeVisible();
  await expect(text(page, 'goes in the box “Signature of the applicant”, on page 1')).toBeVisible();
  await sign(page, ana.password);

  await expect(text(page, 'One signature is still missing.')).toBeVisible();
  await button(page, 'Invite').click();
  await field(page, 'Their e-mail').fill(luis.email);
  await button(page, 'Send by e-mail').click();
  await expect(text(page, 'The invitation is on its way')).toBeVisible();
  await checkSheet(page, 'signers-invite');
  await button(page, 'Close').click();
  await checkScreen(page, 'signers');
  await button(page, 'Next').click();
  await expect(text(page, 'Others must still sign')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Back').click();

  // Luis has never opened the app.
  const other = await (await browser.newContext()).newPage();
  const [link] = (await server.sentMail(luis.email)).at(-1).text.match(/http\S+/);
  await other.goto(link);
  await button(other, 'Sign in').click();
  await field(other, 'Email').fill(luis.email);
  await field(other, 'Password').fill(luis.password);
  await button(other, 'Sign in').click();
  await expect(text(other, 'Confirmed identity needed')).toBeVisible();
  await expect(button(other, 'Sign')).toBeHidden();
  await confirmAtDesk(agency, luis, 'Luis Ortega Paz');
  await other.reload();
  await expect(text(other, 'Sign as Luis Ortega Paz')).toBeVisible();
  await expect(text(other, 'Ana María Núñez asks you to sign')).toBeVisible();
  await expect(other.getByTestId('signature-box')).toBeVisible();
  await checkScreen(other, 'invitation');
  await showAs(other, 'Text');
  await expect(text(other, '1 Elm Street')).toBeVisible();
  await sign(other, luis.password);
  await button(other, 'My documents').click();
  await expect(text(other, 'Not submitted')).toBeVisible();
  await other.context().close();

  await expect(text(page, 'Everyone has signed.')).toBeVisible({ timeout: 10_000 });
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(text(page, 'Case number')).toBeVisible();

  const [{ id }] = (await agency.get('/office/cases')).items;
  const [{ fileKey }] = (await agency.move(id, 'in_review')).attachments;
  const { attachments } = await agency.move(id, 'approved', {
    resultFileKeys: [fileKey],
    resultValues: { grant: 'G-77' },
  });
  const issued = attachments.at(-1).fileKey;
  expect(
    await server.anonymous.post('/verify', fileForm(await ana.download(issued))),
  ).toMatchObject({
    valid: true,
    standing: 'current',
    signatures: [
      { signerName: 'Ana María Núñez' },
      { signerName: 'Luis Ortega Paz', nameDeclared: false },
      { kind: 'agency' },
    ],
  });
  const { paragraphs } = await ana.get(`/files/${issued}/pages/1/text`);
  expect(paragraphs.join()).toMatch(/1 Elm Street.*Luis Ortega.*G-77/s);
});

test('an applicant is told who must still sign, and discarding a draft ends its invitation', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: [HOUSING] });
  const [ana, luis] = [await server.citizen(agency), await server.citizen(agency)];
  const { id, code, submit } = await inviteSpouse(ana);
  await signInvited(luis, code);
  await submit();
  await agency.move(id, 'action_required', { correctFields: ['address'] });
  await ana.post(`/cases/${id}/responses`, { id: crypto.randomUUID(), answers: { address: '2' } });
  await signCase(ana, id);
  await openApp(page, { agency, citizen: ana, path: `/case/${id}` });
  await expect(button(page, 'See who is missing')).toBeVisible();

  await page.goto(`${server.url}/file/housing`);
  await field(page, 'Address').fill('1 Elm Street');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Next').click();
  await sign(page, ana.password);
  await button(page, 'Invite').click();
  await field(page, 'Their e-mail').fill(luis.email);
  await button(page, 'Send by e-mail').click();
  const invitation = await text(page, /^(\w{4}-){3}\w{4}$/).innerText();
  await button(page, 'Close').click();
  await button(page, 'Next').click();
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect
    .poll(() => luis.outcome('POST', `/invitations/${invitation}/signing`, {}))
    .toBe('409 invitation_ended');
});
