import { guestMayFile, whyNotOpen, type Procedure } from '@govproc/core/catalog';
import { goToSignIn } from '@/components/navigation';
import { Button, useOutside } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useApi } from '@/state/api';
import { carryAnswers, useDraft } from '@/state/drafts';
import { useAgency, useUser, visitTo } from '@/state/session';
import { useSavedCheck } from '../check/saved-checks';
import { openWizard, procedurePath, wizardPath } from '../links';
import { useToday } from '../today';
import { useDetailText } from './text';

/** Whether there is anything for `StartButton` to offer. */
export function mayStart(procedure: Procedure, today: string): boolean {
  const why = whyNotOpen(procedure, today);
  return !why || (why === 'elsewhere' && procedure.start === 'link' && !!procedure.url);
}

export function StartButton({ procedure, disabled }: { procedure: Procedure; disabled?: boolean }) {
  const t = useDetailText();
  const common = useCommonText();
  const api = useApi();
  const user = useUser();
  const { id, url = '' } = procedure;
  const draft = useDraft(id);
  const { check } = useSavedCheck(id);
  const { apiBase } = useAgency();
  const outside = useOutside();
  if (!mayStart(procedure, useToday())) return null;

  function start() {
    // What was answered in the form since then is the newer word.
    if (check && check.savedAt > (draft?.savedAt ?? '')) carryAnswers(api, id, check.answers);
    // Someone who came by a shared link has yet to choose between an account and going as a guest.
    if (user || visitTo(apiBase).asGuest) openWizard(id);
    else goToSignIn(wizardPath(id));
  }

  if (procedure.start === 'link') {
    return (
      <>
        {outside.notice}
        <Button
          role="link"
          icon="open-in-new"
          label={t('startOnSite')}
          disabled={disabled}
          onPress={() => outside.open(url)}
        />
      </>
    );
  }
  if (!user && !guestMayFile(procedure)) {
    return (
      <Button
        icon="lock"
        label={common('signInRequired')}
        disabled={disabled}
        onPress={() => goToSignIn(procedurePath(id))}
      />
    );
  }
  return (
    <Button label={t(draft ? 'continueDraft' : 'start')} disabled={disabled} onPress={start} />
  );
}
