import { formatPace, formatTime, type Performance } from '@running-club/core';
import { StyleSheet } from 'react-native';

import { useIsCramped } from '@/hooks/useIsCramped';

import { Column } from '../Stack';
import { Text } from '../Text';

export function TimeAndPace({ of: result }: { of: Performance }) {
  const stacked = useIsCramped();
  return (
    <Column gap={0} style={!stacked && styles.atTheEnd}>
      <Text variant="heading">{formatTime(result.officialTimeSec)}</Text>
      <Text variant="tiny" tone="soft">
        {formatPace(result)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  atTheEnd: { alignItems: 'flex-end' },
});
