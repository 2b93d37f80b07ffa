import type { Procedure } from '@govproc/core/catalog';
import { fold } from '@govproc/core/language';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface Topic {
  icon: IconName;
  tone: Tone;
}

const topic = (icon: IconName, tone: Tone, starts: string) => ({
  icon,
  tone,
  pattern: new RegExp(`\\b(${starts.replaceAll(' ', '|').replaceAll('.', 's?\\b')})`),
});

// Beginnings of English and Spanish words; a dot ends the word. The first topic that fits wins.
const TOPICS = [
  topic('accessible', 'info', 'disab accessib discapac'),
  topic('elderly', 'warning', 'senior elderly pension retirement jubila adulto'),
  topic('local-parking', 'info', 'parking estacionam aparcam parqueo'),
  topic('pets', 'warning', 'animal pet. dog. veterinar mascota ganado livestock'),
  topic('favorite', 'danger', 'marri wedding matrimon'),
  topic('family-restroom', 'danger', 'birth child famil nacimiento ninez adopc adopt'),
  topic('flight', 'info', 'passport pasaporte visa. migra immigra citizenship aero aviat aviac'),
  topic('directions-car', 'info', 'vehic driv transport traffic transito conduc plate. placa.'),
  topic('water-drop', 'info', 'water agua. drenaje sewer'),
  topic('recycling', 'success', 'waste recycl basura residuo desecho recicl'),
  topic(
    'agriculture',
    'success',
    'agri agro farm. farmer farming fertiliz plaguicida semilla fitosanit fish pesca',
  ),
  topic('medical-services', 'danger', 'health medic hospital salud sanitari farmac pharma'),
  topic('school', 'warning', 'educa school student scholar escol escuela estudi beca. docente'),
  topic('park', 'success', 'environment ambient tree. arbol forest'),
  topic('bolt', 'warning', 'energ electric petrol hidrocarb'),
  topic('shield', 'neutral', 'police policia security seguridad arma. firearm crim'),
  topic('gavel', 'neutral', 'court. justic tribunal fine. multa mediaci appeal'),
  topic('payments', 'success', 'tax. taxes impuesto tribut benefit subsid money solvencia'),
  topic(
    'home-work',
    'warning',
    'hous home building propert vivienda construc catastro inmueble casa.',
  ),
  topic('add-road', 'neutral', 'street road. pothole calle. carretera'),
  topic('work', 'info', 'job. employ labour labor. laboral working trabaj emple'),
  topic(
    'storefront',
    'success',
    'business trade market stall negocio comerci empresa mercado econom',
  ),
  topic('theater-comedy', 'danger', 'cultur sport deporte artist muse teatro'),
  topic('badge', 'info', 'identi carne. carnet'),
  topic('verified', 'brand', 'certific constancia record'),
];
const GENERAL: Topic = { icon: 'description', tone: 'brand' };

function topicIn(text: string): Topic | undefined {
  const folded = fold(text);
  return TOPICS.find(({ pattern }) => pattern.test(folded));
}

/** Agencies publish no icons, so one is picked from the words of the name or the category. */
export const topicOf = ({ name, category }: Procedure): Topic =>
  topicIn(name) ?? topicIn(category) ?? GENERAL;
