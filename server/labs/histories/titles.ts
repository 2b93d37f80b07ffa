import { fold } from '@govproc/core/language';
import { remembered } from '@govproc/core/remembered';
import type { Cell } from '../../platform/spreadsheets';
import { namesTest } from './cells';

/** In the order they are tried, so that "Result date" is a date and "Test result" a result. */
const ROLE_WORDS = {
  birth: 'birth|dob|birthdate|nacimiento',
  aside:
    'notes?|notas?|comments?|comentarios?|observaciones|remarks?|method|metodo|doctor|physician|medico|target|goal|meta|objetivo|optimal|optimo|total|average|avg|mean|media|promedio|median|change|delta|trend|cambio|tendencia|latest|diff|difference',
  previous: 'previous|prior|anterior|previo',
  date: 'dates?|fechas?|collected|drawn|taken|datetime|timestamp|effective|when|day|dia|toma|extraccion|reported|resulted|issued|received|charttime|dt',
  status: 'status|estado',
  flag: 'flags?|mark|marca|abnormal|anormal|interpretation|interpretacion|alerta?|indicador|out|fuera',
  unit: 'units?|unidad(?:es)?|uom|uds?|valueuom',
  low: 'min|minimum|minimo|low|lower|inferior|lln|desde',
  high: 'max|maximum|maximo|high|upper|superior|uln|hasta',
  range:
    'ranges?|reference|ref|intervals?|normal(?:es)?|rangos?|referencias?|intervalo|limits?|limites?|vr',
  comparator: 'comparator|operator|signo?',
  specimen: 'specimen|muestra|material',
  patient: 'patient|paciente|person|persona|who|subject|member|mrn',
  section: 'panel|category|categoria|group|grupo|section|seccion|perfil|profile',
  lab: 'provider|facility|performer|centro|clinic|source|location|lugar|laboratory|laboratorio',
  named: 'name|nombre|description|desc|descripcion|display',
  code: 'loinc|code|codigo',
  value:
    'values?|valuenum|results?|valor(?:es)?|resultados?|readings?|level|nivel|measurement|medicion',
  name: 'tests?|analytes?|(?:bio)?markers?|(?:bio)?marcador(?:es)?|components?|parameters?|parametros?|pruebas?|examen(?:es)?|exam|analitos?|determinacion(?:es)?|analisis|estudios?|item|metric|measure|observation|investigation|assay|magnitud',
};
export type Role = Exclude<keyof typeof ROLE_WORDS, 'named'> | 'inRange';

const FILLER =
  /^(?:of|de|del|la|el|the|your|my|and|y|or|in|en|on|at|to|id|no|num|numeric|text|string|raw|original|lab|labs|blood|sample|collection|draw|service|visit|order|report|time|hora|current|actual|standard|bound|medida|biologicos?|is|type|tipo|performing|informe|emision|utc)$/;
const PATTERNS = Object.entries(ROLE_WORDS).map(([role, words]) => ({
  role: (role === 'named' ? 'name' : role) as Role,
  pattern: new RegExp(`^(?:${words})$`),
}));

const roleOfText = remembered(5000, (title: string): Role | null => {
  const words: string[] =
    fold(title.replace(/\(.*\)|\[.*\]/, '').replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')).match(
      /[\p{L}\d]+/gu,
    ) ?? [];
  if (words.length === 0 || words.length > 6 || namesTest(title)) return null;
  if (/^(?:in|within|en|dentro del?) (?:normal )?(?:range|rango)$/.test(words.join(' ')))
    return 'inRange';
  const isTitleWord = (word: string) =>
    FILLER.test(word) || PATTERNS.some(({ pattern }) => pattern.test(word));
  if (!words.every(isTitleWord)) return null;
  if (/^(?:type|tipo)$/.test(words.join(' '))) return 'section';
  if (/^labs?(?: name)?$/.test(words.join(' '))) return 'lab';
  if (words.includes('laboratorio') && words.length > 2) return 'name';
  return PATTERNS.find(({ pattern }) => words.some((word) => pattern.test(word)))?.role ?? null;
});

/** What a column's title says that it holds. Null for a test, and for words that we do not know. */
export const roleOf = (cell: Cell | undefined) =>
  typeof cell === 'string' && cell.length < 80 ? roleOfText(cell) : null;
