import type { AnalyteRows } from '../analyte';

export const kidney = {
  creatinine: {
    names: ['Creatinine', 'Creatinina'],
    loinc: '2160-0',
    loincSi: '14682-9',
    spellings: 'creatinine',
    may: 'cr compensated compensado',
    units: { 'mg/dL': 1, 'µmol/L': 88.4 },
    plausible: [0.1, 30],
  },
  egfr: {
    names: ['Estimated GFR', 'Filtrado glomerular estimado'],
    spellings:
      'egfr | gfr | tfg | tfge | fge | fg | vfg | vfge | ifg | glomerular filtration | egfr non african american | gfr non african american | ckd epi',
    may: 'estimated rate index ckd epi mdrd 2009 2021 creatinine cr equation ecuacion formula if',
    units: { 'mL/min/1.73m²': 1, 'mL/min': null },
    plausible: [1, 250],
  },
  bun: {
    names: ['Blood urea nitrogen (BUN)', 'Nitrógeno ureico (BUN)'],
    loinc: '3094-0',
    loincSi: '14937-7',
    spellings: 'bun | urea nitrogen | urea n | nus',
    units: { 'mg/dL': 1, 'mmol/L': 0.357 },
    plausible: [1, 300],
  },
  urea: {
    names: ['Urea', 'Urea'],
    loinc: '3091-6',
    loincSi: '22664-7',
    spellings: 'urea',
    units: { 'mg/dL': 1, 'mmol/L': 0.1665 },
    plausible: [2, 640],
  },
  bun_creatinine_ratio: {
    names: ['BUN/creatinine ratio', 'Relación BUN/creatinina'],
    loinc: '3097-3',
    spellings: 'bun / creatinine | urea nitrogen / creatinine',
    units: { '': 1 },
    plausible: [1, 120],
  },
  uric_acid: {
    names: ['Uric acid', 'Ácido úrico'],
    loinc: '3084-1',
    loincSi: '14933-6',
    spellings: 'uric acid | urate | uricemia',
    units: { 'mg/dL': 1, 'µmol/L': 59.48 },
    plausible: [0.2, 30],
  },
  cystatin_c: {
    names: ['Cystatin C', 'Cistatina C'],
    loinc: '33863-2',
    spellings: 'cystatin',
    may: 'c',
    units: { 'mg/L': 1 },
    plausible: [0.2, 12],
  },
  creatinine_clearance: {
    names: ['Creatinine clearance', 'Depuración de creatinina'],
    loinc: '2164-2',
    spellings: 'creatinine clearance | crcl',
    may: '24 hour',
    units: { 'mL/min': 1, 'mL/min/1.73m²': null },
    plausible: [1, 350],
    specimen: 'urine',
  },
} satisfies AnalyteRows;
