import { stemmer } from '@orama/stemmers/english';
import { wordSet, type Grammar } from '../grammar';
import { LIFE_WORDS } from './life-words';
import { PAPERWORK_WORDS } from './paperwork-words';
import { PLACE_AND_TRADE_WORDS } from './place-and-trade-words';

function singular(word: string): string {
  if (word.length < 4) return word === 'ids' ? 'id' : word;
  return word
    .replace(/(..)ies$/, '$1y')
    .replace(/(x|ch|sh|ss|bus)es$/, '$1')
    .replace(/([^sui])s$/, '$1');
}

/** British spellings become American ones, so that either finds both. */
const american = (word: string) =>
  word
    .replace(/(...)is(e|ed|ing|ation)$/, '$1iz$2')
    .replace(/(lic|def|off)enc/, '$1ens')
    .replace(/(...)our($|hood|ing|ed)/, '$1or$2')
    .replace(/(..)tre$/, '$1ter')
    .replace(/gramme$/, 'gram');

export const english: Grammar = {
  singular: (word) => american(singular(word)),
  stem: (word) => stemmer(american(singular(word))),
  sound: (word) =>
    word
      .replace(/ph/g, 'f')
      .replace(/[ts]ion|shun|shon/g, 'sion')
      .replace(/s?c(?=[eiy])|z/g, 's')
      .replace(/ck|c(?!h)|q/g, 'k')
      .replace(/(.)\1/g, '$1')
      // Vowels after the first syllable are the ones that people cannot hear.
      .replace(
        /^(.{3})(.{3,})$/,
        (_, head: string, tail: string) => head + tail.replace(/e$/, '').replace(/[aeiouy]+/g, 'a'),
      ),
  stopWords: wordSet(`
    a about after again all also am an and any anyone anything are as at be because been before
    being but by can cannot cant could did didnt do does doesnt doing dont else elses for from had has have
    havent having he her here hers him his how i if im in into is isnt it its ive just me might
    mine must my myself of on onto or our ours please she should so some somebody someone something
    than that the their them then there these they this those to too until us very was wasnt we
    were what whats when where whether which while who whom whose why with wont would you
    your youre yours yourself hi hello thanks want wanted wants wanna need needed like trying
    looking wondering really already still`),
  lightWords: wordSet(`
    able ago another application applications apply applying ask asking avail away back became become
    best bring bought came come copy current day days details document documents down find first form
    forms get gets getting give go goes going gone got gov government help info information issuance
    keep know last let long look make making many month months more much needs new next no not now
    obtain off official old one online other out over own paper papers paperwork per person place
    procedure process processing put ready recently request requesting requirements secure see send
    service services set since someones soon start submit take tell thing things time today try two
    under up urgent use used using via way week will without year years yesterday yet`),
  actionWords: wordSet(`
    approval authorisation authorization book calculate calculator cancel card certificate certification change check
    claim clearance contact cost expired expiring fee file filing letter licence license login logon lost manage notice open order pay
    paying permit proof register registering registration renew renewal renewing replace replacement
    report signin statement stolen update view`),
  question: {
    opening: /^(?:when|what|whats|which|is|are|am|has|have|do i|does|how (?:much|many|long))\b/,
    answeredBy: 'check',
  },
  everydayWords: [PAPERWORK_WORDS, LIFE_WORDS, PLACE_AND_TRADE_WORDS].join('\n'),
};
