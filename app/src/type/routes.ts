import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Group,
  ImportRow,
  Member,
  Session,
  Site,
} from '@running-club/core';

export type TabRoutes = {
  Races: undefined;
  Sessions: undefined;
  MyQr: undefined;
  Profile: undefined;
  Manage: undefined;
  Reports: undefined;
};

export type Routes = {
  SignIn: undefined;
  ResetPassword: undefined;
  ServerAddress: undefined;

  JoinClub: undefined;
  FoundClub: undefined;

  Home: NavigatorScreenParams<TabRoutes> | undefined;
  RaceForm: { raceId: string } | undefined;
  RaceDetail: { raceId: string };
  ShareCard: { raceId: string };
  RaceFiles: undefined;
  ImportPreview: undefined;
  ImportLineForm: { row: ImportRow };
  GroupResults: undefined;
  SessionDetail: { sessionId: string };
  PastSessions: undefined;
  CalendarFeed: undefined;
  Inbox: undefined;
  SessionForm: { session?: Session; date?: string };
  Registrations: { sessionId: string };
  AddWalkIn: { sessionId: string };
  Scanner: { sessionId: string };
  UpdateForm: undefined;
  ProfileForm: undefined;
  PasswordForm: undefined;
  ClubAdmin: undefined;
  SiteForm: { site?: Site };
  GroupForm: { group?: Group };
  Members: undefined;
  MemberForm: { member: Member };
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
