import { alike, type Notes } from './note';

export const blood = {
  hemoglobin: [
    'blood_count',
    'The protein in red blood cells that holds iron and carries oxygen around the body.',
    'La proteína de los glóbulos rojos que contiene hierro y lleva el oxígeno por el cuerpo.',
  ],
  hematocrit: [
    'blood_count',
    'The share of the blood’s volume that is made up of red blood cells.',
    'La parte del volumen de la sangre que ocupan los glóbulos rojos.',
  ],
  red_cells: [
    'blood_count',
    'The number of the cells that carry oxygen from the lungs to the rest of the body.',
    'El número de glóbulos rojos, las células que llevan el oxígeno de los pulmones al resto del cuerpo.',
  ],
  mcv: [
    'blood_count',
    'The average size of the red blood cells.',
    'El tamaño promedio de los glóbulos rojos.',
  ],
  mch: [
    'red_indices',
    'The average amount of hemoglobin in one red blood cell.',
    'La cantidad promedio de hemoglobina en cada glóbulo rojo.',
  ],
  mchc: [
    'red_indices',
    'How densely hemoglobin is packed in the red blood cells.',
    'La concentración de la hemoglobina en los glóbulos rojos.',
  ],
  ...alike(
    ['rdw', 'rdw_sd'],
    [
      'red_indices',
      'How much the red blood cells differ from one another in size.',
      'Cuánto difieren en tamaño unos glóbulos rojos de otros.',
    ],
  ),
  platelets: [
    'blood_count',
    'The number of the small cell fragments that stick together to stop bleeding.',
    'El número de los pequeños fragmentos de células que se unen para detener el sangrado.',
  ],
  mpv: [
    'mpv',
    'The average size of the platelets. Young ones tend to be larger.',
    'El tamaño promedio de las plaquetas. Las jóvenes suelen ser más grandes.',
  ],
  pdw: [
    'platelets',
    'How much the platelets differ from one another in size.',
    'Cuánto difieren en tamaño unas plaquetas de otras.',
  ],
  plateletcrit: [
    'platelets',
    'The share of the blood’s volume that is made up of platelets.',
    'La parte del volumen de la sangre que ocupan las plaquetas.',
  ],
  ...alike(
    ['reticulocytes', 'reticulocytes_percent'],
    [
      'reticulocytes',
      'Newly made red blood cells. They show how fast the bone marrow is producing them.',
      'Glóbulos rojos recién formados. Muestran a qué ritmo los produce la médula ósea.',
    ],
  ),
  nucleated_red_cells_percent: [
    'blood_count',
    'Very young red blood cells that still have a nucleus. After infancy they mostly stay in the bone marrow.',
    'Glóbulos rojos muy jóvenes que conservan el núcleo. Salvo en recién nacidos, suelen quedarse en la médula ósea.',
  ],
  white_cells: [
    'blood_count',
    'The number of the cells that defend the body against germs, all kinds together.',
    'El número total de glóbulos blancos, las células que defienden al cuerpo de los microbios.',
  ],
  ...alike(
    ['neutrophils', 'neutrophils_percent'],
    [
      'differential',
      'The most common white blood cells in adults, and the first to respond to bacteria.',
      'Los glóbulos blancos más abundantes en adultos y los primeros en responder a las bacterias.',
    ],
  ),
  ...alike(
    ['lymphocytes', 'lymphocytes_percent'],
    [
      'differential',
      'White blood cells that make antibodies, fight viruses and remember germs.',
      'Glóbulos blancos que producen anticuerpos, combaten virus y recuerdan a los microbios.',
    ],
  ),
  ...alike(
    ['monocytes', 'monocytes_percent'],
    [
      'differential',
      'White blood cells that swallow germs and clear away dead cells.',
      'Glóbulos blancos que engullen microbios y retiran las células muertas.',
    ],
  ),
  ...alike(
    ['eosinophils', 'eosinophils_percent'],
    [
      'differential',
      'White blood cells that act against parasites and have a part in allergic reactions.',
      'Glóbulos blancos que actúan contra los parásitos y participan en las reacciones alérgicas.',
    ],
  ),
  ...alike(
    ['basophils', 'basophils_percent'],
    [
      'differential',
      'The rarest white blood cells. They release histamine during allergic reactions.',
      'Los glóbulos blancos menos numerosos. Liberan histamina en las reacciones alérgicas.',
    ],
  ),
  ...alike(
    ['bands', 'bands_percent'],
    [
      'differential',
      'Young neutrophils that have just left the bone marrow.',
      'Neutrófilos jóvenes que acaban de salir de la médula ósea.',
    ],
  ),
  ...alike(
    ['immature_granulocytes', 'immature_granulocytes_percent'],
    [
      'differential',
      'White blood cells that left the bone marrow before they were fully grown.',
      'Glóbulos blancos que salieron de la médula ósea sin terminar de madurar.',
    ],
  ),
  prothrombin_time: [
    'prothrombin',
    'How long a blood sample needs to clot, through proteins that the liver makes with vitamin K.',
    'Cuánto tarda en coagular una muestra de sangre, mediante proteínas que el hígado produce con vitamina K.',
  ],
  prothrombin_activity: [
    'prothrombin',
    'The prothrombin time, expressed as a share of the clotting activity of a standard sample.',
    'El tiempo de protrombina, expresado como porcentaje de la actividad de una muestra patrón.',
  ],
  inr: [
    'prothrombin',
    'The prothrombin time on a common scale, so that clotting results from different labs can be compared.',
    'El tiempo de protrombina en una escala común, que permite comparar la coagulación entre laboratorios.',
  ],
  aptt: [
    'aptt',
    'How long a blood sample needs to clot, through a different set of proteins from the prothrombin time.',
    'Cuánto tarda en coagular una muestra de sangre, por una vía distinta de la del tiempo de protrombina.',
  ],
  thrombin_time: [
    'fibrinogen',
    'How long the last step of clotting lasts, in which fibrinogen turns into the threads of a clot.',
    'Cuánto dura el último paso de la coagulación, en el que el fibrinógeno forma los hilos del coágulo.',
  ],
  fibrinogen: [
    'fibrinogen',
    'A protein from the liver that forms the threads holding a clot together.',
    'Una proteína del hígado que forma los hilos que mantienen unido un coágulo.',
  ],
  d_dimer: [
    'd_dimer',
    'A protein fragment left over as the body dissolves a clot. It also varies with age and pregnancy.',
    'Un fragmento de proteína que queda al disolverse un coágulo. También varía con la edad y el embarazo.',
  ],
} satisfies Notes;
