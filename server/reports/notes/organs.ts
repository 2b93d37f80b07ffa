import { alike, type Notes } from './note';

export const organs = {
  alt: [
    'liver',
    'An enzyme found mostly in liver cells, used to check on the liver.',
    'Una enzima que está sobre todo en las células del hígado. Sirve para estudiar ese órgano.',
  ],
  ast: [
    'liver',
    'An enzyme found in the liver, heart and muscles. Hard exercise affects it.',
    'Una enzima del hígado, el corazón y los músculos. El ejercicio intenso influye en ella.',
  ],
  ast_alt_ratio: [
    'liver',
    'AST divided by ALT. It is read together with both of those liver enzymes.',
    'La AST dividida entre la ALT. Se interpreta junto con ambas enzimas del hígado.',
  ],
  alkaline_phosphatase: [
    'liver',
    'An enzyme that comes mostly from the bile ducts and the bones. It varies with growth and pregnancy.',
    'Una enzima que procede sobre todo de las vías biliares y los huesos. Varía con el crecimiento y el embarazo.',
  ],
  ggt: [
    'liver',
    'An enzyme of the liver and bile ducts. Alcohol and some medicines affect it.',
    'Una enzima del hígado y las vías biliares. Influyen en ella el alcohol y algunos medicamentos.',
  ],
  bilirubin: [
    'liver',
    'A yellow pigment left over from old red blood cells, which the liver passes into bile.',
    'Un pigmento amarillo que queda de los glóbulos rojos viejos y que el hígado pasa a la bilis.',
  ],
  bilirubin_direct: [
    'liver',
    'The part of the bilirubin that the liver has already processed for removal.',
    'La parte de la bilirrubina que el hígado ya procesó para eliminarla.',
  ],
  bilirubin_indirect: [
    'liver',
    'The part of the bilirubin that the liver has yet to process.',
    'La parte de la bilirrubina que el hígado todavía no ha procesado.',
  ],
  total_protein: [
    'liver',
    'All the proteins in the liquid part of the blood, mainly albumin and globulins.',
    'Todas las proteínas de la parte líquida de la sangre, sobre todo albúmina y globulinas.',
  ],
  albumin: [
    'liver',
    'A protein from the liver that keeps fluid in the blood vessels and carries many substances.',
    'Una proteína del hígado que retiene el líquido en los vasos sanguíneos y transporta muchas sustancias.',
  ],
  globulin: [
    'protein',
    'A group of blood proteins that includes antibodies and carrier proteins.',
    'Un grupo de proteínas de la sangre que incluye los anticuerpos y proteínas de transporte.',
  ],
  albumin_globulin_ratio: [
    'protein',
    'Albumin divided by globulin, which compares the main groups of blood protein.',
    'La albúmina dividida entre la globulina. Compara los principales grupos de proteínas de la sangre.',
  ],
  prealbumin: [
    'prealbumin',
    'A short-lived protein from the liver that carries thyroid hormone and helps carry vitamin A.',
    'Una proteína del hígado, de vida corta, que transporta hormona tiroidea y ayuda a transportar vitamina A.',
  ],
  ammonia: [
    'ammonia',
    'A waste product of protein that the liver turns into urea.',
    'Un desecho de las proteínas que el hígado convierte en urea.',
  ],
  amylase: [
    'amylase',
    'An enzyme from the pancreas and salivary glands that digests starch.',
    'Una enzima del páncreas y las glándulas salivales que digiere el almidón.',
  ],
  lipase: [
    'lipase',
    'An enzyme, mostly from the pancreas, that digests fat.',
    'Una enzima, sobre todo del páncreas, que digiere las grasas.',
  ],
  cholinesterase: [
    'general',
    'An enzyme from the liver that breaks down some anesthetics and is blocked by some pesticides.',
    'Una enzima del hígado que descompone ciertos anestésicos y a la que bloquean algunos plaguicidas.',
  ],
  creatine_kinase: [
    'creatine_kinase',
    'An enzyme that muscles use for energy. Recent exercise affects it strongly.',
    'Una enzima que los músculos usan para obtener energía. El ejercicio reciente influye mucho en ella.',
  ],
  ck_mb: [
    'creatine_kinase',
    'The form of creatine kinase that is found mostly in heart muscle.',
    'La forma de la creatina quinasa que está sobre todo en el músculo del corazón.',
  ],
  ldh: [
    'ldh',
    'An enzyme that nearly all cells use to make energy, so it is not tied to one organ.',
    'Una enzima que casi todas las células usan para producir energía, por lo que no es propia de un órgano.',
  ],
  ...alike(
    ['troponin_i', 'troponin_t'],
    [
      'troponin',
      'A protein of heart muscle, of which very little usually reaches the blood.',
      'Una proteína del músculo del corazón, de la que suele llegar muy poca a la sangre.',
    ],
  ),
  ...alike(
    ['troponin_i_sensitive', 'troponin_t_sensitive'],
    [
      'troponin',
      'A protein of heart muscle, measured by a method that detects very small amounts.',
      'Una proteína del músculo del corazón, medida con un método que detecta cantidades muy pequeñas.',
    ],
  ),
  bnp: [
    'bnp',
    'A hormone that the heart releases as its walls stretch. It helps the body shed salt and water.',
    'Una hormona que libera el corazón al estirarse sus paredes. Ayuda a eliminar sal y agua.',
  ],
  nt_probnp: [
    'bnp',
    'A protein fragment that the heart releases as its walls stretch. It also varies with age and kidney function.',
    'Un fragmento de proteína que libera el corazón al estirarse sus paredes. Varía con la edad y la función renal.',
  ],
  myoglobin: [
    'myoglobin',
    'A protein that stores oxygen in the muscles, the heart among them.',
    'Una proteína que almacena oxígeno en los músculos, incluido el corazón.',
  ],
  homocysteine: [
    'homocysteine',
    'An amino acid that the body breaks down with the help of folate and vitamins B6 and B12.',
    'Un aminoácido que el cuerpo transforma con ayuda del ácido fólico y las vitaminas B6 y B12.',
  ],
  arterial_ph: [
    'blood_gases',
    'How acid or alkaline the blood in an artery is. The lungs and kidneys control it.',
    'El grado de acidez de la sangre de una arteria. Lo regulan los pulmones y los riñones.',
  ],
  arterial_pco2: [
    'blood_gases',
    'The pressure of carbon dioxide in arterial blood, which shows how well the lungs remove it.',
    'La presión del dióxido de carbono en la sangre arterial. Muestra cómo lo eliminan los pulmones.',
  ],
  arterial_po2: [
    'blood_gases',
    'The pressure of oxygen in arterial blood, which shows how well it passes in from the lungs.',
    'La presión del oxígeno en la sangre arterial. Muestra cómo pasa a ella desde los pulmones.',
  ],
  base_excess: [
    'blood_gases',
    'A calculated figure for the part of the blood’s acid balance that does not depend on breathing.',
    'Una cifra calculada de la parte del equilibrio ácido de la sangre que no depende de la respiración.',
  ],
  lactate: [
    'lactate',
    'A substance that cells make as they get energy with little oxygen, as in hard exercise.',
    'Una sustancia que producen las células al obtener energía con poco oxígeno, como en el ejercicio intenso.',
  ],
} satisfies Notes;
