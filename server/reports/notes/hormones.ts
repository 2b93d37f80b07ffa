import type { Notes } from './note';

export const hormones = {
  tsh: [
    'thyroid',
    'The hormone with which the pituitary gland tells the thyroid how much to work.',
    'La hormona con la que la hipófisis le ordena a la tiroides cuánto trabajar.',
  ],
  t4_free: [
    'thyroid',
    'The part of the main thyroid hormone that is not bound to proteins and can enter tissues.',
    'La parte de la principal hormona tiroidea que no va unida a proteínas y puede entrar en los tejidos.',
  ],
  t4_total: [
    'thyroid',
    'All of the main thyroid hormone in the blood, both free and bound to proteins.',
    'Toda la tiroxina, la principal hormona tiroidea, tanto libre como unida a proteínas.',
  ],
  t3_free: [
    'thyroid',
    'The unbound part of the most active thyroid hormone, which sets the pace at which the body uses energy.',
    'La parte libre de la hormona tiroidea más activa, que marca el ritmo al que el cuerpo usa la energía.',
  ],
  t3_total: [
    'thyroid',
    'All of the most active thyroid hormone in the blood, both free and bound to proteins.',
    'Toda la triyodotironina, la hormona tiroidea más activa, tanto libre como unida a proteínas.',
  ],
  t3_reverse: [
    'thyroid',
    'An inactive form of thyroid hormone that the body makes from T4.',
    'Una forma inactiva de hormona tiroidea que el cuerpo produce a partir de la T4.',
  ],
  t3_uptake: [
    'thyroid',
    'An indirect measure of the proteins that carry thyroid hormones in the blood.',
    'Una medida indirecta de las proteínas que transportan las hormonas tiroideas en la sangre.',
  ],
  tpo_antibodies: [
    'thyroid',
    'Antibodies against an enzyme that the thyroid uses to make its hormones.',
    'Anticuerpos contra una enzima que la tiroides usa para producir sus hormonas.',
  ],
  thyroglobulin_antibodies: [
    'thyroid',
    'Antibodies against the protein from which the thyroid makes its hormones.',
    'Anticuerpos contra la proteína con la que la tiroides produce sus hormonas.',
  ],
  thyroglobulin: [
    'thyroglobulin',
    'A protein that only thyroid tissue makes, as the raw material of its hormones.',
    'Una proteína que solo produce el tejido tiroideo, como materia prima de sus hormonas.',
  ],
  testosterone: [
    'testosterone',
    'A sex hormone that acts on muscle, bone and fertility. It varies with sex, age and the time of day.',
    'Una hormona sexual que actúa en los músculos, los huesos y la fertilidad. Varía con el sexo, la edad y la hora.',
  ],
  testosterone_free: [
    'testosterone',
    'The small part of the testosterone that is not bound to proteins and can act on tissues.',
    'La pequeña parte de la testosterona que no va unida a proteínas y puede actuar en los tejidos.',
  ],
  shbg: [
    'shbg',
    'A protein from the liver that binds sex hormones and so sets how much of them is free to act.',
    'Una proteína del hígado que se une a las hormonas sexuales y determina cuántas quedan libres para actuar.',
  ],
  estradiol: [
    'estrogen',
    'The main estrogen, which acts on reproduction and bone. It varies with sex, age and the menstrual cycle.',
    'El estrógeno principal, que actúa en la reproducción y los huesos. Varía con el sexo, la edad y el ciclo menstrual.',
  ],
  progesterone: [
    'progesterone',
    'A hormone that prepares the womb for pregnancy. It varies widely through the menstrual cycle.',
    'Una hormona que prepara el útero para el embarazo. Varía mucho a lo largo del ciclo menstrual.',
  ],
  hydroxyprogesterone: [
    'hormones',
    'A substance that the adrenal glands make on the way to cortisol.',
    'Una sustancia que producen las glándulas suprarrenales como paso previo al cortisol.',
  ],
  fsh: [
    'fsh',
    'A pituitary hormone that helps eggs mature and sperm form. It varies with age and the menstrual cycle.',
    'Una hormona de la hipófisis que ayuda a madurar óvulos y formar espermatozoides. Varía con la edad y el ciclo.',
  ],
  lh: [
    'lh',
    'A pituitary hormone that triggers ovulation and prompts the testicles to make testosterone.',
    'Una hormona de la hipófisis que provoca la ovulación y hace que los testículos produzcan testosterona.',
  ],
  prolactin: [
    'prolactin',
    'A pituitary hormone that prompts the breasts to make milk. Sleep, stress and pregnancy affect it.',
    'Una hormona de la hipófisis que estimula la producción de leche. Influyen el sueño, el estrés y el embarazo.',
  ],
  amh: [
    'amh',
    'A hormone of the ovaries and testicles. In women it reflects the supply of eggs.',
    'Una hormona de los ovarios y los testículos. En las mujeres refleja la reserva de óvulos.',
  ],
  hcg: [
    'hcg',
    'A hormone made mainly by the placenta. During pregnancy it changes from week to week.',
    'Una hormona que produce sobre todo la placenta. Durante el embarazo cambia de semana en semana.',
  ],
  dhea_sulfate: [
    'dhea',
    'An adrenal hormone from which the body makes sex hormones. It varies with age.',
    'Una hormona suprarrenal con la que el cuerpo produce hormonas sexuales. Varía con la edad.',
  ],
  androstenedione: [
    'hormones',
    'A hormone of the adrenal glands, ovaries and testicles that the body turns into testosterone and estrogen.',
    'Una hormona de las suprarrenales, los ovarios y los testículos que se convierte en testosterona y estrógenos.',
  ],
  cortisol: [
    'cortisol',
    'An adrenal hormone that helps the body handle stress and use energy. It usually peaks in the morning.',
    'Una hormona suprarrenal que ayuda a responder al estrés y a usar la energía. Su máximo suele ser por la mañana.',
  ],
  cortisol_evening: [
    'cortisol',
    'The adrenal stress hormone, measured late in the day, hours after its usual morning peak.',
    'La hormona suprarrenal del estrés, medida por la tarde, horas después de su máximo habitual de la mañana.',
  ],
  acth: [
    'cortisol',
    'The hormone with which the pituitary gland tells the adrenal glands to make cortisol.',
    'La hormona con la que la hipófisis ordena a las glándulas suprarrenales producir cortisol.',
  ],
  pth: [
    'pth',
    'A hormone from small glands in the neck that controls the calcium in the blood.',
    'Una hormona de unas pequeñas glándulas del cuello que regula el calcio de la sangre.',
  ],
  igf_1: [
    'igf_1',
    'A hormone that the liver makes in response to growth hormone. It varies with age.',
    'Una hormona que el hígado produce en respuesta a la hormona de crecimiento. Varía con la edad.',
  ],
  growth_hormone: [
    'igf_1',
    'A pituitary hormone for growth and metabolism. It comes in bursts, so one sample says little.',
    'Una hormona de la hipófisis para el crecimiento y el metabolismo. Sale en pulsos, y una sola muestra dice poco.',
  ],
  aldosterone: [
    'aldosterone',
    'An adrenal hormone that helps control blood pressure by balancing sodium and potassium.',
    'Una hormona suprarrenal que ayuda a regular la presión arterial al equilibrar el sodio y el potasio.',
  ],
} satisfies Notes;
