import { stemmer } from '@orama/stemmers/spanish';
import { wordSet, type Grammar } from '../grammar';
import { LIFE_WORDS } from './life-words';
import { PAPERWORK_WORDS } from './paperwork-words';
import { PLACE_AND_TRADE_WORDS } from './place-and-trade-words';

// Without a word list `-es` is ambiguous (planes, carnes), so a final e is dropped from both.
const singular = (word: string) =>
  word.length < 4
    ? word
    : word
        .replace(/([aeiou])s$/, '$1')
        .replace(/(.[aeiou][dlnrsy])e$/, '$1')
        .replace(/([aeiou])ce$/, '$1z');

/** The stemmer knows these endings only with their accents, which typing loses. */
const accented = (word: string) =>
  word
    .replace(/([au])cion$/, '$1ción')
    .replace(/(...)i$/, '$1í')
    .replace(/(..)(ar|er|ir)(me|te|se|nos|lo|la|le)$/, '$1$2');

export const spanish: Grammar = {
  singular,
  stem: (word) =>
    stemmer(accented(singular(word)))
      .replace(/(...)(i|[ai]mient|a)$/, '$1')
      .replace(/scri(pcion|t)$/, 'scrib'),
  sound: (word) =>
    word
      .replace(/(^|[^c])h/g, '$1')
      .replace(/v/g, 'b')
      .replace(/c(?=[ei])|z|x/g, 's')
      .replace(/g(?=[ei])/g, 'j')
      .replace(/qu|c(?!h)/g, 'k')
      .replace(/ll|y/g, 'i')
      .replace(/m(?=[bp])/g, 'n')
      .replace(/ks/g, 's')
      .replace(/(.)\1/g, '$1'),
  stopWords: wordSet(`
    a al algo alguien algun alguna ante aqui asi como con cual cuales cuando cuanto cuanta de debo
    del desde donde e el ella ellos en entre era es esa ese eso esta estaba estan estar este esto
    estoy fue ha han hasta hay he hola la las le les lo los me mi mia mio mis muy ni nos nuestra
    nuestro o para pero por porque pues que quien se sea ser si sido sobre son soy su sus tambien te
    tu tus u un una unas uno unos y ya yo favor gracias quiero quisiera queremos quiere necesito
    necesita necesitamos ocupo deseo gustaria puedo puede podria tengo tiene tenemos tener voy va
    vamos hago busco`),
  lightWords: wordSet(`
    acabo ahora ano anos ayer ayuda buscar compre conseguir consigo dar dia dias documento documentos
    emision expedicion formulario gestion gestionar hace hacer hoy informacion ir linea llevar mas
    mes meses mismo no nueva nuevo obtencion obtener obtengo online otra otro papel papeles pasa
    pedir persona pido poder poner presentar procedimiento proceso propia propio realizar recien
    requisitos saber sacar saco servicio servicios sin solicitar solicito solicitud tramitar tramite
    tramites urgente usar ver vez`),
  actionWords: wordSet(`
    abrir actualizar autorizacion cambiar cambio cancelar carne carnet certificacion certificado
    constancia consulta consultar inscribir inscripcion licencia pagar pago perdi perdio permiso
    registrar registro renovacion renovar reponer reposicion robaron tarjeta vencida vencido vencio`),
  question: {
    opening: /^(?:cuando|cuant[oa]s?|cual(?:es)?|como (?:va|se si)|saber)\b/,
    answeredBy: 'consulta',
  },
  everydayWords: [PAPERWORK_WORDS, LIFE_WORDS, PLACE_AND_TRADE_WORDS].join('\n'),
};
