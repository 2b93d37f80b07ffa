import { identify } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import { NO_RANGE, type Series, type Specimen } from '@govproc/core/studies';

const newestDay = ({ points }: Series) => points.at(-1)?.date ?? '';

/** The unit and range that a test had when it was last saved, as they were printed then. */
export function lastEntryOf(all: Series[], name: string, specimen?: Specimen | null) {
  const plain = fold(name.trim());
  const analyteKey = identify({ name, specimen })?.key;
  const isSampled = (series: Series) => (series.specimen ?? 'blood') === (specimen ?? 'blood');
  const isNamed = ({ names, points }: Series) =>
    [...Object.values(names), points.at(-1)?.printed.name ?? ''].some((own) => fold(own) === plain);
  const [series] = all
    .filter((each) => each.analyteKey === analyteKey || (isNamed(each) && isSampled(each)))
    .filter(({ points }) => plain !== '' && points.at(-1))
    .sort((a, b) => newestDay(b).localeCompare(newestDay(a)));
  const point = series?.points.at(-1);
  if (!series || !point) return undefined;
  const { refLow, refHigh, refLowStrict, refHighStrict } = point.converted ? NO_RANGE : point;
  const { unit, refText } = point.printed;
  return { key: series.key, unit, refLow, refHigh, refLowStrict, refHighStrict, refText };
}
