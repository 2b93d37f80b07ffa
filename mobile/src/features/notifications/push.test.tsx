import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import '@/features/shell/background';
import { DIRECTORY } from '@/services/network';
import { GUEST, setToken, useSession } from '@/state/session';
import {
  DENIED_FOR_GOOD,
  device,
  openApp,
  press,
  reminderTimes,
  restartApp,
  runBackgroundTasks,
  server,
  shownNotifications,
  tapNotification,
  type,
} from '@/testing';

const VISIT = {
  id: 'permit',
  name: 'Street permit',
  mode: 'in_person',
  guestAllowed: true,
  needsAppointment: true,
  fields: [{ key: 'reason', label: 'Reason', type: 'text' }],
};

/** The process ends, and its memory with it. */
async function closeApp() {
  await cleanupAsync();
  useSession.setState({ agency: null, visits: {} });
}

/** Nine in the morning on the Sunday that New York's clocks next go forward. */
async function publishSpringSlot(agency) {
  const day = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 2, 8));
  day.setUTCDate(8 + ((7 - day.getUTCDay()) % 7));
  const startsAt = `${day.toISOString().slice(0, 10)}T09:00`;
  const { items } = await agency.post('/office/slots', {
    items: [{ procedureId: VISIT.id, startsAt, office: 'Town hall', capacity: 1 }],
  });
  return {
    ...items[0],
    dayBefore: new Date(Date.parse(items[0].startsAt) - 86_400_000).toISOString(),
  };
}

async function bookOnScreen() {
  await press('Book appointment');
  await press(/^9:00/);
  await press('Confirm');
  await screen.findByText('Appointment booked');
}

async function filedCase(details = {}) {
  const agency = await server.agency({ procedures: [VISIT], ...details });
  const citizen = await server.citizen(agency);
  return { agency, citizen, ...(await citizen.fileCase()) };
}

test('a push arrives once, live or in the background, and a tap opens its case under its agency', async () => {
  const { agency, citizen, id, number } = await filedCase();
  const elsewhere = await server.agency({ name: 'Harbour Office' });
  await openApp({ agency: elsewhere, citizen });
  await waitFor(() => expect(device.backgroundTasks.size).toBe(1));
  await closeApp();

  await agency.move(id, 'action_required', { note: 'Send a plan' });
  await runBackgroundTasks();
  expect(shownNotifications()).toEqual([`Case ${number}: Action required`]);
  tapNotification();
  await runBackgroundTasks();
  await closeApp();
  await restartApp();
  await screen.findAllByText('Send a plan');
  expect(useSession.getState().agency.id).toBe(agency.id);

  await agency.post(`/office/cases/${id}/messages`, { text: 'Any format will do' });
  await waitFor(() => expect(shownNotifications()).toEqual([`New message about case ${number}`]));
  tapNotification();
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  await screen.findByText('Any format will do');
  await waitFor(async () => expect((await citizen.get('/notifications')).unread).toEqual([]));
});

test('a reminder is 24 hours ahead across a clock change, and follows the account and the booking', async () => {
  const { agency, citizen, id, number } = await filedCase();
  const slot = await publishSpringSlot(agency);
  await openApp({ agency, citizen, path: `/case/${id}` });
  await bookOnScreen();
  await screen.findByText(/Sunday.*9:00\sAM EDT/);
  await screen.findByText(/Saturday.*8:00\sAM EST/);
  expect(reminderTimes()).toEqual([slot.dayBefore]);

  await press('Add to calendar');
  await waitFor(() =>
    expect(device.calendarEvents).toMatchObject([
      {
        startDate: new Date(slot.startsAt),
        timeZone: 'America/New_York',
        location: 'Town hall',
        notes: `Case ${number}`,
      },
    ]),
  );

  await agency.move(id, 'in_review');
  await waitFor(() => expect(shownNotifications()).toHaveLength(1));
  await closeApp();
  await restartApp('/profile');
  await press('Sign out');
  await waitFor(() =>
    expect([...reminderTimes(), ...shownNotifications(), ...device.backgroundTasks]).toEqual([]),
  );

  await closeApp();
  const { email, password } = citizen;
  await openApp({
    agency,
    citizen: await server.anonymous.post('/auth/sign-in', { email, password }),
    path: '/track',
  });
  await waitFor(() => expect(reminderTimes()).toEqual([slot.dayBefore]));
  await closeApp();
  await agency.delete(`/office/slots/${slot.id}`);
  await runBackgroundTasks();
  expect(reminderTimes()).toEqual([]);
  expect(shownNotifications()).toContain(`The agency cancelled the appointment for case ${number}`);
});

test('a guest who denies permissions can still book, and is told what will not work', async () => {
  const agency = await server.agency({ procedures: [VISIT] });
  await publishSpringSlot(agency);
  Object.assign(device.permissions, { notifications: DENIED_FOR_GOOD, calendar: DENIED_FOR_GOOD });
  requestPermissionsAsync.mockClear();
  const guest = await server.guest(agency);
  const { id } = await guest.fileCase();
  await setToken(DIRECTORY, GUEST, guest.token);
  await openApp({ agency, path: `/case/${id}` });
  await screen.findByText('Book appointment');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await bookOnScreen();
  await screen.findByText('None. Turn on reminders in Profile.');
  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledTimes(1));

  if (Platform.OS === 'ios') {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.7');
    await press('Add to calendar');
    await screen.findByText('The calendar needs your permission.');
    version.mockReturnValue('17.0');
  }
  await press('Add to calendar');
  await waitFor(() => expect(device.calendarEvents).toHaveLength(1));

  await closeApp();
  await restartApp('/profile');
  await screen.findByText('This phone does not let the app show notifications.');
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});

test('a phone that lacks the agency’s zone books on its own clock, and VoiceOver skips the rail', async () => {
  const { agency, citizen, id, number } = await filedCase({ timeZone: 'America/Nuuk' });
  await publishSpringSlot(agency);
  await agency.move(id, 'action_required', { correctFields: ['reason'] });
  const { DateTimeFormat } = Intl;
  const hermes = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'America/Nuuk') throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locale, options);
  });
  await openApp({ agency, citizen, path: '/cases' });
  await screen.findByText(/^Your turn/);
  if (Platform.OS === 'ios') {
    const spoken = `^${number}, Action required, Street permit, Your turn[^,]*, Updated`;
    expect(screen.getByLabelText(new RegExp(spoken))).toBeOnTheScreen();
  }
  await press(/Your turn/);
  await press('Respond to request');
  await type('Reason', 'A fair');
  await press('Send answer');
  await screen.findByText(/now “A fair”/);

  await press('Book appointment');
  await screen.findByText(/Times are this phone’s/);
  await press(/^\d+:\d\d/);
  await press('Confirm');
  await screen.findByText('Appointment booked');
  hermes.mockRestore();
});
