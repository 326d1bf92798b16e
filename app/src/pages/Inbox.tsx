import type { Notice } from '@running-club/core';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ClippedNote } from '@/components/Notes';
import { BackHeader, Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { Row } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useRemote } from '@/hooks/useRemote';
import { useWhileInView } from '@/hooks/useWhileInView';
import { inbox, markRead } from '@/stores/notices';
import { space } from '@/style/shape';
import type { PageProps } from '@/type/routes';
import { dayAndTime } from '@/utils/dates';

/** Marks what is shown as read, yet keeps calling it new for this visit. */
function useNewIds(notices: Notice[] | undefined) {
  const [newIds, setNewIds] = useState<string[]>([]);
  useWhileInView(
    useCallback(() => {
      const unread = (notices ?? [])
        .filter(({ read }) => !read)
        .map(({ id }) => id);
      if (unread.length > 0) {
        setNewIds(before => [...before, ...unread]);
        // If this fails they stay unread, and the next visit tries again.
        markRead(unread).catch(() => {});
      }
    }, [notices]),
  );
  return newIds;
}

export function Inbox({ navigation }: PageProps<'Inbox'>) {
  const notices = useRemote(inbox);
  const newIds = useNewIds(notices.data);

  return (
    <Page>
      <BackHeader title="Inbox" />
      <PageList
        items={notices.data ?? []}
        keyOf={notice => notice.id}
        renderItem={({ id, title, body, createdAt, read, sessionId }) => (
          <View style={styles.notice}>
            <ClippedNote>
              <Row wrap>
                {(!read || newIds.includes(id)) && (
                  <Text variant="tinyStrong" tone="red">
                    New
                  </Text>
                )}
                <Text variant="tiny" tone="soft">
                  {dayAndTime(createdAt)}
                </Text>
              </Row>
              <Text variant="label">{title}</Text>
              <Text selectable>{body}</Text>
              {sessionId && (
                <Button
                  look="link"
                  label="Open the session"
                  style={styles.link}
                  onPress={() =>
                    navigation.navigate('SessionDetail', { sessionId })
                  }
                />
              )}
            </ClippedNote>
          </View>
        )}
        onRefresh={notices.refresh}
        header={<LoadState of={notices} />}
        footer={
          notices.data?.length === 0 && (
            <Empty
              title="Nothing yet"
              hint="Reminders, session changes and club updates arrive here."
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.gutter },
  link: { alignSelf: 'flex-start', marginBottom: -space.tight },
});
