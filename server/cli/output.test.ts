import { expect, onTestFinished, test, vi } from 'vitest';
import { printList } from './output';

test('no control in a citizen’s text reaches the terminal, and JSON loses none of it', () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const items = [{ text: 'a\u202egpj.exe\u009b2J\u2066\u007f\u2028שלום 👩‍⚕️' }];
  for (const json of [false, true]) printList({ json }, items, { Text: ({ text }) => text });
  const [table, json] = log.mock.calls.flat();
  expect(table).toBe('Text\na gpj.exe 2J שלום 👩‍⚕️');
  expect(json).not.toMatch(/[\u202e\u009b\u2066\u007f\u2028]/);
  expect(JSON.parse(json)).toEqual({ items });
});
