import { longestSide } from '@govproc/core/cases';

const [START, END, SCAN, TABLES, EXIF] = [0xffd8, 0xffd9, 0xffda, 0xffdb, 0xffe1];
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
/** Besides the frame: coding tables, the restart interval, and Adobe's note of the colour space. */
const CODING = [TABLES, 0xffc4, 0xffdd, 0xffee];
const ORIENTATION_TAG = 0x0112;
const MOST_SEGMENTS = 100;

const markerOf = (segment: Buffer) => segment.readUInt16BE(0);
const isNamed = (segment: Buffer, name: string) =>
  segment.toString('latin1', 4, 4 + name.length) === name;
const bytesOf = (marker: number) => Buffer.of(marker >> 8, marker & 0xff);

const isNeeded = (segment: Buffer) =>
  [...FRAMES, ...CODING].includes(markerOf(segment)) ||
  isNamed(segment, 'JFIF\0') ||
  isNamed(segment, 'ICC_PROFILE\0');

/** Whether a segment is EXIF data that has the picture turned or mirrored. */
function turnsPicture(segment: Buffer) {
  if (!isNamed(segment, 'Exif\0')) return false;
  const tiff = new DataView(segment.buffer, segment.byteOffset + 10, segment.length - 10);
  const isLittle = tiff.getUint8(0) === 'I'.charCodeAt(0);
  const first = tiff.getUint32(4, isLittle);
  for (let entry = 0; entry < tiff.getUint16(first, isLittle); entry++) {
    const at = first + 2 + entry * 12;
    if (tiff.getUint16(at, isLittle) === ORIENTATION_TAG)
      return tiff.getUint16(at + 8, isLittle) !== 1;
  }
  return false;
}

function strip(jpeg: Buffer) {
  const segments: Buffer[] = [];
  let at = 2;
  while (jpeg.readUInt16BE(at) !== SCAN) {
    if (jpeg[at] !== 0xff || segments.length === MOST_SEGMENTS) return undefined;
    segments.push(jpeg.subarray(at, (at += 2 + jpeg.readUInt16BE(at + 2))));
  }
  const [frame, otherFrame] = segments.filter((each) => FRAMES.includes(markerOf(each)));
  if (!frame || otherFrame || !segments.some((each) => markerOf(each) === TABLES)) return undefined;
  const [height, width] = [frame.readUInt16BE(5), frame.readUInt16BE(7)];
  const fits =
    width * height > 0 && Math.max(width, height) <= longestSide(width, height, 'image/jpeg');

  // Coded pixels hold no markers, so these would be a cut, a second picture or more metadata.
  const pixels = jpeg.subarray(at);
  const isAlone =
    pixels.indexOf(bytesOf(END)) === pixels.length - 2 && !pixels.includes(bytesOf(EXIF));
  if (!fits || !isAlone || segments.some(turnsPicture)) return undefined;
  return segments.every(isNeeded)
    ? jpeg
    : Buffer.concat([bytesOf(START), ...segments.filter(isNeeded), pixels]);
}

/**
 * A JPEG that is whole, upright and small enough, as the app sends them, without its metadata and
 * with its pixels untouched. Undefined for one that has to be decoded.
 */
export function stripJpeg(jpeg: Buffer): Buffer | undefined {
  try {
    return strip(jpeg);
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}
