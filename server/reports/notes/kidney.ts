import type { Notes } from './note';

export const kidney = {
  creatinine: [
    'creatinine',
    'A waste product of muscles that the kidneys filter out. It also depends on muscle mass.',
    'Un desecho de los músculos que filtran los riñones. También depende de la masa muscular.',
  ],
  egfr: [
    'kidney',
    'An estimate of how much blood the kidneys filter each minute, usually from creatinine, age and sex.',
    'Una estimación de cuánta sangre filtran los riñones por minuto, por lo común según creatinina, edad y sexo.',
  ],
  bun: [
    'bun',
    'The nitrogen in urea, a waste product of protein that the kidneys remove.',
    'El nitrógeno de la urea, un desecho de las proteínas que eliminan los riñones.',
  ],
  urea: [
    'bun',
    'A waste product that the liver makes from protein and the kidneys remove.',
    'Un desecho que el hígado forma a partir de las proteínas y que eliminan los riñones.',
  ],
  bun_creatinine_ratio: [
    'creatinine',
    'Urea nitrogen divided by creatinine. It varies with fluids, diet and the flow of blood to the kidneys.',
    'El nitrógeno ureico dividido entre la creatinina. Varía con los líquidos, la dieta y el riego de los riñones.',
  ],
  uric_acid: [
    'uric_acid',
    'A waste product of purines, which are found in cells and in some foods. It leaves mostly in urine.',
    'Un desecho de las purinas, presentes en las células y en algunos alimentos. Sale sobre todo por la orina.',
  ],
  cystatin_c: [
    'egfr',
    'A small protein that the kidneys filter out. It depends less on muscle mass than creatinine does.',
    'Una proteína pequeña que filtran los riñones. Depende de la masa muscular en menor medida que la creatinina.',
  ],
  creatinine_clearance: [
    'creatinine',
    'How much blood the kidneys clear of creatinine each minute, usually from urine and blood samples.',
    'Cuánta sangre limpian de creatinina los riñones por minuto, por lo común según muestras de orina y sangre.',
  ],
  sodium: [
    'electrolytes',
    'A mineral that governs the body’s water balance and helps nerves and muscles work.',
    'Un mineral que regula el agua del cuerpo y ayuda a funcionar a los nervios y los músculos.',
  ],
  potassium: [
    'electrolytes',
    'A mineral that nerves and muscles rely on, the heart among them.',
    'Un mineral del que dependen los nervios y los músculos, incluido el corazón.',
  ],
  chloride: [
    'electrolytes',
    'A mineral that works with sodium to balance the body’s fluids and acidity.',
    'Un mineral que, junto con el sodio, equilibra los líquidos y la acidez del cuerpo.',
  ],
  bicarbonate: [
    'electrolytes',
    'The main form of carbon dioxide in the blood. It buffers acids.',
    'La forma principal del dióxido de carbono en la sangre. Amortigua los ácidos.',
  ],
  anion_gap: [
    'anion_gap',
    'The difference between the main positive and negative minerals in the blood, used to study its acid balance.',
    'La diferencia entre los principales minerales positivos y negativos de la sangre. Sirve para estudiar su acidez.',
  ],
  calcium: [
    'calcium',
    'A mineral for bones, muscles, nerves and clotting. This counts both the free part and that bound to proteins.',
    'Un mineral para los huesos, los músculos, los nervios y la coagulación. Incluye la parte libre y la unida a proteínas.',
  ],
  calcium_ionized: [
    'calcium',
    'The free part of the calcium in the blood, which is the part that cells can use.',
    'La parte libre del calcio de la sangre, que es la que pueden usar las células.',
  ],
  calcium_corrected: [
    'calcium',
    'Calcium recalculated to allow for albumin, the protein that carries much of it.',
    'El calcio recalculado según la albúmina, la proteína que transporta buena parte de él.',
  ],
  magnesium: [
    'magnesium',
    'A mineral that muscles, nerves, bones and many enzymes use.',
    'Un mineral que usan los músculos, los nervios, los huesos y muchas enzimas.',
  ],
  phosphorus: [
    'phosphorus',
    'A mineral that builds bone together with calcium and helps cells store energy.',
    'Un mineral que forma el hueso junto con el calcio y ayuda a las células a guardar energía.',
  ],
  osmolality: [
    'osmolality',
    'The concentration of particles dissolved in the blood, which reflects the body’s water balance.',
    'La concentración de partículas disueltas en la sangre. Refleja el equilibrio del agua del cuerpo.',
  ],
  urine_ph: [
    'urine',
    'How acid or alkaline the urine is. It varies with food and through the day.',
    'El grado de acidez de la orina. Varía con los alimentos y a lo largo del día.',
  ],
  urine_specific_gravity: [
    'urine',
    'How concentrated the urine is compared with water. It varies with how much you drink.',
    'La concentración de la orina comparada con el agua. Varía según cuánto beba.',
  ],
  urine_glucose: [
    'urine',
    'Sugar in the urine. The kidneys usually return nearly all of it to the blood.',
    'El azúcar presente en la orina. Los riñones suelen devolverlo casi todo a la sangre.',
  ],
  urine_protein: [
    'urine',
    'Protein in a urine sample. The kidneys usually keep nearly all of it in the blood.',
    'Las proteínas de una muestra de orina. Los riñones suelen retenerlas casi todas en la sangre.',
  ],
  urine_protein_24h: [
    'urine',
    'All the protein that passes into the urine over a whole day.',
    'Todas las proteínas que pasan a la orina durante un día completo.',
  ],
  urine_albumin: [
    'urine_albumin',
    'Small amounts of a blood protein that pass through the filters of the kidneys into the urine.',
    'Pequeñas cantidades de una proteína de la sangre que pasan a la orina por los filtros de los riñones.',
  ],
  urine_creatinine: [
    'creatinine',
    'A waste product of muscles in the urine, often used to allow for how concentrated a sample is.',
    'Un desecho de los músculos en la orina. Suele usarse para tener en cuenta la concentración de la muestra.',
  ],
  albumin_creatinine_ratio: [
    'urine_albumin',
    'Urine albumin divided by urine creatinine. It estimates how much of that protein the kidneys let through.',
    'La albúmina de la orina dividida entre la creatinina. Estima cuánta de esa proteína dejan pasar los riñones.',
  ],
  protein_creatinine_ratio: [
    'kidney',
    'Urine protein divided by urine creatinine. It estimates a day’s loss of protein from one sample.',
    'Las proteínas de la orina divididas entre la creatinina. Estima con una muestra cuántas se pierden en un día.',
  ],
  urine_ketones: [
    'urine',
    'Substances that appear in the urine as the body burns fat in place of sugar, as in fasting.',
    'Sustancias que aparecen en la orina al quemar grasa en lugar de azúcar, como en el ayuno.',
  ],
  urobilinogen: [
    'urine',
    'A substance that gut bacteria make from bilirubin. A little of it reaches the urine.',
    'Una sustancia que las bacterias del intestino forman con la bilirrubina. Un poco llega a la orina.',
  ],
  urine_white_cells: [
    'urine',
    'Defence cells counted in a urine sample. How the sample was collected affects the count.',
    'Células de defensa contadas en una muestra de orina. Influye la forma de recoger la muestra.',
  ],
  urine_red_cells: [
    'urine',
    'Red blood cells counted in a urine sample. Menstruation and hard exercise affect the count.',
    'Glóbulos rojos contados en una muestra de orina. Influyen la menstruación y el ejercicio intenso.',
  ],
  urine_sodium: [
    'urine',
    'The sodium that the kidneys pass into the urine. It varies with salt and fluids.',
    'El sodio que los riñones pasan a la orina. Varía con la sal y los líquidos.',
  ],
  urine_potassium: [
    'urine',
    'The potassium that the kidneys pass into the urine. It varies with food.',
    'El potasio que los riñones pasan a la orina. Varía con los alimentos.',
  ],
  urine_calcium_24h: [
    'urine',
    'All the calcium that passes into the urine over a whole day.',
    'Todo el calcio que pasa a la orina durante un día completo.',
  ],
  urine_osmolality: [
    'osmolality',
    'The concentration of particles dissolved in the urine, which shows how the kidneys save or shed water.',
    'La concentración de partículas disueltas en la orina. Muestra cómo retienen o eliminan agua los riñones.',
  ],
} satisfies Notes;
