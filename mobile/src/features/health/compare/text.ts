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
    otherUnits: 'Units do not convert',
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
    otherUnits: 'Las unidades no se convierten',
    needTwo: 'Se necesitan dos estudios para comparar',
  },
);
