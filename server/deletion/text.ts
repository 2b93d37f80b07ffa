import type { AgencyDeletion } from '@govproc/core/deletion';
import type { Language } from '@govproc/core/language';

const en = {
  subject: 'Your account was deleted',
  done: 'As you asked, your account and its health data were deleted.',
  erased: 'erased your data.',
  kept: 'kept your data.',
};

const es: typeof en = {
  subject: 'Su cuenta fue eliminada',
  done: 'Como lo pidió, se eliminaron su cuenta y sus datos de salud.',
  erased: 'eliminó sus datos.',
  kept: 'conservó sus datos.',
};

export function farewellMail(language: Language, agencies: AgencyDeletion[]) {
  const { subject, done, erased, kept } = { en, es }[language];
  const answers = agencies.map(({ agencyName, outcome, reason }) =>
    [agencyName, outcome === 'kept' ? kept : erased, reason].join(' ').trim(),
  );
  return { subject, text: `${[done, ...answers].join('\n\n')}\n` };
}
