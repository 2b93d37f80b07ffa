import { hasFlag, type Widget } from '../../pdf/boxes';
import {
  calmed,
  labelOf,
  readWording,
  saysSomething,
  shortened,
  wordsOfName,
  ownName,
  type Wording,
} from '../reading/describe';
import { inReadingOrder } from '../reading/order';
import { onOneRow } from '../reading/print';
import type { Blank } from '../reading/read-blanks';
import { NO, ONLY_ONE, PROMPT, REMARK, SEXES, YES } from '../reading/words';
import { distinct, type Question } from './question';

/** A tick box that is a field of its own. */
interface Tick {
  blank: Blank;
  option: Wording;
  /** What it answers, if the form's description says. */
  asked?: Wording;
}

const MAX_OPTION = 200;
const MAX_DETAIL = 50;
/** In points: options further apart than this are not one list. */
const MAX_DROP = 60;

const optionText = ({ sentences }: Wording) => shortened(sentences.join('. '), MAX_OPTION);

function printedOption({ sheet }: Blank, widget: Widget): Wording | undefined {
  const text = sheet.optionOf(widget)?.text;
  if (!text) return undefined;
  const wording = readWording(text.replace(/\s*\((if|si) .*/i, ''));
  return wording.sentences.length > 0 ? wording : { sentences: [text] };
}

export function listQuestion(blank: Blank): Question {
  const { field, wording } = blank;
  const labels = field.options
    .map(({ label }) => label)
    .filter((label, at) => /[\p{L}\d]/u.test(label) && !(at === 0 && PROMPT.test(label)));
  const options = [...new Set(labels)];
  const isUsable =
    options.length > 0 && options.length <= 1000 && options.every(({ length }) => length <= 2000);
  const multiple = hasFlag(field, 'multiSelect') || undefined;
  const input: Question['input'] = isUsable
    ? { type: 'choice', options, multiple }
    : { type: 'text' };
  return { blanks: [blank], wording, input, fills: [{ into: field.name }] };
}

/** One field with several buttons, of which one can be on. */
export function radioQuestion(blank: Blank): Question {
  const { field, wording } = blank;
  const ordered = inReadingOrder(field.widgets, new Set());
  const buttons = ordered.filter(
    ({ state }, at) => ordered.findIndex((other) => other.state === state) === at,
  );
  const names = buttons.map((widget) => {
    const named = calmed(wordsOfName(field.options[Number(widget.state)]?.value ?? widget.state));
    const printed = printedOption(blank, widget);
    return {
      printed: printed && optionText(printed),
      named,
      isWord: saysSomething(named) || YES.test(named) || NO.test(named),
    };
  });
  const isPrinted =
    new Set(names.map(({ printed }) => printed).filter(Boolean)).size === names.length;
  const isYesOrNo = names.every(({ named }) => /^(yes|s[ií]|no)$/i.test(named));
  const options = distinct(
    names.map(
      ({ printed, named, isWord }) =>
        ((isPrinted && !isYesOrNo) || !isWord ? printed : undefined) || named || '?',
    ),
  );
  const isSure = isPrinted || names.every(({ isWord }) => isWord);
  return {
    blanks: [blank],
    wording: blank.source === 'nothing' ? { sentences: [options.join(' / ')] } : wording,
    input: { type: 'choice', options },
    fills: buttons.map(({ state }, at) => ({ into: field.name, option: options[at], state })),
    doubt: isSure ? undefined : 'Not every option has words beside it.',
  };
}

function tickOf(blank: Blank): Tick {
  const { field, wording, source } = blank;
  const printed = printedOption(blank, field.widgets[0]);
  if (source !== 'description') {
    const name = wordsOfName(ownName(field.name));
    return { blank, option: printed ?? (saysSomething(name) ? readWording(name) : wording) };
  }
  const said = wording.sentences.flatMap((text) => text.split(/(?<=[?)]):? (?=\p{Lu})/u));
  // What follows a Yes or a No says where to go next.
  const answer = said.findLastIndex((text) => /^(yes|s[ií]|no)($|[/,(]| \()/i.test(text));
  const sentences = answer > 0 ? said.slice(0, answer + 1) : said;
  const last = sentences.at(-1)?.replace(/^(select|check) (?=yes|no)/i, '') ?? '';
  const start = (text = '') => text.toLowerCase().replace(/\P{L}/gu, '').slice(0, 8);
  const isAllOption =
    sentences.length === 1 || (printed && start(printed.sentences[0]) === start(sentences[0]));
  if (isAllOption) return { blank, option: wording };
  const isWordy = last.length > 60 || /check (this|the) box/i.test(field.description.slice(-100));
  const option = isWordy && printed ? printed : { sentences: [last] };
  const asked = sentences.slice(0, -1);
  const detail = asked.slice(1).findLast((one) => one.length <= MAX_DETAIL && !REMARK.test(one));
  return { blank, option, asked: { item: wording.item, sentences: asked, detail } };
}

const stemOf = ({ blank }: Tick) => ownName(blank.field.name).replace(/\[\d+\]$/, '');
const parentOf = ({ blank }: Tick) => blank.field.name.replace(/[^.]*$/, '');
const stateOf = ({ blank }: Tick) => blank.field.widgets[0].state;
const itemOf = ({ blank }: Tick) =>
  blank.source === 'description' ? blank.wording.item : undefined;
const matches = (words: RegExp, { option }: Tick) => words.test(option.sentences[0] ?? '');

/** Designers give the boxes of one choice one name, and a value each. */
const areSiblings = (ticks: Tick[]) =>
  new Set(ticks.map(stemOf)).size === 1 && new Set(ticks.map(stateOf)).size === ticks.length;

function belongsTo(list: Tick[], tick: Tick): boolean {
  const [first = tick, last = first] = [list[0], list.at(-1)];
  const { page, box, caption } = tick.blank;
  if (page !== last.blank.page) return false;
  const isNear = last.blank.box[1] - box[3] < MAX_DROP;
  if (areSiblings([...list, tick]) && (isNear || parentOf(tick) === parentOf(last))) return true;
  const repeats = list.some(({ option }) => optionText(option) === optionText(tick.option));
  if (!isNear || repeats || (list.length > 1 && areSiblings(list))) return false;
  if (matches(YES, first) || matches(NO, first)) {
    const isClose = onOneRow(box, last.blank.box) || Math.abs(box[0] - last.blank.box[0]) < 4;
    return list.length === 1 && isClose && matches(matches(YES, first) ? NO : YES, tick);
  }
  if (matches(YES, tick)) return false;
  if (itemOf(tick)) return itemOf(tick) === itemOf(first);
  if (tick.asked) return tick.asked.sentences[0] === first.asked?.sentences[0];
  if (first.asked && onOneRow(box, last.blank.box)) return true;
  return (
    caption !== undefined &&
    caption === first.blank.caption &&
    (first.asked !== undefined || /[?:]|^\d/.test(caption.text) || onOneRow(box, first.blank.box))
  );
}

function listOfTicks([first, ...others]: [Tick, ...Tick[]], yes: string): Question {
  const { blank } = first;
  if (others.length === 0) {
    const isNumber = !/\p{L}/u.test(optionText(first.option));
    const isShort = optionText(first.option).length < 12 && /[?:]$/.test(blank.caption?.text ?? '');
    const isBare = blank.source === 'print' && (isNumber || isShort);
    const lead = first.asked ?? (isBare ? blank.wording : undefined);
    const said = first.option.sentences;
    const wording = !lead
      ? first.option
      : optionText(first.option).length > MAX_DETAIL
        ? { item: lead.item, sentences: [...said, ...lead.sentences] }
        : { item: lead.item, sentences: [...lead.sentences, ...said], detail: said[0] };
    return {
      blanks: [blank],
      wording,
      input: { type: 'choice', options: [yes] },
      fills: [{ into: blank.field.name, option: yes }],
    };
  }
  const ticks = [first, ...others];
  const printed = readWording(blank.caption?.text ?? '');
  // Descriptions that share no opening hold no question: each is all its box's option.
  const openings = ticks.map(({ asked }) => asked?.sentences[0]);
  const areOwn = openings.every(Boolean) && new Set(openings).size === ticks.length;
  const options = distinct(
    ticks.map(({ asked, option }) => optionText((areOwn && asked) || option) || '?'),
  );
  const [wording = { sentences: [options.join(' / ')] }] = [
    areOwn ? undefined : first.asked,
    printed,
  ].filter((found) => found?.sentences.length);
  const excludes =
    areSiblings(ticks) ||
    ticks.every((tick) => matches(YES, tick) || matches(NO, tick)) ||
    ticks.every((tick) => matches(SEXES, tick)) ||
    ONLY_ONE.test(
      `${labelOf(wording).label} ${wording.sentences.join(' ')} ${blank.caption?.text}`,
    );
  const saysSeveral = /all that apply|more than one|todas? l[ao]s/i.test(
    `${blank.field.description} ${blank.caption?.text}`,
  );
  return {
    blanks: [blank, ...others.map((tick) => tick.blank)],
    wording,
    input: { type: 'choice', options, multiple: !excludes || saysSeveral || undefined },
    fills: ticks.map((tick, at) => ({ into: tick.blank.field.name, option: options[at] })),
    doubt:
      excludes || saysSeveral
        ? undefined
        : 'The form does not say whether several may be ticked, so they may.',
  };
}

/** Questions for tick boxes, which come in reading order. `yes` is the option of a lone one. */
export function tickQuestions(blanks: Blank[], yes: string): Question[] {
  const lists: [Tick, ...Tick[]][] = [];
  for (const tick of blanks.map(tickOf)) {
    const recent = lists.slice(-8);
    const list =
      recent.findLast((open) => areSiblings([...open, tick]) && belongsTo(open, tick)) ??
      recent.findLast((open) => belongsTo(open, tick));
    if (list) list.push(tick);
    else lists.push([tick]);
  }
  return lists.map((list) => listOfTicks(list, yes));
}
