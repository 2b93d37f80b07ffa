import { z } from 'zod';
import { unreadable } from '../unreadable';

// Portals bend the standard, so a field that is not as expected counts as missing.
const maybe = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined);
/** Many fields were single in DSTU2 and are lists in R4. */
const list = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => [value ?? []].flat(), z.array(schema)).catch([]);
const text = maybe(z.string());

const concept = z.object({
  text,
  coding: list(z.object({ system: text, code: text, display: text })),
});
export type Concept = z.infer<typeof concept>;

const quantity = maybe(
  z.object({
    value: maybe(z.union([z.number(), z.string()])),
    comparator: text,
    unit: text,
    code: text,
  }),
);
const reference = z.object({ reference: text, display: text });
const period = maybe(z.object({ start: text }));
const part = z.object({ url: text, valueString: text, valueBoolean: maybe(z.boolean()) });

/** An observation, or one of its components. */
const measure = z.object({
  code: maybe(concept),
  valueQuantity: quantity,
  valueString: text,
  valueInteger: maybe(z.number()),
  valueCodeableConcept: maybe(concept),
  valueRatio: maybe(z.object({ numerator: quantity, denominator: quantity })),
  valueRange: maybe(z.object({ low: quantity, high: quantity })),
  interpretation: list(concept),
  referenceRange: list(
    z.object({
      low: quantity,
      high: quantity,
      text,
      type: maybe(concept),
      meaning: maybe(concept),
      appliesTo: list(concept),
    }),
  ),
});
export type Measure = z.infer<typeof measure>;

const name = z.object({ use: text, text, given: list(z.string()), family: list(z.string()) });

const resource = measure.extend({
  resourceType: z.string(),
  id: text,
  status: text,
  category: list(concept),
  subject: maybe(reference),
  effectiveDateTime: text,
  effectiveInstant: text,
  effectivePeriod: period,
  issued: text,
  performer: list(reference.extend({ actor: maybe(reference) })),
  specimen: list(reference),
  component: list(measure),
  result: list(reference),
  hasMember: list(reference),
  related: list(z.object({ type: text, target: maybe(reference) })),
  extension: list(z.object({ url: text, extension: list(part) })),
  // Of a patient, an organization or a specimen.
  name: list(z.union([z.string(), name])),
  birthDate: text,
  gender: text,
  type: maybe(concept),
  collection: maybe(z.object({ collectedDateTime: text, collectedPeriod: period })),
});
export type Resource = z.infer<typeof resource> & { contained: Resource[] };

const WANTED = /^(?:Observation|DiagnosticReport|Patient|Specimen|Organization)$/;
const wrapper = z.looseObject({
  resourceType: text,
  fullUrl: text,
  entry: list(z.unknown()),
  contained: list(z.unknown()),
});
const DEEPEST = 8;

/** JSON, or a JSON value on each line. The zeros that end a decimal are kept, as text. */
function documentsIn(content: string): unknown[] {
  const json = content.replace(/("value"\s*:\s*)(-?\d+\.\d*0)(?=\s*[,}])/g, '$1"$2"');
  try {
    const lines = /^\s*\{.*\}\s*\n\s*\{/.test(json) ? json.split('\n') : [json];
    return lines.filter((line) => line.trim()).map((line) => JSON.parse(line));
  } catch (error) {
    throw unreadable(
      'unreadable',
      `The JSON is not valid, or is cut short: ${(error as Error).message}`,
    );
  }
}

/** The resources of a file, in bundles or not, and a way to follow a reference to one. */
export function resourcesIn(content: string) {
  const all: Resource[] = [];
  const byUrl = new Map<string, Resource>();

  function visit(json: unknown, depth: number, url?: string): Resource[] {
    if (Array.isArray(json) && depth < DEEPEST)
      return json.flatMap((item) => visit(item, depth + 1));
    const { data } = wrapper.safeParse(json);
    if (!data || depth >= DEEPEST) return [];
    if (data.resource) return visit(data.resource, depth + 1, data.fullUrl);
    if (!WANTED.test(data.resourceType ?? '')) return visit(data.entry, depth + 1);
    const found = { ...resource.parse(json), contained: visit(data.contained, depth + 1) };
    all.push(found);
    for (const key of [url, found.id && `${found.resourceType}/${found.id}`])
      if (key) byUrl.set(key, found);
    return [found];
  }
  visit(documentsIn(content), 0);

  function follow(from: Resource, to?: z.infer<typeof reference>): Resource | undefined {
    const url = to?.reference?.replace(/\/_history\/.*/, '') ?? '';
    if (url.startsWith('#')) return from.contained.find(({ id }) => id === url.slice(1));
    return byUrl.get(url) ?? byUrl.get(url.split('/').slice(-2).join('/'));
  }
  return { all, follow };
}
