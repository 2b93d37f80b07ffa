import { Parser } from 'htmlparser2';
import type { PdfFile } from '../../pdf/syntax/pdf-file';
import { Stream, unlessMalformed } from '../../pdf/syntax/values';

const NAMED = new Set(['subform', 'field', 'exclGroup', 'area', 'pageArea']);
const MAX_DEPTH = 200;

/** A field's full name, less the containers that have no name of their own. */
export const xfaPath = (name: string) => name.replace(/#\w+\[\d+\]\./g, '');

function templateOf(file: PdfFile): string {
  const packets = [file.get(file.catalog, 'AcroForm', 'XFA')].flat();
  const named = packets.findIndex((name) => Buffer.isBuffer(name) && `${name}` === 'template');
  const stream = file.get(packets[named + 1]);
  return (stream instanceof Stream && unlessMalformed(() => `${file.decode(stream)}`)) || '';
}

/**
 * By `xfaPath`, what a form's XFA copy tells a screen reader about each field. Many such forms
 * have no descriptions but these.
 */
export function readXfaDescriptions(file: PdfFile): Map<string, string> {
  const descriptions = new Map<string, string>();
  const open = [{ tag: '', path: '', seen: new Map<string, number>() }];
  const parser = new Parser(
    {
      onopentag(tag, { name }) {
        const { path = '', seen = new Map<string, number>() } = open.at(-1) ?? {};
        if (open.length > MAX_DEPTH) return parser.pause();
        if (!name || !NAMED.has(tag)) return void open.push({ tag, path, seen });
        const index = seen.get(name) ?? 0;
        seen.set(name, index + 1);
        open.push({ tag, path: `${path}.${name}[${index}]`, seen: new Map() });
      },
      ontext(text) {
        const { tag = '', path = '' } = open.at(-1) ?? {};
        if (tag !== 'speak' || !/^(field|exclGroup)$/.test(open.at(-3)?.tag ?? '')) return;
        descriptions.set(path.slice(1), (descriptions.get(path.slice(1)) ?? '') + text);
      },
      onclosetag: () => void open.pop(),
    },
    { xmlMode: true },
  );
  parser.end(templateOf(file));
  return descriptions;
}
