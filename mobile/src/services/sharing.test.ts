import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'cédula [1].txt', mime: 'text/plain', content: 'Ana' };

test('shares a file whose name the system refuses in a path', async () => {
  await shareFile(FILE);
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/cédula _1_\.txt$/);
  expect(readFileSync(uri.replace('file://', ''), 'utf8')).toBe('Ana');
});

test('reports a share sheet that fails to open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No sheet'));
  await expect(shareFile(FILE)).rejects.toThrow('No sheet');
});

if (Platform.OS === 'ios') {
  test('ends even if the share sheet never answers', async () => {
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    await expect(shareFile(FILE)).resolves.toBeUndefined();
  });
}
