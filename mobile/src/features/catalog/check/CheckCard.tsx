import type { Procedure } from '@govproc/core/catalog';
import { printedText } from '@govproc/core/markdown';
import { View } from 'react-native';
import { Button, Card, Icon, IconCircle, Text, Touchable } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import { useLargeText } from '@/theme';
import { briefFee } from '../describe';
import { AgencyNotice } from '../detail/AgencyNotice';
import { checklistEntries } from '../detail/checklist-entries';
import { useDetailText } from '../detail/text';
import { useShare } from '../detail/use-share';
import { openCheck, sharedLink } from '../links';
import { useText } from '../text';
import { useCheckText } from './text';
import type { Check } from './use-check';

export function CheckInvitation({ procedureId }: { procedureId: string }) {
  const t = useCheckText();
  const large = useLargeText();
  return (
    <Touchable
      onPress={() => openCheck(procedureId)}
      className="flex-row items-center gap-3 rounded-card border-[1.5px] border-brand bg-brand-soft p-4"
    >
      {!large && <Icon name="rule" size={28} color="brand" />}
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone="brand">
          {t('title')}
        </Text>
        <Text variant="small">{t('invitation')}</Text>
      </View>
      <Icon name="chevron-right" color="brand" />
    </Touchable>
  );
}

/** The list and the fee as a message. The answers that led to them are left out. */
function ShareList({ personal }: { personal: Procedure }) {
  const t = useCheckText();
  const detail = useDetailText();
  const common = useCommonText();
  const { share, notice } = useShare(t('copied'));
  const brief = briefFee(personal.fee, useText(), useFormat().locale);

  function message() {
    const lines = checklistEntries(personal, personal, detail('alsoNeeded')).map(
      ({ kind, label, written = label, document }) =>
        kind === 'item'
          ? `☐ ${printedText(written)}${document?.required === false ? ` (${common('optional')})` : ''}`
          : label,
    );
    const words = printedText(personal.fee?.text ?? '');
    const fee =
      brief && `${detail('yourFee')}: ${brief}${words && words !== brief ? `\n${words}` : ''}`;
    const list = lines.join('\n') || t('noDocuments');
    return [personal.name, list, fee, sharedLink(personal)].filter(Boolean).join('\n\n');
  }
  return (
    <>
      <Button
        small
        variant="soft"
        icon="share"
        label={t('share')}
        onPress={() => share(message())}
      />
      {notice}
    </>
  );
}

/** Whether this person can apply, by their answers, and what the agency tells them. */
export function Verdict({ check, onChange }: { check: Check; onChange: () => void }) {
  const t = useCheckText();
  const large = useLargeText();
  const { personal, notices, stop, forget } = check;
  const needsNothing =
    personal && personal.requiredDocs.length + personal.requirements.length === 0;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!large && (
          <IconCircle name={stop ? 'block' : 'check'} tone={stop ? 'danger' : 'success'} />
        )}
        <View className="flex-1">
          <Text variant="section" level={2}>
            {t(stop ? 'mayNotApply' : check.screened ? 'mayApply' : 'listReady')}
          </Text>
          <Text variant="small" tone="muted">
            {t('mayApplyHint')}
          </Text>
        </View>
      </View>
      {(stop ? [stop] : notices).map((notice, index) => (
        <AgencyNotice key={index} notice={notice} />
      ))}
      {needsNothing && <Text>{t('noDocuments')}</Text>}
      {personal && <ShareList personal={personal} />}
      <View className="-mb-2 flex-row flex-wrap justify-center">
        <Button small variant="quiet" label={t('change')} onPress={onChange} />
        <Button small variant="quiet" label={t('forget')} onPress={forget} />
      </View>
    </Card>
  );
}
