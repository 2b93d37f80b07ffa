import type { AgencyRequest } from '@govproc/core/cases';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { DeclineSigning } from '../DeclineSigning';
import { useOffer, type Desk, type Signing } from '../queries';
import { SigningDesk } from '../SigningDesk';
import { useText } from '../text';
import { Inputs } from './Inputs';
import { Preface } from './Preface';

interface Props {
  desk: Desk;
  procedureName: string;
  request: AgencyRequest;
  signing: Signing;
  isReplacement: boolean;
  onDeclined: () => void;
}

/** A PDF that the agency sent: first its empty fields, if it has any, then the signature. */
export function RequestedDocument({
  desk,
  procedureName,
  request,
  signing,
  isReplacement,
  onDeclined,
}: Props) {
  const t = useText();
  const query = useOffer(desk, request.id);
  const [filled, setFilled] = useState(false);
  const preface = <Preface request={request} isReplacement={isReplacement} />;
  const decline = <DeclineSigning desk={desk} requestId={request.id} onDeclined={onDeclined} />;
  const reopen = () => setFilled(false);

  if (query.data?.inputs.length && !filled) {
    return (
      <Inputs
        {...{ desk, preface, decline }}
        requestId={request.id}
        offer={query.data}
        subtitle={procedureName}
        onFilled={() => setFilled(true)}
      />
    );
  }
  return (
    <Screen
      title={t('readAndSign')}
      subtitle={procedureName}
      query={query}
      onBack={filled ? reopen : undefined}
    >
      {(offer) => (
        <>
          {!filled && preface}
          <SigningDesk offer={offer} signing={signing} />
          {filled && (
            <Button variant="outlined" icon="edit" label={t('changeAnswers')} onPress={reopen} />
          )}
          {decline}
        </>
      )}
    </Screen>
  );
}
