import { defineErrorText, defineText } from '@/i18n';

defineErrorText(
  { empty_period: 'None of these tests has a result in this period. Choose a longer one.' },
  {
    empty_period: 'Ninguna de estas pruebas tiene resultados en este periodo. Elija uno más largo.',
  },
);

export const [useVisitText] = defineText(
  'visit',
  {
    title: 'Prepare a visit',
    subtitle: 'One PDF for the doctor, with a chart and a table for each test.',
    tests: 'Tests to bring',
    proposed: 'We propose what is out of range, has moved steadily or is pinned.',
    noneProposed: 'We have nothing to propose. Choose the tests that you want to talk about.',
    pinned: 'Pinned',
    addTests: 'Add other tests',
    done: 'Done',
    period: 'Period',
    questions: 'My questions',
    questionsLabel: 'What do you want to ask?',
    questionsHint: 'One question on each line.',
    tooManyQuestions: 'Keep to {{most}} questions of up to {{length}} characters each.',
    preview: 'What it will say',
    noResults: 'There are no results to bring yet',
    toHealth: 'Go to Health',
  },
  {
    title: 'Preparar consulta',
    subtitle: 'Un solo PDF para la consulta, con una gráfica y una tabla por prueba.',
    tests: 'Pruebas que llevar',
    proposed: 'Proponemos lo que está fuera de rango, cambia de forma sostenida o está fijado.',
    noneProposed: 'No tenemos nada que proponer. Elija las pruebas de las que quiere hablar.',
    pinned: 'Fijada',
    addTests: 'Añadir otras pruebas',
    done: 'Listo',
    period: 'Periodo',
    questions: 'Mis preguntas',
    questionsLabel: '¿Qué quiere preguntar?',
    questionsHint: 'Una pregunta por línea.',
    tooManyQuestions: 'Escriba hasta {{most}} preguntas de hasta {{length}} caracteres cada una.',
    preview: 'Lo que dirá',
    noResults: 'Aún no hay resultados que llevar',
    toHealth: 'Ir a Salud',
  },
);
