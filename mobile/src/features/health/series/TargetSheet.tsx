import { readNumber } from '@govproc/core/forms';
import { type Series, shown } from '@govproc/core/studies';
import { useState } from 'react';
import { Button, ErrorNotice, Sheet, Text, TextField } from '@/components/ui';
import { useFormat } from '@/i18n';
import { typeset } from '../wording';
import { useChooseTarget } from './queries';
import { useSeriesText } from './text';

const ENDS = ['low', 'high'] as const;

export function TargetSheet({
  series: { key, unit, target },
  onClose,
}: {
  series: Series;
  onClose: () => void;
}) {
  const t = useSeriesText();
  const format = useFormat();
  const choice = useChooseTarget(key);
  const typedForm = (end?: number | null) =>
    end == null
      ? ''
      : String(shown(end, target?.converted ?? false)).replace('.', format.number(0.5).charAt(1));
  const [typed, setTyped] = useState({
    low: typedForm(target?.low),
    high: typedForm(target?.high),
  });
  const [errors, setErrors] = useState<{ low?: string; high?: string }>({});

  function save() {
    const [lows = [], highs = []] = ENDS.map((end) =>
      typed[end].trim() === '' ? [null] : readNumber(typed[end], format.locale),
    );
    const [[low = null], [high = null]] = [lows, highs];
    if (lows.length !== 1) setErrors({ low: t(lows.length ? 'targetAmbiguous' : 'targetInvalid') });
    else if (highs.length !== 1)
      setErrors({ high: t(highs.length ? 'targetAmbiguous' : 'targetInvalid') });
    else if (low === null && high === null) setErrors({ high: t('targetMissing') });
    else if ((low ?? -Infinity) > (high ?? Infinity)) setErrors({ high: t('targetReversed') });
    else choice.mutate({ low, high, unit }, { onSuccess: onClose });
  }

  return (
    <Sheet open onClose={onClose} title={t('target')} message={t('targetHint')}>
      {ENDS.map((end) => (
        <TextField
          key={end}
          label={t(`${end}End`)}
          after={
            <Text tone="muted" className="shrink pr-3">
              {typeset(unit)}
            </Text>
          }
          error={errors[end]}
          value={typed[end]}
          keyboardType="numbers-and-punctuation"
          maxLength={15}
          onChangeText={(text) => {
            setTyped({ ...typed, [end]: text });
            setErrors({});
          }}
        />
      ))}
      <ErrorNotice error={choice.error} />
      <Button
        label={t('saveTarget')}
        busy={choice.isPending && choice.variables !== null}
        onPress={save}
      />
      {target && (
        <Button
          variant="danger"
          label={t('removeTarget')}
          busy={choice.isPending && choice.variables === null}
          onPress={() => choice.mutate(null, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}
