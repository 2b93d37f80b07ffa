import { alike, type Notes } from './note';

export const metabolism = {
  glucose: [
    'glucose',
    'The sugar in the blood that cells use for energy. It depends on how long ago you ate.',
    'El azúcar de la sangre que las células usan como energía. Depende de cuánto hace que comió.',
  ],
  glucose_after_meal: [
    'glucose',
    'Blood sugar some time after eating, which shows how the body handles a meal.',
    'El azúcar de la sangre un tiempo después de comer. Muestra cómo procesa el cuerpo una comida.',
  ],
  glucose_random: [
    'glucose',
    'Blood sugar at any time of day, without fasting.',
    'El azúcar de la sangre a cualquier hora del día, sin ayuno.',
  ],
  ...alike(
    ['glucose_load_1h', 'glucose_load_2h'],
    [
      'glucose',
      'Blood sugar at a set time after a measured sweet drink, which shows how fast the body clears it.',
      'El azúcar de la sangre a un tiempo fijo tras una bebida dulce. Muestra con qué rapidez lo procesa el cuerpo.',
    ],
  ),
  hba1c: [
    'hba1c',
    'The share of hemoglobin with sugar attached. It reflects average blood sugar over the last 2 to 3 months.',
    'La parte de la hemoglobina que lleva azúcar unido. Refleja el promedio de glucosa de los últimos 2 a 3 meses.',
  ],
  average_glucose: [
    'hba1c',
    'An estimate of average blood sugar over recent months, worked out from hemoglobin A1c.',
    'Una estimación del promedio de glucosa de los últimos meses, calculada con la HbA1c.',
  ],
  fructosamine: [
    'glucose',
    'Blood proteins with sugar attached. They reflect average blood sugar over the last 2 to 3 weeks.',
    'Proteínas de la sangre que llevan azúcar unido. Reflejan el promedio de glucosa de las últimas 2 a 3 semanas.',
  ],
  insulin: [
    'insulin',
    'The hormone from the pancreas that lets sugar pass from the blood into cells.',
    'La hormona del páncreas que permite que el azúcar pase de la sangre a las células.',
  ],
  c_peptide: [
    'c_peptide',
    'A substance that the pancreas releases along with insulin, so it shows how much of it the body makes.',
    'Una sustancia que el páncreas libera junto con la insulina. Muestra cuánta produce el cuerpo.',
  ],
  homa_ir: [
    'insulin',
    'A figure worked out from fasting glucose and insulin. It estimates how the body responds to that hormone.',
    'Una cifra calculada con la glucosa y la insulina en ayunas. Estima cómo responde el cuerpo a esa hormona.',
  ],
  cholesterol: [
    'cholesterol',
    'All the cholesterol in the blood. The body uses this fatty substance to build cells and hormones.',
    'Todo el colesterol de la sangre. El cuerpo usa esta sustancia grasa para formar células y hormonas.',
  ],
  hdl: [
    'cholesterol',
    'The cholesterol that is being carried back to the liver to be removed, often called the good kind.',
    'El colesterol que vuelve al hígado para ser eliminado, conocido como el bueno.',
  ],
  ldl: [
    'cholesterol',
    'The cholesterol that is being carried to the tissues. Over time it can build up in artery walls.',
    'El colesterol que viaja hacia los tejidos. Con el tiempo puede acumularse en las paredes de las arterias.',
  ],
  vldl: [
    'cholesterol',
    'The cholesterol in the particles that carry triglycerides from the liver. It is usually calculated.',
    'El colesterol de las partículas que llevan triglicéridos desde el hígado. Suele ser un valor calculado.',
  ],
  non_hdl: [
    'cholesterol',
    'Total cholesterol minus HDL, which leaves all the kinds that can build up in arteries.',
    'El colesterol total menos el HDL, es decir, todos los tipos que pueden acumularse en las arterias.',
  ],
  triglycerides: [
    'triglycerides',
    'The fat in which the body stores spare energy. Recent meals and alcohol affect it.',
    'La grasa en la que el cuerpo guarda la energía que le sobra. Influyen las comidas recientes y el alcohol.',
  ],
  cholesterol_hdl_ratio: [
    'cholesterol',
    'Total cholesterol divided by HDL, one way to sum up the balance of blood fats.',
    'El colesterol total dividido entre el HDL, una forma de resumir el equilibrio de las grasas de la sangre.',
  ],
  ldl_hdl_ratio: [
    'cholesterol',
    'LDL divided by HDL. It compares the cholesterol going to the tissues with that returning to the liver.',
    'El LDL dividido entre el HDL. Compara el colesterol que va a los tejidos con el que vuelve al hígado.',
  ],
  triglycerides_hdl_ratio: [
    'cholesterol',
    'Triglycerides divided by HDL. The figure depends on the units that the lab uses.',
    'Los triglicéridos divididos entre el HDL. La cifra depende de las unidades que use el laboratorio.',
  ],
  apo_a1: [
    'cholesterol',
    'The main protein of the HDL particles, which carry cholesterol back to the liver.',
    'La proteína principal de las partículas de HDL, que devuelven el colesterol al hígado.',
  ],
  apo_b: [
    'cholesterol',
    'A protein found once on each particle of LDL and its relatives, so it reflects how many there are.',
    'Una proteína presente una vez en cada partícula de LDL y sus similares. Refleja cuántas hay.',
  ],
  lipoprotein_a: [
    'lipoprotein_a',
    'A particle like LDL that carries cholesterol. Its amount is mostly inherited.',
    'Una partícula parecida al LDL que transporta colesterol. Su cantidad es sobre todo hereditaria.',
  ],
  total_lipids: [
    'cholesterol',
    'All the fats in the blood together, cholesterol and triglycerides among them.',
    'El conjunto de las grasas de la sangre, entre ellas el colesterol y los triglicéridos.',
  ],
} satisfies Notes;
