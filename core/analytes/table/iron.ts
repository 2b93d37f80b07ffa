import type { AnalyteRows } from '../analyte';

export const iron = {
  iron: {
    names: ['Iron', 'Hierro'],
    loinc: '2498-4',
    loincSi: '14798-3',
    spellings: 'iron',
    units: { 'µg/dL': 1, 'µmol/L': 0.1791 },
    plausible: [3, 1000],
  },
  ferritin: {
    names: ['Ferritin', 'Ferritina'],
    loinc: '2276-4',
    spellings: 'ferritin',
    units: { 'ng/mL': 1, 'µg/L': 1, 'pmol/L': 2.247 },
    plausible: [0.5, 100000],
  },
  transferrin: {
    names: ['Transferrin', 'Transferrina'],
    loinc: '3034-6',
    spellings: 'transferrin',
    units: { 'mg/dL': 1, 'g/L': 0.01 },
    plausible: [30, 700],
  },
  tibc: {
    names: ['Total iron-binding capacity', 'Capacidad total de fijación del hierro'],
    loinc: '2500-7',
    spellings: 'tibc | ctfh | iron binding capacity',
    units: { 'µg/dL': 1, 'µmol/L': 0.1791 },
    plausible: [40, 900],
  },
  uibc: {
    names: ['Unsaturated iron-binding capacity', 'Capacidad latente de fijación del hierro'],
    loinc: '2501-5',
    spellings: 'uibc | unsaturated iron binding capacity | free iron binding capacity',
    units: { 'µg/dL': 1, 'µmol/L': 0.1791 },
    plausible: [0, 800],
  },
  transferrin_saturation: {
    names: ['Transferrin saturation', 'Saturación de transferrina'],
    loinc: '2502-3',
    spellings: 'transferrin saturation | iron saturation | tsat | ist',
    may: 'percent index',
    units: { '%': 1 },
    plausible: [0, 110],
  },
  haptoglobin: {
    names: ['Haptoglobin', 'Haptoglobina'],
    loinc: '4542-7',
    spellings: 'haptoglobin',
    units: { 'mg/dL': 1, 'g/L': 0.01 },
    plausible: [0, 900],
  },
} satisfies AnalyteRows;
