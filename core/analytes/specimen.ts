import { fold } from '../language';
import type { Specimen } from '../studies';

/** Matched against text without spaces, which OCR drops. */
const HEADINGS: [Specimen, RegExp][] = [
  [
    'urine',
    /urin[ae]|orina|uroanalisis|urianalisis|clinicalmicroscopy|^ego$|(?:random|spot|hr|hour)ur$|^ua(?:w|$)|dipstick|tirareactiva|microalb|(?:albumin|protein)(?:as?|to)?creat/,
  ],
  ['saliva', /saliva/],
  ['stool', /stool|fa?ecal|fa?eces|heces|copro/],
  ['csf', /cerebrospinal|cefalorraquideo|^csf|lcr$/],
  ['other', /pleural|s[iy]novial|ascitic|peritoneal|semen(?!t)|seminal|espermo|bloodspot/],
  [
    'blood',
    /blood|sangre|sanguine|serum|suero|seric[ao]|plasma|ha?emogram|ha?ematolog|hematica|coagula|lipid|thyroid|tiroide|hepatic|liver|serolog|^cbc|gasometr|arterial|venos[ao]|venous/,
  ],
];

/** The specimen that a heading such as "Urinalysis" announces; null if it names none, or several. */
export function specimenOf(heading: string): Specimen | null {
  const text = fold(heading).replace(/[^a-z]/g, '');
  const named = HEADINGS.filter(([, words]) => words.test(text)).map(([specimen]) => specimen);
  if (named[0] === 'other') return 'other';
  return named.length === 1 ? (named[0] ?? null) : null;
}
