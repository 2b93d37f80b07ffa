import { ApiError } from '../platform';
import type { Refusal } from './pdf/types';

export const nothingToSign = () =>
  new ApiError(409, 'nothing_to_sign', 'No document of this case awaits a signature');

export const documentChanged = () =>
  new ApiError(409, 'document_changed', 'The document has changed. Read it again before signing.');

export const signatureRequired = (message: string) =>
  new ApiError(422, 'signature_required', message, { fields: { signature: message } });

export const invitationEnded = () =>
  new ApiError(
    409,
    'invitation_ended',
    'The invitation was declined or withdrawn, has expired, or its application changed',
  );

export const alreadySigned = () => new ApiError(409, 'already_signed', 'This signer has signed');

export const unsignable = ({ message }: Pick<Refusal, 'message'>) =>
  new ApiError(422, 'unsignable', message, { fields: { signFileKey: message } });

/** The result of a PDF task, or its refusal as a 422. */
export function unlessRefused<Done extends { ok: true }>(result: Done | Refusal): Done {
  if (!result.ok) throw unsignable(result);
  return result;
}
