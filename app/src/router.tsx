import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentProps } from 'react';

import { TabBar } from '@/components/TabBar';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { AddWalkIn } from '@/pages/AddWalkIn';
import { CalendarFeed } from '@/pages/CalendarFeed';
import { ClubAdmin } from '@/pages/ClubAdmin';
import { Crashed } from '@/pages/Crashed';
import { FoundClub } from '@/pages/FoundClub';
import { GroupForm } from '@/pages/GroupForm';
import { GroupResults } from '@/pages/GroupResults';
import { ImportLineForm } from '@/pages/ImportLineForm';
import { ImportPreview } from '@/pages/ImportPreview';
import { Inbox } from '@/pages/Inbox';
import { JoinClub } from '@/pages/JoinClub';
import { Manage } from '@/pages/Manage';
import { MemberForm } from '@/pages/MemberForm';
import { Members } from '@/pages/Members';
import { MyQr } from '@/pages/MyQr';
import { PasswordForm } from '@/pages/PasswordForm';
import { PastSessions } from '@/pages/PastSessions';
import { Profile } from '@/pages/Profile';
import { ProfileForm } from '@/pages/ProfileForm';
import { RaceDetail } from '@/pages/RaceDetail';
import { RaceFiles } from '@/pages/RaceFiles';
import { RaceForm } from '@/pages/RaceForm';
import { Races } from '@/pages/Races';
import { Registrations } from '@/pages/Registrations';
import { Reports } from '@/pages/Reports';
import { ResetPassword } from '@/pages/ResetPassword';
import { Scanner } from '@/pages/Scanner';
import { ServerAddress } from '@/pages/ServerAddress';
import { SessionDetail } from '@/pages/SessionDetail';
import { SessionForm } from '@/pages/SessionForm';
import { Sessions } from '@/pages/Sessions';
import { ShareCard } from '@/pages/ShareCard';
import { SignIn } from '@/pages/SignIn';
import { SiteForm } from '@/pages/SiteForm';
import { UpdateForm } from '@/pages/UpdateForm';
import {
  isAdmin,
  isClubMember,
  me,
  MemberContext,
  useMember,
} from '@/stores/account';
import { useOnline } from '@/stores/connection';
import { restoreApp, stayInTouch, useLifecycle } from '@/stores/lifecycle';
import { onNotificationOpened } from '@/stores/notifications';
import { useSignIn } from '@/stores/signIn';
import { navigationTheme } from '@/style/theme';
import type { Routes, TabRoutes } from '@/type/routes';

const Stack = createNativeStackNavigator<Routes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: ComponentProps<typeof TabBar>) => (
  <TabBar {...props} />
);

function Home() {
  const member = useMember();
  const { navigate } = useNavigation();
  const online = useOnline();
  const inFront = useLifecycle(state => state.inFront);

  useEffect(
    () => (online && inFront ? stayInTouch() : undefined),
    [online, inFront],
  );
  useEffect(
    () =>
      onNotificationOpened(({ sessionId }) =>
        sessionId
          ? navigate('SessionDetail', { sessionId })
          : navigate('Inbox'),
      ),
    [navigate],
  );

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Races" component={Races} />
      <Tabs.Screen name="Sessions" component={Sessions} />
      <Tabs.Screen name="MyQr" component={MyQr} />
      <Tabs.Screen name="Profile" component={Profile} />
      {(isAdmin(member) || member.roles.includes('manager')) && (
        <Tabs.Screen name="Manage" component={Manage} />
      )}
      {isAdmin(member) && <Tabs.Screen name="Reports" component={Reports} />}
    </Tabs.Navigator>
  );
}

const signedOutPages = (
  <>
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="ResetPassword" component={ResetPassword} />
    <Stack.Screen name="ServerAddress" component={ServerAddress} />
  </>
);

const newcomerPages = (
  <>
    <Stack.Screen name="JoinClub" component={JoinClub} />
    <Stack.Screen name="FoundClub" component={FoundClub} />
  </>
);

const memberPages = (
  <>
    <Stack.Screen name="Home" component={Home} />
    <Stack.Screen name="RaceDetail" component={RaceDetail} />
    <Stack.Screen name="ShareCard" component={ShareCard} />
    <Stack.Screen name="RaceFiles" component={RaceFiles} />
    <Stack.Screen name="ImportPreview" component={ImportPreview} />
    <Stack.Screen name="GroupResults" component={GroupResults} />
    <Stack.Screen name="SessionDetail" component={SessionDetail} />
    <Stack.Screen name="PastSessions" component={PastSessions} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeed} />
    <Stack.Screen name="Inbox" component={Inbox} />
    <Stack.Screen name="Registrations" component={Registrations} />
    <Stack.Screen name="AddWalkIn" component={AddWalkIn} />
    <Stack.Screen name="Scanner" component={Scanner} />
    <Stack.Screen name="ClubAdmin" component={ClubAdmin} />
    <Stack.Screen name="Members" component={Members} />
  </>
);

// Not native modals: on iOS those would cover our dialogs and toasts.
const memberForms = (
  <>
    <Stack.Screen name="RaceForm" component={RaceForm} />
    <Stack.Screen name="ImportLineForm" component={ImportLineForm} />
    <Stack.Screen name="SessionForm" component={SessionForm} />
    <Stack.Screen name="UpdateForm" component={UpdateForm} />
    <Stack.Screen name="ProfileForm" component={ProfileForm} />
    <Stack.Screen name="PasswordForm" component={PasswordForm} />
    <Stack.Screen name="SiteForm" component={SiteForm} />
    <Stack.Screen name="GroupForm" component={GroupForm} />
    <Stack.Screen name="MemberForm" component={MemberForm} />
  </>
);

export function Router() {
  const status = useSignIn(state => state.status);
  const startError = useLifecycle(state => state.startError);
  const account = me.useSnapshot().data;
  const still = useReducedMotion();

  if (status === 'starting') {
    return startError ? <Crashed resetErrorBoundary={restoreApp} /> : null;
  }
  const signedIn = status === 'signedIn' && !!account;
  const member = signedIn && isClubMember(account) ? account : null;
  return (
    // The key unmounts a member's pages in the same render that loses the member.
    <MemberContext key={member?.id} value={member}>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: still ? 'none' : 'slide_from_right',
          }}>
          {member ? memberPages : signedIn ? newcomerPages : signedOutPages}
          {member && (
            <Stack.Group
              screenOptions={{
                animation: still ? 'none' : 'slide_from_bottom',
              }}>
              {memberForms}
            </Stack.Group>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </MemberContext>
  );
}
