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
    crashed: 'Something went wrong',
    crashedHint: 'The app ran into a fault. Your drafts are safe.',
    recover: 'Open the app again',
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
    crashed: 'Algo salió mal',
    crashedHint: 'La aplicación tuvo un fallo. Sus borradores están a salvo.',
    recover: 'Volver a abrirla',
    toStart: 'Ir al inicio',
  },
);
