import { z } from 'zod';

/** Remembered, since a failed parse is slow and a catalog may hold a million nulls. */
const nullVerdicts = new WeakMap<z.core.$ZodType, boolean>();

function takesNull(schema: z.core.$ZodType) {
  if (!nullVerdicts.has(schema)) nullVerdicts.set(schema, z.safeParse(schema, null).success);
  return nullVerdicts.get(schema);
}

/**
 * Many JSON writers give null for a field that was never set. This deletes such members in place,
 * at any depth, except where the schema gives null a meaning.
 */
export function dropUnsetFields(schema: z.core.$ZodType, value: unknown): void {
  if (typeof value !== 'object' || value === null) return;
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ('innerType' in def) dropUnsetFields(def.innerType, value);
  else if (def.type === 'pipe') dropUnsetFields(def.in, value);
  else if (Array.isArray(value)) {
    if (def.type === 'array') for (const item of value) dropUnsetFields(def.element, item);
  } else if (def.type === 'object') {
    for (const [key, member] of Object.entries(value)) {
      const rule = Object.hasOwn(def.shape, key) && def.shape[key];
      if (!rule) continue;
      if (member === null && !takesNull(rule)) Reflect.deleteProperty(value, key);
      else dropUnsetFields(rule, member);
    }
  }
}
