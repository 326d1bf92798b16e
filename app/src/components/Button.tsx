import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Icon } from '@/assets/icons';
import { palette } from '@/style/palette';
import { radius, space, TARGET } from '@/style/shape';

import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  look?: 'primary' | 'outline' | 'danger' | 'link';
  /** A wide, square-cornered button, as at the foot of a form. */
  block?: boolean;
  /** Shares the spare width of its row, so that a wrapped row leaves no hole. */
  grow?: boolean;
  icon?: Icon;
  busy?: boolean;
}

export function Button({
  label,
  look = 'outline',
  block,
  grow,
  icon: LeadingIcon,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const tone = disabled ? 'soft' : look === 'danger' ? 'red' : 'ink';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        block && styles.block,
        grow && styles.grow,
        styles[look],
        disabled && look !== 'link' && styles.disabled,
        style,
      ]}
      {...rest}>
      {busy && (
        <ActivityIndicator
          aria-label="Working"
          color={palette.ink}
          style={StyleSheet.absoluteFill}
        />
      )}
      {LeadingIcon && (
        <LeadingIcon size={18} color={busy ? 'transparent' : palette.ink} />
      )}
      <Text
        variant={block ? 'label' : 'action'}
        tone={tone}
        centered
        style={[
          styles.label,
          look === 'link' && styles.underlined,
          busy && styles.hidden,
        ]}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: Icon;
  label: string;
}

export function IconButton({
  icon: Glyph,
  label,
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Tappable aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Glyph size={24} color={rest.disabled ? palette.rule : palette.ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  block: { minHeight: 52, borderRadius: radius.button },
  grow: { flexGrow: 1, paddingHorizontal: 12 },
  primary: { backgroundColor: palette.green, borderColor: palette.green },
  outline: { backgroundColor: palette.white, borderColor: palette.outline },
  danger: { backgroundColor: palette.white, borderColor: palette.redText },
  link: { borderWidth: 0, paddingHorizontal: 0 },
  disabled: { backgroundColor: palette.faint, borderColor: palette.faint },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
  hidden: { opacity: 0 },
  iconButton: { width: TARGET, alignItems: 'center' },
});
