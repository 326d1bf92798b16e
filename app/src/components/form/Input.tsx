import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { palette } from '@/style/palette';
import { TARGET } from '@/style/shape';
import { fontOf, typeScale, type TypeVariant } from '@/style/typography';

import { inputStyles } from './Field';

export interface InputProps extends TextInputProps {
  label: string;
  variant?: TypeVariant;
  invalid?: boolean;
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  variant = 'body',
  invalid,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        focused && inputStyles.focused,
        invalid && inputStyles.wrong,
      ]}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.placeholder}
        maxFontSizeMultiplier={typeScale[variant].maxScale}
        style={[styles.input, fontOf(variant), rest.multiline && styles.tall]}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 0,
    paddingVertical: 10,
    color: palette.ink,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
