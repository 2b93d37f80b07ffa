import { defineErrorText, defineText } from '@/i18n';

defineErrorText(
  {
    reading_unavailable:
      'The notes could not be written this time. Your study is saved, and its report is still available.',
  },
  {
    reading_unavailable:
      'Esta vez no se pudieron escribir las notas. Su estudio está guardado y su informe sigue disponible.',
  },
);

export const [useText] = defineText(
  'reports',
  {
    reading: 'Study reading',
    report: 'Report',
    study: 'Study of {{date}}',
    educational: 'Educational',
    model: 'Written by AI',
    reference: 'From reference notes',
    writing: 'Preparing the reading. This can take a minute.',
    unavailable: 'Reading unavailable',
    retry: 'Retry',
    outdated: 'Outdated: your results changed after this was written.',
    update: 'Update',
    openReport: 'Open the report',
    sources: 'Sources',
    export: 'Export PDF',
    print: 'Print',
    fileName: 'report',
  },
  {
    reading: 'Lectura del estudio',
    report: 'Informe',
    study: 'Estudio del {{date}}',
    educational: 'Educativo',
    model: 'Escrita por IA',
    reference: 'De notas de referencia',
    writing: 'Preparando la lectura. Puede tardar un minuto.',
    unavailable: 'Lectura no disponible',
    retry: 'Reintentar',
    outdated: 'Sin actualizar: sus resultados cambiaron después de escribirse este texto.',
    update: 'Actualizar',
    openReport: 'Abrir el informe',
    sources: 'Fuentes',
    export: 'Exportar PDF',
    print: 'Imprimir',
    fileName: 'informe',
  },
);
