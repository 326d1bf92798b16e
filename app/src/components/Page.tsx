import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrowLeftIcon } from '@/assets/icons';
import { useIsNarrow } from '@/hooks/useIsCramped';
import { usePageBottom } from '@/hooks/usePageBottom';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { palette } from '@/style/palette';
import { space, TARGET } from '@/style/shape';

import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Stack';
import { Heading } from './Text';

const GROUNDS = {
  white: palette.white,
  green: palette.paleGreen,
  sage: palette.sage,
};

interface PageProps {
  ground?: keyof typeof GROUNDS;
  /** What being offline means here. */
  offlineNote?: string;
  children: ReactNode;
}

/** Every screen's wrapper: clear of the status bar, the notch and the keyboard. */
export function Page({ ground = 'green', offlineNote, children }: PageProps) {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android doesn't resize the window for the keyboard either.
      behavior="padding"
      style={[styles.page, { backgroundColor: GROUNDS[ground] }, insets]}>
      <OfflineBanner note={offlineNote} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The large title of a tab, with its actions. */
export function TabHeader(props: { title: string; children?: ReactNode }) {
  const narrow = useIsNarrow();
  return (
    <Row wrap spread style={styles.tabHeader}>
      <Heading variant={narrow ? 'figure' : 'title'}>{props.title}</Heading>
      <Row wrap style={styles.actions}>
        {props.children}
      </Row>
    </Row>
  );
}

export function BackHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.backHeader}>
      <IconButton
        icon={ArrowLeftIcon}
        label="Back"
        onPress={navigation.goBack}
      />
      <Heading centered style={styles.backTitle}>
        {title}
      </Heading>
      <View style={styles.backBalance} />
    </Row>
  );
}

interface ScrollProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function PageScroll({ onRefresh, children }: ScrollProps) {
  const paddingBottom = usePageBottom();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

/** The usual page above the tabs: a back arrow, a title and scrolling content. */
export function SubPage({
  title,
  onRefresh,
  children,
  ...page
}: PageProps & ScrollProps & { title: string }) {
  return (
    <Page {...page}>
      <BackHeader title={title} />
      <PageScroll onRefresh={onRefresh}>{children}</PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  tabHeader: {
    minHeight: TARGET + 24,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    paddingBottom: space.tight,
  },
  actions: { flexShrink: 1 },
  backHeader: { padding: space.tight },
  backTitle: { flex: 1 },
  backBalance: { width: TARGET },
  content: {
    flexGrow: 1,
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
  },
});
