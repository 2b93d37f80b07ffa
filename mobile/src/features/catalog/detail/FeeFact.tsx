import type { Fee } from '@govproc/core/catalog';
import { Fact } from '@/components/ui';
import { useFormat } from '@/i18n';
import { briefFee } from '../describe';
import { useText } from '../text';
import { Prose } from './Prose';
import { useDetailText } from './text';

/** A fee in full: its amount, and the agency's own words about it. */
export function FeeFact({ fee }: { fee: Fee }) {
  const t = useDetailText();
  const brief = briefFee(fee, useText(), useFormat().locale);
  if (!brief) return null;
  return (
    <>
      <Fact icon="payments" label={t('fee')} value={brief} />
      {!!fee.text && fee.text !== brief && <Prose text={fee.text} />}
    </>
  );
}
