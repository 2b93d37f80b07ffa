/**
 * The words of lab reports, as patterns over lower-case text without accents. A space in a phrase
 * is optional, since OCR drops many.
 */
export const anyOf = (phrases: string) =>
  `(?:${phrases
    .trim()
    .split(/\s*\n\s*/)
    .join('|')
    .replace(/ /g, ' ?')})`;

const whole = (phrases: string) => new RegExp(`^[^a-z]*${anyOf(phrases)}[^a-z]*$`);
const opening = (phrases: string) => new RegExp(`^[^a-z]*${anyOf(phrases)}(?![a-z])`);
const within = (phrases: string) => new RegExp(`(?<![a-z])${anyOf(phrases)}(?![a-z])`);

export const BELOW = anyOf(`
  not? (?:more than|greater than|above|over|exceeding|(?:mayor|superior|mas) (?:a|de|que))
  < (?:or|o|/)? =|= <|<|≤|(?:less|lower) than(?: or equal to)?|up to|below|under|hasta|max(?:imo|imum)?\\.?:?
  (?:menor|menos|inferior)(?:es)?(?: o igual)?(?: (?:al|a|de|que))?|inf\\.?(?: a)?
`);
export const ABOVE = anyOf(`
  not? (?:less than|lower than|below|under|(?:menor|inferior|menos) (?:a|de|que))
  > (?:or|o|/)? =|= >|>|≥|(?:greater|more|higher) than(?: or equal to)?|above|over|at least|desde
  (?:mayor|superior)(?:es)?(?: o igual)?(?: (?:al|a|de|que))?|mas de|sup\\.?(?: a)?|min(?:imo|imum):?
`);
export const OR_MORE = anyOf(
  '(?:or|and|&|o|y) (?:more|above|greater|higher|over|mas|mayor|superior)|en adelante',
);
export const OR_LESS = anyOf('(?:or|and|&|o|y) (?:less|below|lower|under|menos|menor|inferior)');

export const RANGE_LABEL = anyOf(`
  (?:bio(?:logical)?\\.? )?(?:reference|ref\\.?|normal|expected|standard|lab) (?:ranges?|intervals?|values?|limits?)
  (?:val(?:or|ores|\\.)?|v\\.|rangos?|intervalos?|int\\.|limites?|cifras)(?: biologicos?)?(?: de)? (?:referenci(?:ales|al|a)|ref\\.?|normal(?:es|idad)?|esperados?)
  reference|referenci(?:ales|al|as?)|ranges?|rangos?|intervalo?|limites|limits|ref\\.?|v\\.? [rn]\\.?
`);
export const RESULT_LABEL = anyOf(`
  (?:your |test |observed |measured )?(?:results?|values?)|resultados?|valor(?: (?:hallado|obtenido|encontrado))?
`);

const HIGH_MARK = anyOf(
  'hh?|hi|high|alt[oa]|(?:elev|aument)ad[oa]|elevated|increased(?! risk)|above (?:high )?(?:normal|optimal|range|reference(?: limit| range)?)|por encima(?: del? rango)?|[↑▲⬆]+',
);
const LOW_MARK = anyOf(
  'll?|lo|low|baj[oa]|disminuid[oa]|decreased(?! risk)|below (?:low )?(?:normal|optimal|range|reference(?: limit| range)?)|por debajo(?: del? rango)?|[↓▼⬇]+',
);
export const MARK = anyOf(`
  h/l|(?:(?:very|slightly|mildly|critical(?:ly)?|muy|ligeramente|levemente) )?(?:${HIGH_MARK}|${LOW_MARK})
  [*!#]+|a?b?normal|alterad[oa]|patologic[oa]|critical|critico|panic|alert
  borderline|optimal|(?:in|out of|outside) range|(?:en|(?:fuera|dentro) del?) rango|(?:de|insuf?)ficiente?|[abn]
`);

export const RESULT_IN_WORDS = anyOf(`
  (?:no[nt]?[ -]?|(?:weak(?:ly)?|strongly|debil(?:mente)?) )?(?:negativ[eoa]s?|positiv[eoa]s?|reactiv[eoa]|detect(?:ed|ad[oa]|able)|present(?:es?)?)
  not\\s*applicable|no\\s*aplica(?:ble)?|(?:no[nt]?[ -]?)?i[mn]mune|equivocal|indetermina(?:te|d[oa])|dudos[oa]
  inconclusive|no concluyente|no growth|sin (?:desarrollo|crecimiento)
  neg|pos|absent|ausentes?|ausencia|nil|none(?: (?:seen|detected))?|not seen|traces?|trazas?|indicios|vestigios
  no (?:contiene|se observan?|se detectan?|hay)|contiene|escas[oa]s?|abundantes?|moderad[oa]s?|regular(?:es)?
  few|rare|many|moderate|occasional|clear|cloudy|hazy|turbid|(?:pale |dark |light )?yellow|straw|amber
  amarill[oa](?: (?:claro|ambar|paja|oscuro))?|ambar|limpid[oa]|transparente|(?:lig(?:eramente|\\.) )?turbi[oa]|clar[oa]
  [1-4]\\+|\\+{1,4}
`);

/** What a urine strip shows. */
export const STRIP_READING = new RegExp(
  `^${anyOf('neg|pos|tra[cz]|indicios|vestigios|nil|absent|ausen|no contiene|[1-4]?\\+')}`,
);

export const OF_URINALYSIS =
  /colou?r|olor|aspect|appear|clarity|turbi|nitrit|esteras|blood|sangre|prote|bili|[ck]eton|cel+(?:ul|s)|epit|bacter|germen|cr[iy]stal|casts?\b|cilindr|m[ou]c|yeast|levadur|amor[fp]|piocit|pus|urat|oxalat|(?:ph|f)os(?:ph|f)at|sediment/;

export const AGE_UNIT = anyOf(
  'years?|yrs?|anos?|y(?![ ]*\\d)|months?|meses|mes|days?|dias?|weeks?|semanas?',
);
export const MALE = within('males?|men|man|hombres?|varon(?:es)?|masculinos?|masc|h(?= :)');
export const FEMALE = within('females?|women|woman|mujer(?:es)?|femenin[oa]s?|fem|f');

export const GOOD_TIER = within(`
  desirable|deseables?|optimal|optimum|optim[oa]s?|normal(?:es)?|ideal|recomendad[oa]|recommended|target
  suff?icien(?:t|te|cy|cia)|adequate|adecuad[oa]|non?[ -]?diabetic[oa]?s?|low risk|(?:sin|bajo) riesgo|riesgo bajo
  negativ[eo]|non?[ -]?(?:reactiv[eo]|smokers?|fumador(?:es)?)|adult[oa]?s?|acc?eptable|(?:[ga]|stage |estadio )1(?!\\d)
`);
export const BAD_TIER = within(`
  (?:near|above|sub|casi|cercano al?|sobre el)[ -]?optim(?:al|o)|borderline(?: high)?|(?<!normal (?:or|o) )(?:(?:very )?high(?: risk)?|(?:muy |riesgo )?alto)|low(?! risk)
  limite(?: alto)?|limitrofe|decreased?|disminu(?:id[oa]|cion)|failure|fall[oa]|(?<!riesgo )bajo(?! riesgo)|elevad[oa]|elevated|moderad[oa]|moderate
  (?:de|insuf?)ficien(?:t|te|cy|cia)|deficit|toxic(?:ity|idad|o)?|(?<!non?[ -]?)(?:pre[ -]?)?diabet(?:es|ic[oa]?s?)
  impaired|alterada|intermedi(?:ate|o)|(?:increased|average|avg\\.?|at) risk|undesirable|positiv[eo]|(?<!no[nt]?[ -]?)reactiv[eo]|equivocal|dudoso|indeterminad[oa]
  child(?:ren)?|nin[oa]s|infants?|newborns?|recien nacidos?|neonat[eo]s?|lactantes|pa?ediatric[oa]?s?|critical
  pregnan(?:t|cy)|embaraz(?:o|adas?)|gestantes?|trimest(?:er|re)|(?:fair|poor|mal) control|unsatisfactory|smokers?|fumador(?:es)?
  (?:[ga]|stage |estadio )[2-5][ab]?(?!\\d)
`);
/** Tiers that say what someone is, with no better or worse. */
export const IMMUNITY = within(`
  (?:no[nt]?[ -]?|un|sin )?(?:i[mn]mun(?:e|ity|idad|ized|izad[oa])|protect(?:ive|ed|ion|or(?:es)?)|proteccion|protegid[oa])|susceptible
`);
export const DETECTION = within(
  '(?:no[nt]?[ -]?)?(?:negativ[eoa]|positiv[eoa]|reactiv[eoa]|detect(?:ed|ad[oa]))',
);
export const PHASE = within(`
  foll?icular|lutea?l?|ovula(?:tion|tory|toria|cion)|mid[ -]?cycle|(?:pre|post?)?[ -]?menopaus(?:e|al|ia|icas?)
`);
/** Words that only join the words of a tier's label. */
export const TIER_FILLER = within(
  'risk|riesgo|kidney|renal|levels?|nivel(?:es)?|status|valor(?:es)?|phase|fase|range|de|del|en|of|for|to|and|or|y|o|a|m|st|nd|rd|er|do|no|years?|yrs|anos',
);

export const PREVIOUS = anyOf(`
  (?:resultados? |valor(?:es)? |res\\.? )?(?:anterior(?:es)?|previos?|historicos?)|ultimo (?:resultado|valor)
  (?:previous|prior|prev\\.?|past|historical)(?: (?:results?|values?))?|last (?:result|value)
  previously|(?:ant\\.?|ultimo|last)(?=:)|was(?=\\s[<>]?\\d\\S*(?:\\s\\S+)?\\son\\s)
`);
export const EARLIER_RESULT = within(PREVIOUS);

/** Opens a line that says how a test was done, or on what. */
export const METHOD_LABEL = opening(`
  met(?:hod|odo)(?:logy|logia)?|tecnica|technique|technology|instruments?|equipos?|analy[sz]er|analizador
  (?:primary )?(?:sample|specimen)(?: type)?|(?:tipo de )?muestra|material
`);
export const METHOD = within(`
  [a-z]*(?:metr(?:y|ia|ic[oa]?)|lumini?scen(?:ce|cia|t|te)|assay|ensayo|graphy|grafia|scop(?:y|ic|ia))
  calcula(?:ted|do|tion)|calculo|derived|biochemical|en[zs][yi]matic[oa]?|[ck]inetic[oa]?|imped[ae]n(?:ce|cia)|hexo(?:k|qu)inas[ae]
  jaffe|biuret|ur(?:e|ic)as[ae]|westergren|e?clia|cmia|elisa|hplc|ifcc|ise|[cg]h?[op][do][ -]?p[oa][dp]
`);
const SPECIMEN = 'serum|suero|plasma|(?:edta )?whole blood|sangre total';
export const SPECIMEN_ONLY = whole(SPECIMEN);
export const SPECIMEN_CELL = whole(`
  ${SPECIMEN}|blood|sangre|(?:random |spot |24 h(?:ou)?r? )?urine(?:,? random)?|orina(?: (?:aislada|(?:de )?24 h(?:oras)?))?
  csf|lcr|stool|fa?eces|heces|saliva
`);
/** As in "Serum, by ELISA". */
export const SPECIMEN_FIRST = new RegExp(`^${anyOf(SPECIMEN)}[^a-z]+(?:by |por )?`);

export const NOTES = opening(`
  notes?|notas?|comments?|comentarios?|interpretation|interpretacion|observaciones|remarks?
  recommendations?|recomendaciones|clinical (?:significance|use|notes?)|conclusion(?:es)?|disclaimer
  symptoms?|sintomas|questionnaire|cuestionario|therapies|medications?|medicacion|please note
`);

/** Opens a line that explains the lab's marks: "H = high", "(*) Out of range". */
export const LEGEND = /^(?:[([]\*+[)\]]|[([]?(?:\*+|[hlab])[)\]]? ?[=:])/;

/** Titles of a table that explains results. */
export const GUIDANCE = within(`
  recommendations?|guidelines?|goals?|classification|interpret(?:ation|ive)|stages?|risk (?:category|group|level)
  recomendacion(?:es)?|metas?|objetivos?|clasificacion|interpretacion|estadios?
`);

/** Heads an analyser's own print-out, whose peaks are not the lab's results. */
export const PEAKS = within('peak name|retention|rt \\(sec');

/** What a report states about the patient, the lab or the paperwork. */
export const PAPERWORK = within(`
  age|edad|sexo?(?! horm)|gender|genero|dob|birth|nacimiento|nac|name|nombre|patient|paciente|dra?|doctora?|physician|medico
  date|fecha|pag(?:e|ina)?|hoja|tel(?:efono|ephone|f)?|tfno|phone|mobile|fax|pbx|e-?mail|address|direccion|domicilio
  street|road|suite|calle|avenida|avda|carrera|sector|zip|[pu]?h?id|mrn|npi|nhs|nhc|d\\.?n\\.?i|nit|rut|curp|cedula|folio
  account|accession|requisition|order|orden|peticion|protocolo|solicitud|invoice|factura|expediente|historia|cama|bed|room|barcode
  technician|supervisor|pathologist|responsable|signature|firma
  collected|received|reported|printed|registered|impreso|impresion|recepcion|version|iso|licen[cs]e|matricula|lab n(?:o|umber)
  weight|peso|height|talla|estatura|bmi|imc|pulse|waist|price|precio|amount|importe|subtotal|tax|vat|iva|discount|descuento
`);
/** What is measured of a person, and not in a sample. */
export const OF_THE_BODY = within(`
  weight|peso|height|talla|estatura|altura|bmi|imc|body (?:mass|fat|surface|temp[a-z]*)|masa (?:corporal|muscular)|grasa corporal
  waist|cintura|hips?|cadera|circumference|perimetro|blood pressure|[sd]?bp|(?:tension|presion)(?: arterial)?|ta[sd]?
  s[iy]stolic[ao]?|diastolic[ao]?|sys|dia|pulse|pulso|heart rate|r?hrv?|frecuencia|respirat(?:ory|ion)|temp(?:erature|eratura)?
  spo2|oximetry|oxygen saturation|vo2(?: max)?|sleep|slept|sueno|steps|pasos|exercise|ejercicio|calories|calorias|mood|animo|pain|dolor
  cycle day|dia del ciclo|age|edad|doses?|dosis|dosage|medications?|medicacion|supplements?|cost|price|precio|costo?
  smok(?:ing|er)|tobacco|tabaco|survey|questionnaire|cuestionario|phq|gad 7|symptoms?|sintomas?|fasting hours|horas de ayuno
`);
/** What became of a sample, printed where a result would be. */
export const HANDLING = whole('received|sent|stored|(?:recibid|remitid|enviad|extraid)[oa]');
/** Tests that have no unit. */
export const QUOTIENT = within('ratio|index|indice|cociente|relacion');
/** A journal's year, volume and pages. */
export const CITATION = /(?:19|20)\d\d(?: [a-z]{3})?[;.,] ?\d+ ?(?:\(\d+\):?|[:;]) ?\d+ ?- ?\d/;
export const NOT_A_NAME = whole(
  'total|fasting|ayuno|time|hora|status|estado|units?|unidad(?:es)?|flag|no|risk|riesgo|(?:dose|dosis)(?: \\(mg)?',
);

const TIME = '(?:a l[ao]s |at |after )?[\\d.,/]+ (?:h(?:ou)?rs?|h|horas?|min(?:utes|utos|s)?)';
/** Opens with the time at which one of a test's samples was taken. */
export const TIMED = opening(TIME);

/** Tests whose result is a description. */
export const DESCRIBED = within(`
  smear|(?:blood|peripheral) film|frotis|extendido|extension de sangre|lamina periferica|mor(?:ph|f)olog(?:y|ia)
  cultures?|[a-z]*cultivos?|gram|c[iy]tolog(?:y|ia)|biops(?:y|ia)|papanicolaou|parasites|[a-z]*parasito[a-z]*
`);

/** What sets one result of a test apart from its others. */
export const PART_OF_TEST = whole(`
  total(?:es)?|(?:in)?direct[oa]?|free|libre|absolut[eoa]s?|index|indice|ratio|tit(?:er|re|ulo)|ig[agm]
  fasting|(?:en )?ayunas|basal|baseline|${TIME}
`);

/** Words of sentences, which the name of a test does not have. */
export const SENTENCE = within(`
  is|are|was|were|be|been|has|have|may|can|should|must|will|if|when|than|that|this|these|your|you|between|such
  es|son|fue|puede|pueden|debe|deben|si|cuando|que|este|esta|estos|sus?|entre|se|suggests?|indicates?|sugiere|indica
  reference (?:ranges?|intervals?)|values|valores|patients|pacientes|individuals|goal|meta|objetivo|stage|estadio
`);
export const UNFINISHED = /(?:[,/&(-]|(?<![a-z])(?:de|del|la|en|por|con|of|for|by|to|and|anti))$/;

/** Headings that end a urine or stool section without naming a specimen of their own. */
export const BLOOD_SECTION =
  /chemistry|quimica|endocrin|hormon|i[mn]munolog|metaboli|electrol|vitamin|hepatogram|ionogram|hematim|kidney|rinon|cardi|marcadores|markers|perfil|profile|panel|function|funcion|febril|infec[ct]|antibod|anticuerp|otras|otros|other/;
/** Words of headings, which the name of a test does not have. */
export const HEADING = within(`
  [a-z]*(?:chemistry|quimica|olog(?:y|ia)|grama?)|panel|profile|perfil|function|funcion|markers|marcadores|studies|estudios?
  hormon[ea]s|vitamina?s|electrol[iy]t[eo]s|lipido?s|metabolismo?|exam(?:en|ination)|ur(?:in|o)anal[iy]sis|urinalysis
`);
export const PART_OF_SECTION =
  /exam|sediment|microsc|macrosc|fisico|physical|chemical|tira|dipstick/;
