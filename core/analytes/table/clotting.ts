import type { AnalyteRows } from '../analyte';

export const clotting = {
  prothrombin_time: {
    names: ['Prothrombin time', 'Tiempo de protrombina'],
    loinc: '5902-2',
    spellings: 'prothrombin time | pt | tp | protime | quick time',
    may: 'patient paciente',
    units: { s: 1 },
    plausible: [6, 150],
  },
  prothrombin_activity: {
    names: ['Prothrombin activity', 'Actividad de protrombina'],
    loinc: '5894-1',
    spellings:
      'prothrombin activity | prothrombin actividad | prothrombin time | prothrombin concentration | prothrombin percent | quick',
    may: 'index',
    units: { '%': 1 },
    plausible: [3, 170],
  },
  inr: {
    names: ['INR', 'INR'],
    loinc: '6301-6',
    spellings:
      'inr | rin | international normalized ratio | international normalised ratio | internacional normalizado ratio',
    may: 'prothrombin time pt tp ratio',
    units: { '': 1 },
    plausible: [0.5, 15],
  },
  aptt: {
    names: ['Partial thromboplastin time (aPTT)', 'Tiempo de tromboplastina parcial (TTPa)'],
    loinc: '14979-9',
    spellings:
      'aptt | ptt | ttp | ttpa | tpt | kptt | ttpk | partial thromboplastin time | cephalin time',
    may: 'activated',
    units: { s: 1 },
    plausible: [12, 250],
  },
  thrombin_time: {
    names: ['Thrombin time', 'Tiempo de trombina'],
    loinc: '3243-3',
    spellings: 'thrombin time',
    may: 'tt',
    units: { s: 1 },
    plausible: [7, 200],
  },
  fibrinogen: {
    names: ['Fibrinogen', 'Fibrinógeno'],
    loinc: '3255-7',
    spellings: 'fibrinogen',
    may: 'clauss functional',
    units: { 'mg/dL': 1, 'g/L': 0.01 },
    plausible: [20, 1600],
  },
  d_dimer: {
    names: ['D-dimer', 'Dímero D'],
    loinc: '48065-7',
    spellings: 'd dimer',
    units: {
      'ng/mL FEU': 1,
      'mg/L FEU': 0.001,
      'ng/mL DDU': null,
      'mg/L DDU': null,
      'ng/mL': null,
      'mg/L': null,
    },
    plausible: [0, 150000],
  },
} satisfies AnalyteRows;
