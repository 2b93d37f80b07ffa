import { Parser } from 'htmlparser2';

const BLOCKS =
  'p|div|br|hr|li|ul|ol|dl|dt|dd|table|tr|h[1-6]|address|blockquote|pre|section|article';
const INLINE = 'a|b|i|u|em|strong|span|font|img|sup|sub|small|code|td|th|script|style';
const BLOCK = new RegExp(`^(?:${BLOCKS})$`);
// Only real tags count, so that "<your name>" and "age <18" stay as they were typed.
const TAG = new RegExp(`</?(?:${BLOCKS}|${INLINE})(?:\\s+[\\w:-]+\\s*=[^<>]*|\\s*/?)>`, 'i');
const ENTITY = /&(?:[a-z]{2,8}|#\d{2,6}|#x[\da-f]{2,5});/i;
const MAX_DEPTH = 500;

export const hasMarkup = (text: string) => TAG.test(text) || ENTITY.test(text);

/** The text of an HTML fragment, with a line for each paragraph, list item and table row. */
export function htmlToText(html: string): string {
  const pieces: string[] = [];
  const open: string[] = [];
  let link: { href: string; start: number } | undefined;

  function gapAround(name: string): string {
    if (name === 'td' || name === 'th') return ' ';
    if (!BLOCK.test(name)) return '';
    // Editors wrap each cell's text in a paragraph, which must not break its row apart.
    return name === 'p' && open.includes('td') ? ' ' : '\n';
  }

  const parser = new Parser({
    onopentag(name, { href }) {
      if (open.push(name) > MAX_DEPTH) throw new RangeError('Its HTML is nested too deeply');
      pieces.push(name === 'li' ? '\n• ' : gapAround(name));
      if (name === 'a' && href && /^https?:/i.test(href)) link = { href, start: pieces.length };
    },
    ontext(text) {
      const parent = open.at(-1);
      if (parent === 'script' || parent === 'style') return;
      // Outside any element, a line break is one that somebody typed into the cell.
      pieces.push(parent && parent !== 'pre' ? text.replaceAll('\n', ' ') : text);
    },
    onclosetag(name) {
      open.pop();
      pieces.push(gapAround(name));
      if (name !== 'a' || !link) return;
      const label = pieces.slice(link.start).join('').trim();
      const showsAddress = label.includes('.') && link.href.includes(label);
      if (!showsAddress) pieces.push(` (${link.href})`);
      link = undefined;
    },
  });
  if (!TAG.test(html)) {
    parser.end(html.replaceAll('<', '&lt;'));
    return pieces.join('');
  }
  parser.end(html);
  return pieces.join('').replace(/•\s+/g, '• ').replace(/\n\s+/g, '\n');
}
