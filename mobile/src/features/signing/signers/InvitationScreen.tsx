import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { goToSignIn, useHere, useParams } from '@/components/navigation';
import { Button, EmptyState, Text } from '@/components/ui';
import { LinkedAgency } from '@/features/agencies';
import { useCommonText, useErrorText } from '@/i18n';
import { hasCode } from '@/services/errors';
import { useApi } from '@/state/api';
import { useUser } from '@/state/session';
import { DeclineSigning } from '../DeclineSigning';
import { useOffer, useSign, type Desk } from '../queries';
import { Receipt } from '../Receipt';
import { SigningDesk } from '../SigningDesk';
import { useText } from './text';

const REFUSALS = [
  'not_found',
  'invitation_ended',
  'already_signed',
  'own_invitation',
  'second_capacity',
];

function Invited({ desk }: { desk: Desk }) {
  const t = useText();
  const errorText = useErrorText();
  const offer = useOffer(desk);
  const signing = useSign(desk);
  const record = signing.data?.record ?? offer.data?.signature;
  const invitation = offer.data?.invitation;
  const toDocuments = { label: t('toDocuments'), onPress: () => router.replace('/documents') };
  const toCatalog = { label: t('toCatalog'), onPress: () => router.replace('/catalog') };

  if (record) {
    return (
      <Screen key="receipt" title={invitation?.procedureName} footer={<Button {...toDocuments} />}>
        <Receipt
          record={record}
          message={t('copyKept')}
          enrolmentFailed={signing.data?.enrolmentFailed}
        />
      </Screen>
    );
  }
  if (hasCode(offer.error, ...REFUSALS)) {
    return (
      <Screen key="refused" title={t('invitation')}>
        <EmptyState
          icon="link-off"
          tone="warning"
          title={t('unusable')}
          message={hasCode(offer.error, 'not_found') ? t('unknown') : errorText(offer.error)}
          action={hasCode(offer.error, 'already_signed') ? toDocuments : toCatalog}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('invitation')} subtitle={invitation?.procedureName} query={offer}>
      {(data) => (
        <>
          <SigningDesk
            offer={data}
            signing={signing}
            lead={invitation ? t('asks', invitation) : undefined}
          />
          <Text variant="small" tone="muted" className="text-center">
            {t('staysWithAgency')}
          </Text>
          <DeclineSigning desk={desk} onDeclined={offer.refetch} />
        </>
      )}
    </Screen>
  );
}

function Invitation({ code }: { code: string }) {
  const t = useText();
  const common = useCommonText();
  const here = useHere();
  const { scope } = useApi();
  if (useUser())
    return <Invited key={scope.join()} desk={`/invitations/${encodeURIComponent(code)}`} />;
  return (
    <Screen title={t('invitation')}>
      <EmptyState
        icon="draw"
        title={t('needsAccount')}
        message={t('needsAccountHint')}
        action={{ label: common('signIn'), onPress: () => goToSignIn(here) }}
      />
    </Screen>
  );
}

/** Where someone signs another person's application. */
export function InvitationScreen() {
  const t = useText();
  const { code, agency } = useParams<{ code: string; agency: string }>();
  return (
    <LinkedAgency agencyId={agency} title={t('invitation')}>
      <Invitation code={code} />
    </LinkedAgency>
  );
}
