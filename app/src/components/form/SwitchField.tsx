import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { palette } from '@/style/palette';

import { ListRow } from '../ListRow';
import type { Bound } from './Field';

interface RowProps {
  label: string;
  hint?: string;
  value: boolean;
  busy?: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, busy, onChange, ...state }: RowProps) {
  return (
    <ListRow title={label} detail={hint} busy={busy}>
      <Switch
        aria-label={label}
        color={palette.greenText}
        hitSlop={12}
        style={styles.switch}
        onValueChange={onChange}
        {...state}
      />
    </ListRow>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: Bound<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...text} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  switch: { height: 30 },
});
