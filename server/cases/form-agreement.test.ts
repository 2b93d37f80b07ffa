import { randomUUID } from 'node:crypto';
import { decidingPart, translate, whatApplies } from '@govproc/core/catalog';
import { checkTyped, dayIn, withDefaults } from '@govproc/core/forms';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SMALL_PDF, startTestServer } from '../testing';

const OPTIONS = ['A', 'B', 'C'];
const KINDS = [
  { type: 'choice', options: OPTIONS },
  { type: 'choice', options: OPTIONS, multiple: true },
  { type: 'number' },
  { type: 'date' },
];

/** Draws a procedure with nested rules and a group, and drafts for it as a phone holds them. */
function draw(random, id) {
  const below = (count) => random(fc.nat, count - 1);
  const one = (items) => items[below(items.length)];
  const some = (most, make) => Array.from({ length: below(most + 1) }, (_, at) => make(at));

  function rule(fields, depth = 2) {
    const inner = () => rule(fields, depth - 1);
    const shape = depth > 0 ? below(6) : 3;
    if (shape === 0) return { not: inner() };
    if (shape < 3) return { [one(['all', 'any'])]: [inner(), inner()] };
    const { key, type } = one(fields);
    if (type === 'choice') return { field: key, is: one(['A', ['B', 'C']]) };
    return { field: key, [one(['above', 'below'])]: type === 'date' ? '2000-03-04' : 1.25 };
  }
  const maybe = (fields) => (fields.length > 0 && below(3) > 0 ? { when: rule(fields) } : {});

  const fields = [];
  for (let at = 0; at < 9; at++) {
    const group = at >= 4 && at < 7 ? 'group' : undefined;
    const earlier = fields.filter((field) => !field.group || field.group === group);
    const key = `f${at}`;
    fields.push({
      key,
      label: key,
      required: below(2) > 0,
      group,
      ...one(KINDS),
      ...maybe(earlier),
    });
  }
  const outside = fields.filter(({ group }) => !group);
  const procedure = {
    id,
    name: id,
    mode: 'online',
    guestAllowed: true,
    fields,
    groups: [{ key: 'group', label: 'G', min: below(2), max: 3, ...maybe(fields.slice(0, 4)) }],
    requiredDocs: ['x', 'y'].map((key) => ({ key, label: key, when: rule(outside) })),
    fees: [1, 2].map((amount) => ({ when: rule(outside), fee: { amount } })),
    notices: [{ text: 'No', stops: true, when: { all: [rule(outside), rule(outside)] } }],
    translations: { es: { A: 'B', f0: 'f1' } },
  };

  function typedFor({ type, multiple }) {
    if (below(12) === 0) return '';
    if (type === 'choice') return multiple ? OPTIONS.filter(() => below(3) > 0) : one(OPTIONS);
    const texts = type === 'date' ? ['03/04/2000', '2 May 1999'] : ['1,250', '1.25', '0,5', '7'];
    return { text: one(texts), locale: one(['en-US', 'en-GB', 'en-GB', 'es']) };
  }
  const fill = (asked) => Object.fromEntries(asked.map((field) => [field.key, typedFor(field)]));
  const draft = () => ({ ...fill(outside), group: some(2, () => fill(fields.slice(4, 7))) });
  return { procedure, drafts: Array.from({ length: 5 }, draft) };
}

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('app and server agree on what shows, and on the documents, the stop and the fee', async () => {
  const drawn = fc
    .sample(fc.gen(), { seed: 16, numRuns: 40 })
    .map((random, at) => draw(random, `p${at}`));
  const agency = await server.agency({
    locale: 'de-DE',
    procedures: drawn.map(({ procedure }) => procedure),
  });
  const citizen = await server.citizen(agency);
  const { items } = await citizen.get('/procedures');
  const { fileKey } = await citizen.upload(SMALL_PDF);
  const attachments = ['x', 'y'].map((docKey) => ({ docKey, fileKey }));
  const reading = { locale: 'es', today: dayIn('UTC') };
  const seen = { filed: 0, stopped: 0, incomplete: 0 };

  for (const [at, { drafts }] of drawn.entries()) {
    const procedure = translate(items[at], 'es');
    for (const draft of drafts) {
      const typed = withDefaults(procedure, draft);
      const { answers, problems, shown } = checkTyped(procedure, typed, reading);
      const { documents, stop, fee = null } = whatApplies(procedure, answers, reading.today);
      const deciding = decidingPart(procedure);
      const early = whatApplies(
        deciding,
        checkTyped(deciding, typed, reading).answers,
        reading.today,
      );
      expect([early.documents, early.stop, early.fee ?? null]).toEqual([documents, stop, fee]);

      // Whatever the app hides is sent as nonsense, which the server would refuse if it showed.
      const hidden = (prefix) =>
        Object.fromEntries(
          [...procedure.fields, ...procedure.groups]
            .filter(({ key }) => !shown.has(prefix + key))
            .map(({ key }) => [key, true]),
        );
      const group = answers.group?.map((entry, index) => ({
        ...entry,
        ...hidden(`group.${index}.`),
      }));
      const { status, body } = await citizen.send('POST', '/cases', {
        id: randomUUID(),
        procedureId: procedure.id,
        answers: { ...answers, group, ...hidden('') },
        attachments,
      });

      if (problems.size === 0 && !stop) {
        seen.filed++;
        const filed = await agency.get(`/office/cases/${body.id}`);
        expect([filed.answers, filed.fee, filed.attachments.map(({ docKey }) => docKey)]).toEqual([
          answers,
          fee,
          documents.map(({ key }) => key),
        ]);
      } else if (body.error?.code === 'not_eligible') {
        seen.stopped++;
        expect(stop).toBeDefined();
      } else {
        seen.incomplete++;
        // An answer that the app could not read is not sent, which only a required one shows.
        const missing = [...problems.keys()].filter((path) => shown.get(path).required);
        expect(Object.keys(body.error?.fields ?? {})).toEqual(missing);
        if (stop) expect(status).toBe(422);
      }
    }
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});
