import { labelOf, ownName, wordsOfName, type Wording } from './reading/describe';
import type { Blank } from './reading/read-blanks';
import { APPLICANT, OFFICE_USE, OTHER_SIGNER, SIGNATURE, THIRD_PARTY } from './reading/words';

/** "Applicant or guardian" is the applicant's; "the applicant's guardian" is not. */
export function namesAnother(text: string): boolean {
  const subject = text.replace(/\(.*?\)|\(.*/g, '');
  const isShared = APPLICANT.test(subject) && /\b(or|o)\b|[/,]/i.test(subject);
  return !isShared && [OTHER_SIGNER, THIRD_PARTY, OFFICE_USE].some((words) => words.test(subject));
}

/** The sentence that speaks of the signature, without the declaration that may come before it. */
export function signatureLabel({ item, sentences }: Wording): string {
  const sentence = sentences.find((text) => SIGNATURE.test(text) && text.length < 150);
  return labelOf({ item, sentences: sentence ? [sentence] : sentences }).label;
}

export const labelOfBox = ({ wording, field }: Blank) =>
  signatureLabel(wording) || wordsOfName(ownName(field.name));

export const seemsAnothers = (blank: Blank) =>
  blank.isForOffice ||
  namesAnother(labelOfBox(blank)) ||
  (!APPLICANT.test(labelOfBox(blank)) && namesAnother(wordsOfName(ownName(blank.field.name))));
