import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openApp, press, server } from '@/testing';
import { addStudy, glucose } from '../../../../server/health/testing/studies';

test('the phone charts two units as one line, and steps through it without the picture', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await addStudy(citizen, {
    date: '2024-01-15',
    values: [{ name: 'Glucemia', value: 5, unit: 'mmol/L' }],
  });
  await addStudy(citizen, {
    date: '2025-01-15',
    values: [glucose(104), { name: 'Sodium', value: 140, unit: 'mmol/L' }],
  });
  await openApp({ agency, citizen, path: '/health' });

  await press(/Glucose/);
  fireEvent(await screen.findByTestId('chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(await screen.findAllByTestId('chart-point')).toHaveLength(2);
  expect(
    screen.getByLabelText(/^Glucose: 2 results .* Up 13.9 since Jan 15, 2024/),
  ).toBeOnTheScreen();

  await press('Earlier result');
  expect(await screen.findByText('Printed as “Glucemia” 5 mmol/L')).toBeOnTheScreen();

  await press('Add a note');
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Started metformin');
  await press('Save note');
  await press(/Started metformin/);
  // As after a lost reply, or a deletion on another phone.
  await citizen.delete(`/studies/notes/${(await citizen.get('/studies/overview')).notes[0].id}`);
  await press(/^Delete/);
  await waitFor(() => expect(screen.queryAllByText(/Started metformin/).length).toBe(0));

  await press('See with other tests');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Sodium/ }));
  await press('Done');
  fireEvent(await screen.findByTestId('chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(await screen.findAllByTestId('chart-point')).toHaveLength(3);
});

if (Platform.OS === 'android') {
  test('the system’s Back button leaves an empty study for the ways to add one', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const agency = await server.agency();
    await openApp({ agency, citizen: await server.citizen(agency), path: '/study/new' });
    await press(/^Enter by hand/);
    await screen.findByText('Save study');
    const [, newestHandler] = listen.mock.lastCall;
    act(() => expect(newestHandler()).toBe(true));
    expect(await screen.findByText('Choose a PDF')).toBeOnTheScreen();
  });
}
