import { codeSentTo } from '../server/accounts/testing/codes';
import { asCitizen, PERMIT } from '../server/testing';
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
  tab,
  test,
  text,
} from './support';
import { PARKING, pdf } from './support/town';

async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

const agencyName = (page, name) => page.getByRole('banner').getByText(name, { exact: true });

test('check 1: the app takes the agency’s name and colour, and a switch hides its cases', async ({
  page,
  server,
}) => {
  const town = await server.agency({ primaryColor: '#7C2D12' });
  await server.agency({
    name: 'Dirección de Tránsito',
    region: 'Jacaranda',
    primaryColor: '#4C1D95',
    procedures: [PARKING],
  });
  const citizen = await server.citizen(town);
  const filed = await citizen.fileCase();
  await town.move((await citizen.fileCase()).id, 'action_required');

  await page.goto('/');
  await expect(text(page, 'Jacaranda')).toBeVisible();
  await checkScreen(page, 'agencies');
  await page.getByRole('button', { name: 'Riverside Council' }).click();
  await signIn(page, { ...citizen, password: 'not this one' });
  await expect(text(page, 'The email or the password is wrong.')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await signIn(page, citizen);
  await expect(agencyName(page, 'Riverside Council')).toHaveCSS('color', 'rgb(124, 45, 18)');
  await expect(page.getByTestId('procedure').filter({ hasText: PERMIT.name })).toBeVisible();
  await button(page, 'Dismiss notification').click();
  await tab(page, 'My cases').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Action required',
    'Submitted',
  ]);
  await checkScreen(page, 'cases');

  await tab(page, 'Profile').click();
  await expect(text(page, citizen.email)).toBeVisible();
  await checkScreen(page, 'profile');
  await button(page, 'Switch agency').click();
  await field(page, 'Search agencies').fill('transito');
  await expect(page.getByRole('button', { name: 'Riverside Council' })).toBeHidden();
  await page.getByRole('button', { name: 'Dirección de Tránsito' }).click();
  await expect(agencyName(page, 'Dirección de Tránsito')).toHaveCSS('color', 'rgb(76, 29, 149)');
  await expect(text(page, PARKING.name)).toBeVisible();
  await tab(page, 'My cases').click();
  await expect(text(page, 'You have no procedures yet')).toBeVisible();
  await expect(page.getByText(filed.number)).toHaveCount(0);

  await test.step('the sixth lookup in a minute says how long to wait', async () => {
    await tab(page, 'Track').click();
    await field(page, 'Tracking code').fill('AAAAAAAAAA');
    for (let attempt = 0; attempt < 6; attempt++) {
      await Promise.all([
        page.waitForResponse('**/tracking/lookup'),
        button(page, 'Check status').click(),
      ]);
    }
    await expect(text(page, /Try again in \d+ seconds/)).toBeVisible();
    await checkScreen(page, 'track-refused');
  });
});

test('a draft follows its guest into an account, waits out an expired token, and stays private', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const neighbour = await server.citizen(agency);
  const owner = { email: 'omar@example.org', password: 'a long password' };
  await openApp(page, { agency, path: '/file/permit' });
  await field(page, 'Reason').fill('A private matter');
  await button(page, 'Next').click();
  await pickFiles(button(page, 'Choose file'), pdf());
  await expect(text(page, 'Uploaded')).toBeVisible();
  await button(page, 'Next').click();

  await button(page, 'Sign in and keep this draft').click();
  await button(page, 'Create account').click();
  await field(page, 'Full name').fill('Omar Haddad');
  await field(page, 'National ID').fill('00442211');
  await field(page, 'Email').fill(neighbour.email);
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Create account').click();
  await expectRefusal(field(page, 'Email'), /already has an account/);
  await checkScreen(page, 'register');
  await field(page, 'Email').fill(owner.email);
  await expect(text(page, 'already has an account')).toBeHidden();
  await button(page, 'Create account').click();
  await expect(text(page, 'A private matter')).toBeVisible();
  await expect(button(page, 'Submit')).toBeEnabled();

  server.clock.advance(400 * 24 * 3600 * 1000);
  await server.runJobs();
  await page.goto('/cases');
  await expect(text(page, 'Your sign-in has expired')).toBeVisible();
  await checkScreen(page, 'sign-in-expired');
  await signIn(page, neighbour);
  await expect(text(page, 'You have no procedures yet')).toBeVisible();
  await page.goto('/file/permit');
  await expect(field(page, 'Reason')).toHaveValue('');
  await field(page, 'Reason').fill('The neighbour’s own');
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await checkSheet(page, 'sign-out');
  await button(page, 'Delete and sign out').click();
  await expect(button(page, 'Continue as guest')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`neighbour|${neighbour.user.id}`));

  await page.goto('/file/permit');
  await signIn(page, owner);
  // The server dropped the unattached upload long ago, so the app sends its own copy again.
  await button(page, 'Submit').click();
  await expect(text(page, 'had to be uploaded again')).toBeVisible();
  await button(page, 'Submit').click();
  await button(page, 'Open case').click();
  await expect(text(page, 'A private matter')).toBeVisible();
  await expect(text(page, 'bill.pdf')).toBeVisible();
});

test('a password is reset by code and changed; details, theme and language are kept', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const { email, user } = await server.citizen(agency);
  await openApp(page, { agency, path: '/profile' });
  await button(page, 'Sign in').click();
  await button(page, 'Forgot password?').click();
  await expect(heading(page, 'Reset password')).toBeVisible();
  await field(page, 'Email').fill(email.toUpperCase());
  await button(page, 'Send code').click();
  await expect(text(page, 'a code is on its way')).toBeVisible();
  const [code] = (await server.sentMail(email))[0].text.match(/\b[A-Z2-9]{8,}\b/);
  await page.reload();
  await field(page, 'Email').fill(email);
  await button(page, 'I already have a code').click();
  await field(page, 'Code from the email').fill([...code].reverse().join(''));
  await field(page, 'New password').fill('the second password');
  await button(page, 'Reset password').click();
  await expectRefusal(field(page, 'Code from the email'), /That code is wrong/);
  await field(page, 'Code from the email').fill(code.toLowerCase());
  await button(page, 'Reset password').click();
  await expectRefusal(field(page, 'National ID'), /never confirmed/);
  await checkScreen(page, 'reset-password');
  await field(page, 'National ID').fill('999');
  await button(page, 'Reset password').click();
  await expectRefusal(field(page, 'National ID'), /not the one in this account/);
  await field(page, 'National ID').fill(user.nationalId);
  await button(page, 'Reset password').click();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('the first password');
  await field(page, 'New password').fill('the third password');
  await button(page, 'Save').click();
  await expectRefusal(field(page, 'Current password'), 'That password is wrong.');
  await checkSheet(page, 'change-password');
  await field(page, 'Current password').fill('the second password');
  await button(page, 'Save').click();
  await expect(text(page, 'Your password was changed.')).toBeVisible();
  const { token } = await server.anonymous.post('/auth/sign-in', {
    email,
    password: 'the third password',
  });
  const secondPhone = asCitizen(server.url, agency.id, token);

  await button(page, 'Edit personal data').click();
  await field(page, 'National ID').fill('never saved');
  await button(page, 'Not now').click();
  await button(page, 'Edit personal data').click();
  await secondPhone.patch('/users/me', { fullName: 'Ana Núñez de Paz' });
  await field(page, 'Phone').fill('+502 5555 0100');
  await checkSheet(page, 'personal-data');
  await button(page, 'Save').click();
  await expect(text(page, 'Ana Núñez de Paz')).toBeVisible();
  await expect(text(page, user.nationalId)).toBeVisible();
  await tab(page, 'Track').click();
  await secondPhone.patch('/users/me', { nationalId: '55-55' });
  await tab(page, 'Profile').click();
  await expect(text(page, '55-55')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.reload();
  await expect(heading(page, 'Perfil')).toHaveCSS('color', 'rgb(248, 250, 252)');
  await expect(text(page, '+502 5555 0100')).toBeVisible();
});

test('a mistyped address goes to its owner, and the earlier account is asked for another', async ({
  page,
  server,
}) => {
  const agency = await server.agency({
    privacyNotice: 'We keep your case for five years.',
    helpContact: 'Call 555 0100.',
  });
  const earlier = await server.citizen(agency);
  const filed = await earlier.fileCase();
  await openApp(page, { agency, path: '/register' });
  await expect(text(page, 'We keep your case for five years.')).toBeVisible();
  await field(page, 'Full name').fill('Omar Haddad');
  await field(page, 'National ID').fill('00442211');
  await field(page, 'Email').fill(earlier.email);
  await field(page, 'Password').fill('the owner’s password');
  await button(page, 'Create account').click();
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code from the email')).toBeVisible();
  const [code] = (await server.sentMail(earlier.email))[0].text.match(/^\w{10}$/m);
  await field(page, 'Code from the email').fill(code);
  await checkScreen(page, 'register-claim');
  await button(page, 'Create account').click();
  await tab(page, 'My cases').click();
  await expect(text(page, 'You have no procedures yet')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(text(page, 'Call 555 0100.')).toBeVisible();
  await button(page, 'Sign out').click();

  await signIn(page, earlier);
  await tab(page, 'My cases').click();
  await expect(text(page, filed.number)).toBeVisible();
  await tab(page, 'Catalog').click();
  await button(page, /^Give another email/).click();
  await button(page, 'Give another address').click();
  await field(page, 'New email').fill('ana@example.org');
  await field(page, 'Password').fill(earlier.password);
  await checkSheet(page, 'change-email');
  await button(page, 'Save').click();
  await button(page, 'Enter the code').click();
  await field(page, 'Code from the email').fill(await codeSentTo(server, 'ana@example.org'));
  await checkSheet(page, 'confirm-email');
  await button(page, 'Confirm').click();
  await expect(text(page, 'Confirm your email')).toHaveCount(0);
  expect((await earlier.get('/users/me')).emailStatus).toBe('confirmed');
});

test('work follows a guest who signs in anywhere, and neither Back nor going offline mixes it up', async ({
  page,
  context,
  server,
}) => {
  const agency = await server.agency();
  const other = await server.agency({
    name: 'Harbour Office',
    procedures: [{ ...PARKING, id: 'permit' }],
  });
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, path: '/procedure/permit' });
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByRole('checkbox', { name: /Proof of address/ }).click();
  await button(page, 'Start').click();
  await field(page, 'Reason').fill('Typed as a guest');
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await signIn(page, citizen);
  await tab(page, 'Catalog').click();
  await button(page, 'Saved and recent').click();
  await expect(heading(page, 'Saved')).toBeVisible();
  await page.getByRole('button', { name: PERMIT.name }).last().click();
  await expect(page.getByRole('checkbox', { name: /Proof of address/ })).toBeChecked();

  await page.goto(`/procedure/permit?agency=${other.id}`);
  await expect(heading(page, PARKING.name)).toBeVisible();
  await page.goBack();
  await expect(text(page, 'This page belongs to Riverside Council')).toBeVisible();
  await checkScreen(page, 'other-agency');
  await button(page, 'Switch back to it').click();
  await button(page, 'Continue draft').click();
  await expect(field(page, 'Reason')).toHaveValue('Typed as a guest');

  await page.goto('/profile');
  const token = await page.evaluate(
    (id) =>
      Object.entries(localStorage).find(
        ([key]) => key.startsWith('secret/') && key.includes(id),
      )[1],
    citizen.user.id,
  );
  const oldSession = () => asCitizen(server.url, agency.id, token).outcome('GET', '/users/me');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Delete and sign out')).toBeInViewport();
  await context.setOffline(true);
  await button(page, 'Delete and sign out').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(citizen.user.id);
  expect(await oldSession()).toBe('200');
  await context.setOffline(false);
  await expect.poll(oldSession).toBe('401 unauthorized');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);
});
