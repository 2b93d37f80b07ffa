import { defineText } from '@/i18n';

export const [useText] = defineText(
  'address',
  {
    confirmTitle: 'Confirm your email',
    unconfirmedHint:
      'Check that your address is right. Until you confirm it, resetting your password also takes your ID number.',
    confirmHint: 'Enter the code sent to {{email}}, or ask for a new one.',
    enterCode: 'Enter the code',
    confirm: 'Confirm',
    sendAgain: 'Send a new code',
    resent: 'A new code is on its way.',
    correct: 'Correct the address',
    lostTitle: 'Your account needs another email',
    lostHint:
      'Someone else proved that {{email}} is theirs. They cannot see your data, and your password still works. Until you give another address, you get no email and cannot reset your password.',
    giveAnother: 'Give another address',
    change: 'Change email',
    changeHint: 'You will sign in with the new address, and confirm it with a code.',
    newEmail: 'New email',
    claimHint:
      'Your address, but not your account? Someone may have mistyped theirs. A code proves that it is yours.',
    claim: 'Send me a code',
    claimSent: 'Enter the code sent to {{email}}. The other account and its data stay separate.',
  },
  {
    confirmTitle: 'Confirme su correo',
    unconfirmedHint:
      'Revise que su correo sea correcto. Mientras no lo confirme, para restablecer su contraseña hará falta también su número de documento.',
    confirmHint: 'Escriba el código enviado a {{email}} o pida otro.',
    enterCode: 'Escribir el código',
    confirm: 'Confirmar',
    sendAgain: 'Enviar otro código',
    resent: 'Un código nuevo va en camino.',
    correct: 'Corregir el correo',
    lostTitle: 'Su cuenta necesita otro correo',
    lostHint:
      'Otra persona demostró que {{email}} es suyo. No puede ver sus datos, y su contraseña sigue sirviendo. Hasta que indique otro correo, no recibirá mensajes ni podrá restablecer su contraseña.',
    giveAnother: 'Indicar otro correo',
    change: 'Cambiar correo',
    changeHint: 'Iniciará sesión con el correo nuevo y lo confirmará con un código.',
    newEmail: 'Correo nuevo',
    claimHint:
      '¿Es su correo, pero no su cuenta? Quizá alguien escribió mal el suyo. Un código demuestra que le pertenece.',
    claim: 'Enviarme un código',
    claimSent: 'Escriba el código enviado a {{email}}. La otra cuenta y sus datos quedan aparte.',
  },
);
