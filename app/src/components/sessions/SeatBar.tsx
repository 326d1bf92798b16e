import type { Session } from '@running-club/core';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius } from '@/style/shape';

/** How full a session is. The text beside it says the same in words. */
export function SeatBar({ session }: { session: Session }) {
  const percent = Math.min(100, (100 * session.seatsTaken) / session.capacity);
  return session.status === 'cancelled' ? null : (
    <View style={styles.track}>
      <View style={[styles.taken, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.faint,
  },
  taken: {
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: palette.greenText,
  },
});
