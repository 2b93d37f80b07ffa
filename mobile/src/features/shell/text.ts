import { defineText } from '@/i18n';

export const [useText] = defineText(
  'shell',
  {
    catalog: 'Catalog',
    cases: 'My cases',
    track: 'Track',
    health: 'Health',
    profile: 'Profile',
    notFound: 'Page not found',
    notFoundHint: 'This link leads nowhere in the app.',
    toStart: 'Go to the start',
  },
  {
    catalog: 'Catálogo',
    cases: 'Mis casos',
    track: 'Seguir',
    health: 'Salud',
    profile: 'Perfil',
    notFound: 'Página no encontrada',
    notFoundHint: 'Este enlace no lleva a ninguna parte de la aplicación.',
    toStart: 'Ir al inicio',
  },
);
