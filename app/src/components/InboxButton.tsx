import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { BellIcon } from '@/assets/icons';
import { useUnreadCount } from '@/stores/notices';
import { palette } from '@/style/palette';
import { radius } from '@/style/shape';

import { IconButton } from './Button';

export function InboxButton() {
  const { navigate } = useNavigation();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={BellIcon}
        label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
        style={styles.button}
        onPress={() => navigate('Inbox')}
      />
      {unread > 0 && (
        <Badge aria-hidden maxFontSizeMultiplier={1} style={styles.badge}>
          {unread}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
