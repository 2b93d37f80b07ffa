import { alike, type Notes } from './note';

export const immunity = {
  crp: [
    'crp',
    'A protein that the liver makes in response to inflammation, wherever it is and whatever its cause.',
    'Una proteína que el hígado produce en respuesta a la inflamación, sea cual sea su lugar o su causa.',
  ],
  crp_sensitive: [
    'crp',
    'C-reactive protein measured in very small amounts, often as one part of a check on the heart and arteries.',
    'La proteína C reactiva medida en cantidades muy pequeñas, a menudo al estudiar el corazón y las arterias.',
  ],
  esr: [
    'esr',
    'How fast red blood cells settle in a tube, an indirect measure of inflammation. It varies with age and sex.',
    'La rapidez con que se asientan los glóbulos rojos en un tubo, una medida indirecta de la inflamación.',
  ],
  procalcitonin: [
    'procalcitonin',
    'A protein that many tissues release as the body responds to bacteria.',
    'Una proteína que liberan muchos tejidos al responder el cuerpo a las bacterias.',
  ],
  rheumatoid_factor: [
    'rheumatoid_factor',
    'An antibody that binds the body’s own antibodies. It is used in studying joint symptoms.',
    'Un anticuerpo que se une a otros anticuerpos del propio cuerpo. Se usa al estudiar molestias articulares.',
  ],
  ccp_antibodies: [
    'ccp',
    'Antibodies against certain proteins of the body itself. They are used in studying joint symptoms.',
    'Anticuerpos contra ciertas proteínas del propio cuerpo. Se usan al estudiar molestias articulares.',
  ],
  aso: [
    'streptococcus',
    'Antibodies that the body makes after meeting streptococcus bacteria. They can last for months.',
    'Anticuerpos que el cuerpo produce tras el contacto con el estreptococo. Pueden durar meses.',
  ],
  iga: [
    'antibodies',
    'The kind of antibody that guards the linings of the airways and the gut.',
    'El tipo de anticuerpo que protege las mucosas de las vías respiratorias y del intestino.',
  ],
  igg: [
    'antibodies',
    'The most common kind of antibody in the blood, which gives lasting protection against germs.',
    'El tipo de anticuerpo más abundante en la sangre, que da protección duradera contra los microbios.',
  ],
  igm: [
    'antibodies',
    'The kind of antibody that the body makes first on meeting a new germ.',
    'El tipo de anticuerpo que el cuerpo produce primero ante un microbio nuevo.',
  ],
  ige: [
    'ige',
    'The kind of antibody involved in allergic reactions and in the defence against parasites.',
    'El tipo de anticuerpo que interviene en las reacciones alérgicas y en la defensa contra los parásitos.',
  ],
  ...alike(
    ['complement_c3', 'complement_c4'],
    [
      'general',
      'One of a chain of blood proteins that help antibodies clear away germs.',
      'Una de las proteínas de la sangre que actúan en cadena y ayudan a los anticuerpos a eliminar microbios.',
    ],
  ),
  ...alike(
    ['cd4', 'cd4_percent'],
    [
      'cd4',
      'The lymphocytes that direct the rest of the body’s defences.',
      'Los linfocitos que coordinan al resto de las defensas del cuerpo.',
    ],
  ),
  ...alike(
    ['cd8', 'cd8_percent'],
    [
      'cd4',
      'The lymphocytes that destroy cells invaded by viruses.',
      'Los linfocitos que destruyen las células invadidas por virus.',
    ],
  ),
  cd4_cd8_ratio: [
    'cd4',
    'CD4 cells divided by CD8 cells, which shows the balance between these kinds of lymphocyte.',
    'Los linfocitos CD4 divididos entre los CD8. Muestra el equilibrio entre ambos tipos.',
  ],
  calprotectin: [
    'calprotectin',
    'A protein of white blood cells, measured in stool as a gauge of inflammation in the gut.',
    'Una proteína de los glóbulos blancos, que se mide en las heces para valorar la inflamación del intestino.',
  ],
  psa: [
    'psa',
    'A protein made by the prostate. It varies with age, the size of the gland and many other things.',
    'Una proteína que produce la próstata. Varía con la edad, el tamaño de la glándula y muchas otras causas.',
  ],
  ...alike(
    ['psa_free', 'psa_free_percent'],
    [
      'psa',
      'The part of the prostate’s protein that is not bound to others. It is read together with total PSA.',
      'La parte de la proteína de la próstata que no va unida a otras. Se interpreta junto con el PSA total.',
    ],
  ),
  cea: [
    'markers',
    'A protein that is plentiful before birth and scarce in adults. Smoking affects it, and alone it says little.',
    'Una proteína abundante antes de nacer y escasa en adultos. El tabaco influye en ella, y por sí sola dice poco.',
  ],
  afp: [
    'markers',
    'A protein that the liver makes mostly before birth. Pregnancy affects it, and alone it says little.',
    'Una proteína que el hígado produce sobre todo antes de nacer. Varía con el embarazo, y por sí sola dice poco.',
  ],
  ca_125: [
    'markers',
    'A protein from the linings of the abdomen and pelvis. Menstruation affects it, and alone it says little.',
    'Una proteína de los tejidos que recubren el abdomen y la pelvis. Varía con la menstruación, y por sí sola dice poco.',
  ],
  ca_19_9: [
    'markers',
    'A substance shed by cells of the pancreas, bile ducts and gut. Alone it says little.',
    'Una sustancia que liberan células del páncreas, las vías biliares y el intestino. Por sí sola dice poco.',
  ],
  ca_15_3: [
    'markers',
    'A protein shed by cells of the breast and other glands. Alone it says little.',
    'Una proteína que liberan células de la mama y de otras glándulas. Por sí sola dice poco.',
  ],
  beta_2_microglobulin: [
    'markers',
    'A small protein shed from the surface of most cells, which the kidneys filter out.',
    'Una proteína pequeña que se desprende de la superficie de casi todas las células y que filtran los riñones.',
  ],
} satisfies Notes;
