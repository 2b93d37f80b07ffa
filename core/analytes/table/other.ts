import type { AnalyteRows } from '../analyte';

export const other = {
  lead: {
    names: ['Lead', 'Plomo'],
    loinc: '5671-3',
    spellings: 'lead | pb',
    units: { 'µg/dL': 1, 'µmol/L': 0.04826 },
    plausible: [0, 300],
  },
  lithium: {
    names: ['Lithium', 'Litio'],
    loinc: '14334-7',
    spellings: 'lithium | litemia',
    units: { 'mmol/L': 1, 'mEq/L': 1 },
    plausible: [0, 10],
  },
  valproate: {
    names: ['Valproic acid', 'Ácido valproico'],
    loinc: '4086-5',
    spellings: 'valproic acid | valproate',
    units: { 'µg/mL': 1, 'µmol/L': 6.934 },
    plausible: [0, 1500],
  },
  digoxin: {
    names: ['Digoxin', 'Digoxina'],
    loinc: '10535-3',
    spellings: 'digoxin',
    units: { 'ng/mL': 1, 'nmol/L': 1.281 },
    plausible: [0, 30],
  },
  ethanol: {
    names: ['Ethanol', 'Etanol'],
    loinc: '5643-2',
    spellings: 'ethanol | alcohol | alcoholemia',
    may: 'ethyl etilico',
    units: { 'mg/dL': 1, 'mmol/L': 0.2171 },
    plausible: [0, 1000],
  },
  calprotectin: {
    names: ['Fecal calprotectin', 'Calprotectina fecal'],
    loinc: '38445-3',
    spellings: 'calprotectin',
    units: { 'µg/g': 1, 'mg/kg': 1 },
    plausible: [0, 20000],
    specimen: 'stool',
  },
} satisfies AnalyteRows;
