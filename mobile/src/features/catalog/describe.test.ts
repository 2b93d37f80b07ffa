import { applyLanguage } from '@/i18n';
import { briefDuration, briefFee, categoryLabel, ownDescription, shorten } from './describe';
import { phonesIn } from './detail/phones';
import { text } from './text';
import { topicOf } from './topics';

beforeEach(() => applyLanguage('en'));

test.each([
  [{ durationDays: null }, undefined],
  [{ durationDays: 0 }, 'Same day'],
  [{ durationDays: 1 }, '1 day'],
  [{ durationDays: 1, businessDays: true }, '1 business day'],
  [{ durationDays: 5, durationMinDays: 3 }, '3 to 5 days'],
  [{ durationDays: 5, durationMinDays: 5 }, '5 days'],
  [{ durationDays: 2, durationMinDays: 0 }, 'Up to 2 days'],
  [{ durationDays: null, durationText: 'After the hearing' }, 'After the hearing'],
  [{ durationDays: null, durationText: 'It depends. '.repeat(9) }, 'See duration note'],
])('the duration %j reads %s', (timing, words) => {
  expect(briefDuration(timing, text)).toBe(words);
});

test.each([
  [undefined, undefined],
  [{ currency: 'USD' }, undefined],
  [{ amount: 0 }, 'Free'],
  [{ amount: 1800, currency: 'USD' }, '$1,800'],
  [{ amount: 6.5, currency: 'eur' }, '€6.50'],
  [{ amount: 20, currency: 'S/' }, 'S/\u00a020'],
  [{ amount: 0.125 }, '0.125'],
  [{ text: '1% of the value' }, '1% of the value'],
])('the fee %j reads %s', (fee, words) => {
  expect(briefFee(fee, text, 'en-US')).toBe(words);
});

test('tidies what agencies publish for display', () => {
  expect(categoryLabel('waste-and-recycling')).toBe('Waste and recycling');
  expect(categoryLabel('e-Government')).toBe('e-Government');
  expect(ownDescription({ name: '12. Dog licence', description: 'Dog Licence.' })).toBe('');
  expect(shorten('Bring the deed, and a copy.', 16)).toBe('Bring the deed…');
  expect(shorten('😀😀😀', 3)).toBe('😀…');
});

test.each([
  ['+1 (202) 555-0101', ['tel:+12025550101']],
  ['+44 (0)20 7946 0000', ['tel:+442079460000']],
  ['PBX 2222-0000 ext. 104 / 2222-0001', ['tel:22220000', 'tel:22220001']],
  ['555-0101x22', ['tel:5550101']],
  ['2222-0000/01', ['tel:22220000']],
  ['311', ['tel:311']],
  ['Ask at the desk', []],
])('dials %s', (written, addresses) => {
  expect(phonesIn(written).map(({ address }) => address)).toEqual(addresses);
});

test.each([
  ['Farm subsidy', '', 'agriculture'],
  ['Licencia de farmacia', '', 'medical-services'],
  ['Petition', 'Educación', 'school'],
  ['Taxi stand', '', 'description'],
])('"%s" in "%s" has the icon %s', (name, category, icon) => {
  expect(topicOf({ name, category }).icon).toBe(icon);
});

test.each([
  [{ durationDays: 360, durationText: '12 months' }, '12 months'],
  [
    { durationDays: 545, durationMinDays: 365, durationText: 'From 12 to 18 months' },
    '12 to 18 months',
  ],
  [{ durationDays: 14, durationText: '2 weeks, once we have it all' }, '2 weeks'],
  [{ durationDays: 10, durationText: '10 days, or 3 weeks from abroad' }, '10 days'],
])('a duration stays in the agency’s unit: %j', (timing, words) =>
  expect(briefDuration(timing, text)).toBe(words),
);
