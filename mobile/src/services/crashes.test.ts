import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { reportCrash, watchCrashes } from './crashes';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const personal = new TypeError('No case for ana@example.org\n    at Ana Nunez (ID:0123:456)');

test('without Firebase files, Crashlytics is never started', async () => {
  await watchCrashes();
  reportCrash(personal);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('a report holds the kind of error and its frames, and none of its message', async () => {
  const uncaught = jest.fn();
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(uncaught));
  Constants.expoConfig.extra.crashReports = true;
  await watchCrashes();

  reportCrash(personal);
  ErrorUtils.getGlobalHandler()(personal, true);
  ErrorUtils.getGlobalHandler()('Ana threw a string', true);

  const sent = [recordError.mock.calls[0][1], ...uncaught.mock.calls.map(([error]) => error)];
  expect(sent.map(({ message }) => message)).toEqual(['TypeError', 'TypeError', 'Error']);
  for (const { stack } of sent) {
    expect(stack).toMatch(/crashes/);
    expect(stack).not.toMatch(/ana@|Ana |0123:/);
  }
});
