import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeCache } from '@/services/cache';
import { copyOf, isWhole, readCopy, readHead, writeCopy } from './catalog-copy';

const FOLDER = ['catalog', 'server', 'agency'];

const catalog = (length, etag, description = '') =>
  copyOf(
    {
      items: Array.from({ length }, (_, id) => ({ id: `${id}`, name: etag, description })),
      synonyms: [['a', 'b']],
    },
    etag,
  );
const read = () => readCopy(FOLDER);
const storedValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

test.each([0, 12, 13])('a catalog of %i procedures is read back whole', async (size) => {
  const copy = catalog(size, 'v1');
  await writeCopy(FOLDER, copy);
  expect(await read()).toEqual(copy);
});

test('a 4 MB catalog gives its first rows first, and no entry passes Android’s 2 MB', async () => {
  await writeCopy(FOLDER, catalog(1303, 'v1', 'ñ'.repeat(1600)));
  expect(await readHead(FOLDER)).toMatchObject({ items: { length: 12 }, total: 1303 });
  expect(isWhole(await read())).toBe(true);
  for (const value of await storedValues()) expect(Buffer.byteLength(value)).toBeLessThan(2e6);
});

test('a new catalog leaves nothing of the old one', async () => {
  await writeCopy(FOLDER, catalog(400, 'older'));
  await writeCopy(FOLDER, catalog(50, 'newer'));
  expect(await read()).toMatchObject({ etag: 'newer', items: { length: 50 } });
  expect((await storedValues()).join()).not.toContain('older');
});

test('a write that fails leaves the old catalog whole', async () => {
  const old = catalog(300, 'older');
  await writeCopy(FOLDER, old);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  await writeCopy(FOLDER, catalog(300, 'newer'));
  expect(await read()).toEqual(old);
  expect((await storedValues()).join()).not.toContain('newer');
});

test('a copy that has lost a part is dropped, and the same catalog can be kept again', async () => {
  const copy = catalog(300, 'v1');
  await writeCopy(FOLDER, copy);
  const part = (await AsyncStorage.getAllKeys()).find((name) => !name.includes('head'));
  await AsyncStorage.removeItem(part);
  expect(await read()).toBeUndefined();
  await writeCopy(FOLDER, copy);
  expect(await read()).toEqual(copy);
});

test('a copy that 0.2.0 kept in parts opens, and is replaced at the next check', async () => {
  const copy = catalog(20, 'v1');
  const head = { copy: { ...copy, items: copy.items.slice(0, 12) }, shelf: 'a', parts: 1 };
  await writeCache([...FOLDER, 'head'], head);
  await writeCache([...FOLDER, 'a', '0'], copy.items.slice(12));
  expect(await read()).toEqual(copy);
  await writeCopy(FOLDER, copy);
  expect(await read()).toEqual(copy);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('/a/');
});
