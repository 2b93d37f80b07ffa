import type { SigningOffer } from '@govproc/core/signing';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { IdentityNeeded, useIdentityConfirmed } from '@/features/identity';
import { ConsentCard } from './ConsentCard';
import type { Signing } from './queries';
import { DocumentCard } from './reader/DocumentCard';
import { useText } from './text';

interface Props {
  offer: SigningOffer;
  signing: Signing;
  /** A sentence before the one that says what to do. */
  lead?: string;
  /** Stands before the document. */
  children?: ReactNode;
}

/** The document, and under it the one step that signs it. */
export function SigningDesk({ offer, signing, lead, children }: Props) {
  const t = useText();
  const { fileKey, sha256, box } = offer;
  const confirmed = useIdentityConfirmed();
  if (offer.needsIdentity && !confirmed) return <IdentityNeeded />;
  return (
    <>
      <Notice icon="draw" text={[lead, t('readFirst')].filter(Boolean).join(' ')} />
      {children}
      <DocumentCard key={fileKey} file={{ fileKey }} box={box} />
      <ConsentCard
        offer={offer}
        busy={signing.isPending}
        error={signing.error}
        onConfirm={(by) => signing.mutate({ sha256, by })}
      />
    </>
  );
}
