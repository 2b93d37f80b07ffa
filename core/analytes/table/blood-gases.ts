import type { AnalyteRows } from '../analyte';

export const bloodGases = {
  arterial_ph: {
    names: ['Arterial pH', 'pH arterial'],
    loinc: '2744-1',
    spellings: 'ph arterial',
    units: { '': 1 },
    plausible: [6.5, 8],
  },
  arterial_pco2: {
    names: ['Arterial pCO2', 'pCO2 arterial'],
    loinc: '2019-8',
    spellings: 'pco2 arterial | paco2',
    units: { mmHg: 1, kPa: 1 / 7.50062 },
    plausible: [5, 200],
  },
  arterial_po2: {
    names: ['Arterial pO2', 'pO2 arterial'],
    loinc: '2703-7',
    spellings: 'po2 arterial | pao2',
    units: { mmHg: 1, kPa: 1 / 7.50062 },
    plausible: [10, 700],
  },
  base_excess: {
    names: ['Base excess', 'Exceso de base'],
    loinc: '11555-0',
    spellings: 'base excess | bases excess',
    may: 'arterial',
    units: { 'mmol/L': 1, 'mEq/L': 1 },
    plausible: [-40, 40],
  },
  lactate: {
    names: ['Lactate', 'Lactato'],
    loinc: '2524-7',
    spellings: 'lactate | lactic acid',
    units: { 'mmol/L': 1, 'mg/dL': 9.008 },
    plausible: [0.1, 35],
  },
} satisfies AnalyteRows;
