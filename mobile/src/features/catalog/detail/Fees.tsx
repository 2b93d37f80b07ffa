import type { Fee, Procedure } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { briefFee } from '../describe';
import { ShowMore } from '../ShowMore';
import { useText } from '../text';
import { Prose } from './Prose';
import { useRuleText } from './rule-text';
import { useDetailText } from './text';

/** What the summary's tile has no room for: the agency's words, and each fee with its case. */
export function Fees({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  const catalogText = useText();
  const { locale } = useFormat();
  const ruleText = useRuleText(procedure);
  const { fee, fees = [] } = procedure;
  const brief = (it: Fee) => briefFee(it, catalogText, locale);
  const words = (it: Fee) => (it.text && it.text !== brief(it) ? <Prose text={it.text} /> : null);
  if (fees.length === 0 && !(fee && words(fee))) return null;

  const cases = [
    ...fees.map((other) => ({ fee: other.fee, condition: ruleText(other.when) })),
    ...(fee ? [{ fee, condition: t('otherwise') }] : []),
  ];
  return (
    <Card title={t('feeNotes')} icon="payments">
      {fees.length === 0 && fee ? (
        words(fee)
      ) : (
        <ShowMore items={cases} first={6}>
          {(it, index) => (
            <View key={index} className="gap-0.5 rounded-field bg-inset p-3">
              <Text weight="bold">{brief(it.fee) ?? t('notStated')}</Text>
              <Text variant="small" tone="muted">
                {it.condition}
              </Text>
              {words(it.fee)}
            </View>
          )}
        </ShowMore>
      )}
    </Card>
  );
}
