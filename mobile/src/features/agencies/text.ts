import { defineText } from '@/i18n';

export const [useText] = defineText(
  'agencies',
  {
    title: 'Choose your agency',
    subtitle: 'What you file goes only to the agency you choose. You can switch at any time.',
    searchLabel: 'Search agencies',
    search: 'Search',
    active: 'Active',
    verify: 'Verify a document',
    unknownAgency: 'The agency in this link is not listed',
    chooseAgency: 'Choose an agency',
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
    verify: 'Verificar un documento',
    unknownAgency: 'El organismo de este enlace no está en la lista',
    chooseAgency: 'Elegir un organismo',
    none: 'Aún no hay organismos',
    noMatch: 'Ningún organismo coincide con la búsqueda',
    noMatchHint: 'Pruebe con el nombre de su municipio o región.',
  },
);
