import { useState } from 'react';
import { Pending } from '@/components/layout';
import { ConsentCard } from './ConsentCard';
import { useOffer, type Signing } from './queries';
import { DocumentCard } from './reader/DocumentCard';

interface Props {
  caseId: string;
  requestId?: string;
  signing: Signing;
}

/** The document, and under it the one step that signs it. */
export function SigningDesk({ caseId, requestId, signing }: Props) {
  const offer = useOffer(caseId, requestId);
  const [shownKey, setShownKey] = useState<string>();
  if (!offer.data) return <Pending query={offer} />;
  const { fileKey, sha256 } = offer.data;
  return (
    <>
      <DocumentCard key={fileKey} file={{ caseId, fileKey }} onShown={setShownKey} />
      <ConsentCard
        shown={shownKey === fileKey}
        busy={signing.isPending}
        error={signing.error}
        onConfirm={(by) => signing.mutate({ sha256, by })}
      />
    </>
  );
}
