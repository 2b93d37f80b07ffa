/** What forms say, in English and Spanish above all. */

const anyOf = (words: string) => new RegExp(`(?<!\\p{L})(?:${words})(?!\\p{L})`, 'iu');

export const SIGNATURE = anyOf(
  'signature|sign here|signed(?= ?:|$)|firma|firmado(?= ?:|$)|firme aqu[ií]|assinatura|unterschrift',
);
export const SIGN_HERE = /^(sign here|firme aqu[ií])\W*x?$/i;
/** With one of these, a label that mentions a signature asks for something else. */
export const BESIDE_SIGNATURE = anyOf(
  'dated?|day|month|year|time|place|title|pin|reason|relationship|(?:printed|print|type) (?:\\w+ )?name|name of|' +
    'fecha|lugar|cargo|nombre|aclaraci[oó]n|data|datum|lieu',
);

export const OFFICE_USE = anyOf(
  "(?:office|official) use|for (?:agency|staff|internal|court|clerk'?s?|department(?:al)?|administrative) use|\\w+ use only|employers? only|do not write (?:below|in this)|" +
    'completed by (?:the )?(?:office|agency|staff|clerk|court|employer)|uso (?:oficial|exclusivo|interno|de la (?:oficina|administraci[oó]n))|' +
    '(?:reservado|rellenar|cumplimentar) (?:para|por|a) la (?:oficina|administraci[oó]n)|r[ée]serv[ée] [àa] l.administration',
);
/** The headings of the part that a court or an agency writes in answer. */
export const RULING =
  /^(order|decree|findings( of fact)?|\w+ by (the )?(clerk|judge)|resoluci[oó]n|diligencia)$/i;
/** People who fill in a part of somebody else's form. */
export const THIRD_PARTY = anyOf(
  'witness(?:es)?|notary|presiding judge|preparer|interpreter|alternat\\w+ signer|testigos?|notari[oa]|int[ée]rprete',
);
export const PARTICULARS = anyOf('name|address|phone|telephone|nombre|domicilio|tel[ée]fono');
export const OTHER_SIGNER = anyOf(
  'officer|official|inspector|registrar|clerk|judge|justice|director|supervisor|manager|approv\\w+|seal|' +
    'representative|attorney|poa|spouses?|guardian|parent|physician|doctor|employer|co-?(?:signer|applicant)|' +
    'funcionari[oa]|juez|alcaldesa|alcalde|secretari[oa]|sello|representante|c[oó]nyuge|tutora?|m[ée]dic[oa]',
);
export const APPLICANT = anyOf(
  'applicant|claimant|petitioner|beneficiary|taxpayer|holder|your|solicitante|interesad[oa]|titular|declarante',
);

export const DATE = anyOf('date|dob|birthday|birthdate|fecha|data|datum');
export const NOT_ONLY_DATE = anyOf('and|or|y|o|ou|et|place|lugar|dates|to date|time|hora');
export const DATE_PARTS = {
  DD: anyOf('day|dd|d[ií]a|jour|tag'),
  MM: anyOf('month|mm|mes|mois|monat'),
  YYYY: anyOf('year|yyyy|yy|aaaa|a[ñn]o|ann[ée]e|jahr'),
};
export const AMOUNT = anyOf('amount|income|value|how much|cost|rate|cents|importe|monto|centavos');
export const IDENTIFIER = anyOf(
  'number|no|ssn|code|id|account|(?:tele)?phone|zip|date|n[uú]mero|c[oó]digo|cuenta|tel[eé]fono|fecha|ni[ef]|dni',
);
export const CENTS = anyOf('cents|centavos|c[ée]ntimos');
export const EMAIL = anyOf('e-? ?mail|correo electr[oó]nico|courriel');

export const YES = /^(yes|s[ií]|oui|ja|sim)(?!\p{L})/iu;
export const NO = /^(no|non|nein|não)(?!\p{L})/iu;
export const ONLY_ONE = anyOf(
  '(?:check|select|choose|mark|tick) (?:only )?one(?! or)|only one|(?:marque|seleccione|elija) (?:solo |sólo )?un[ao](?! o )|' +
    'sex|gender|marital status|sexo|g[ée]nero|estado civil',
);
/** A list's first entry, which is no option. */
export const PROMPT =
  /^\W*(please )?(select|choose|pick|seleccion[ea]r?|elija|elegir|choisi\w+)\b/i;
export const SEXES = /^(male|female|m|f|hombre|mujer|masculino|femenino)$/i;

/** Initials that could pass for words. */
export const INITIALS =
  /^(ID|MI|ZIP|PIN|[EI]?TIN|EIN|DOB|VIN|POA|PO|USA|VA|IRS|SSA|USCIS|CHAMPVA|[DN]NI|NI[EFT]|CIF|DPI|CUI|RU[CT]|CURP|IBAN|IVA|UE|SIRE[NT])$/;

/** Opens the sentence of a description that says what goes into the box. */
export const DIRECTIVE =
  /^(?:(?:[Ee]nter|[Pp]rovide|[Ii]ntroduzca|[Ee]scriba|[Ii]ndique) (?!as |in |on |here|zero|only|this |(?:the )?(?:total|result|amount|sum) (?:here|on|in) ?)(?:the |el |la )?|Select (?:if |(?=\p{Lu}))|Check (?:this box |the box |here )?if (?:the )?)/u;
/** A sentence that comments on a question, and does not name it. */
export const REMARK =
  /^(?:if |si |see |do not|don.t|can.?t|cannot|include|attach|also|then|otherwise|note|you |this |the |enter|skip|go to|list all|in the table|for example|\d+ (?:for|or|and) )/i;

export const KIND_OF_FORM = anyOf(
  'application|petition|request|claim|form|affidavit|statement|declaration|return|report|notice|motion|certificate|' +
    'solicitud|declaraci[oó]n|formulario|contrato|comunicaci[oó]n|demande',
);

export const HEADING =
  /^(section|part|step|secci[oó]n|parte|apartado|paso)\s+(?:\d{1,2}|[IVX]{1,5}|[A-Z])(?![\p{L}\d])/iu;

/** Sentences of a description that tell how to work the box, and not what goes into it. */
export const STAGE_DIRECTION = new RegExp(
  `^(?:${[
    'this (?:is an? |signature |field )',
    '(?:read|see) .*(?:above|below)$',
    'see instructions',
    '(?:page|p[aá]gina|line|row|l[ií]nea):? (?:\\d+|one|two|three|four|five|six)(?: (?:of|de) \\d+)?$',
    '(?:enter )?(?:\\d+|one) (?:characters?|digits?)(?: max\\w*)?$',
    '(?:enter |the )*(?:first |last |middle |second |next )*(?:\\d+|one|two|three|four|five|six|nine|ten)[- ](?:digit|number)',
    '(?:enter )?digits only',
    'enter (?:the )?(?:date )?(?:as|in the format) ',
    'check ?box$|radio button$|text field$|digital signature$|required(?: field)?$',
    'select (?:\\w+ )?from (?:a |the )?(?:drop|list)|press |please use |you will be making',
  ].join('|')})`,
  'i',
);

/** The names that form editors give by themselves. */
export const MACHINE_WORDS =
  /\b(?:undefined|untitled|text|texto|txt|field|campo|champ|de|check|box|checkbox|chk|cb|casilla|verificaci[oó]n|radio|button|btn|list|group|grupo|opci[oó]n|opciones|options?|dropdown|combo|choice|fill|toggle|form|subform|page|row|cell|table|numeric|on|off|\p{L}{1,2}|\d+)\b/giu;
