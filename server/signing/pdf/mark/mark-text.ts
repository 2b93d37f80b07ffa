import type { Language } from '@govproc/core/language';
import { remembered } from '@govproc/core/remembered';
import type { SignerClaims } from '../../pki/signer-certificate';
import type { SignRequest } from '../types';

const en = {
  citizen: 'Digitally signed by (self-declared name)',
  desk: 'Digitally signed by (identity confirmed in person)',
  oidc: 'Digitally signed by (identity confirmed by government sign-in)',
  agency: 'Electronic seal of the agency',
  code: 'Verification code',
};

const WORDS: Record<Language, typeof en> = {
  en,
  es: {
    citizen: 'Firmado digitalmente por (nombre declarado)',
    desk: 'Firmado digitalmente por (identidad confirmada en persona)',
    oidc: 'Firmado digitalmente por (identidad confirmada con el acceso del gobierno)',
    agency: 'Sello electrónico del organismo',
    code: 'Código de verificación',
  },
};

export type MarkText = [role: string, name: string, time: string, code: string];

const clockOf = remembered(
  100,
  (timeZone: string) =>
    new Intl.DateTimeFormat('en', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
      timeZoneName: 'longOffset',
    }),
);

/** Year first and with its offset, so that it reads the same in any country. */
function localTime(time: Date, timeZone: string): string {
  const { year, month, day, hour, minute, second, timeZoneName } = Object.fromEntries(
    clockOf(timeZone)
      .formatToParts(time)
      .map(({ type, value }) => [type, value]),
  );
  return `${year}-${month}-${day} ${hour}:${minute}:${second} ${timeZoneName?.replace('GMT', 'UTC')}`;
}

export function markText(
  { kind, name, code, confirmedBy }: SignerClaims,
  time: Date,
  { language, timeZone }: Pick<SignRequest, 'language' | 'timeZone'>,
): MarkText {
  const words = WORDS[language];
  return [words[confirmedBy ?? kind], name, localTime(time, timeZone), `${words.code}: ${code}`];
}
