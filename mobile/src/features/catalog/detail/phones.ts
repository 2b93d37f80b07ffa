export interface Phone {
  shown: string;
  address: string;
}

const NUMBER = /\(?\+?\d[\d\s().-]*\d/g;
const EXTENSION = /(?:\b(?:ext|extension|extensión|anexo|int|loc|local)|(?<![a-z])x)\.?:?\s*\d+/gi;
const LONGEST_NUMBER = 15;
// After the first number, anything shorter is an alternative ending, such as "2222-3333/34".
const SHORTEST_FURTHER_NUMBER = 7;

/** The numbers that can be dialled in what an agency wrote: "2222-3333 ext. 12 / 2222-4444". */
export function phonesIn(text: string): Phone[] {
  return (text.replace(EXTENSION, ';').match(NUMBER) ?? []).flatMap((shown, index) => {
    const { length } = shown.replace(/\D/g, '');
    const dialable =
      length >= (index === 0 ? 3 : SHORTEST_FURTHER_NUMBER) && length <= LONGEST_NUMBER;
    // The (0) in "+44 (0)20…" is left out when the country code is dialled.
    const number = shown.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');
    return dialable ? { shown, address: `tel:${number}` } : [];
  });
}
