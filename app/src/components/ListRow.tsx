import { Children, Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ChevronRightIcon } from '@/assets/icons';
import { useIsCramped } from '@/hooks/useIsCramped';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';

import { Card, Fill, Row } from './Stack';
import { Tappable } from './Tappable';
import { Text, type Tone } from './Text';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  onPress?(): void;
  busy?: boolean;
  /** A result, shown at the end of the row, or under it where there is no room. */
  figure?: ReactNode;
  /** A control, shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  tone,
  onPress,
  busy,
  figure,
  children,
}: Props) {
  const stacked = useIsCramped();
  const row = (
    <Row style={styles.row}>
      <Fill>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        )}
        {stacked && figure}
      </Fill>
      {!stacked && figure}
      {busy && <ActivityIndicator aria-label="Working" color={palette.ink} />}
      {children}
      {onPress && !busy && (
        <ChevronRightIcon size={20} color={palette.secondary} />
      )}
    </Row>
  );
  return onPress ? (
    <Tappable aria-busy={busy} onPress={onPress}>
      {row}
    </Tappable>
  ) : (
    row
  );
}

/** A white card with a rule between its children. */
export function RowCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return rows.length === 0 ? null : (
    <Card gap={0} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: space.tight },
  card: { paddingVertical: 4 },
});
