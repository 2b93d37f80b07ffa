import type { Language } from '@govproc/core/language';
import type { ReportSource } from '@govproc/core/reports';

type Page = [title: string, path: string];

const test = (title: string, slug: string): Page => [title, `lab-tests/${slug}/`];
const prueba = (title: string, slug: string): Page => [
  title,
  `spanish/pruebas-de-laboratorio/${slug}/`,
];

/** MedlinePlus pages. A Spanish one is listed only where its address is known, never guessed. */
const PAGES = {
  general: [
    test('How to understand your lab results', 'how-to-understand-your-lab-results'),
    prueba(
      'Cómo entender sus resultados',
      'como-entender-sus-resultados-de-pruebas-de-laboratorio',
    ),
  ],
  glucose: [
    test('Blood glucose test', 'blood-glucose-test'),
    prueba('Prueba de glucosa en la sangre', 'prueba-de-glucosa-en-la-sangre'),
  ],
  hba1c: [
    test('Hemoglobin A1c test', 'hemoglobin-a1c-hba1c-test'),
    prueba('Prueba de hemoglobina A1c', 'prueba-de-hemoglobina-a1c'),
  ],
  insulin: [test('Insulin in blood', 'insulin-in-blood')],
  c_peptide: [test('C-peptide test', 'c-peptide-test')],
  cholesterol: [
    test('Cholesterol levels', 'cholesterol-levels'),
    prueba('Niveles de colesterol', 'niveles-de-colesterol'),
  ],
  triglycerides: [
    test('Triglycerides test', 'triglycerides-test'),
    prueba('Prueba de triglicéridos', 'prueba-de-trigliceridos'),
  ],
  lipoprotein_a: [test('Lipoprotein (a) blood test', 'lipoprotein-a-blood-test')],
  blood_count: [
    test('Complete blood count', 'complete-blood-count-cbc'),
    prueba('Conteo sanguíneo completo', 'conteo-sanguineo-completo'),
  ],
  red_indices: [test('Red blood cell indices', 'red-blood-cell-rbc-indices')],
  platelets: [test('Platelet tests', 'platelet-tests')],
  mpv: [test('MPV blood test', 'mpv-blood-test')],
  reticulocytes: [test('Reticulocyte count', 'reticulocyte-count')],
  differential: [
    test('Blood differential', 'blood-differential'),
    prueba('Fórmula leucocitaria', 'formula-leucocitaria'),
  ],
  prothrombin: [
    test('Prothrombin time and INR', 'prothrombin-time-test-and-inr-ptinr'),
    prueba('Tiempo de protrombina e INR', 'prueba-de-tiempo-de-protrombina-e-inr-tpinr'),
  ],
  aptt: [
    test('Partial thromboplastin time', 'partial-thromboplastin-time-ptt-test'),
    prueba('Tiempo parcial de tromboplastina', 'prueba-de-tpt-tiempo-parcial-de-tromboplastina'),
  ],
  fibrinogen: [['Fibrinogen blood test', 'ency/article/003650.htm']],
  d_dimer: [test('D-dimer test', 'd-dimer-test')],
  kidney: [
    ['Kidney tests', 'kidneytests.html'],
    ['Pruebas renales', 'spanish/kidneytests.html'],
  ],
  creatinine: [
    test('Creatinine test', 'creatinine-test'),
    prueba('Prueba de creatinina', 'prueba-de-creatinina'),
  ],
  egfr: [test('Glomerular filtration rate', 'glomerular-filtration-rate-gfr-test')],
  bun: [test('Blood urea nitrogen', 'bun-blood-urea-nitrogen')],
  uric_acid: [test('Uric acid test', 'uric-acid-test')],
  electrolytes: [test('Electrolyte panel', 'electrolyte-panel'), prueba('Ionograma', 'ionograma')],
  anion_gap: [test('Anion gap blood test', 'anion-gap-blood-test')],
  calcium: [test('Calcium blood test', 'calcium-blood-test')],
  magnesium: [test('Magnesium blood test', 'magnesium-blood-test')],
  phosphorus: [test('Phosphate in blood', 'phosphate-in-blood')],
  osmolality: [test('Osmolality tests', 'osmolality-tests')],
  urine: [
    ['Urinalysis', 'urinalysis.html'],
    ['Análisis de orina', 'spanish/urinalysis.html'],
  ],
  urine_albumin: [
    test('Microalbumin creatinine ratio', 'microalbumin-creatinine-ratio'),
    prueba('Cociente de microalbúmina y creatinina', 'cociente-de-microalbumina-y-creatinina'),
  ],
  liver: [
    test('Liver function tests', 'liver-function-tests'),
    prueba('Pruebas funcionales hepáticas', 'pruebas-funcionales-hepaticas'),
  ],
  protein: [test('Total protein and A/G ratio', 'total-protein-and-albumin-globulin-a-g-ratio')],
  prealbumin: [test('Prealbumin blood test', 'prealbumin-blood-test')],
  ammonia: [test('Ammonia levels', 'ammonia-levels')],
  amylase: [test('Amylase test', 'amylase-test')],
  lipase: [test('Lipase tests', 'lipase-tests')],
  creatine_kinase: [test('Creatine kinase', 'creatine-kinase')],
  ldh: [test('Lactate dehydrogenase test', 'lactate-dehydrogenase-ldh-test')],
  troponin: [test('Troponin test', 'troponin-test')],
  bnp: [test('Natriuretic peptide tests', 'natriuretic-peptide-tests-bnp-nt-probnp')],
  myoglobin: [['Myoglobin blood test', 'ency/article/003663.htm']],
  homocysteine: [test('Homocysteine test', 'homocysteine-test')],
  blood_gases: [test('Arterial blood gas test', 'arterial-blood-gas-abg-test')],
  lactate: [['Lactic acid test', 'ency/article/003507.htm']],
  thyroid: [
    ['Thyroid tests', 'thyroidtests.html'],
    ['Pruebas para la tiroides', 'spanish/thyroidtests.html'],
  ],
  thyroglobulin: [test('Thyroglobulin', 'thyroglobulin')],
  hormones: [['Hormones', 'hormones.html']],
  testosterone: [test('Testosterone levels test', 'testosterone-levels-test')],
  shbg: [test('SHBG blood test', 'shbg-blood-test')],
  estrogen: [test('Estrogen levels test', 'estrogen-levels-test')],
  progesterone: [test('Progesterone test', 'progesterone-test')],
  fsh: [test('FSH levels test', 'follicle-stimulating-hormone-fsh-levels-test')],
  lh: [test('LH levels test', 'luteinizing-hormone-lh-levels-test')],
  prolactin: [test('Prolactin levels', 'prolactin-levels')],
  amh: [test('Anti-Müllerian hormone test', 'anti-mullerian-hormone-test')],
  hcg: [
    test('Pregnancy test', 'pregnancy-test'),
    prueba('Prueba de embarazo', 'prueba-de-embarazo'),
  ],
  dhea: [test('DHEA sulfate test', 'dhea-sulfate-test')],
  cortisol: [test('Cortisol test', 'cortisol-test')],
  pth: [test('Parathyroid hormone test', 'parathyroid-hormone-pth-test')],
  igf_1: [test('IGF-1 test', 'igf-1-insulin-like-growth-factor-1-test')],
  aldosterone: [
    test('Aldosterone test', 'aldosterone-test'),
    prueba('Prueba de aldosterona', 'prueba-de-aldosterona'),
  ],
  iron: [test('Iron tests', 'iron-tests')],
  ferritin: [test('Ferritin blood test', 'ferritin-blood-test')],
  haptoglobin: [test('Haptoglobin test', 'haptoglobin-hp-test')],
  vitamin_d: [test('Vitamin D test', 'vitamin-d-test')],
  vitamin_b: [
    test('Vitamin B test', 'vitamin-b-test'),
    prueba('Prueba de vitamina B', 'prueba-de-vitamina-b'),
  ],
  vitamins: [['Vitamins', 'vitamins.html']],
  minerals: [['Minerals', 'minerals.html']],
  ceruloplasmin: [test('Ceruloplasmin test', 'ceruloplasmin-test')],
  lead: [['Lead poisoning', 'leadpoisoning.html']],
  drug_levels: [['Therapeutic drug levels', 'ency/article/003430.htm']],
  alcohol: [test('Blood alcohol level', 'blood-alcohol-level')],
  crp: [test('C-reactive protein test', 'c-reactive-protein-crp-test')],
  esr: [test('Erythrocyte sedimentation rate', 'erythrocyte-sedimentation-rate-esr')],
  procalcitonin: [test('Procalcitonin test', 'procalcitonin-test')],
  rheumatoid_factor: [test('Rheumatoid factor test', 'rheumatoid-factor-rf-test')],
  ccp: [test('CCP antibody test', 'ccp-antibody-test')],
  streptococcus: [['Streptococcal infections', 'streptococcalinfections.html']],
  antibodies: [test('Immunoglobulins blood test', 'immunoglobulins-blood-test')],
  ige: [test('Allergy blood test', 'allergy-blood-test')],
  cd4: [test('CD4 lymphocyte count', 'cd4-lymphocyte-count')],
  calprotectin: [test('Calprotectin stool test', 'calprotectin-stool-test')],
  psa: [
    test('Prostate-specific antigen test', 'prostate-specific-antigen-psa-test'),
    prueba('Prueba de PSA', 'prueba-de-psa-antigeno-prostatico-especifico'),
  ],
  markers: [test('Tumor marker tests', 'tumor-marker-tests')],
} satisfies Record<string, [english: Page, spanish?: Page]>;

export type SourceKey = keyof typeof PAGES;

export function sourceOf(key: SourceKey, language: Language): ReportSource {
  const [english, spanish]: [Page, Page?] = PAGES[key];
  const [title, path] =
    language === 'en' ? english : (spanish ?? [`${english[0]} (en inglés)`, english[1]]);
  return { title: `MedlinePlus: ${title}`, url: `https://medlineplus.gov/${path}` };
}
