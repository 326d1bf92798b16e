import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QrCamera, useCameraAccess } from '@/device/camera';
import { useScanning } from '@/hooks/useScanning';
import { useOnline } from '@/stores/connection';
import { useLifecycle } from '@/stores/lifecycle';
import { palette } from '@/style/palette';
import { radius } from '@/style/shape';

import { Button } from '../Button';
import { Empty, Spinner } from '../States';
import { Text } from '../Text';
import { VerdictCard } from './VerdictCard';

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

/** The camera and its verdicts, or the reason why there is no scanning. */
export function CodeScanner({ sessionId }: { sessionId: string }) {
  const { access, openSettings } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const online = useOnline();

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
          <Button look="primary" label="Open settings" onPress={openSettings} />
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
    <Viewfinder sessionId={sessionId} onError={() => setFailed(true)} />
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
