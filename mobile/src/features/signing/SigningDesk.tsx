import { useState } from 'react';
import { Pending } from '@/components/layout';
import { Notice } from '@/components/ui';
import { ConsentCard } from './ConsentCard';
import { useOffer, type Signing } from './queries';
import { DocumentCard } from './reader/DocumentCard';
import { useText } from './text';

interface Props {
  caseId: string;
  requestId?: string;
  /** What the agency wrote with its request. */
  note?: string | null;
  signing: Signing;
}

/** The document, and under it the one step that signs it. */
export function SigningDesk({ caseId, requestId, note, signing }: Props) {
  const t = useText();
  const offer = useOffer(caseId, requestId);
  const [shownKey, setShownKey] = useState<string>();
  if (!offer.data) return <Pending query={offer} />;
  const { fileKey, sha256 } = offer.data;
  return (
    <>
      <Notice icon="draw" text={[note, t('readFirst')].filter(Boolean).join('\n\n')} />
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
