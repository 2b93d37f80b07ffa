import type { AnalyteRows } from '../analyte';

export const heart = {
  creatine_kinase: {
    names: ['Creatine kinase (CK)', 'Creatina quinasa (CK)'],
    loinc: '2157-6',
    spellings:
      'ck | cpk | creatine kinase | creatine phosphokinase | creatinine phosphokinase | creatinine kinase',
    may: 'nac',
    units: { 'U/L': 1, 'µkat/L': 1 / 60 },
    plausible: [3, 300000],
  },
  ck_mb: {
    names: ['Creatine kinase MB', 'Creatina quinasa MB'],
    loinc: '13969-1',
    spellings: 'ck mb | cpk mb | creatine kinase mb | creatine phosphokinase mb',
    may: 'fraction isoenzyme mass masa',
    units: { 'ng/mL': 1, 'µg/L': 1, 'U/L': null },
    plausible: [0, 1000],
  },
  ldh: {
    names: ['Lactate dehydrogenase (LDH)', 'Lactato deshidrogenasa (LDH)'],
    loinc: '2532-0',
    spellings: 'ldh | ld | dhl | lactate dehydrogenase | lactic dehydrogenase',
    units: { 'U/L': 1, 'µkat/L': 1 / 60 },
    plausible: [20, 25000],
  },
  troponin_i: {
    names: ['Troponin I', 'Troponina I'],
    loinc: '10839-9',
    spellings: 'troponin i | tni | ctni',
    may: 'cardiac',
    units: { 'ng/mL': 1, 'ng/L': 1000 },
    plausible: [0, 500],
  },
  troponin_t: {
    names: ['Troponin T', 'Troponina T'],
    loinc: '6598-7',
    spellings: 'troponin t | tnt | ctnt',
    may: 'cardiac',
    units: { 'ng/mL': 1, 'ng/L': 1000 },
    plausible: [0, 100],
  },
  troponin_i_sensitive: {
    names: ['High-sensitivity troponin I', 'Troponina I ultrasensible'],
    loinc: '89579-7',
    spellings:
      'troponin i high sensitivity | troponin i ultrasensitive | troponin i hs | hs tni | hs ctni',
    may: 'cardiac',
    units: { 'ng/L': 1, 'ng/mL': 0.001 },
    plausible: [0, 500000],
  },
  troponin_t_sensitive: {
    names: ['High-sensitivity troponin T', 'Troponina T ultrasensible'],
    loinc: '67151-1',
    spellings:
      'troponin t high sensitivity | troponin t ultrasensitive | troponin t hs | hs tnt | hs ctnt',
    may: 'cardiac',
    units: { 'ng/L': 1, 'ng/mL': 0.001 },
    plausible: [0, 100000],
  },
  bnp: {
    names: ['B-type natriuretic peptide (BNP)', 'Péptido natriurético tipo B (BNP)'],
    loinc: '30934-4',
    spellings:
      'bnp | b natriuretic peptide | brain natriuretic peptide | cerebral natriuretic peptide',
    may: 'type',
    units: { 'pg/mL': 1, 'ng/L': 1, 'pmol/L': 0.289 },
    plausible: [0, 30000],
  },
  nt_probnp: {
    names: ['NT-proBNP', 'NT-proBNP'],
    loinc: '33762-6',
    spellings: 'pro bnp | pro b natriuretic peptide',
    may: 'nt n terminal type',
    units: { 'pg/mL': 1, 'ng/L': 1, 'pmol/L': 0.118 },
    plausible: [0, 150000],
  },
  myoglobin: {
    names: ['Myoglobin', 'Mioglobina'],
    loinc: '2639-3',
    spellings: 'myoglobin',
    units: { 'ng/mL': 1, 'µg/L': 1 },
    plausible: [1, 100000],
  },
  homocysteine: {
    names: ['Homocysteine', 'Homocisteína'],
    loinc: '13965-9',
    spellings: 'homocysteine | hcy',
    units: { 'µmol/L': 1, 'mg/L': 0.1352 },
    plausible: [1, 500],
  },
} satisfies AnalyteRows;
