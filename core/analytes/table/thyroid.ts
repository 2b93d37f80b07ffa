import type { AnalyteRows } from '../analyte';

export const thyroid = {
  tsh: {
    names: ['Thyroid-stimulating hormone (TSH)', 'Tirotropina (TSH)'],
    loinc: '3016-3',
    spellings:
      'tsh | thyrotropin | thyrotrophin | thyroid stimulating hormone | tiroestimulante | tireoestimulante',
    may: 'hormone ultrasensitive high sensitivity 3 3rd 3a 3ra third tercera generation gen',
    units: { 'µIU/mL': 1, 'mIU/L': 1 },
    plausible: [0, 1000],
  },
  t4_free: {
    names: ['Free T4', 'T4 libre'],
    loinc: '3024-7',
    spellings: 'free t4 | free thyroxine | ft4 | t4l',
    units: { 'ng/dL': 1, 'pmol/L': 12.87 },
    plausible: [0.05, 10],
  },
  t4_total: {
    names: ['Total T4', 'T4 total'],
    loinc: '3026-2',
    spellings: 't4 | thyroxine | tt4',
    units: { 'µg/dL': 1, 'nmol/L': 12.87 },
    plausible: [0.3, 35],
  },
  t3_free: {
    names: ['Free T3', 'T3 libre'],
    loinc: '3051-0',
    spellings: 'free t3 | free triiodothyronine | free triyodotironina | ft3 | t3l',
    units: { 'pg/mL': 1, 'pmol/L': 1.536 },
    plausible: [0.3, 30],
  },
  t3_total: {
    names: ['Total T3', 'T3 total'],
    loinc: '3053-6',
    spellings: 't3 | triiodothyronine | triyodotironina | tt3',
    units: { 'ng/dL': 1, 'nmol/L': 0.01536, 'ng/mL': 0.01 },
    plausible: [10, 900],
  },
  t3_reverse: {
    names: ['Reverse T3', 'T3 reversa'],
    loinc: '3052-8',
    spellings: 'reverse t3 | rt3 | reverse triiodothyronine',
    units: { 'ng/dL': 1, 'nmol/L': 0.01536 },
    plausible: [1, 200],
  },
  t3_uptake: {
    names: ['T3 uptake', 'Captación de T3'],
    loinc: '3050-2',
    spellings: 't3 uptake | t3 binding',
    may: 'resin',
    units: { '%': 1 },
    plausible: [10, 70],
  },
  tpo_antibodies: {
    names: ['Thyroid peroxidase antibodies', 'Anticuerpos antiperoxidasa tiroidea'],
    loinc: '8099-4',
    spellings: 'tpo | atpo | peroxidase antibody | thyroperoxidase antibody',
    may: 'thyroid antibody microsomal',
    units: { 'IU/mL': 1, 'kIU/L': 1 },
    plausible: [0, 20000],
  },
  thyroglobulin_antibodies: {
    names: ['Thyroglobulin antibodies', 'Anticuerpos antitiroglobulina'],
    loinc: '8098-6',
    spellings: 'thyroglobulin antibody | tg antibody',
    units: { 'IU/mL': 1, 'kIU/L': 1 },
    plausible: [0, 20000],
  },
  thyroglobulin: {
    names: ['Thyroglobulin', 'Tiroglobulina'],
    loinc: '3013-0',
    spellings: 'thyroglobulin | tg',
    units: { 'ng/mL': 1, 'µg/L': 1 },
    plausible: [0, 50000],
  },
} satisfies AnalyteRows;
