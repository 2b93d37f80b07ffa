import { Platform } from 'react-native';
import { sendRequest } from './http';
import { DIRECTORY } from './network';

test('a request that the system times out fails, and iOS is told how long to wait', async () => {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(() => {});
  const url = `${DIRECTORY}/agencies`;
  const reply = sendRequest({ method: 'GET', url, headers: {}, silenceMs: 300_000 });
  const [xhr] = send.mock.contexts;
  // Android would apply it to the whole transfer, however well that is going.
  expect(xhr.timeout).toBe(Platform.OS === 'ios' ? 300_000 : undefined);

  xhr.ontimeout();
  await expect(reply).rejects.toMatchObject({ code: 'unreachable' });
  xhr.abort();
});
