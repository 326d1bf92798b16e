import { StyleSheet } from 'react-native';

import { SearchIcon, XIcon } from '@/assets/icons';
import { useIsCramped } from '@/hooks/useIsCramped';
import { palette } from '@/style/palette';

import { IconButton } from './Button';
import { Input } from './form/Input';
import { keyboards } from './form/TextField';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange }: Props) {
  const cramped = useIsCramped();
  return (
    <Input
      label={label}
      placeholder={cramped ? 'Search' : label}
      value={value}
      returnKeyType="search"
      maxLength={80}
      onChangeText={onChange}
      trailing={
        value ? (
          <IconButton
            icon={XIcon}
            label="Clear the search"
            style={styles.clear}
            onPress={() => onChange('')}
          />
        ) : (
          <SearchIcon size={20} color={palette.secondary} />
        )
      }
      {...keyboards.verbatim}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -10 },
});
