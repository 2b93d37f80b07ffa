import { ANALYTES } from '@govproc/core/analytes';
import { LANGUAGES } from '@govproc/core/language';
import { describe, expect, test } from 'vitest';
import { noteOn } from '.';
import { checkText } from '../model/check-text';
import { findingsFor, result } from '../testing/findings';
import { wordingFor } from '../wording';
import { referenceSection } from '../write-reading';

describe.each(LANGUAGES)('in %s', (language) => {
  const say = wordingFor(language);

  test('every test in the table has a note and a source', () => {
    const lacking = ANALYTES.filter(({ key }) => {
      const note = noteOn(key, language);
      return !note?.text.endsWith('.') || !note.source.url.startsWith('https://medlineplus.gov/');
    });
    expect(lacking.map(({ key }) => key)).toEqual([]);
  });

  // Neighbours in the table name each other in their notes, which is what could mislead the check.
  test('a model that repeats the notes passes the check, and fails it with one standing swapped', () => {
    const wrong = [];
    for (let start = 0; start < ANALYTES.length; start += 6) {
      const study = (shift) =>
        ANALYTES.slice(start, start + 6).map(({ names, units, specimen }, index) => ({
          ...result(names.en, [31.5, 4.25, 15][index % 3] + index + shift, units[0], 10, 25),
          specimen,
        }));
      const findings = findingsFor(study(0), study(0.5));
      const sections = findings.map((finding) => referenceSection(finding, say));
      const { fault, covered } = checkText(sections.join('\n\n'), findings, language);
      if (fault || covered.size < findings.length)
        wrong.push([
          fault,
          sections.find((section) => checkText(section, findings, language).fault) ?? sections,
        ]);

      findings.forEach(({ flag }, index) => {
        const swapped = sections[index].replace(
          say.t[flag],
          say.t[flag === 'high' ? 'low' : 'high'],
        );
        if (!checkText(swapped, findings, language).fault) wrong.push(['passed', swapped]);
      });
    }
    expect(wrong).toEqual([]);
  });
});
