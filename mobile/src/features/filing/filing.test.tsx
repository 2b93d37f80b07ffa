import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { BackHandler, Linking, Platform } from 'react-native';
import sharp from 'sharp';
import { readCache, writeCache } from '@/services/cache';
import {
  cachedFile,
  DENIED,
  DENIED_FOR_GOOD,
  device,
  GRANTED,
  openApp,
  press,
  restartApp,
  restartBehindCamera,
  server,
  sidewaysPhoto,
  SMALL_PDF,
  type,
} from '@/testing';

const PROCEDURE = {
  id: 'stall',
  name: 'Market stall',
  mode: 'online',
  guestAllowed: true,
  needsLocation: true,
  fields: [
    { key: 'name', label: 'Stall name', type: 'text', required: true },
    { key: 'born', label: 'Date of birth', type: 'date' },
  ],
  requiredDocs: [{ key: 'id', label: 'Identity card' }],
};

async function openDocuments() {
  const agency = await server.agency({ procedures: [PROCEDURE] });
  await openApp({ agency, citizen: await server.citizen(agency), path: '/file/stall' });
  await type('Stall name', 'Flores Ana');
  await press('Next');
  await screen.findByText('Identity card');
  return agency;
}

test('files a case with a new photo, one from the library, a PDF, a picked date and a location', async () => {
  const agency = await openDocuments();
  device.picks = [await sidewaysPhoto()];
  await press('Take photo');
  await screen.findByText('IMG_1.jpg');
  device.library = [await sidewaysPhoto('IMG_2.jpg')];
  await press('Choose photo');
  await screen.findByText('IMG_2.jpg');
  device.picks = [cachedFile('cédula 身份证.pdf', SMALL_PDF)];
  await press('Choose file');
  await screen.findByText('cédula 身份证.pdf');

  await press('Back');
  await press('Open the calendar');
  act(() => screen.UNSAFE_getByType('DatePicker').props.onConfirm(new Date(1990, 0, 1, 23, 59)));
  await press('Next');
  await screen.findByText('Identity card');
  await press('Next');
  await press('Share my location');
  await screen.findByText('Location recorded');
  await press('Next');
  await press('Submit');
  await screen.findByText('Case number');

  const [{ id }] = (await agency.get('/office/cases')).items;
  const filed = await agency.get(`/office/cases/${id}`);
  expect(filed.answers).toEqual({ name: 'Flores Ana', born: '1990-01-01' });
  expect(filed.location).toMatchObject({ lat: 14.6349, accuracyM: 12 });
  expect(filed.attachments.map(({ name }) => name)).toEqual([
    'IMG_1.jpg',
    'IMG_2.jpg',
    'cédula 身份证.pdf',
  ]);
  const photo = await sharp(await agency.download(filed.attachments[0].fileKey)).metadata();
  expect([photo.width, photo.height]).toEqual([1000, 2000]);
});

test('asks a group’s questions with the keypads that they need', async () => {
  const inCar = (key, rest) => ({ key, label: key, type: 'text', group: 'cars', ...rest });
  const fields = [
    inCar('Seats', { type: 'number', format: 'integer' }),
    inCar('Value', { type: 'number', format: 'money' }),
    inCar('Phone', { format: 'phone' }),
    inCar('Uses', { type: 'choice', multiple: true, options: ['Day', 'Night'] }),
  ];
  const procedure = { id: 'cars', name: 'Cars', mode: 'online', guestAllowed: true, fields };
  const agency = await server.agency({
    procedures: [{ ...procedure, groups: [{ key: 'cars', label: 'Car' }], fee: { amount: 0 } }],
  });
  await openApp({ agency, citizen: await server.citizen(agency), path: '/file/cars' });
  await press('Add: Car');
  expect(
    ['Seats', 'Value', 'Phone'].map((label) => screen.getByLabelText(label).props.inputMode),
  ).toEqual(['numeric', 'decimal', 'tel']);
  await type('Seats', '2.5');
  await press('Night', 'checkbox');
  await press('Next');
  await screen.findByText(/enter a whole number/);
  await type('Seats', '2');
  await press('Next');
  await screen.findByText('What happens next');
  await press('Submit');
  await screen.findByText('Case number');
  const [{ answers }] = (await agency.get('/office/cases')).items;
  expect(answers).toEqual({ cars: [{ Seats: 2, Uses: ['Night'] }] });
});

test('explains each denied permission, and offers Settings once it is denied for good', async () => {
  await openDocuments();
  for (const [permission, action, reason] of [
    ['camera', 'Take photo', /camera needs your permission/],
    ['location', 'Share my location', /Location permission was denied/],
  ]) {
    device.permissions[permission] = DENIED;
    await press(action);
    await screen.findByText(reason);
    expect(screen.queryByText('Open Settings')).toBeNull();

    device.permissions[permission] = DENIED_FOR_GOOD;
    await press(action);
    await press('Open Settings');
    device.permissions[permission] = GRANTED;
    await press('Next');
  }
  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
  expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('an optional photo that is still being prepared blocks Submit', async () => {
  const requiredDocs = [{ key: 'id', label: 'Identity card', required: false }];
  const agency = await server.agency({
    procedures: [{ ...PROCEDURE, fields: [], needsLocation: false, requiredDocs }],
  });
  await openApp({ agency, citizen: await server.citizen(agency), path: '/file/stall' });
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValueOnce({ renderAsync: () => new Promise(() => {}) });
  device.picks = [await sidewaysPhoto()];
  const camera = await screen.findByRole('button', { name: /^Take photo/ });
  await act(async () => void fireEvent.press(camera));
  await press('Next');
  await screen.findByText('Identity card: the upload has not finished.');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('gets the photo back when the app was ended while the camera was open', async () => {
  await openDocuments();
  await restartBehindCamera('/file/stall');
  expect(await screen.findByText('IMG_1.jpg')).toBeOnTheScreen();
  await screen.findByText(/Uploaded/);
});

test('with full storage, caches give way first and then the citizen is told', async () => {
  await openDocuments();
  device.diskFull = true;
  device.picks = [cachedFile('card.pdf', SMALL_PDF)];
  await press('Choose file');
  await screen.findByText(/no room on this phone/);

  await writeCache(['copy'], 'of something');
  await press('Back');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await type('Stall name', 'Saved at the second try');
  await waitFor(async () => expect(await readCache(['copy'])).toBeUndefined());
  expect(screen.queryByText(/not saved on this phone/)).toBeNull();

  for (const attempt of [1, 2])
    AsyncStorage.setItem.mockRejectedValueOnce(new Error(`SQLITE_FULL ${attempt}`));
  await type('Stall name', 'Saved on request');
  await screen.findByText(/not saved on this phone/);
  await press('Retry');
  await screen.findByText('Draft saved');
  await restartApp('/file/stall');
  expect(await screen.findByDisplayValue('Saved on request')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the system’s Back button steps back through the wizard', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openDocuments();
    const [, newestHandler] = listen.mock.lastCall;
    act(() => expect(newestHandler()).toBe(true));
    expect(await screen.findByDisplayValue('Flores Ana')).toBeOnTheScreen();
  });
}
