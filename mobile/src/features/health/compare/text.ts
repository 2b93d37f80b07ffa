import { defineText } from '@/i18n';

export const [useCompareText] = defineText(
  'health-compare',
  {
    earlier: 'Earlier',
    later: 'Later',
    change: 'Change',
    choose: 'Choose a study',
    inBoth: 'In both studies',
    inOne: 'In only one',
    notTested: 'Not tested',
    notComparable: 'Not directly comparable',
    needTwo: 'It takes two studies to compare',
  },
  {
    earlier: 'Anterior',
    later: 'Posterior',
    change: 'Cambiar',
    choose: 'Elija un estudio',
    inBoth: 'En ambos estudios',
    inOne: 'Solo en uno',
    notTested: 'No se midió',
    notComparable: 'Sin comparación directa',
    needTwo: 'Se necesitan dos estudios para comparar',
  },
);
