import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { openApp, press, server, shownNotifications, tapNotification, type } from '@/testing';
import { PERMIT } from '../../../../server/testing/actors';

const kept = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Jest cannot load oidc-provider, so this one only says where its page would be. */
async function offerSignIn(agency) {
  const provider = createServer(({ headers: { host } }, response) =>
    response
      .setHeader('content-type', 'application/json')
      .end(
        JSON.stringify({ issuer: `http://${host}`, authorization_endpoint: `http://${host}/page` }),
      ),
  );
  await once(provider.listen(0, '127.0.0.1').unref(), 'listening');
  await server.admin.put(`/admin/agencies/${agency.id}/sign-in`, {
    name: 'State ID',
    issuer: `http://127.0.0.1:${provider.address().port}`,
    clientId: 'govproc',
    idClaims: ['national_id'],
  });
}

test('the phone’s browser returns to the app, the desk confirms, and Back keeps a page’s agency', async () => {
  const agency = await server.agency({ procedures: [{ ...PERMIT, needsIdentity: true }] });
  const other = await server.agency({ procedures: [{ ...PERMIT, name: 'Mooring permit' }] });
  await offerSignIn(agency);
  const citizen = await server.citizen(agency);
  openAuthSessionAsync.mockImplementation(async (url) => {
    const { redirect_uri, state } = Object.fromEntries(new URL(url).searchParams);
    const declined = `${redirect_uri}?state=${state}&error=access_denied`;
    const { headers } = await fetch(declined, { redirect: 'manual' });
    return { type: 'success', url: headers.get('location') };
  });
  await openApp({ agency, citizen, path: '/procedure/permit' });
  await press('Confirm with State ID');
  await screen.findByText(/The sign-in was cancelled/);

  await press('Get a code for the desk');
  const code = (await screen.findByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)).props.children;
  const { id } = await agency.post('/office/identities', { ...citizen.user, code });
  await press('Continue');
  await screen.findByText(PERMIT.name);

  await act(async () => router.push(`/procedure/permit?agency=${other.id}`));
  await screen.findByText('Mooring permit');
  await press('Back');
  await press('Switch back to it');
  await screen.findByText('Identity confirmed');

  await agency.post(`/office/identities/${id}/withdraw`, { reason: 'The card was stolen.' });
  await waitFor(() => expect(shownNotifications()).toHaveLength(1));
  await act(async () => tapNotification());
  await screen.findByText('Confirm your identity');
  await screen.findByText(/The card was stolen/);
});

test('a phone follows a deletion asked for on another, from the first answer to the end', async () => {
  const [town, tax] = [await server.agency(), await server.agency()];
  const citizen = await server.citizen(town);
  const { number } = await citizen.fileCase();
  await citizen
    .with({ 'x-agency-id': tax.id })
    .post('/cases', { id: crypto.randomUUID(), procedureId: PERMIT.id });
  async function answer(agency, body) {
    const [{ id }] = (await agency.get('/office/deletions')).items;
    await agency.post(`/office/deletions/${id}/answer`, body);
  }
  await openApp({ agency: town, citizen, path: '/cases' });
  await waitFor(async () => expect(await kept()).toContain(number));

  await citizen.post('/users/deletion', { password: citizen.password });
  await answer(town, { outcome: 'kept', reason: 'It is under appeal.' });
  await waitFor(() => expect(shownNotifications()).toHaveLength(1));
  await act(async () => tapNotification());
  await screen.findByText('Data deletion');
  await screen.findByText('It is under appeal.');

  await answer(tax, { outcome: 'erased' });
  await screen.findByText('Your account was deleted');
  await waitFor(async () => expect(await kept()).not.toContain(citizen.user.id));
});

test('a guest asks for their case’s deletion, and reads the answer in Profile', async () => {
  const agency = await server.agency({ procedures: [{ ...PERMIT, fields: [], requiredDocs: [] }] });
  await openApp({ agency, path: '/file/permit' });
  await press('Submit');
  await press('Open case');
  await press('Ask to delete this case');
  await press('Ask for deletion');
  await screen.findByText('Waiting');
  const [{ id }] = (await agency.get('/office/deletions')).items;
  await agency.post(`/office/deletions/${id}/answer`, { outcome: 'kept', reason: 'On appeal.' });
  await act(async () => router.dismissTo('/profile'));
  await screen.findByText('On appeal.');
});

test('an address is corrected from Profile', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await openApp({ agency, citizen, path: '/profile' });
  await press('Correct the address');
  await type('New email', `right-${citizen.email}`);
  await type('Password', citizen.password);
  await press('Save');
  await screen.findByText(`right-${citizen.email}`);
  await press('Enter the code');
  await press('Send a new code');
  await screen.findByText('This server cannot send email.');
});
