import { defineText } from '@/i18n';

export const [useText] = defineText(
  'agencies',
  {
    title: 'Choose your agency',
    subtitle: 'What you file goes only to the agency you choose. You can switch at any time.',
    searchLabel: 'Search agencies',
    search: 'Search',
    active: 'Active',
    none: 'No agencies are listed yet',
    noMatch: 'No agency matches your search',
    noMatchHint: 'Try the name of your town or region.',
  },
  {
    title: 'Elija su organismo',
    subtitle: 'Lo que presente llega solo al organismo que elija. Puede cambiarlo cuando quiera.',
    searchLabel: 'Buscar organismos',
    search: 'Buscar',
    active: 'Activo',
    none: 'Aún no hay organismos',
    noMatch: 'Ningún organismo coincide con la búsqueda',
    noMatchHint: 'Pruebe con el nombre de su municipio o región.',
  },
);
