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

/** For where marks cannot be drawn: a row, a tick box, a shared message. */
export const plainText = (text: string) =>
  withoutMedia(text)
    .replace(/\[([^\]\n]{1,300})\]\([^)\n]{0,2000}\)/g, '$1')
    .replace(/^ *(?:#{1,6}|>|[-*]) +/gm, '')
    .replace(/(\*{1,3}|\b_{1,2})(\S(?:[^*_\n]{0,500}\S)?)\1/g, '$2');
