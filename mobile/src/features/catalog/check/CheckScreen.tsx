import { whyNotOpen, type Procedure } from '@govproc/core/catalog';
import type { Part } from '@govproc/core/forms';
import { Redirect } from 'expo-router';
import { Fragment } from 'react';
import { Questions, useAsking } from '@/components/forms';
import { Screen, useJustShown } from '@/components/layout';
import { useParams } from '@/components/navigation';
import { Button, Notice, Text } from '@/components/ui';
import { useSession } from '@/state/session';
import { AgencyNotice } from '../detail/AgencyNotice';
import { Availability } from '../detail/Availability';
import { Checklist } from '../detail/Checklist';
import { Fees } from '../detail/Fees';
import { Needs } from '../detail/Needs';
import { mayStart, StartButton } from '../detail/StartButton';
import { Tiles } from '../detail/Summary';
import { procedurePath } from '../links';
import { useProcedure } from '../queries';
import { useTranslation } from '../translation';
import { Verdict } from './CheckCard';
import { useCheckText } from './text';
import { useCheck, type Check } from './use-check';

/** Under their headings, since "Date of birth" alone does not say whose. */
function bySection(parts: Part[]) {
  const sections: { title?: string; parts: Part[] }[] = [];
  for (const part of parts) {
    const title = 'field' in part ? part.field.section : undefined;
    const last = sections.at(-1);
    if (last && last.title === title) last.parts.push(part);
    else sections.push({ title, parts: [part] });
  }
  return sections;
}

interface Props {
  procedure: Procedure;
  check: Check;
}

function Asking({ procedure, check }: Props) {
  const t = useCheckText();
  const asking = useAsking(check.form);
  const shown = asking.parts.filter(({ key }) => check.form.shown.has(key));
  const stopsAfter = shown.findLast(({ key }) => check.stoppedBy.includes(key))?.key;
  const asked = stopsAfter
    ? shown.slice(0, shown.findIndex(({ key }) => key === stopsAfter) + 1)
    : shown;
  const finish = () => check.finish(true);

  return (
    <Screen
      title={t('title')}
      subtitle={procedure.name}
      offlineText={null}
      footer={<Button label={t('finish')} onPress={check.stop ? finish : asking.submit(finish)} />}
    >
      <Notice icon="lock" text={t('privacy')} />
      {bySection(asked).map(({ title, parts }) => (
        <Fragment key={parts[0]?.key}>
          {!!title && !parts.some((part) => 'field' in part && part.field.label === title) && (
            <Text variant="section" level={2} className="pt-1">
              {title}
            </Text>
          )}
          <Questions
            asking={{ ...asking, parts }}
            after={(key) =>
              check.stop && key === stopsAfter && <AgencyNotice notice={check.stop} />
            }
          />
        </Fragment>
      ))}
    </Screen>
  );
}

function Outcome({ published, procedure, check }: Props & { published: Procedure }) {
  const t = useCheckText();
  const justShown = useJustShown();
  const { personal, form } = check;
  return (
    <Screen
      title={t('result')}
      subtitle={procedure.name}
      offlineText={null}
      footer={
        personal &&
        mayStart(published, form.today) && (
          <StartButton procedure={published} disabled={justShown} />
        )
      }
    >
      <Availability procedure={procedure} />
      <Verdict check={check} onChange={() => check.finish(false)} />
      {personal?.fee && <Tiles procedure={personal} personal />}
      {personal && <Fees procedure={personal} />}
      {personal && <Checklist published={published} procedure={personal} />}
      {personal && !whyNotOpen(published, form.today) && <Needs procedure={personal} />}
    </Screen>
  );
}

function Checking({ published }: { published: Procedure }) {
  const procedure = useTranslation()(published);
  const check = useCheck(procedure);
  return check.finished ? (
    <Outcome published={published} procedure={procedure} check={check} />
  ) : (
    <Asking procedure={procedure} check={check} />
  );
}

function ForAgency({ id }: { id: string }) {
  const t = useCheckText();
  const loading = useProcedure(id);
  if (loading.data === null) return <Redirect href={procedurePath(id)} />;
  return loading.data ? (
    <Checking published={loading.data} />
  ) : (
    <Screen title={t('title')} query={loading} />
  );
}

export function CheckScreen() {
  const { id } = useParams<{ id: string }>();
  const hasAgency = useSession((session) => session.agency !== null);
  return hasAgency ? <ForAgency id={id} /> : <Redirect href={procedurePath(id)} />;
}
