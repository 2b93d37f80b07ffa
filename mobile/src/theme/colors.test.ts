import { colord } from 'colord';
import { colorsFor } from './colors';

const STEPS = ['00', '55', 'AA', 'FF'];
const AGENCY_COLORS = STEPS.flatMap((r) => STEPS.flatMap((g) => STEPS.map((b) => `#${r}${g}${b}`)));

test.each(['light', 'dark'])(
  'text is readable in %s with any agency colour, yellow and black too',
  (scheme) => {
    const unreadable = AGENCY_COLORS.flatMap((agencyColor) => {
      const colors = colorsFor(scheme, agencyColor);
      const tones = ['brand', 'info', 'success', 'warning', 'danger', 'neutral'];
      return [
        ['on-brand', 'brand'],
        ...tones.flatMap((tone) => [
          [tone, `${tone}-soft`],
          ['muted', `${tone}-soft`],
        ]),
        ...[...tones, 'ink', 'muted'].flatMap((text) =>
          ['page', 'card', 'inset'].map((ground) => [text, ground]),
        ),
      ]
        .filter(([text, ground]) => colord(colors[text]).contrast(colors[ground]) < 4.5)
        .map((pair) => `${agencyColor}: ${pair.join(' on ')}`);
    });
    expect(unreadable).toEqual([]);
  },
);
