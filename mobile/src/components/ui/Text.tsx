import type { Ref } from 'react';
import { Platform, Text as NativeText, type TextProps } from 'react-native';
import { useLargeText } from '@/theme';
import { LiveText } from './LiveText';

const SIZES = {
  display: 'text-display',
  title: 'text-title',
  section: 'text-section',
  heading: 'text-body',
  body: 'text-body',
  small: 'text-small',
  caption: 'text-caption',
};
const WEIGHTS = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};
const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  'on-brand': 'text-on-brand',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  neutral: 'text-neutral',
};

type Variant = keyof typeof SIZES;
export type TextTone = keyof typeof TONES;

const OWN_WEIGHT: Partial<Record<Variant, keyof typeof WEIGHTS>> = {
  display: 'extrabold',
  title: 'extrabold',
  section: 'bold',
  heading: 'extrabold',
};

// Doubled, a title would not fit one long word on a line. Like Android, grow large sizes less.
const WHEN_ENLARGED: Partial<Record<Variant, Variant>> = {
  display: 'title',
  title: 'section',
  section: 'body',
};

export interface Props extends TextProps {
  variant?: Variant;
  weight?: keyof typeof WEIGHTS;
  tone?: TextTone;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  ref?: Ref<NativeText>;
}

/** Size, weight and colour are props; `className` is for layout. */
export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  level,
  className = '',
  ...rest
}: Props) {
  const size = SIZES[(useLargeText() && WHEN_ENLARGED[variant]) || variant];
  const family = WEIGHTS[weight ?? OWN_WEIGHT[variant] ?? 'regular'];
  const Base = rest['aria-live'] && Platform.OS !== 'web' ? LiveText : NativeText;
  return (
    <Base
      {...(level && { role: 'heading', 'aria-level': level })}
      className={`max-w-full ${size} ${family} ${TONES[tone]} ${className}`}
      {...rest}
    />
  );
}
