import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppVersion } from '@/components/AppVersion';
import { ListRow, RowCard } from '@/components/ListRow';
import { NotificationSettings } from '@/components/NotificationSettings';
import { Page, PageScroll } from '@/components/Page';
import { Column } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { useLeaving } from '@/hooks/useLeaving';
import { useRemote } from '@/hooks/useRemote';
import { isAdmin, useMember } from '@/stores/account';
import { club } from '@/stores/club';
import { useUnreadCount } from '@/stores/notices';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';
import { roleName } from '@/utils/roles';

export function Profile() {
  const { navigate } = useNavigation();
  const member = useMember();
  const unread = useUnreadCount();
  const { signOut, requestDeletion } = useLeaving();
  const group = useRemote(club).data?.groups.find(
    ({ id }) => id === member.groupId,
  );

  return (
    <Page>
      <PageScroll>
        <Column gap={2} style={styles.header}>
          <Heading variant="title">{member.displayName}</Heading>
          <Text variant="caption">
            {roleName(member)} at {member.club.name}
          </Text>
        </Column>
        <RowCard>
          <ListRow
            title="Name and group"
            detail={group?.name ?? 'No group'}
            onPress={() => navigate('ProfileForm')}
          />
          <ListRow
            title="Inbox"
            detail={unread ? `${unread} unread` : undefined}
            onPress={() => navigate('Inbox')}
          />
          <ListRow
            title="Import and export races"
            onPress={() => navigate('RaceFiles')}
          />
          {isAdmin(member) && (
            <ListRow
              title="Club settings"
              detail="Join code, sites, groups and members"
              onPress={() => navigate('ClubAdmin')}
            />
          )}
        </RowCard>
        <NotificationSettings />
        <RowCard>
          <ListRow
            title="Change password"
            detail={member.email}
            onPress={() => navigate('PasswordForm')}
          />
          <ListRow title="Sign out" {...signOut} />
          <ListRow
            title="Request data deletion"
            tone="red"
            {...requestDeletion}
          />
        </RowCard>
        <AppVersion />
      </PageScroll>
    </Page>
  );
}

const OVERLAP = 56;

const styles = StyleSheet.create({
  header: {
    marginTop: -space.tight,
    marginHorizontal: -space.gutter,
    marginBottom: -OVERLAP,
    paddingHorizontal: space.gutter,
    paddingTop: 32,
    paddingBottom: OVERLAP + 4,
    backgroundColor: palette.green,
  },
});
