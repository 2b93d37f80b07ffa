const IMAGE = /!\[[^\]\n]{0,300}\]\([^)\n]{0,2000}\)/g;
// Only real tags, so that "<your name>" and "age <18" stay as they were typed.
const TAG =
  /<\/?(?:a|b|br|details|div|em|h[1-6]|hr|i|iframe|img|li|ol|p|span|strong|summary|u|ul)(?:\s[^<>]{0,2000})?\/?>/gi;
const HIDDEN = /<(script|style)\b[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi;

/** An agency's text without its images and HTML, which the app neither fetches nor shows. */
export const withoutMedia = (text: string) =>
  text
    .replace(HIDDEN, '')
    .replace(IMAGE, '')
    .replace(TAG, (tag) => (/^<\/?(?:br|p|div|li|h\d)\b/i.test(tag) ? '\n' : ''));

const LINK = /\[([^\]\n]{1,300})\]\(((?:[^()\n]|\([^()\n]{0,200}\)){0,2000})\)/g;
// Neither 2*3*4 nor a mask such as ***-**-1234 is emphasis.
const EMPHASIS =
  /(?<![\p{L}\d*_])(\*{1,3}|_{1,2})([^\s*_.-](?:[^*_\n]{0,500}[^\s*_])?)\1(?![\p{L}\d*_])/gu;
const BLOCK = /\n *(?:[-*•>]|\d+\.|#{1,6}) |^#{1,6} .*\n|https?:\/\/|^\|/;

export const opensOutside = (address: string) => /^(?:https?:\/\/|mailto:|tel:)/i.test(address);

/** Whether a short text was written as Markdown. "# of rooms" was not. */
export const hasMarks = (text: string) =>
  [BLOCK, LINK, EMPHASIS, TAG].some((mark) => text.search(mark) >= 0);

/** For where marks cannot be drawn: a row, a tick box. */
export const plainText = (text: string) =>
  withoutMedia(text)
    .replace(LINK, '$1')
    .replace(/(?<=\n) *[-*] +/g, '• ')
    .replace(/^ *(?:#{1,6}|>|[-*]) +/gm, '')
    .replace(EMPHASIS, '$2');

export const withoutMarks = (text: string) => (hasMarks(text) ? plainText(text) : text);

/** The links that `plainText` leaves out, as Markdown to show beside it. */
export const linksIn = (text: string) =>
  [...withoutMedia(text).matchAll(LINK)].flatMap(([link, , address = '']) =>
    opensOutside(address) ? link : [],
  );

/** For paper or a message, where a link must show its address. */
export const printedText = (text: string) =>
  plainText(
    withoutMedia(text).replace(LINK, (_, words: string, address: string) =>
      opensOutside(address) && !address.includes(words) ? `${words} (${address})` : words,
    ),
  );
