import type { Appointment } from '@govproc/core/appointments';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';
import { usableZone } from '@/features/appointments';
import { useFormat } from '@/i18n';
import type { Page } from '@/services/api';
import { useStored } from '@/services/storage';
import { useApi } from '@/state/api';
import { casesKey, useCases } from '@/state/cases';
import { useDrafts } from '@/state/drafts';
import { newAddressKey } from '@/state/profile';
import { keepOffline } from '@/state/queries';
import { useUser } from '@/state/session';
import type { Tone } from '@/theme';
import type { CatalogCopy } from '../catalog-copy';
import { wizardPath } from '../links';
import { findProcedure } from '../queries';
import { useText } from '../text';
import { useTranslation } from '../translation';

/** Something that waits for the citizen. */
export interface Errand {
  key: string;
  icon: IconName;
  tone: Tone;
  action: string;
  subject: string;
  href: Href;
}

const TURNS = [
  { awaits: 'signature', icon: 'draw', tone: 'danger', action: 'toSign' },
  { awaits: 'response', icon: 'reply', tone: 'warning', action: 'toAnswer' },
] as const;

function useNextVisit(enabled: boolean) {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...casesKey(api), 'visits'],
    queryFn: () => api.get<Page<Appointment>>('/appointments', { query: { limit: 5 } }),
    persister: keepOffline(api),
    subscribed: useIsFocused(),
    enabled,
  });
  // A copy that is read offline may hold visits that are past.
  const now = new Date().toISOString();
  return data?.items.find(({ startsAt }) => startsAt > now);
}

/** After sign-up, and for as long as the account has no address of its own. */
function useAddressErrand(): Errand[] {
  const t = useText();
  const user = useUser();
  const isNew = useStored(newAddressKey(useApi()));
  const lost = user?.emailStatus === 'lost';
  if (!user || !(lost || (isNew && user.emailStatus === 'unconfirmed'))) return [];
  const action = t(lost ? 'emailLost' : 'emailUnconfirmed');
  return [
    {
      key: 'email',
      icon: 'mark-email-unread',
      tone: 'info',
      action,
      subject: user.email,
      href: '/profile',
    },
  ];
}

/** The most pressing first. A guest's cases open only with their codes, so a guest has only drafts. */
export function useErrands(catalog: CatalogCopy | undefined): Errand[] {
  const t = useText();
  const format = useFormat();
  const translated = useTranslation();
  const signedIn = !!useUser();
  const cases = useCases({ enabled: signedIn }).data ?? [];
  const visit = useNextVisit(signedIn);
  const drafts = useDrafts();
  const address = useAddressErrand();

  function nameOf({ procedureId, procedureName }: { procedureId: string; procedureName: string }) {
    const procedure = findProcedure(catalog, procedureId);
    return procedure ? translated(procedure).name : procedureName;
  }
  const turns = TURNS.flatMap(({ awaits, action, ...look }) =>
    cases
      .filter((it) => it.awaits === awaits)
      .map((it): Errand => ({
        ...look,
        key: it.id,
        action: t(action),
        subject: nameOf(it),
        href: `/case/${it.id}`,
      })),
  );
  const visits = (visit ? [visit] : []).map(
    ({ id, caseId, startsAt, timeZone, office }): Errand => {
      const parts = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;
      const when = format.moment(startsAt, { ...parts, timeZone: usableZone(timeZone) });
      return {
        key: id,
        icon: 'event',
        tone: 'success',
        action: t('visit', { when }),
        subject: office,
        href: `/case/${caseId}`,
      };
    },
  );
  const unfinished = drafts.map((draft): Errand => ({
    key: `draft:${draft.procedureId}`,
    icon: 'edit-note',
    tone: 'info',
    action: t('draft'),
    subject: nameOf(draft),
    href: wizardPath(draft.procedureId),
  }));
  return [...turns, ...visits, ...unfinished, ...address];
}
