import { screen, waitFor } from '@testing-library/react-native';
import {
  device,
  openApp,
  press,
  restartBehindCamera,
  server,
  sidewaysPhoto,
  type,
} from '@/testing';

test('sends a photo from the library, and one taken as the system ended the app', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const { id } = await citizen.fileCase();
  const path = `/case/${id}/chat`;
  await openApp({ agency, citizen, path });
  await type('Message', 'The front');
  await press('Attach a file');
  await restartBehindCamera(path);
  await screen.findByText('IMG_1.jpg');
  await press('Send');

  device.library = [await sidewaysPhoto('IMG_2.jpg')];
  await press('Attach a file');
  await press('Choose photo');
  await press('Send');
  await waitFor(async () =>
    expect((await citizen.get(`/cases/${id}/messages`)).items).toMatchObject([
      { attachment: { name: 'IMG_2.jpg' } },
      { text: 'The front', attachment: { name: 'IMG_1.jpg' } },
    ]),
  );
});
