import { isQrFresh, QR_REFRESH_MS, readQrPayload } from '@running-club/core';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Page, PageScroll, TabHeader } from '@/components/Page';
import { Column } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Heading, Text } from '@/components/Text';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { useNow } from '@/hooks/useNow';
import { usePaperWidth } from '@/hooks/usePaperWidth';
import { useRemote } from '@/hooks/useRemote';
import { useWhileInView } from '@/hooks/useWhileInView';
import { useMember } from '@/stores/account';
import { myQrCode } from '@/stores/attendance';
import { useOnline } from '@/stores/connection';
import { space } from '@/style/shape';

const EXPIRY_CHECK_MS = 5000;

function keepRefreshing() {
  const timer = setInterval(() => myQrCode.refresh(), QR_REFRESH_MS);
  return () => clearInterval(timer);
}

export function MyQr() {
  const { displayName } = useMember();
  const code = useRemote(myQrCode);
  const size = usePaperWidth() - space.gap;
  const now = useNow(EXPIRY_CHECK_MS);
  const expectingNew = useOnline() && !code.error;
  useWhileInView(keepRefreshing);
  useFullBrightness();

  const payload = code.data?.payload;
  const stamp = payload && readQrPayload(payload);
  const fresh = stamp && isQrFresh(stamp.issuedAt, now);

  return (
    <Page ground="white" offlineNote="A saved code lasts 5 minutes.">
      <TabHeader title="My QR" />
      <PageScroll>
        <Column gap={space.gutter} style={styles.middle}>
          <LoadState
            of={!fresh && expectingNew ? { refresh: code.refresh } : code}
          />
          {fresh && (
            <>
              <View
                accessible
                role="img"
                aria-label="Your check-in code"
                style={styles.code}>
                <QRCode value={payload} size={size} />
              </View>
              <Heading variant="figure" centered>
                {displayName}
              </Heading>
              <Text variant="caption" tone="soft" centered>
                Show this to your site manager
              </Text>
            </>
          )}
          {payload && !fresh && !expectingNew && (
            <Empty
              title="Your saved code has expired"
              hint="Ask your manager to mark you present by hand."
            />
          )}
        </Column>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  code: { alignSelf: 'center' },
});
