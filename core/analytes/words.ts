const list = (text: string) => text.trim().split(/\s+/);

/**
 * Words that mean the same in a test's name; the first of each group stands for it in the table.
 * Plurals, genders and regular Spanish forms (neutrophil, neutrófilos) are derived, not listed.
 */
export const SYNONYMS = `
  blood sangre sanguineo serum suero serico ser plasma plasmatico plas hematico
  urine orina urinary urinario ur; saliva salivary salival; stool fecal faecal feces heces
  absolute abs; percent percentage porcentaje porcentual relative rel
  ratio relacion cociente razon; index indice; count recuento conteo cuenta contaje rto number numero
  total tot; free libre; direct conjugated conjugada dir; indirect unconjugated ind
  mean medio promedio average avg; volume volumen vol; concentration conc; width ancho amplitud
  cell celula corpuscle globulo; corpuscular corp globular; red rojo; white blanco
  high alta highly; low baja; very muy; density densidad; non no not; time tiempo; rate tasa velocidad
  sensitivity sensitive sensibilidad sensible; ultrasensitive ultrasensible us
  fasting ayunas ayuno; random azar aleatoria casual; postprandial posprandial pp postmeal
  hour hora hr hrs h hs; minute min mins; morning am matutino matinal manana; evening pm vespertino tarde
  antibody antibodies anticuerpo ab ac acs anti; antigen ag; acid ac; hormone horm; vitamin vit
  glucose glucemia glicemia glycemia glycaemia sugar azucar glu gluc
  glycated glycosylated glicada glucosilada glicosilada glucada; load carga sobrecarga postcarga poscarga
  hemoglobin hb hgb; erythrocyte hematies eritrocitario; leukocyte leucocyte leucocitario
  platelet plaqueta plaquetario plaquetar thrombocyte; segmented segmentado segs seg
  neutrophil neut neu ne neutro; lymphocyte lymph lym ly linf linfo lin; monocyte mono monos mon mo
  eosinophil eos eo; basophil baso basos bas ba; reticulocyte retic ret; immature inmaduro
  band bands banda cayado baston baciliforme abastonado stab; nucleated nucleado
  cholesterol chol col colest cholestrol colesterolemia; triglyceride trig trigs trigliceridemia triacylglycerol
  apolipoprotein apo; bilirubin bilirrubina bili bil bilirrubinemia; albumin alb albuminemia
  protein prot proteinemia; globulin glob; alkaline alk alc; phosphatase phos
  dehydrogenase deshidrogenasa; aminotransferase transaminase; kinase quinasa kinasa
  phosphokinase fosfoquinasa fosfokinasa; transferase transpeptidase; gamma gama
  oxaloacetic oxalacetic; rbc rbcs; wbc wbcs; inorganic inorg; creatinuria creatininuria
  after tras despues; meal comida comer desayuno; african africn afr; american amer am
  creatinine creat crea creatininemia; urea ureico uremia azoemia; estimated estimado estim est
  filtration filtrado filt; clearance depuracion aclaramiento; sodium natremia; potassium kalemia kaliemia potasemia
  chloride cloro cloruro cloremia; calcium calcemia; magnesium magnesemia; ionized ionised ionizado ionic
  phosphorus phosphorous fosforo phosphate fosfatemia fosforemia; corrected corregido adjusted
  iron hierro fierro sideremia ferremia fe; copper cobre cupremia; lead plomo plombemia; zinc cinc
  binding bind fijacion union captacion fijadora transportadora ligadora; capacity capacidad cap
  saturation sat; unsaturated insaturada latente; thyroid tiroides tiroidea; stimulating estimulante
  follicle foliculo; luteinizing luteinising luteinizante; sex sexual; growth crecimiento
  sulfate sulphate so4; hydroxy oh; prostate prostatic; specific especifico; activated activada
  partial parcial; rheumatoid reumatoide reumatoideo; immunoglobulin ig; alpha alfa; oxygen o2
  sedimentation sed; streptolysin estreptolisina; citrullinated citrulinado; gravity gravedad peso
`
  .split(/[;\n]/)
  .filter((group) => group.trim())
  .map(list);

/** Small words that join others, so never begin or end a name. */
export const CONNECTORS = new Set(
  list('de del la las el los en al por con y of in by with and the for'),
);

/** Words that never turn one test into another: filler, and the method of measuring. */
export const NEUTRAL_WORDS = new Set(
  list(`
  total count level lvl nivel value valor result resultado test prueba examen determination dosaje assay
  quantitative cuantitativo quant cuantificacion fasting basal whole entera venous edta fluoride
  calculated calculado calculo calc measured medido automated automatizado auto method
  enzymatic colorimetric colorimetry kinetic photometry spectrophotometry espectrofotometria
  turbidimetry immunoturbidimetry nephelometry immunoassay chemiluminescence quimioluminiscencia
  electrical impedance impedancia hexokinase uricase urease biuret jaffe diazo
  standardised standardized history historial derived derivado sample muestra modified arsenazo ferrozine molybdate selective electrode gldh
  hplc clia eclia cmia elisa eia ria ise ifcc idms lcms lcmsms godpod godpap chodpap bcg uv
`),
);

/** How an English medical word is respelled in Spanish. */
const SPANISH_SPELLING: [RegExp, string][] = [
  [/mph/g, 'nf'],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/ch|k/g, 'c'],
  [/y/g, 'i'],
  [/^imm/, 'inm'],
  [/ss/g, 's'],
  [/ium$/, 'io'],
  [/tion$/, 'cion'],
];
const ENDINGS = ['', 'a', 'e', 'o', 's', 'as', 'es', 'os'];

/** Shorter words are abbreviations, in which every letter counts. */
export const SHORTEST_FULL_WORD = 5;
const INFLECTED_SHORT_WORDS = new Set(list('acid alta baja cell hora hour iron rojo type uric'));

/** The ways a word is printed: itself, and its plural, Spanish and British forms. */
export function formsOf(word: string): string[] {
  if (word.length < SHORTEST_FULL_WORD && !INFLECTED_SHORT_WORDS.has(word)) return [word];
  if (/\d/.test(word)) return [word];
  const spanish = SPANISH_SPELLING.reduce((text, [from, to]) => text.replace(from, to), word);
  const british = word.replace(/^hem/, 'haem').replace(/^estr/, 'oestr');
  // OCR reads a capital I as l.
  const misread = word.replace(/^(tri)?i/, '$1l');
  return [word, spanish, british, misread].flatMap((form) =>
    ENDINGS.map((ending) => form.replace(/[aeo]$/, '') + ending),
  );
}
