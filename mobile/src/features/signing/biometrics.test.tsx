import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device, openApp, press, restartApp, server, type } from '@/testing';
import { HOUSING, inviteSpouse, requestSignature } from '../../../../server/signing/testing/scenes';

let agency, citizen;
beforeEach(async () => {
  agency = await server.agency();
  citizen = await server.citizen(agency);
  await openApp({ agency, citizen, path: '/profile' });
  await screen.findByText('Signing devices');
});

const enrolled = async () => (await citizen.get('/signing-devices')).items;

/** Opens a new request for a signature. Returns a function that waits for its audit record. */
async function openRequest() {
  const { id } = await requestSignature(agency, citizen);
  await restartApp(`/case/${id}/sign`);
  const picture = await screen.findByLabelText(/Picture of page 1/);
  expect(screen.getByRole('button', { name: /^Sign/ })).toBeDisabled();
  fireEvent(picture, 'load', { nativeEvent: {} });
  return async () => {
    await screen.findByText('Document signed');
    return (await agency.get(`/office/cases/${id}/signatures`)).items[0];
  };
}

async function signWithPassword() {
  await type('Password', citizen.password);
  await press('Sign');
}

async function enrolInProfile() {
  await press(/Signing devices/);
  await type('Password', citizen.password);
  await press('Turn on');
  await screen.findByText('This phone');
}

test('biometrics are turned on with one password, and sign from then on', async () => {
  const first = await openRequest();
  await press(/Use my fingerprint next time/, 'checkbox');
  await signWithPassword();
  expect((await first()).method).toBe('password');
  expect(device.biometrics.prompts).toBe(1);

  const second = await openRequest();
  await press('Sign with fingerprint');
  expect((await second()).method).toBe('device');
  expect(device.biometrics.prompts).toBe(2);

  await restartApp('/profile');
  await press('Sign out');
  await waitFor(() => expect(device.biometrics.guarded.size).toBe(0));
  const { token } = await server.anonymous.post('/auth/sign-in', {
    email: citizen.email,
    password: citizen.password,
  });
  const signedIn = citizen.with({ authorization: `Bearer ${token}` });
  expect((await signedIn.get('/signing-devices')).items).toHaveLength(0);
});

test.each([
  ['a cancelled prompt', /did not confirm/, () => (device.biometrics.accepts = false)],
  ['changed biometrics', /have changed/, () => device.biometrics.guarded.clear()],
  [
    'a key revoked elsewhere',
    /can no longer sign/,
    async () => citizen.delete(`/signing-devices/${(await enrolled())[0].keyId}`),
  ],
])('after %s, the password works', async (_, explanation, happen) => {
  await enrolInProfile();
  await happen();
  const signed = await openRequest();
  await press('Sign with fingerprint');
  await screen.findByText(explanation);
  await signWithPassword();
  expect((await signed()).method).toBe('password');
});

test('an invitation typed into Track is signed by fingerprint, kept, and verified by its code', async () => {
  await agency.publish([HOUSING]);
  const { code, submit } = await inviteSpouse(await server.citizen(agency));
  await enrolInProfile();
  await restartApp('/track');
  await type('Tracking code', code);
  await press('Check status');
  fireEvent(await screen.findByLabelText(/Picture of page 1/), 'load', { nativeEvent: {} });
  await press('Sign with fingerprint');
  await press('My documents');
  await screen.findByText('Not submitted');

  await submit();
  const [{ verificationCode }] = (await citizen.get('/documents')).items;
  await restartApp(`/verify?code=${verificationCode}`);
  await screen.findByText('Current');
});

test('with no sensor, only the password is offered', async () => {
  device.biometrics.enrolled = false;
  const signed = await openRequest();
  expect(screen.queryByText(/fingerprint next time/)).toBeNull();
  await signWithPassword();
  expect((await signed()).method).toBe('password');
});

test('Profile enrols only with the right password, and revokes', async () => {
  await press(/Signing devices/);
  await type('Password', 'not my password');
  await press('Turn on');
  await screen.findByText('That password is wrong.');
  expect(device.biometrics.guarded.size).toBe(0);

  await type('Password', citizen.password);
  await press('Turn on');
  await press(/^Remove /);
  await screen.findByText('No device can sign for you.');
  expect(await enrolled()).toHaveLength(0);
  expect(device.biometrics.guarded.size).toBe(0);
});
