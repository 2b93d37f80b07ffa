import { useEffect, useRef } from 'react';
import { useOffer, useSign } from './queries';
import { Receipt } from './Receipt';
import { SigningDesk } from './SigningDesk';

/** Signs a draft's application. `onSigned` is also called if it turns out to be signed already. */
export function SignatureStep({ caseId, onSigned }: { caseId: string; onSigned: () => void }) {
  const offer = useOffer(caseId);
  const signing = useSign(caseId);
  const record = signing.data?.record ?? offer.data?.signature;

  const reported = useRef(false);
  useEffect(() => {
    if (!record || reported.current) return;
    reported.current = true;
    onSigned();
  }, [record, onSigned]);

  return record ? (
    <Receipt record={record} enrolmentFailed={signing.data?.enrolmentFailed} />
  ) : (
    <SigningDesk caseId={caseId} signing={signing} />
  );
}
