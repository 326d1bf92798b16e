import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { palette } from '@/style/palette';
import { fontOf, typeScale, type TypeVariant } from '@/style/typography';

const TONES = {
  ink: palette.ink,
  soft: palette.secondary,
  green: palette.greenText,
  red: palette.redText,
  blue: palette.blueText,
  white: palette.white,
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
  /** For text in a box that can't grow, such as a calendar day. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  maxScale = typeScale[variant].maxScale,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        // Names keep their own spacing: tabular figures widen brackets too.
        variant !== 'strong' && styles.tabular,
        { ...fontOf(variant, maxScale), color: TONES[tone] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

export function Heading(props: Props) {
  return <Text role="heading" variant="heading" {...props} />;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
