/** An ID number without the spaces, dots and dashes that people write differently. */
export const plainIdNumber = (idNumber: string) =>
  idNumber
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export function isSameIdNumber(one: string, other: string): boolean {
  const plain = plainIdNumber(one);
  return one === other || (plain !== '' && plain === plainIdNumber(other));
}
