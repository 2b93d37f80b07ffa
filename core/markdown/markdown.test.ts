import { expect, test } from 'vitest';
import { hasMarks, linksIn, plainText, printedText } from '.';

test.each(['# of rooms', 'Such as ***-**-1234', '2*3*4 metres', 'file_name_here', 'Age <18', '-5'])(
  '%s is not Markdown',
  (text) => expect(hasMarks(text)).toBe(false),
);

test('marks go, and a link’s address stays within reach', () => {
  const text = '## Rules\n- I read **the [terms](https://a.example/t_(1))**\n* See [this](/page)';
  expect(hasMarks(text)).toBe(true);
  expect(plainText(text)).toBe('Rules\n• I read the terms\n• See this');
  expect(linksIn(text)).toEqual(['[terms](https://a.example/t_(1))']);
  expect(printedText('Read *the* [terms](https://a.example/t)')).toBe(
    'Read the terms (https://a.example/t)',
  );
});
