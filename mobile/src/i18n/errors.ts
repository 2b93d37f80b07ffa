import type { Language } from '@govproc/core/language';
import { ApiError, AppError } from '@/services/errors';
import { defineText } from './define-text';
import { i18n, useLanguage } from './language';

/**
 * Adds sentences for a feature's own error codes, which `ErrorNotice` then shows. They load with the
 * feature, so a code that another feature can meet belongs in this file.
 */
export function defineErrorText<Code extends string>(
  en: Record<Code, string>,
  es: Record<NoInfer<Code>, string>,
): void {
  defineText('errors', en, es);
}

defineErrorText(
  {
    unknown: 'Something went wrong. Please try again.',
    offline: 'You are offline. Connect and try again.',
    unreachable: 'The server did not answer. Check your connection and try again.',
    unavailable: 'The service is not available right now. Try again in a few minutes.',
    insecure_server: 'This server has no encrypted address, so nothing was sent to it.',
    not_found: 'This was not found.',
    unauthorized: 'Your sign-in has expired. Sign in again; your drafts are kept.',
    account_required: 'Sign in to do this.',
    wrong_credentials: 'The email or the password is wrong.',
    wrong_password: 'That password is wrong.',
    wrong_code: 'That code is wrong, already used or expired.',
    email_taken: 'This email already has an account. Sign in, or reset its password.',
    mail_unavailable: 'This server cannot send email.',
    rate_limited_one: 'Too many attempts. Try again in {{count}} second.',
    rate_limited_other: 'Too many attempts. Try again in {{count}} seconds.',
    rate_limited_long: 'Too many attempts. Try again in {{minutes}} minutes.',
    status_conflict: 'The case has moved on, so this is no longer possible.',
    identity_required: 'The agency must confirm your identity first.',
    id_mismatch: 'That ID number is not the one in this account.',
    study_changed: 'Not saved: the study has changed. Save again to keep your version.',
    refused: 'Something that you entered was not accepted. Check it and try again.',
    no_room: 'There is no room for more of these. First delete one that you no longer need.',
    too_large: 'This is too large to send.',
    file_too_large: '{{name}} is too large. The size limit is {{limit}} MB.',
    file_wrong_type: '{{name}} is not a type of file accepted here. Use {{formats}}.',
    too_many_files: 'At most {{limit}} files fit here.',
    empty_file: 'This file is empty.',
    unsupported_type: 'This type of file is not accepted.',
    damaged_file: 'This file is damaged and cannot be read.',
    file_missing: 'Your files had to be uploaded again. Send once more when they finish.',
    file_lost: 'This file is no longer on the phone. Remove it and add it again.',
    storage_full: 'There is no room on this phone. Free some storage and try again.',
    camera_denied: 'The camera needs your permission. You can also choose a file.',
    location_denied:
      'Location permission was denied. This procedure must record where it is filed, so it cannot be submitted without it.',
    too_heavy:
      'This takes more time or memory than the server allows. Try a smaller or simpler file.',
    location_off: 'Location is off on this phone. Turn it on, then try again.',
    location_unsupported:
      'The app needs Google Play services to read your location, and this phone lacks them. File this procedure in the browser or on another phone.',
    location_unavailable: 'Your location could not be found. Try again outdoors or near a window.',
  },
  {
    unknown: 'Algo salió mal. Inténtelo de nuevo.',
    offline: 'No tiene conexión. Conéctese e inténtelo de nuevo.',
    unreachable: 'El servidor no respondió. Revise su conexión e inténtelo de nuevo.',
    unavailable: 'El servicio no está disponible ahora. Inténtelo en unos minutos.',
    insecure_server: 'Este servidor no tiene una dirección cifrada, así que no se le envió nada.',
    not_found: 'No se encontró.',
    unauthorized: 'Su sesión venció. Inicie sesión de nuevo; sus borradores se conservan.',
    account_required: 'Inicie sesión para hacer esto.',
    wrong_credentials: 'El correo o la contraseña no son correctos.',
    wrong_password: 'La contraseña no es correcta.',
    wrong_code: 'El código no es correcto, ya se usó o venció.',
    email_taken: 'Este correo ya tiene una cuenta. Inicie sesión o restablezca su contraseña.',
    mail_unavailable: 'Este servidor no puede enviar correo.',
    rate_limited_one: 'Demasiados intentos. Vuelva a intentarlo en {{count}} segundo.',
    rate_limited_other: 'Demasiados intentos. Vuelva a intentarlo en {{count}} segundos.',
    rate_limited_long: 'Demasiados intentos. Vuelva a intentarlo en {{minutes}} minutos.',
    status_conflict: 'El caso avanzó y esto ya no es posible.',
    identity_required: 'El organismo debe confirmar antes su identidad.',
    id_mismatch: 'Ese número de documento no es el de esta cuenta.',
    study_changed: 'No se guardó: el estudio cambió. Guarde de nuevo para conservar su versión.',
    refused: 'No se aceptó algo de lo que escribió. Revíselo e inténtelo de nuevo.',
    no_room: 'No caben más. Elimine antes algo que ya no necesite.',
    too_large: 'Es demasiado grande para enviarlo.',
    file_too_large: '{{name}} es demasiado grande. El límite de tamaño es {{limit}} MB.',
    file_wrong_type: '{{name}} no es un tipo de archivo admitido aquí. Use {{formats}}.',
    too_many_files: 'Aquí caben como máximo {{limit}} archivos.',
    empty_file: 'El archivo está vacío.',
    unsupported_type: 'No se admite este tipo de archivo.',
    damaged_file: 'El archivo está dañado y no se puede leer.',
    file_missing: 'Hubo que volver a subir sus archivos. Envíe de nuevo cuando terminen.',
    file_lost: 'El archivo ya no está en el teléfono. Quítelo y vuelva a añadirlo.',
    storage_full: 'No queda espacio en este teléfono. Libere espacio e inténtelo de nuevo.',
    camera_denied: 'La cámara necesita su permiso. También puede elegir un archivo.',
    location_denied:
      'Se denegó el permiso de ubicación. Este trámite debe registrar dónde se presenta, así que no puede enviarse sin ella.',
    too_heavy:
      'Esto requiere más tiempo o memoria de lo que permite el servidor. Pruebe con un archivo más pequeño o más sencillo.',
    location_off: 'La ubicación está desactivada en este teléfono. Actívela e inténtelo de nuevo.',
    location_unsupported:
      'La aplicación necesita los servicios de Google Play para leer su ubicación, y este teléfono no los tiene. Presente el trámite en el navegador o en otro teléfono.',
    location_unavailable:
      'No se pudo obtener su ubicación. Inténtelo de nuevo al aire libre o junto a una ventana.',
  },
);

/** A sentence for any error. A code that the app has no words for shows the server's own. */
export function errorText(error: unknown, lng: Language): string {
  const options = { lng, ns: 'errors' };
  const unknown = i18n.t('unknown', options);
  if (!(error instanceof AppError)) return unknown;
  if (!(error instanceof ApiError)) {
    return i18n.t(error.code, { ...options, replace: error.values, defaultValue: unknown });
  }
  if (error.code === 'rate_limited') {
    const count = error.retryAfterSeconds ?? 60;
    const key = count > 90 ? 'rate_limited_long' : 'rate_limited';
    return i18n.t(key, { ...options, count, minutes: Math.ceil(count / 60) });
  }
  if (i18n.exists(error.code, options)) return i18n.t(error.code, options);
  if (error.status >= 500) return unknown;
  // Such a message is written for programs: in English, with each problem's path before it.
  const [path] = Object.keys(error.fields);
  if (!path || !error.message.startsWith(`${path}: `)) return error.message;
  const problems = [...new Set(Object.values(error.fields))];
  return lng === 'en' ? problems.slice(0, 3).join('\n') : i18n.t('refused', options);
}

export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  return (error) => errorText(error, language);
}
