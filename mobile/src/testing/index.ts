import {
  act,
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import { startUp } from '@/features/shell/start-up';
import { DIRECTORY } from '@/services/network';
import { openLocalData } from '@/state/local-data';
import { queryClient } from '@/state/queries';
import { beginSession, chooseAgency, continueAsGuest } from '@/state/session';
import { actorsAt } from '../../../server/testing/actors';
import { device, sidewaysPhoto } from './device';
import { definedTasks } from './tray';

export { SMALL_PDF } from '../../../server/testing/client';
export * from './device';
export * from './tray';

/** Makes agencies, citizens and cases on the real server. */
export const server = actorsAt(DIRECTORY.replace(/\/api$/, ''));

/** Ends the app without warning, and starts it from what the phone has stored. */
export async function restartApp(path = '/') {
  await cleanupAsync();
  queryClient.clear();
  startUp();
  // Not renderRouter: its fake timers cannot wait for a real server.
  await renderAsync(createElement(ExpoRoot, { context: getMockContext('./app'), location: path }));
}

/** What the system does now and then to a closed app: it loads the code, and shows no screen. */
export function runBackgroundTasks() {
  startUp();
  return Promise.all([...device.backgroundTasks].map((name) => definedTasks.get(name)()));
}

/** Starts the app's real routes on a phone that has an agency, and a signed-in `citizen` or a guest. */
export async function openApp({ agency, citizen = undefined, path = '/' }) {
  const { items } = await server.anonymous.get('/agencies');
  await openLocalData();
  chooseAgency(items.find(({ id }) => id === agency.id));
  if (citizen) await beginSession(DIRECTORY, citizen.user, citizen.token);
  else continueAsGuest(DIRECTORY);
  await restartApp(path);
}

/** Waits until a control is there and enabled, then presses it. */
export async function press(name, role = 'button') {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

export async function type(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the camera, where Android ends the app, and starts it again with IMG_1.jpg waiting. */
export async function restartBehindCamera(path) {
  device.picks = new Promise(() => {});
  const camera = await screen.findByRole('button', { name: /^Take photo/ });
  // `press` would wait for the camera to close.
  await act(async () => void fireEvent.press(camera));
  device.pendingPhotos = [await sidewaysPhoto()];
  await restartApp(path);
}
