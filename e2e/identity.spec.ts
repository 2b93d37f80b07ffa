import { startProvider } from '../server/identity/testing/provider';
import { LICENCE } from '../server/signing/testing/scenes';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  heading,
  openApp,
  test,
  text,
} from './support';

const NEEDS_IDENTITY = { ...LICENCE, requiredDocs: [], needsIdentity: true };
const CONFIRMED_NAME = 'Ana María Núñez Paz';

async function signAndSubmit(page, agency, { password }) {
  await field(page, 'Password').fill(password);
  await button(page, 'Sign').click();
  await expect(heading(page, 'Application signed')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(text(page, 'Case number')).toBeVisible();
  const [{ id }] = (await agency.get('/office/cases')).items;
  const { items } = await agency.get(`/office/cases/${id}/signatures`);
  expect(items).toMatchObject([{ signerName: CONFIRMED_NAME }]);
  return (await agency.get(`/office/cases/${id}`)).identity;
}

test('a citizen is confirmed at the desk, signs, and is warned before an edit ends it', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: [NEEDS_IDENTITY] });
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: '/file/licence' });
  await field(page, 'Trade name').fill('Flores Ana');
  await button(page, 'Next').click();
  await button(page, 'Get a code for the desk').click();
  await checkSheet(page, 'identity-code');
  const code = await text(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  const { nationalId } = citizen.user;
  await agency.post('/office/identities', { code, fullName: CONFIRMED_NAME, nationalId });
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await signAndSubmit(page, agency, citizen)).toMatchObject({ method: 'desk' });

  await page.goto('/profile');
  await expect(text(page, CONFIRMED_NAME)).toBeVisible();
  await button(page, 'Edit personal data').click();
  await field(page, 'Full name').fill('Someone Else');
  await expect(text(page, 'ends your confirmed identity at Riverside Council')).toBeVisible();
  await button(page, 'Save and end the confirmation').click();
  await expect(text(page, 'Your confirmation ended when your name')).toBeVisible();
});

test('a citizen is confirmed through the government’s sign-in, and signs', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: [NEEDS_IDENTITY] });
  const provider = await startProvider(server, agency);
  const citizen = await server.citizen(agency);
  async function signInAs(nationalId) {
    await button(page, 'Confirm with Demo ID').click();
    await field(page, 'Full name').fill(CONFIRMED_NAME);
    await field(page, 'ID number').fill(nationalId);
    await button(page, 'Sign in').click();
  }

  await openApp(page, { agency, citizen, path: '/procedure/licence' });
  await expect(button(page, 'Get a code for the desk')).toBeVisible();
  await button(page, 'Confirm with Demo ID').click();
  await button(page, 'Cancel').click();
  await expect(text(page, 'The sign-in was cancelled')).toBeVisible();
  await signInAs('999');
  await expect(text(page, 'That ID number is not the one in this account.')).toBeVisible();
  await checkScreen(page, 'identity-refused');
  await signInAs(citizen.user.nationalId);
  await expect(text(page, 'Identity confirmed')).toBeVisible();
  provider.stop();

  await button(page, 'Continue').click();
  await expect(text(page, CONFIRMED_NAME)).toBeVisible();
  await checkScreen(page, 'identity-confirmed');
  await button(page, 'Start').click();
  await field(page, 'Trade name').fill('Flores Ana');
  await button(page, 'Next').click();
  expect(await signAndSubmit(page, agency, citizen)).toMatchObject({ method: 'oidc' });
});
