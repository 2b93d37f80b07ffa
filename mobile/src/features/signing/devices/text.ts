import { defineText } from '@/i18n';

export const [useText, text] = defineText(
  'signing-devices',
  {
    title: 'Signing devices',
    hint: 'Sign with your fingerprint or face',
    intro:
      'On these phones, biometrics can confirm your signature. Your password always works too.',
    none: 'No device can sign for you.',
    thisPhone: 'This phone',
    phone: 'Phone',
    added: 'Added {{date}}',
    lastUsed: 'Last signed {{date}}',
    revoke: 'Remove {{name}}',
    addThisPhone: 'Add this phone',
    sharedPhone:
      'Anyone whose fingerprint or face unlocks this phone could sign as you while you are signed in.',
    turnOn: 'Turn on',
    noSensor: 'To add one, open the app on a phone with a fingerprint or face set up.',
    enrolPrompt: 'Turn on signing with biometrics',
    signPrompt: 'Sign the document',
  },
  {
    title: 'Dispositivos de firma',
    hint: 'Firme con su huella o su rostro',
    intro:
      'En estos teléfonos, la biometría puede confirmar su firma. Su contraseña sirve siempre.',
    none: 'Ningún dispositivo puede firmar por usted.',
    thisPhone: 'Este teléfono',
    phone: 'Teléfono',
    added: 'Añadido el {{date}}',
    lastUsed: 'Última firma: {{date}}',
    revoke: 'Quitar {{name}}',
    addThisPhone: 'Añadir este teléfono',
    sharedPhone:
      'Quien desbloquee este teléfono con su huella o su rostro podría firmar por usted mientras su sesión siga abierta.',
    turnOn: 'Activar',
    noSensor:
      'Para añadir uno, abra la aplicación en un teléfono con huella o rostro configurados.',
    enrolPrompt: 'Activar la firma con biometría',
    signPrompt: 'Firmar el documento',
  },
);
