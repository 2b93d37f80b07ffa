import { defineText } from '@/i18n';

export const [useStudyText] = defineText(
  'health-study',
  {
    title: 'Study of {{date}}',
    original: 'Original',
    openOriginal: 'Open {{name}}',
    reading: 'Study reading',
    readingHint: 'Each value in plain words',
    report: 'Report',
    reportHint: 'For your doctor, as PDF or audio',
    correct: 'Correct study',
    compare: 'Compare with another study',
    delete: 'Delete study',
    deleteTitle: 'Delete this study?',
    deleteHint:
      'Its values leave your charts, and its original and any report are erased. This cannot be undone.',
    deleteConfirm: 'Delete',
    mark: 'Lab’s mark: {{mark}}',
  },
  {
    title: 'Estudio del {{date}}',
    original: 'Original',
    openOriginal: 'Abrir {{name}}',
    reading: 'Lectura del estudio',
    readingHint: 'Cada valor en palabras sencillas',
    report: 'Informe',
    reportHint: 'Para su consulta, en PDF o audio',
    correct: 'Corregir estudio',
    compare: 'Comparar con otro estudio',
    delete: 'Eliminar estudio',
    deleteTitle: '¿Eliminar este estudio?',
    deleteHint:
      'Sus valores salen de las gráficas y se borran el original y cualquier informe. No se puede deshacer.',
    deleteConfirm: 'Eliminar',
    mark: 'Marca del laboratorio: {{mark}}',
  },
);
