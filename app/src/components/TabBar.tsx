import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import {
  CalendarDaysIcon,
  ChartColumnIcon,
  ClipboardListIcon,
  MedalIcon,
  QrCodeIcon,
  UserIcon,
  type Icon,
} from '@/assets/icons';
import { palette } from '@/style/palette';
import { radius, shadow, TAB_BAR_HEIGHT } from '@/style/shape';
import type { TabRoutes } from '@/type/routes';

import { Tappable } from './Tappable';
import { Text } from './Text';

const TABS: Record<keyof TabRoutes, { label: string; icon: Icon }> = {
  Races: { label: 'Races', icon: MedalIcon },
  Sessions: { label: 'Sessions', icon: CalendarDaysIcon },
  MyQr: { label: 'My QR', icon: QrCodeIcon },
  Profile: { label: 'Profile', icon: UserIcon },
  Manage: { label: 'Manage', icon: ClipboardListIcon },
  Reports: { label: 'Reports', icon: ChartColumnIcon },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const paddingBottom = insets.bottom;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { label, icon: Glyph } = TABS[name as keyof TabRoutes];
        const selected = index === state.index;
        const color = selected ? palette.greenText : palette.secondary;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}>
            {name === 'MyQr' ? (
              <View style={styles.disc}>
                <Glyph size={26} color={palette.ink} />
              </View>
            ) : (
              <Glyph
                size={24}
                color={color}
                strokeWidth={selected ? 2.4 : 1.8}
              />
            )}
            <Text
              variant={selected ? 'tinyStrong' : 'tiny'}
              tone={selected ? 'green' : 'soft'}
              maxScale={state.routes.length > 4 ? 1 : 1.3}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
    boxShadow: shadow.raised,
  },
  tab: {
    flexGrow: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 10,
  },
  disc: {
    flexShrink: 0,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.green,
    boxShadow: shadow.paper,
  },
});
