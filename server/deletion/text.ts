import type { AgencyDeletion } from '@govproc/core/deletion';
import type { Language } from '@govproc/core/language';

const en = {
  account: {
    subject: 'Your account was deleted',
    opening: 'As you asked, your account and its health data were deleted.',
  },
  case: {
    subject: 'Your deletion request was answered',
    opening: 'You asked for the deletion of a case that you filed as a guest.',
  },
  erased: 'erased your data.',
  kept: 'kept your data.',
};

const es: typeof en = {
  account: {
    subject: 'Su cuenta fue eliminada',
    opening: 'Como lo pidió, se eliminaron su cuenta y sus datos de salud.',
  },
  case: {
    subject: 'Su solicitud de eliminación fue respondida',
    opening: 'Usted pidió eliminar un caso que presentó como invitado.',
  },
  erased: 'eliminó sus datos.',
  kept: 'conservó sus datos.',
};

export function farewellMail(
  language: Language,
  about: 'account' | 'case',
  agencies: AgencyDeletion[],
) {
  const { erased, kept, ...topics } = { en, es }[language];
  const { subject, opening } = topics[about];
  const answers = agencies.map(({ agencyName, outcome, reason }) =>
    [agencyName, outcome === 'kept' ? kept : erased, reason].join(' ').trim(),
  );
  return { subject, text: `${[opening, ...answers].join('\n\n')}\n` };
}
