import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeFilter } from './filters';
import { Parser } from './parser';
import { serialize } from './serialize';
import { MalformedPdf, readDate, readText, Ref, textString, type Value } from './values';

const parse = (source: string, strict = false) =>
  new Parser(Buffer.from(source), 0, strict).value();
const bytes = fc.uint8Array({ maxLength: 14 }).map((array) => Buffer.from(array));
const name = bytes.map((buffer) => buffer.toString('latin1'));
const { value } = fc.letrec<{ value: Value }>((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, false),
    fc.integer().map((number) => number / 1000),
    name,
    bytes,
    fc.nat(9999).map((number) => new Ref(number, number % 3)),
    fc.array(tie('value'), { maxLength: 5 }),
    fc.array(fc.tuple(name, tie('value')), { maxLength: 5 }).map((entries) => new Map(entries)),
  ),
}));

it('reads back any value that it writes', () => {
  fc.assert(
    fc.property(
      value,
      (original) => void expect(parse(serialize(original), true)).toEqual(original),
    ),
    { seed: 4, numRuns: 300 },
  );
});

it('reads back any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => readText(textString(text)) === text),
    { seed: 4 },
  );
});

it('reads the spellings that other writers use', () => {
  expect(serialize(parse('[+1 -.5 4. %note\n/A#42(a(b)\\n\\101)<4 1 5>595.27559055118115]'))).toBe(
    '[1 -0.5 4 /AB <612862290a41> (AP) 595.27559055118115]',
  );
  expect(readDate(Buffer.from("D:20260301120000-06'00'"))).toEqual(
    new Date('2026-03-01T18:00:00Z'),
  );
});

it.each(['<</A 1 /A 2>>', '<</A>>', '[1e5]', '[nil]'])('forgives %s unless strict', (source) => {
  expect(() => parse(source)).not.toThrow();
  expect(() => parse(source, true)).toThrow(MalformedPdf);
});

it('refuses endless nesting and a stream that inflates past the limit', () => {
  expect(() => parse('['.repeat(100_000))).toThrow(MalformedPdf);
  const bomb = deflateSync(Buffer.alloc(65 * 1024 * 1024), { level: 1 });
  expect(() => decodeFilter(bomb, 'FlateDecode')).toThrow(MalformedPdf);
});
