import { defineText } from '@/i18n';

export const [useStudyText] = defineText(
  'health-study',
  {
    title: 'Study of {{date}}',
    original: 'Original',
    openOriginal: 'Open {{name}}',
    reading: 'Study reading',
    report: 'Report',
    correct: 'Correct study',
    compare: 'Compare with another study',
    delete: 'Delete study',
    deleteTitle: 'Delete this study?',
    deleteHint:
      'Its values leave your charts, and its original and any report are erased. This cannot be undone.',
    deleteConfirm: 'Delete',
    urine: 'Urine',
    saliva: 'Saliva',
    stool: 'Stool',
    csf: 'Spinal fluid',
    other: 'Other sample',
  },
  {
    title: 'Estudio del {{date}}',
    original: 'Original',
    openOriginal: 'Abrir {{name}}',
    reading: 'Lectura del estudio',
    report: 'Informe',
    correct: 'Corregir estudio',
    compare: 'Comparar con otro estudio',
    delete: 'Eliminar estudio',
    deleteTitle: '¿Eliminar este estudio?',
    deleteHint:
      'Sus valores salen de las gráficas y se borran el original y cualquier informe. No se puede deshacer.',
    deleteConfirm: 'Eliminar',
    urine: 'Orina',
    saliva: 'Saliva',
    stool: 'Heces',
    csf: 'Líquido cefalorraquídeo',
    other: 'Otra muestra',
  },
);
