import { BROWSER_TEXT_SCALE } from './textScale';

export const fonts = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
  hand: 'Caveat-SemiBold',
};

export const MAX_TEXT_SCALE = 2;

const face = (fontFamily: string, size: number, maxScale = MAX_TEXT_SCALE) => ({
  fontFamily,
  size,
  maxScale,
});

/** Text that is large already, or boxed in, grows less. */
export const typeScale = {
  title: face(fonts.bold, 28, 1.3),
  figure: face(fonts.bold, 22, 1.5),
  heading: face(fonts.bold, 18, 1.6),
  label: face(fonts.bold, 16),
  strong: face(fonts.medium, 16),
  body: face(fonts.regular, 16),
  action: face(fonts.medium, 14),
  small: face(fonts.regular, 14),
  tiny: face(fonts.regular, 12),
  tinyStrong: face(fonts.medium, 12),
  caption: face(fonts.hand, 20, 1.6),
};

export type TypeVariant = keyof typeof typeScale;

export function fontOf(variant: TypeVariant, maxScale?: number) {
  const { fontFamily, size, maxScale: usualMax } = typeScale[variant];
  const fontSize = size * Math.min(BROWSER_TEXT_SCALE, maxScale ?? usualMax);
  return { fontFamily, fontSize };
}

/** Rough widths in Rubik Bold, in ems, erring wide. */
const emsOf = (letter: string) =>
  /[:.,/ ]/.test(letter) ? 0.42 : /[\da-ln-vx-z]/.test(letter) ? 0.7 : 0.92;

/** The size, up to `largest`, at which bold text fits `width` on one line. */
export function fontSizeToFit(text: string, width: number, largest: number) {
  const ems = [...text].reduce((sum, letter) => sum + emsOf(letter), 0);
  return Math.min(largest, width / ems);
}
