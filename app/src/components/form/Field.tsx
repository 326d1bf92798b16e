import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useIsCramped } from '@/hooks/useIsCramped';
import { palette } from '@/style/palette';
import { radius } from '@/style/shape';

import { Column } from '../Stack';
import { Text } from '../Text';
import { RevealContext } from './FormScroll';

/** Ties an input to one value of a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Its share of a `FieldPair`. */
  flex?: number;
  /** For a field with no text input to focus: a refused form scrolls to it. */
  focusRef?: Ref<{ focus(): void }>;
  children: ReactNode;
}

export function Field({
  label,
  hint,
  error,
  flex,
  focusRef,
  children,
}: FieldProps) {
  const share = useIsCramped() ? undefined : flex;
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useImperativeHandle(
    focusRef,
    () => ({
      focus: () => view.current && reveal(view.current),
    }),
    [reveal],
  );

  return (
    <View
      ref={view}
      collapsable={false}
      style={[styles.field, { flex: share }]}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" variant="small" tone="red">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" tone="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Two fields side by side, or stacked where they wouldn't fit. */
export function FieldPair({ children }: { children: ReactNode }) {
  return (
    <Column gap={12} style={!useIsCramped() && styles.pair}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pair: { flexDirection: 'row' },
});

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
  focused: {
    borderWidth: 2,
    paddingHorizontal: 11,
    borderColor: palette.greenText,
  },
  wrong: { borderColor: palette.redText },
});
