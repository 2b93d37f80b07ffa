import { guestMayFile, whyNotOpen, type Catalog, type Procedure } from '@govproc/core/catalog';
import { useDeferredValue } from 'react';
import { Card, Row, Text, type IconName } from '@/components/ui';
import { IdentityNeeded } from '@/features/identity';
import { useFormat } from '@/i18n';
import { useUser } from '@/state/session';
import { useRecordView } from '../bookmarks';
import { CheckInvitation, Verdict } from '../check/CheckCard';
import { useCheck } from '../check/use-check';
import { briefDuration, durationNotes, ownDescription } from '../describe';
import { isFiledHere } from '../filters';
import { GuestStrip } from '../GuestStrip';
import { openCheck, openProcedure, procedurePath } from '../links';
import { findProcedure } from '../queries';
import { ShowMore } from '../ShowMore';
import { useText } from '../text';
import { topicOf } from '../topics';
import { useTranslation } from '../translation';
import { AgencyNotice } from './AgencyNotice';
import { Availability } from './Availability';
import { BlankForms } from './BlankForms';
import { Checklist } from './Checklist';
import { Fees } from './Fees';
import { Needs } from './Needs';
import { Offices } from './Offices';
import { OutsideLink } from './OutsideLink';
import { Prose } from './Prose';
import { Steps } from './Steps';
import { Summary } from './Summary';
import { useDetailText } from './text';
import { WhereDone } from './WhereDone';

function ProseCard({ title, icon, text }: { title: string; icon: IconName; text?: string }) {
  if (!text) return null;
  return (
    <Card title={title} icon={icon}>
      <Prose text={text} />
    </Card>
  );
}

function AccountStrip({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  if (useUser() || guestMayFile(procedure)) return null;
  const { id, needsSignature, needsChat } = procedure;
  const reason = needsSignature ? 'signatureReason' : needsChat ? 'chatReason' : 'accountReason';
  return <GuestStrip label={t('accountStrip')} reason={t(reason)} next={procedurePath(id)} />;
}

interface Props {
  procedure: Procedure;
  catalog: Catalog;
}

function Related({ procedure, catalog }: Props) {
  const t = useDetailText();
  const catalogText = useText();
  const translated = useTranslation();
  const related = [...new Set(procedure.relatedIds)]
    .filter((id) => id !== procedure.id)
    .flatMap((id) => findProcedure(catalog, id) ?? []);
  if (related.length === 0) return null;
  return (
    <Card title={t('related')} icon="link">
      <ShowMore items={related} first={5}>
        {(other) => (
          <Row
            key={other.id}
            icon={topicOf(other).icon}
            title={translated(other).name}
            hint={briefDuration(other, catalogText)}
            onPress={() => openProcedure(other.id)}
          />
        )}
      </ShowMore>
    </Card>
  );
}

function Particulars({ procedure, catalog }: Props) {
  const t = useDetailText();
  const catalogText = useText();
  const format = useFormat();
  useRecordView(procedure);
  const { updatedOn, url } = procedure;
  const filedHere = isFiledHere(procedure);
  return (
    <>
      <BlankForms procedure={procedure} />
      <Fees procedure={procedure} />
      <ProseCard
        title={t('durationNotes')}
        icon="schedule"
        text={durationNotes(procedure, catalogText)}
      />
      {filedHere && <Needs procedure={procedure} />}
      {filedHere && <WhereDone procedure={procedure} />}
      <Steps steps={procedure.steps} />
      <ProseCard title={t('nextSteps')} icon="arrow-forward" text={procedure.nextSteps} />
      <ProseCard title={t('outcome')} icon="workspace-premium" text={procedure.outcome} />
      <Offices offices={procedure.offices} />
      <ProseCard title={t('legalBasis')} icon="gavel" text={procedure.legalBasis} />
      <Related procedure={procedure} catalog={catalog} />
      {!!url && <OutsideLink icon="open-in-new" label={t('officialPage')} address={url} />}
      {!!updatedOn && (
        <Text variant="small" tone="muted" className="text-center">
          {t('updated', { date: format.calendarDate(updatedOn) })}
        </Text>
      )}
    </>
  );
}

/** In the order of a citizen's questions. A section that the agency left empty is not shown. */
export function Sections({ published, catalog }: { published: Procedure; catalog: Catalog }) {
  const t = useDetailText();
  const general = useTranslation()(published);
  const check = useCheck(general);
  const procedure = check.personal ?? general;
  const isOpen = !whyNotOpen(procedure, check.form.today);
  const forEveryone = procedure.notices?.filter(({ when, after }) => !when && !after);
  // The top of the page answers the tap at once, and the rest follows it.
  const opened = useDeferredValue(true, false);

  function changeAnswers() {
    check.finish(false);
    openCheck(published.id);
  }
  return (
    <>
      <Summary procedure={procedure} personal={!!check.personal} />
      <Availability procedure={procedure} />
      {forEveryone?.map((notice, index) => (
        <AgencyNotice key={index} notice={notice} />
      ))}
      {check.fields.length > 0 &&
        (check.finished ? (
          <Verdict check={check} onChange={changeAnswers} />
        ) : (
          <CheckInvitation procedureId={published.id} />
        ))}
      {isOpen && <AccountStrip procedure={procedure} />}
      {isOpen && procedure.needsIdentity && <IdentityNeeded />}
      <ProseCard title={t('about')} icon="info-outline" text={ownDescription(procedure)} />
      <ProseCard title={t('eligibility')} icon="groups" text={procedure.eligibility} />
      {opened && <Checklist published={published} procedure={procedure} />}
      {opened && <Particulars procedure={procedure} catalog={catalog} />}
    </>
  );
}
