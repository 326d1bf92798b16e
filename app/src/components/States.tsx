import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/stores/connection';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';

import { Button } from './Button';
import { Card, Column, Fill, Row } from './Stack';
import { Heading, Text } from './Text';

interface EmptyProps {
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ title, hint, children }: EmptyProps) {
  return (
    <Card style={styles.centre}>
      <Heading centered>{title}</Heading>
      {!!hint && (
        <Text tone="soft" centered>
          {hint}
        </Text>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Card>
  );
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.greenText}
      style={styles.centre}
    />
  );
}

interface LoadProps {
  of: { data?: unknown; error?: string; refresh(): unknown };
}

/** The loading, failed and out-of-date states of something from the server. */
export function LoadState({ of: { data, error, refresh } }: LoadProps) {
  const online = useOnline();
  const { run, busy } = useAction(async () => refresh());
  const tryAgain = (
    <Button label="Try again" busy={busy} onPress={() => run()} />
  );
  if (data === undefined && !online) {
    return (
      <Empty title="No connection" hint="This loads once you're online." />
    );
  }
  if (data === undefined) {
    return error ? (
      <Empty title="That didn't load" hint={error}>
        {tryAgain}
      </Empty>
    ) : (
      <Spinner />
    );
  }
  return error && online ? (
    <Row role="alert" style={styles.stale}>
      <Fill>
        <Text variant="small">{error} This may be out of date.</Text>
      </Fill>
      {tryAgain}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', paddingVertical: 32 },
  actions: { maxWidth: '100%', marginTop: space.tight },
  stale: { padding: space.tight, backgroundColor: palette.note },
});
