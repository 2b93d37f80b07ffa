import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** A page that shares the app's storage without running the app. */
export async function openBlankPage(page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
}

interface Opening {
  agency: { id: string };
  citizen?: { user: { id: string }; token: string };
  path?: string;
}

/** Opens the app on a phone that already has an agency, and a signed-in `citizen` or a guest. */
export async function openApp(page, { agency, citizen, path = '/catalog' }: Opening) {
  const { items } = await (await page.request.get('/api/agencies')).json();
  const active = items.find(({ id }) => id === agency.id);
  const who = citizen ? { user: citizen.user } : { asGuest: true };
  const session = {
    agency: active,
    visits: { [active.apiBase]: { deviceId: randomUUID(), ...who } },
  };
  const stored = { 'data/v1/session/': JSON.stringify(session) };
  if (citizen)
    stored[`secret/token/${encodeURIComponent(active.apiBase)}/${citizen.user.id}/`] =
      citizen.token;

  await openBlankPage(page);
  await page.evaluate((entries) => void Object.assign(localStorage, entries), stored);
  await page.goto(path);
}

/** Waits until the app can reopen offline. The test needs `serviceWorkers: 'allow'`. */
export async function untilInstalled(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });
export const button = named('button');
export const tab = named('tab');
export const heading = named('heading');

// Screens lower in the stack stay in the page, hidden.
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

/** Presses a button that opens a picker or the camera, and answers with `{name, mimeType, buffer}`. */
export async function pickFiles(trigger, ...files) {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(files);
}

/** An error stands at its field, and the focus has moved there. */
export async function expectRefusal(input, words) {
  await expect(input).toHaveAccessibleDescription(words);
  await expect(input).toBeFocused();
}
