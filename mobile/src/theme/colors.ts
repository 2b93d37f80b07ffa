import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import palette from './palette.json';

extend([a11y, mix]);

export type Scheme = keyof typeof palette;
export type Colors = typeof palette.light;
export type ColorName = keyof Colors;
/** Colours that come as a pair: `tone` for text and `tone-soft` for the ground behind it. */
export type Tone = 'brand' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export const SOFT_BACKGROUND: Record<Tone, string> = {
  brand: 'bg-brand-soft',
  info: 'bg-info-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  neutral: 'bg-neutral-soft',
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 6px #0F172A0A' },
  floating: { boxShadow: '0 8px 16px #0F172A24' },
};

// A little above 4.5, since tools round contrast differently.
const MIN_CONTRAST = 4.6;

/** The palette with an agency's colour, darkened or lightened until it reads on every ground. */
export function colorsFor(scheme: Scheme, agencyColor?: string): Colors {
  const base = palette[scheme];
  let brand = colord(agencyColor ?? base.brand);
  const { h, s } = brand.toHsl();
  const tint = colord({ h, s: Math.min(s, 70), l: scheme === 'light' ? 93 : 45 });
  // In the dark it takes on the card's navy, beside which a plain dark teal looks muddy.
  let ground = scheme === 'light' ? tint : colord(base.card).mix(tint, 0.3);
  // At one lightness, a green or a yellow is far brighter than a purple.
  while (scheme === 'dark' && ground.contrast(base.muted) < MIN_CONTRAST + 0.5)
    ground = ground.darken(0.01);
  const soft = ground.toHex();
  const tints = Object.entries(base).filter(([name]) => name.endsWith('-soft'));
  const grounds = [soft, base.page, base.card, ...tints.map(([, color]) => color)];
  while (grounds.some((behind) => brand.contrast(behind) < MIN_CONTRAST)) {
    brand = scheme === 'light' ? brand.darken(0.01) : brand.lighten(0.01);
  }
  return { ...base, brand: brand.toHex(), 'brand-soft': soft };
}
