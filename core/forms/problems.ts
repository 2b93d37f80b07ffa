import type { Language } from '../language';
import { dayInWords } from './days';

const en = {
  required: 'an answer is required.',
  not_text: 'this must be text.',
  not_number: 'enter a number, such as 12 or 1.5.',
  ambiguous_number:
    'the separator could mark thousands or decimals. Leave it out for thousands (1250), or add a zero for decimals (1.2500).',
  too_many_digits: 'this number has too many digits.',
  not_date: 'enter a date that exists, with a four-digit year.',
  ambiguous_date: 'the day and month could be either way round. Write the month in letters.',
  not_option: 'choose one of the options.',
  not_id: 'use only letters and digits, with any dots, dashes or spaces.',
  pattern: 'this is not in the format that the agency asks for.',
  too_small: 'enter {limit} or more.',
  too_big: 'enter {limit} or less.',
  too_short: 'enter at least {limit} characters.',
  too_long: 'enter at most {limit} characters.',
  not_integer: 'enter a whole number, with no decimals.',
  not_money: 'enter an amount with two decimals at most, such as 1200.50.',
  not_email: 'enter an e-mail address, such as name@example.com.',
  not_phone: 'enter a phone number, with its area code.',
  too_early: 'enter {limit} or a later date.',
  too_late: 'enter {limit} or an earlier date.',
  not_ticked: 'tick the box to go on.',
  not_list: 'this must be a list.',
  too_few_options: 'choose at least {limit}.',
  too_many_options: 'choose at most {limit}.',
  too_few_entries: 'add at least {limit}.',
  too_many_entries: 'there may be {limit} at most.',
};

export type ProblemCode = keyof typeof en;

const es: typeof en = {
  required: 'esta respuesta es obligatoria.',
  not_text: 'debe ser un texto.',
  not_number: 'escriba un número, como 12 o 1,5.',
  ambiguous_number:
    'el separador puede indicar miles o decimales. Quítelo si son miles (1250) o añada un cero si son decimales (1,2500).',
  too_many_digits: 'este número tiene demasiadas cifras.',
  not_date: 'escriba una fecha que exista, con el año de cuatro cifras.',
  ambiguous_date: 'no se distingue el día del mes. Escriba el mes con letras.',
  not_option: 'elija una de las opciones.',
  not_id: 'use solo letras y cifras, con los puntos, guiones o espacios que lleve.',
  pattern: 'no tiene el formato que pide el organismo.',
  too_small: 'escriba {limit} o más.',
  too_big: 'escriba {limit} o menos.',
  too_short: 'escriba al menos {limit} caracteres.',
  too_long: 'escriba como máximo {limit} caracteres.',
  not_integer: 'escriba un número entero, sin decimales.',
  not_money: 'escriba un importe con dos decimales como máximo, como 1200,50.',
  not_email: 'escriba una dirección de correo, como nombre@example.com.',
  not_phone: 'escriba un número de teléfono, con su prefijo.',
  too_early: 'escriba el {limit} o una fecha posterior.',
  too_late: 'escriba el {limit} o una fecha anterior.',
  not_ticked: 'marque la casilla para continuar.',
  not_list: 'debe ser una lista.',
  too_few_options: 'elija al menos {limit}.',
  too_many_options: 'elija como máximo {limit}.',
  too_few_entries: 'añada al menos {limit}.',
  too_many_entries: 'puede haber como máximo {limit}.',
};

export interface Fault {
  code: ProblemCode;
  /** A number, or a day as `YYYY-MM-DD`. */
  limit?: number | string;
}

/** Leads `advice` with the label of the question that it is about. */
export function aboutLabel(label: string, advice: string): string {
  return /[.?!]$/.test(label)
    ? `${label} ${advice.charAt(0).toUpperCase()}${advice.slice(1)}`
    : `${label.replace(/:$/, '')}: ${advice}`;
}

/** A sentence that names the field and says how to mend the answer. */
export function describeFault(label: string, { code, limit }: Fault, language: Language): string {
  const shown = typeof limit === 'string' ? dayInWords(limit, language) : String(limit);
  return aboutLabel(label, { en, es }[language][code].replace('{limit}', shown));
}
