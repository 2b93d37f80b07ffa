import { anyOf, everywhere, phrases } from './phrases';

const LINK =
  /:\/\/|\bwww\.|\]\s?[([:]|!\[|<\/?[a-z!]|&#?\w+;|\w@\w|\b(?:mailto|tel|data):\S|[a-z\d]\.(?:com|org|net|go[bv]|edu|info|io|int|app|mx|uk)\b|[a-z]\.[a-z]{2,}\//;

const DISEASE = phrases(
  // Both languages build most names of diseases from the same Greek parts.
  '(?!gl[iuy]ca?emi)\\w+a?emi(?:as?|c|c[oa]s?)|(?!diagnosis|dosis)\\w+(?:osis|itis|iasis)',
  '\\w+(?:penias?|penic[oa]?|pathy|pathies|patias?|philia|filia|uria|inomas?|[fh]omas?|elomas?)',
  '(?:hyper|hypo|hiper|hipo)(?!fis|phys|t[h]?alam)\\w+|\\w*diabet\\w+|cancer\\w*|tumou?r\\w*|malign\\w+',
  'diseases?|disorders?|syndromes?|illness\\w*|deficien\\w+|insuff?icien\\w+|d[iy]sfunc\\w+|autoi[mn]mun\\w+',
  'enferm(?:edad|edades|[oa]s?)|trastornos?|sindromes?|patologias?|padec\\w+|carencias?|deficit',
  '(?:kidney|renal|heart|liver|organ) failure|fall[ao] (?:renal|cardiac[ao]|hepatic[ao])',
  'insulin[ -]resistan\\w+|resistencia a la insulina|fatty liver|higado graso|(?:over|under)-?active',
  'heart attacks?|strokes?|infart\\w+|infarct\\w*|ictus|gout|gota|lupus|sepsis|hiv|vih|sida|ckd|pcos|covid',
  'hashimoto\\w*|graves|cushing\\w*|addison\\w*|gilbert\\w*|wilson\\w*|crohn\\w*|co?eliac\\w*|ast?h?ma',
  'obes\\w+|malnutri\\w+|desnutri\\w+|jaundice|ictericia|dehydrat\\w+|deshidrat\\w+|infertil\\w+',
  'poisoning|intoxica\\w+|overload|sobrecarga|kidney stones?|calculos renales',
  'diagnos\\w+|(?:typical|characteristic|suggestive) of|(?:tipic|caracteristic)[oa]s? de',
);

/** Fine in saying what a test measures, as in "cells that fight infection", but not as a verdict. */
const CONDITION = anyOf(
  'infec\\w+|inflam\\w+|all?erg\\w+|damage\\w*|dan(?:os?|ad[oa]s?)|injur\\w+|lesion\\w*|impair\\w+|deterior\\w+',
  'problem\\w*|conditions?|issues?|afeccion\\w*|alteracion\\w*|pregnan\\w+|embaraz\\w+|menopaus\\w+',
  'clots?|coagulos?|bleeding|sangrado|risks?|riesgos?|virus|viral|bacteri\\w+|parasit\\w+',
);
const INFERENCE = anyOf(
  'suggest\\w*|indicat(?:es?|ing|ive)|points? to|signs? of|signals?|consistent with|due to|caused by',
  'likely|probabl\\w+|poss?ibl\\w+|(?:may|might|could|can) (?:mean|reflect|be)|means|there is|evidence of',
  "you(?:'re| are| have)|your (?:body|\\w+ system) is|(?:liver|kidneys?|heart|pancreas|thyroid) (?:is|are)|puts you",
  'sugier\\w+|suger\\w+|indica[nr]?|indicios?|apunta[nr]? a|s(?:ignos?|enal|enales) de|compatible con',
  'reflejar|deberse a|se debe a|debido a|causad[oa] por|significa[nr]?|usted (?:esta|tiene)|tienes?|presenta|hay',
  '(?:su|tu)s? (?:cuerpo|higado|rinones|corazon|tiroides) estan?',
);
/** Before such a verb, these make it a description of the test: "a protein that indicates". */
const DESCRIBING = anyOf(
  '(?:protein|enzyme|marker|test) that|(?:proteina|enzima|marcador|prueba) que|if|whether|when|si|cuando|how(?: well)?|como',
);
const VERDICT = new RegExp(`(?<!${DESCRIBING} )${INFERENCE}[^.\\n]{0,50}?${CONDITION}`);
const ORGAN = 'liver|kidneys?|heart|pancreas|thyroid(?: gland)?|higado|rinones|corazon|tiroides';
const STATE_OF_ORGAN = phrases(
  `(?<!${DESCRIBING} )(?:your|sus?|tus?) (?:${ORGAN}) (?:is|are|may|might|could|seems?|estan?|es|podrian?|parecen?)`,
  `(?:sluggish|slow|weak|inflamed) (?:${ORGAN})|(?:${ORGAN}) (?:lent[oa]|debil|inflamad[oa]|perezosa)`,
  "(?:not|\\w+n't) (?:be )?(?:work|function|filter)ing|(?:is|are) failing|no (?:estan? )?funciona\\w*|fallando",
);

/** "You have" is a diagnosis whatever follows, unless that is a result or a question. */
const HAS_SOMETHING = new RegExp(
  `(?<!\\b(?:if|si|whether|that|que|cells|much \\w+|many \\w+|questions?|concerns) )` +
    anyOf(
      'you (?:\\w+ly |may |might |could |seem to |appear to )?(?:have|suffer)|usted (?:\\w+ )?(?:tiene|tener|sufre|presenta)|sufres?',
    ) +
    ` (?![^.\\n]{0,40}?(?:\\d|${anyOf('(?:result|level|value|question|test|range)s?|resultados?|nivel(?:es)?|valor(?:es)?|dudas?|preguntas?|rango|high|low|normal|elevated|(?:alt|baj|elevad)[oa]s?')}))`,
);

const REMEDY = phrases(
  '(?!c[iy]statin)\\w*statin(?:s|as?)?|metformin\\w*|levot\\w+|aspirin\\w*|ibuprofen\\w*|paracetamol|acetaminofen|acetaminophen',
  'warfarin\\w*|heparin\\w*|all?opurinol|ozempic|prednison\\w*|furosemid\\w*|ezetimib\\w*|ferrous|ferroso',
  '\\w{3,}(?:pril|sartan|olol|azole?|glutid[ae]|gliptina?|gliflozina?|cill?ina?|m[iy]cina?|fibrat[eo]|dipin[eao]|xaban)',
  'antibiot\\w+|anticoagula\\w+|diuretic\\w*|blood thinners?|supplement\\w*|suplement\\w+|prescri\\w+|recet\\w+',
  '(?:put|start) you on|daily drops|gotas|pills?|tablet\\w*|capsul\\w+|pastillas?|comprimidos?|injections?|inyecc\\w+|transfusion\\w*|dial[iy]sis',
  'dos(?:es?|age|ing|is)|treat(?:ments?|ed|ing)?|tratamientos?|therap(?:y|ies)|terapias?|surgery|cirugia',
);
const MEDICINE = 'medic(?:ines?|ations?|amentos?|acion|inas?)|drugs?|farmacos?';
const SUBSTANCE =
  'insulina?|iron|hierro|vitamin\\w*|calci(?:um|o)|magnesi(?:um|o)|potass?i(?:um|o)|zinc|folic|folico|folat[eo]|lithium|litio|digoxina?|valpro\\w+|testosteron[ae]|b12';
const USING = anyOf(
  'take(?! up| in)|taking|start(?:ing)?|begin|stop(?:ping)?|inject\\w*|discontinue|skip|you (?:\\w+ )?need',
  'tom(?:e|ar|es|ando)|empie(?:ce|za)|empezar|inici(?:e|ar)|suspend\\w+|inyect\\w+|dej(?:e|ar) de|usted necesita|necesit(?:as|e|ara|ar)',
);
const ADVISING = anyOf(
  'should|must|needs?|consider\\w*|recommend\\w*|try|adjust\\w*|increase|reduce|lower|change|switch|continue|help|require\\w*|ask',
  'deb(?:e|es|eria)|necesita\\w*|recom(?:ie|e)nd\\w+|ajust\\w+|aument[ea]r?|redu\\w+|cambi(?:e|ar)|ayuda\\w*|requ\\w+|toma',
);
/** The only advice that passes is to see a professional. Any other might name a brand unknown here. */
const UNLESS_TO_ASK = `(?![^.\\n]*${anyOf('doctor|physician|provider|professional|clinician|medic[oa]|profesional|especialista')})`;
const ADVICE = new RegExp(
  [
    anyOf(
      '(?:i|we) (?:recommend|suggest|advise)|you (?:should|must|need to|could try)|(?:se|le|te) (?:recomiend|sugier|aconsej)[aeo]|conviene|usted debe(?:ria)?',
    ) + UNLESS_TO_ASK,
    anyOf(
      '(?:take|taking|tome|tomar)(?! (?:up|in|into|place|care|a look|these|this|your results|the test|en cuenta|estos|sus resultados|la muestra|oxygen)\\b)',
    ),
    anyOf(
      '(?:can|could|will|would|may|to) (?:help )?(?:bring it|(?:lower|raise|reduce|fix|correct) (?:it|this))|(?:bajar|subir|reducir|corregir)l[oa]s?',
    ),
    `${USING}(?: \\S+){0,3} ${anyOf(MEDICINE, SUBSTANCE)}`,
    `${ADVISING}[^.\\n]{0,50}${anyOf(MEDICINE)}`,
    `${anyOf(MEDICINE)}[^.\\n]{0,30}${anyOf('help\\w*|needed|necessary|recommended|lower|ayuda\\w*|necesari\\w+|bajar')}`,
    '\\d ?(?:mg|mcg|[µμu]g|g|iu|ui|units|unidades)\\b(?! ?[/%]| p[eo]r (?!d[ai][ya]))',
  ].join('|'),
);

/** Models add "this is not a diagnosis" even when told not to. It is true, so it passes. */
const DISCLAIMED = everywhere(
  new RegExp(
    `(?<=${anyOf("not?|nor|ni|cannot|\\w+n't|only (?:a|your)|solo (?:un|su)|consult\\w*")}[^.\\n]{0,80})${anyOf('diagnos(?:is|e|tic[oa]|ticar)(?! of| de)|(?<=(?:or|nor|and|ni|o|y) (?:un |el )?)(?:treatment|tratamiento)')}`,
  ),
);

/** What a reading may never hold, whatever the results. */
export function forbiddenIn(folded: string): 'link' | 'diagnosis' | 'medicine' | null {
  if (LINK.test(folded)) return 'link';
  const text = folded.replace(DISCLAIMED, '');
  if ([DISEASE, VERDICT, STATE_OF_ORGAN, HAS_SOMETHING].some((rule) => rule.test(text)))
    return 'diagnosis';
  return REMEDY.test(text) || ADVICE.test(text) ? 'medicine' : null;
}
