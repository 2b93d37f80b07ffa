const en = {
  title: 'Lab results over time',
  fileName: 'lab-results',
  born: (date: string) => `born ${date}`,
  period: (first: string, last: string) => (first === last ? first : `${first} to ${last}`),
  questions: 'My questions',
  latestResults: 'Latest results',
  notes: 'My notes',
  untested: 'Not tested in this period',
  date: 'Date',
  lab: 'Lab',
  latest: (date: string, standing: string) => `On ${date}: ${standing}`,
  outside: (outside: number, total: number) => `Out of range in ${outside} of ${total} results.`,
  target: (target: string) => `Target agreed with the doctor: ${target}.`,
  newestOnly: (count: number) => `Only the newest ${count} results are shown.`,
  band: 'Shaded: the lab’s range. A triangle marks a result outside it.',
  targetLine: 'Dashed line: the target.',
  noLab: 'Lab not named',
  studies: (count: number, period: string) =>
    `${count === 1 ? '1 study' : `${count} studies`}, ${period}`,
};

const es: typeof en = {
  title: 'Resultados de laboratorio en el tiempo',
  fileName: 'resultados',
  born: (date) => `nacimiento: ${date}`,
  period: (first, last) => (first === last ? first : `del ${first} al ${last}`),
  questions: 'Mis preguntas',
  latestResults: 'Últimos resultados',
  notes: 'Mis notas',
  untested: 'Sin resultados en este periodo',
  date: 'Fecha',
  lab: 'Laboratorio',
  latest: (date, standing) => `El ${date}: ${standing}`,
  outside: (outside, total) => `Fuera de rango en ${outside} de ${total} resultados.`,
  target: (target) => `Meta acordada en consulta: ${target}.`,
  newestOnly: (count) => `Solo se muestran los últimos ${count} resultados.`,
  band: 'Sombreado: el rango del laboratorio. Un triángulo marca un resultado fuera de él.',
  targetLine: 'Línea discontinua: la meta.',
  noLab: 'Laboratorio sin nombre',
  studies: (count, period) => `${count === 1 ? '1 estudio' : `${count} estudios`}, ${period}`,
};

export const VISIT_TEXT = { en, es };
