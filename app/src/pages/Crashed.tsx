import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Empty } from '@/components/States';
import { space } from '@/style/shape';

export function Crashed(props: { resetErrorBoundary(): void }) {
  return (
    <Page ground="sage">
      <View style={styles.middle}>
        <Empty
          title="Something went wrong"
          hint="Everything you had saved is still there.">
          <Button
            look="primary"
            label="Try again"
            onPress={() => props.resetErrorBoundary()}
          />
        </Empty>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', padding: space.gutter },
});
