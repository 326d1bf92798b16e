import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useIsCramped } from '@/hooks/useIsCramped';
import { palette } from '@/style/palette';
import { radius } from '@/style/shape';

import { Column } from '../Stack';
import { Text } from '../Text';

/** Ties an input to one value of a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Its share of a `FieldPair`. */
  flex?: number;
  children: ReactNode;
}

export function Field({ label, hint, error, flex, children }: Props) {
  const share = useIsCramped() ? undefined : flex;
  return (
    <Column gap={6} style={{ flex: share }}>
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
    </Column>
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
