import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerdictCard } from '@/components/attendance/VerdictCard';
import { Button } from '@/components/Button';
import { SubPage } from '@/components/Page';
import { Empty, Spinner } from '@/components/States';
import { Text } from '@/components/Text';
import { QrCamera, useCameraAccess } from '@/device/camera';
import { useScanning } from '@/hooks/useScanning';
import { useOnline } from '@/stores/connection';
import { useLifecycle } from '@/stores/lifecycle';
import { palette } from '@/style/palette';
import { radius } from '@/style/shape';
import type { PageProps } from '@/type/routes';

function Viewfinder(props: { sessionId: string; onError(): void }) {
  const { verdict, busy, onCode, send } = useScanning(props.sessionId);
  const focused = useIsFocused();
  const inFront = useLifecycle(state => state.inFront);
  return (
    <>
      <View style={styles.frame}>
        <QrCamera
          active={focused && inFront}
          style={StyleSheet.absoluteFill}
          onCode={onCode}
          onError={props.onError}
        />
      </View>
      <View style={styles.result}>
        {verdict && <VerdictCard verdict={verdict} onSend={send} />}
        {busy && <Spinner />}
        {!verdict && !busy && (
          <Text centered>Point the camera at a runner's code.</Text>
        )}
      </View>
    </>
  );
}

export function Scanner({ route, navigation }: PageProps<'Scanner'>) {
  const { access, openSettings } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const online = useOnline();

  function content() {
    if (!online) {
      return (
        <Empty
          title="Scanning needs a connection"
          hint="It starts again as soon as you're online."
        />
      );
    }
    if (access === 'denied') {
      return (
        <Empty
          title="The camera is turned off for this app"
          hint="It's used only to read runners' codes. Allow it in your settings, or mark runners by hand.">
          {openSettings && (
            <Button
              look="primary"
              label="Open settings"
              onPress={openSettings}
            />
          )}
        </Empty>
      );
    }
    if (access === 'unavailable' || failed) {
      return (
        <Empty
          title="The camera isn't available"
          hint="You can still mark runners by hand.">
          {failed && (
            <Button label="Try again" onPress={() => setFailed(false)} />
          )}
        </Empty>
      );
    }
    return access === 'checking' ? (
      <Spinner />
    ) : (
      <Viewfinder
        sessionId={route.params.sessionId}
        onError={() => setFailed(true)}
      />
    );
  }

  return (
    <SubPage title="Scan" ground="white">
      {content()}
      <Button block label="Mark by hand" onPress={navigation.goBack} />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
  result: { minHeight: 110, justifyContent: 'center' },
});
