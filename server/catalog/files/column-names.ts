interface Names {
  /** Usual headers, likeliest first. Exports and templates use the first. */
  en: string;
  es: string;
  /** Tried on the folded words of a header that is in no list. */
  like?: RegExp;
}

/**
 * Case, accents, punctuation, articles and words such as "service" or "trámite" do not matter, so
 * "Nombre" also stands for "NOMBRE_DEL_TRAMITE". Row counters ("No.", "#") are left out of `id` on
 * purpose: they change when rows are sorted.
 */
const NAMES = {
  id: {
    en: 'ID|identifier|code|unique id|uid|uuid|reference number|ref|slug|key',
    es: 'ID|identificador|código|homoclave|clave|cod|código único|código SIA|código TUPA|número único',
  },
  name: {
    en: 'Name|title|official name|service|procedure|transaction name|transaction|permit name|license name|licence name|permit|license|licence|scheme name|scheme|form name|form title|service offered|frontline service|program name|programme name|program|permit type|license type|licence type',
    es: 'Nombre|título|denominación|nombre oficial|trámite|nombre del programa|gestión|prestación',
  },
  category: {
    en: 'Category|category name|categories|topic|topics|theme|subject|sector|group|policy area|life event|subcategory|type|classification',
    es: 'Categoría|nombre de categoría|categorías|tema|temas|temática|área temática|materia|rubro|subcategoría|clasificación|tipo',
    like: /\b(?:category|categoria)\b/,
  },
  description: {
    en: 'Description|long description|full description|details|summary|short description|overview|about|purpose|desc|synopsis',
    es: 'Descripción|qué es|en qué consiste|detalle|resumen|objetivo|objeto|propósito|finalidad',
    like: /^(?:breve )?descripcion (?:general|breve|corta|ciudadana|detallada|del objetivo)|^(?:brief|general|detailed|breve) descrip|^ques? es\b/,
  },
  department: {
    en: 'Department|department name|name of department|name of agency|agency|agency name|organisation|organization|organisation name|organization name|ministry|institution|office or division|division|dept|provider|provided by|delivered by|issuing authority|owner',
    es: 'Dependencia|institución|nombre de la institución|institución nombre|nombre de la dependencia|entidad|nombre de la entidad|entidad nombre|organismo|ministerio|secretaría|departamento|unidad administrativa|unidad orgánica|área',
    like: /\b(?:responsible|lead|issuing|implementing) (?:agency|department|office|unit|body)|^(?:area|unidad|dependencia|entidad|institucion|organo|organismo|autoridad)(?: ?s)? (?:responsable|competente|encargad|ejecutor|que )/,
  },
  mode: {
    en: 'Mode|channel|channels|delivery mode|mode of delivery|delivery channel|delivery channels|delivery method|application mode|mode of application|application method|modality|online or in person|online/offline|delivery|method',
    es: 'Modalidad|modalidades|canal|canales|modo|presencial o en línea|en línea o presencial|medio|vía',
    like: /^(?:tipos? de )?(?:modalidad|canal|canales|medios?|formas?|tipo) (?:disponibles )?(?:de )?(?:atencion|presentacion|tramitacion|realizacion|prestacion)/,
  },
  online: {
    en: 'Online|available online|online available|is online|apply online|online availability',
    es: 'En línea|disponible en línea|es en línea|se puede realizar en línea|virtual',
  },
  inPerson: { en: 'In person|available in person|walk-in', es: 'Presencial|es presencial' },
  duration: {
    en: 'Duration|total processing time|processing time|duration days|turnaround|timeframe|timeline|timescale|time limit|SLA|how long it takes|how long|time|days|business days|working days|duration text',
    es: 'Duración|tiempo de respuesta|plazo de respuesta|plazo de resolución|tiempo de entrega|plazo|plazos|tiempo|demora|tardanza|cuánto tarda|cuánto demora|días|días hábiles',
    like: /\b(?:processing|turn ?around|response|completion|delivery|decision|wait(?:ing)?|lead|estimated|expected|average|typical|sla) (?:times?|days|weeks|period|duration)|^(?:time|days) (?:to (?:process|complete|issue|decision)|required|taken|in )|^(?:duration|duracion)\b|\btime ?(?:limit|frame|line)\b|^(?:tiempos?|plazos?|dias|termino)\b.*\b(?:respuesta|resol\w+|entrega|tramitacion|obtencion|estimad\w+|promedio|aproximado|espera|procesamiento|atencion|maximo|legal|dias)\b/,
  },
  durationUnit: {
    en: 'Duration unit|time unit|unit of time|processing time unit',
    es: 'Unidad de tiempo|unidad del plazo|plazo unidad|tiempo unidad|tipo de días|tipo de plazo',
  },
  fee: {
    en: 'Fee|fees|total fees|total fee|cost|costs|price|charge|charges|fees to be paid|fee amount|amount|how much it costs',
    es: 'Costo|costos|coste|precio|tarifa|tarifas|arancel|aranceles|tasa|tasas|monto|importe|valor|cuánto cuesta|derecho de tramitación|derecho|derechos|pago de derechos',
    like: /\b(?:fees?|cost|price)\b|^(?:costos?|coste|precio|tarifa|monto|importe)\b/,
  },
  currency: {
    en: 'Currency|currency code|fee currency',
    es: 'Moneda|código de moneda|tipo de moneda|costo moneda|divisa',
  },
  feeNote: {
    en: 'Fee note|fee notes|fee details|fee description|fee text|cost details|cost description',
    es: 'Nota del costo|detalle del costo|descripción del costo|costo descripción',
  },
  hasFee: { en: 'Has fee|has cost|fee required', es: 'Tiene costo|requiere pago|con costo' },
  free: { en: 'Free|is free|free of charge', es: 'Gratuito|es gratuito|gratis' },
  eligibility: {
    en: 'Who can apply|eligibility|who may avail|who is it for|audience|target audience|applicants|beneficiaries|who',
    es: 'Quién puede solicitarlo|dirigido a|a quién va dirigido|a quién está dirigido|destinatarios|beneficiarios|población objetivo|usuarios|tipo de usuario|solicitante|quién',
    like: /^eligib|^who (?:can|may|is)\b|^quien(?:es)? (?:lo )?(?:puede|solicita)|^tipos? de (?:usuario|beneficiario)|\btarget (?:group|user)/,
  },
  requirements: {
    en: 'Requirements|requirement|required documents|required docs|documents|documentation|checklist|prerequisites|what you need|what to bring',
    es: 'Requisitos|requisito|requerimientos|documentos|documentación|recaudos|papelería',
    like: /\brequirements$|^requirements\b|\b(?:documents?|docs|documentation) (?:required|needed|list|checklist|to )|\b(?:required|supporting|necessary|needed) doc|^requisitos\b|^document(?:os|acion) (?:requerid|necesari|obligatori|solicitad|a |que )|^que (?:se )?necesit/,
  },
  requiredDocs: {
    en: 'Files to upload|uploads|required uploads|documents to upload',
    es: 'Archivos a adjuntar|documentos a adjuntar',
  },
  fields: { en: 'Form fields|fields', es: 'Campos del formulario|campos' },
  notices: { en: 'Notices|warnings', es: 'Avisos|advertencias' },
  fees: { en: 'Conditional fees|fees by case', es: 'Costos condicionales|costos según el caso' },
  signers: { en: 'Other signers|signers|co-signers', es: 'Otros firmantes|firmantes' },
  blankForms: { en: 'Blank forms', es: 'Formularios en blanco' },
  template: { en: 'PDF template', es: 'Plantilla PDF' },
  declaration: { en: 'Declaration to sign|declaration', es: 'Declaración a firmar|declaración' },
  nextSteps: { en: 'Next steps|after you apply', es: 'Próximos pasos|pasos siguientes' },
  start: { en: 'How it starts|start', es: 'Cómo se inicia' },
  opensOn: {
    en: 'Opens on|opening date|applications open',
    es: 'Fecha de apertura|abre el|inicio de convocatoria',
  },
  closesOn: {
    en: 'Closes on|closing date|applications close',
    es: 'Fecha de cierre|cierra el|cierre de convocatoria',
  },
  translations: { en: 'Translations', es: 'Traducciones' },
  steps: {
    en: 'Steps|client steps|instructions|how to apply|application process|application steps|process',
    es: 'Pasos|pasos a seguir|paso a paso|instrucciones|proceso|etapas',
    like: /^(?:steps|pasos) |^como (?:y donde )?(?:se |lo )?(?:hac|hag|acced|obten|realiz|solicit|tramit)/,
  },
  outcome: {
    en: 'What you get|outcome|output|result|deliverable|document issued|benefits',
    es: 'Qué se obtiene|resultado|qué obtengo|producto|entregable',
    like: /^(?:documento|producto|comprobante)\b.*\b(?:obt\w+|entrega\w*|emit\w+|expide|recibe|resultante|final)\b/,
  },
  offices: {
    en: 'Office|offices|office name|where to apply|where to file|location|locations|office location|where',
    es: 'Oficina|oficinas|lugar de atención|oficina de atención|puntos de atención|dónde se realiza|lugar|sede|sedes|dónde',
  },
  address: {
    en: 'Address|office address|street address',
    es: 'Dirección|dirección de la oficina|domicilio|ubicación',
  },
  hours: {
    en: 'Opening hours|office hours|hours|opening times|business hours|hours of operation',
    es: 'Horario|horarios|horario de atención|horarios de atención|días y horario de atención|días de atención',
  },
  phone: {
    en: 'Phone|telephone|phone number|contact number|contact phone|office phone|helpline|tel',
    es: 'Teléfono|teléfonos|teléfono de contacto',
  },
  legalBasis: {
    en: 'Legal basis|legislation|legal authority|legal reference|law|statute|regulation|regulations',
    es: 'Base legal|fundamento|normativa|normatividad|legislación|ley',
    like: /^(?:base|fundamentos?|marco|respaldo|sustento|soporte) (?:legal|juridic|normativ)|^normativa /,
  },
  keywords: {
    en: 'Keywords|keyword|tags|search terms|synonyms|also known as|other names|form number|acronym|common name|plain language name',
    es: 'Palabras clave|palabras claves|etiquetas|sinónimos|nombre común|nombre ciudadano',
  },
  url: {
    en: 'Link|URL|website|web page|web link|web|more information|more info',
    es: 'Enlace|sitio web|página web|liga|vínculo|más información',
    like: /^(?:(?:official|application|info|start|start page|page|portal|website) (?:url|link|website|portal)|(?:url|enlace|link) (?:oficial|web))$/,
  },
  updatedOn: {
    en: 'Last updated|updated on|updated|updated at|last update|date updated|last modified|modified|last reviewed',
    es: 'Última actualización|actualizado|actualización',
    like: /^(?:fecha|ultima)\b.*\b(?:actualiza|modifica|revision)|\b(?:updated?|modified|review|revision) (?:date|on)$|^date\b.*\b(?:updated?|modified)$/,
  },
  relatedIds: { en: 'Related IDs', es: 'ID relacionados' },
  guestAllowed: {
    en: 'No account needed|guest allowed|guests allowed|guests|guest',
    es: 'Sin cuenta|permite invitados|invitados|invitado',
  },
  needsSignature: {
    en: 'Needs signature|signature required|requires signature|signature',
    es: 'Requiere firma|necesita firma|requiere firma electrónica|firma electrónica|firma digital|firma',
  },
  needsAppointment: {
    en: 'Needs appointment|appointment required|appointment needed|requires appointment|appointment',
    es: 'Requiere cita|necesita cita|requiere cita previa|cita previa|requiere turno|cita',
  },
  needsLocation: {
    en: 'Needs location|location required|requires location',
    es: 'Requiere ubicación|necesita ubicación',
  },
  needsIdentity: {
    en: 'Needs confirmed identity|needs identity',
    es: 'Requiere identidad confirmada',
  },
  needsChat: {
    en: 'Needs chat|chat required|requires chat|chat',
    es: 'Requiere chat|necesita chat',
  },
} satisfies Record<string, Names>;

export type ColumnName = keyof typeof NAMES;
export const COLUMNS: Record<ColumnName, Names> = NAMES;
export const COLUMN_NAMES = Object.keys(NAMES) as ColumnName[];
