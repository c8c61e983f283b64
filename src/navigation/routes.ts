import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DraftTarget } from '../journal/drafts';
import type { PaywallReason } from '../premium/limits';
import type { IsoDate } from '../time/isoDate';

export type TabParamList = {
  Today: undefined;
  Times: undefined;
  Journal: undefined;
  Programs: undefined;
  Calendar: { date?: IsoDate } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MoodPicker: undefined;
  /** `moodId` is set when the text was drawn for a mood, which offers Another. */
  Message: { textId: string; moodId?: string };
  Favorites: undefined;
  LibrarySearch: undefined;
  ShareComposer: { textId: string } | { supplicationId: string };
  CityPicker: undefined;
  MonthTable: { ramadan?: boolean; date?: IsoDate } | undefined;
  Qibla: undefined;
  Dhikr: { phraseId: string } | undefined;
  PrayerLog: undefined;
  Fasting: undefined;
  JournalEditor: Omit<DraftTarget, 'programDayRef'> | undefined;
  LookingBack: undefined;
  ProgramDay: { programId: string; dayIndex?: number };
  Paywall: { reason: PaywallReason } | undefined;
  Settings: undefined;
  PrayerSettings: undefined;
  AlertSettings: undefined;
  AlertCheck: undefined;
  Backup: undefined;
  About: undefined;
  Sources: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
