import { speak, stop } from 'expo-speech';
import { device } from '@/testing/device';
import { captureLocation } from './location';
import { readAloud } from './speech';

test('GPS alone gives a location, and each failure names its own cause', async () => {
  device.location.network = false;
  await expect(captureLocation()).resolves.toMatchObject({ lat: 14.6349 });
  device.location.playServices = false;
  await expect(captureLocation()).rejects.toMatchObject({ code: 'location_unsupported' });
  device.location.gps = false;
  await expect(captureLocation()).rejects.toMatchObject({ code: 'location_off' });
});

test('reading aloud fails if the engine never starts, and goes on if it does', () => {
  jest.useFakeTimers();
  const [mute, working] = [jest.fn(), jest.fn()];
  readAloud('Glucose is high.', 'en', mute);
  jest.advanceTimersByTime(60_000);
  expect(mute.mock.calls).toEqual([[true]]);
  expect(stop).toHaveBeenCalledTimes(1);

  speak.mockImplementationOnce((_, { onStart }) => onStart());
  readAloud('Glucose is high.', 'en', working);
  jest.advanceTimersByTime(60_000);
  expect(working).not.toHaveBeenCalled();
  jest.useRealTimers();
});
