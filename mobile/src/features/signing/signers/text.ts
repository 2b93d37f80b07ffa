import { defineErrorText, defineText } from '@/i18n';

export const [useText] = defineText(
  'signers',
  {
    others: 'Other signers',
    missing_one: 'One signature is still missing.',
    missing_other: '{{count}} signatures are still missing.',
    allSigned: 'Everyone has signed.',
    uninvited: 'Not invited yet',
    invited: 'Invited',
    opened: 'Reading it',
    signed: 'Signed',
    declined: 'Declined',
    expired: 'Invitation expired',
    reason: 'Reason: {{reason}}',
    until: 'The invitation works until {{date}}.',
    invite: 'Invite',
    sendAgain: 'Send again',
    withdraw: 'Withdraw',
    wrongPerson: 'Not the right person?',
    withdrawTitle: 'Withdraw the invitation?',
    withdrawEffect: 'Its link stops working. You can then invite someone else.',
    withdrawSignedEffect:
      'Their signature is in the document, so everyone must sign a new copy, starting with you.',
    withdrawConfirm: 'Withdraw the invitation',
    inviteTitle: 'Invite: {{label}}',
    inviteEffect:
      'The first person to open the invitation can read the whole application and sign it, from their own account. Send it only to them.',
    shareLink: 'Share the link',
    shareMessage: 'Please read and sign my application as “{{label}}”: {{link}}',
    copied: 'The link is copied. Paste it into a message.',
    code: 'Or they can type this code into Track',
    theirEmail: 'Their e-mail',
    sendMail: 'Send by e-mail',
    mailed: 'The invitation is on its way to {{email}}.',
    invitation: 'Invitation to sign',
    asks: '{{invitedBy}} asks you to sign this application as “{{label}}”.',
    staysWithAgency:
      'Once the application is filed, it stays with the agency as you signed it, with your name. Deleting your account does not take your signature out of it.',
    needsAccount: 'Sign in to read and sign',
    needsAccountHint:
      'Someone asks for your signature. Use an account of your own, or create one in a minute.',
    copyKept: 'The person who invited you has been told. Your copy is in My documents.',
    toDocuments: 'My documents',
    toCatalog: 'Go to the catalog',
    unusable: 'Nothing to sign here',
    unknown: 'This agency has no such invitation, or another account has already opened it.',
  },
  {
    others: 'Otros firmantes',
    missing_one: 'Aún falta una firma.',
    missing_other: 'Aún faltan {{count}} firmas.',
    allSigned: 'Ya firmaron todos.',
    uninvited: 'Sin invitar',
    invited: 'Invitación enviada',
    opened: 'Lo está leyendo',
    signed: 'Firmó',
    declined: 'No quiso firmar',
    expired: 'Invitación vencida',
    reason: 'Motivo: {{reason}}',
    until: 'La invitación sirve hasta el {{date}}.',
    invite: 'Invitar',
    sendAgain: 'Reenviar',
    withdraw: 'Retirar',
    wrongPerson: '¿No es la persona correcta?',
    withdrawTitle: '¿Retirar la invitación?',
    withdrawEffect: 'El enlace dejará de servir. Después podrá invitar a otra persona.',
    withdrawSignedEffect:
      'Su firma ya está en el documento, así que todos deberán firmar una copia nueva, empezando por usted.',
    withdrawConfirm: 'Retirar la invitación',
    inviteTitle: 'Invitar: {{label}}',
    inviteEffect:
      'Quien abra primero la invitación podrá leer toda la solicitud y firmarla, desde su propia cuenta. Envíela solo a esa persona.',
    shareLink: 'Compartir el enlace',
    shareMessage: 'Por favor, lea y firme mi solicitud como «{{label}}»: {{link}}',
    copied: 'Enlace copiado. Péguelo en un mensaje.',
    code: 'También puede escribir este código en la pestaña Seguir',
    theirEmail: 'Su correo electrónico',
    sendMail: 'Enviar por correo',
    mailed: 'La invitación va en camino a {{email}}.',
    invitation: 'Invitación a firmar',
    asks: '{{invitedBy}} le pide que firme esta solicitud como «{{label}}».',
    staysWithAgency:
      'Una vez presentada la solicitud, el organismo la conserva tal como usted la firmó, con su nombre. Eliminar su cuenta no quita su firma del documento.',
    needsAccount: 'Inicie sesión para leer y firmar',
    needsAccountHint: 'Alguien le pide su firma. Use su propia cuenta, o cree una en un minuto.',
    copyKept: 'Ya avisamos a quien le invitó. Su copia está en Mis documentos.',
    toDocuments: 'Mis documentos',
    toCatalog: 'Ir al catálogo',
    unusable: 'Aquí no hay nada que firmar',
    unknown: 'Este organismo no tiene esa invitación, o ya la abrió otra cuenta.',
  },
);

defineErrorText(
  {
    invitation_ended:
      'This invitation was declined, withdrawn or has expired, or the application changed. Ask for a new one if you still want to sign.',
    own_invitation: 'This is your own application. The other person must sign from their account.',
    second_capacity:
      'You are already a signer of this application. Someone else must use this one.',
    already_signed: 'This invitation has been signed. The signer’s copy is in their documents.',
  },
  {
    invitation_ended:
      'Esta invitación se rechazó, se retiró o venció, o la solicitud cambió. Pida otra si aún quiere firmar.',
    own_invitation: 'Esta solicitud es suya. La otra persona debe firmar desde su cuenta.',
    second_capacity:
      'Usted ya es firmante de esta solicitud. Esta invitación es para otra persona.',
    already_signed: 'Esta invitación ya se firmó. Quien firmó tiene la copia en sus documentos.',
  },
);
