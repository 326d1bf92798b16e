import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { fontSizeToFit } from '@/style/typography';

import { Text } from '../Text';

const WIDTH = 52;

export function BibThumb({ bib }: { bib: string }) {
  const fontSize = fontSizeToFit(bib, WIDTH - 6, 15);
  return (
    <View style={styles.bib}>
      <View style={styles.band} />
      <View style={styles.face}>
        <Text
          variant="label"
          maxScale={1}
          numberOfLines={1}
          style={{ fontSize }}>
          {bib || '–'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bib: {
    width: WIDTH,
    height: 42,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.paper,
  },
  band: { height: 10, backgroundColor: palette.green },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
