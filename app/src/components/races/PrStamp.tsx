import { StyleSheet, View } from 'react-native';

import { StampRings } from '@/assets/svg';

import { Text } from '../Text';

const SIZE = 36;

export function PrStamp() {
  return (
    <View style={styles.stamp}>
      <View style={StyleSheet.absoluteFill}>
        <StampRings width={SIZE} height={SIZE} />
      </View>
      <Text variant="label" tone="red" maxScale={1}>
        PR
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-14deg' }],
  },
});
