import { constants, deflateSync, inflateRawSync } from 'node:zlib';
import { MB } from '@govproc/core/limits';
import { PdfDict, PdfName, PdfNumber, PdfStream } from '@libpdf/core';
import { asBuffer, dict, MalformedPdf, Stream, type Dict, type Entries } from './values';

const MAX_INFLATED = 32 * MB;
// Only zlib can stop at a limit, so the other filters are bounded by what goes in.
const MAX_UNBOUNDED_INPUT = MB / 8;
const ZLIB_HEADER = 2;

function decodeWithLibpdf(data: Buffer, filter: string, parameters?: Dict): Buffer {
  const DecodeParms = new PdfDict();
  for (const [key, value] of parameters ?? []) {
    if (typeof value === 'number') DecodeParms.set(key, PdfNumber.of(value));
  }
  const stream = PdfStream.fromDict({ Filter: PdfName.of(filter), DecodeParms }, data);
  return asBuffer(stream.getDecodedData());
}

/** Undoes one of a stream's filters. */
export function decodeFilter(data: Buffer, filter: string, parameters?: Dict): Buffer {
  try {
    if (filter === 'Crypt') return data;
    if (filter === 'FlateDecode') {
      // Like PDF readers, this ignores the checksum, which many writers get wrong or leave out.
      const inflated = inflateRawSync(data.subarray(ZLIB_HEADER), {
        finishFlush: constants.Z_SYNC_FLUSH,
        maxOutputLength: MAX_INFLATED,
      });
      if (!parameters?.has('Predictor')) return inflated;
    } else if (!filter.startsWith('ASCII') && data.length > MAX_UNBOUNDED_INPUT) {
      throw new RangeError('The stream is too long');
    }
    return decodeWithLibpdf(data, filter, parameters);
  } catch (cause) {
    throw new MalformedPdf('A stream cannot be decoded', { cause });
  }
}

export const compressed = (data: Uint8Array | string, entries: Entries = {}) =>
  new Stream(dict({ ...entries, Filter: 'FlateDecode' }), deflateSync(data, { level: 1 }));
