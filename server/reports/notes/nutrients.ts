import { alike, type Notes } from './note';

export const nutrients = {
  iron: [
    'iron',
    'The iron travelling in the blood, which the body uses to make hemoglobin. It varies through the day.',
    'El hierro que circula en la sangre, con el que el cuerpo produce hemoglobina. Varía a lo largo del día.',
  ],
  ferritin: [
    'ferritin',
    'The protein that stores iron, so it reflects the body’s reserves. Inflammation affects it too.',
    'La proteína que almacena el hierro, por lo que refleja las reservas. La inflamación también influye en ella.',
  ],
  transferrin: [
    'iron',
    'The protein that carries iron through the blood.',
    'La proteína que transporta el hierro por la sangre.',
  ],
  tibc: [
    'iron',
    'How much iron the proteins of the blood could carry in all.',
    'Cuánto hierro podrían transportar en total las proteínas de la sangre.',
  ],
  uibc: [
    'iron',
    'How much room for iron is still free on the proteins that carry it.',
    'Cuánto espacio libre para el hierro queda en las proteínas que lo transportan.',
  ],
  transferrin_saturation: [
    'iron',
    'The share of the room on transferrin, the carrier protein, that iron fills.',
    'La parte de la capacidad de la transferrina, la proteína de transporte, que ocupa el hierro.',
  ],
  haptoglobin: [
    'haptoglobin',
    'A protein from the liver that collects the hemoglobin spilled by broken red blood cells.',
    'Una proteína del hígado que recoge la hemoglobina que sueltan los glóbulos rojos al romperse.',
  ],
  vitamin_d: [
    'vitamin_d',
    'The body’s reserve of the vitamin that helps it absorb calcium. It comes from sunlight and food.',
    'La reserva de la vitamina que ayuda a absorber el calcio. Procede de la luz del sol y de los alimentos.',
  ],
  vitamin_d3: [
    'vitamin_d',
    'The part of the vitamin D reserve in the form that the skin makes and animal foods provide.',
    'La parte de la reserva de vitamina D en la forma que produce la piel y aportan los alimentos animales.',
  ],
  calcitriol: [
    'vitamin_d',
    'The active form of vitamin D, made mainly in the kidneys. It does not show the body’s reserve.',
    'La forma activa de la vitamina D, producida sobre todo en los riñones. No muestra las reservas del cuerpo.',
  ],
  vitamin_b12: [
    'vitamin_b',
    'A vitamin from animal foods that the body uses for nerves and to make red blood cells.',
    'Una vitamina de los alimentos animales que el cuerpo usa para los nervios y para formar glóbulos rojos.',
  ],
  folate: [
    'vitamin_b',
    'A B vitamin that the body uses to make new cells, red blood cells among them.',
    'Una vitamina del grupo B que el cuerpo usa para formar células nuevas, entre ellas los glóbulos rojos.',
  ],
  vitamin_a: [
    'vitamins',
    'A vitamin for sight, skin and the body’s defences, stored in the liver.',
    'Una vitamina para la vista, la piel y las defensas, que se almacena en el hígado.',
  ],
  vitamin_e: [
    'vitamins',
    'A vitamin that protects cells from oxidation. It travels with the fats in the blood.',
    'Una vitamina que protege a las células de la oxidación. Viaja con las grasas de la sangre.',
  ],
  vitamin_c: [
    'vitamins',
    'A vitamin that helps make collagen, heal wounds and absorb iron.',
    'Una vitamina que ayuda a formar colágeno, cerrar heridas y absorber el hierro.',
  ],
  vitamin_b1: [
    'vitamin_b',
    'Thiamine, a vitamin that helps turn food into energy for the nerves and heart.',
    'La tiamina, una vitamina que ayuda a convertir los alimentos en energía para los nervios y el corazón.',
  ],
  vitamin_b6: [
    'vitamin_b',
    'A vitamin that helps the body use protein and make hemoglobin and nerve messengers.',
    'Una vitamina que ayuda a aprovechar las proteínas y a formar hemoglobina y mensajeros nerviosos.',
  ],
  zinc: [
    'minerals',
    'A mineral that the body uses in small amounts for its defences, growth and healing.',
    'Un mineral que el cuerpo usa en pequeñas cantidades para las defensas, el crecimiento y la cicatrización.',
  ],
  copper: [
    'minerals',
    'A mineral that the body uses in small amounts to handle iron and build tissues.',
    'Un mineral que el cuerpo usa en pequeñas cantidades para aprovechar el hierro y formar tejidos.',
  ],
  selenium: [
    'minerals',
    'A mineral that the body uses in small amounts for the thyroid and to protect cells.',
    'Un mineral que el cuerpo usa en pequeñas cantidades para la tiroides y para proteger las células.',
  ],
  ceruloplasmin: [
    'ceruloplasmin',
    'A protein from the liver that carries most of the copper in the blood.',
    'Una proteína del hígado que transporta casi todo el cobre de la sangre.',
  ],
  lead: [
    'lead',
    'A toxic metal that can enter the body from old paint, pipes, glazes or work.',
    'Un metal tóxico que puede entrar en el cuerpo por pinturas viejas, tuberías, barro vidriado o el trabajo.',
  ],
  ...alike(
    ['lithium', 'valproate', 'digoxin'],
    [
      'drug_levels',
      'How much of this medicine is in the blood. The timing of the sample affects it.',
      'La cantidad de este medicamento que hay en la sangre. Influye la hora de la muestra.',
    ],
  ),
  ethanol: [
    'alcohol',
    'The alcohol in the blood at the moment the sample was drawn.',
    'El alcohol que había en la sangre en el momento de la extracción.',
  ],
} satisfies Notes;
