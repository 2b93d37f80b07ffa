import sharp from 'sharp';
import { SMALL_PDF } from '../../server/testing';

/** A procedure with every field type over two steps, and two documents. */
export const PARKING = {
  id: 'parking',
  name: 'Resident parking permit',
  mode: 'online',
  durationDays: 5,
  guestAllowed: true,
  fields: [
    { key: 'owner.name', label: 'Owner', type: 'text', required: true, section: 'About you' },
    {
      key: 'id',
      label: 'ID number',
      type: 'idnumber',
      required: true,
      pattern: '\\d{8}',
      section: 'About you',
    },
    { key: 'born', label: 'Date of birth', type: 'date', required: true, section: 'About you' },
    {
      key: 'length',
      label: 'Length in metres',
      type: 'number',
      required: true,
      min: 1,
      section: 'Vehicle',
    },
    {
      key: 'fuel',
      label: 'Fuel',
      type: 'choice',
      options: ['Electric', 'Petrol'],
      hint: 'As on the registration.',
      section: 'Vehicle',
    },
  ],
  requiredDocs: [
    { key: 'card', label: 'Identity card' },
    { key: 'proof', label: 'Proof of address', mimeTypes: ['application/pdf'] },
  ],
};

export const pdf = (name = 'bill.pdf', buffer = SMALL_PDF) => ({
  name,
  mimeType: 'application/pdf',
  buffer,
});

/** As a phone held upright saves it: 3000 × 1500, turned by EXIF, with its place. */
export async function photo(name = 'front.jpg') {
  const buffer = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '14/1 38/1 5/1' } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}
