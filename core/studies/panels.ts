/** The groups of tests, in the order the dashboard shows them. */
export const PANELS = [
  'glucose',
  'lipids',
  'blood_count',
  'white_cells',
  'kidney',
  'electrolytes',
  'liver',
  'thyroid',
  'iron',
  'vitamins',
  'hormones',
  'heart',
  'clotting',
  'immunity',
  'tumour_markers',
  'blood_gases',
  'urine',
  'other',
] as const;
export type Panel = (typeof PANELS)[number];
