import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { FormStatus } from '@/hooks/useSchemaForm';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';

import { Button } from '../Button';
import { Page } from '../Page';
import { Row } from '../Stack';
import { Heading } from '../Text';
import { FormScroll } from './FormScroll';

interface Props {
  title: string;
  form: FormStatus;
  action?: string;
  offlineNote?: string;
  children: ReactNode;
}

/** The slide-up form. Its buttons ride above the keyboard, and it closes once saved. */
export function FormSheet({
  title,
  form,
  action,
  offlineNote,
  children,
}: Props) {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const closed = useRef(false);

  useDiscardGuard(form.changed && !form.saved);
  useEffect(() => {
    if (form.saved && !closed.current && navigation.isFocused()) {
      closed.current = true;
      navigation.goBack();
    }
  }, [form.saved, navigation]);

  return (
    <Page ground="white" offlineNote={offlineNote}>
      <Heading centered style={styles.title}>
        {title}
      </Heading>
      <FormScroll>{children}</FormScroll>
      <Row gap={space.gap} style={[styles.buttons, { paddingBottom }]}>
        <Button
          block
          label="Cancel"
          style={styles.button}
          onPress={navigation.goBack}
        />
        <Button
          block
          look="primary"
          label={action ?? 'Save'}
          busy={form.busy}
          style={styles.button}
          onPress={form.submit}
        />
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: {
    marginHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.ink,
  },
  buttons: {
    alignItems: 'stretch',
    paddingHorizontal: space.gutter,
    paddingTop: 12,
  },
  button: { flex: 1, paddingHorizontal: space.tight },
});
