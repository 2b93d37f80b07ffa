import { expect, test } from 'vitest';
import { typedWords } from '../testing/typed';
import { isGarbled } from './garbled';

const page = (name) =>
  typedWords(`Patient: Ada Winter    Collected on 14 March 2025
Test name       Result    Units     Reference range
${name}         0.9       mg/dL     0.6 - 1.3`);

test('a page is garbled if one of its fonts is, but not for a lost ligature', () => {
  expect(isGarbled(page('\ufffdUHDWLQLQH\ufffd\ufffd6HUXP'))).toBe(true);
  expect(isGarbled(page('Renal pro\ufffdle'))).toBe(false);
});
