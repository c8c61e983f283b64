import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../components/ui/useReducedMotion';
import { linking } from '../navigation/linking';
import type { RootStackParamList } from '../navigation/routes';
import { useNavigationTheme } from '../navigation/useNavigationTheme';
import { selectIsOnboarded } from '../places/selectors';
import { useAppSelector } from '../state/hooks';
import { AboutScreen } from './about/AboutScreen';
import { AlertCheckScreen } from './alertCheck/AlertCheckScreen';
import { AlertSettingsScreen } from './alertSettings/AlertSettingsScreen';
import { BackupScreen } from './backup/BackupScreen';
import { CityPickerScreen } from './cityPicker/CityPickerScreen';
import { DhikrScreen } from './dhikr/DhikrScreen';
import { FastingScreen } from './fasting/FastingScreen';
import { FavoritesScreen } from './favorites/FavoritesScreen';
import { JournalEditorScreen } from './journalEditor/JournalEditorScreen';
import { LibrarySearchScreen } from './librarySearch/LibrarySearchScreen';
import { LookingBackScreen } from './lookingBack/LookingBackScreen';
import { MessageScreen } from './message/MessageScreen';
import { MonthTableScreen } from './monthTable/MonthTableScreen';
import { MoodPickerScreen } from './moodPicker/MoodPickerScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PrayerLogScreen } from './prayerLog/PrayerLogScreen';
import { PrayerSettingsScreen } from './prayerSettings/PrayerSettingsScreen';
import { PrivacyScreen } from './privacy/PrivacyScreen';
import { ProgramDayScreen } from './programDay/ProgramDayScreen';
import { QiblaScreen } from './qibla/QiblaScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { ShareComposerScreen } from './shareComposer/ShareComposerScreen';
import { SourcesScreen } from './sources/SourcesScreen';
import { TermsScreen } from './terms/TermsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const TODAY_STATE = { routes: [{ name: 'Tabs' }] };

interface RootNavigatorProps {
  /** Starts on Today, since the launch link may lead to the screen that failed. */
  ignoreLaunchLink: boolean;
}

/** With Metro's inline requires, `getComponent` loads a screen's module on first use. */
export function RootNavigator({
  ignoreLaunchLink,
}: RootNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      initialState={ignoreLaunchLink ? TODAY_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // iOS 26 would go back on any swipe, including those that turn a month.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="MoodPicker"
              getComponent={() => MoodPickerScreen}
            />
            <Stack.Screen name="Message" getComponent={() => MessageScreen} />
            <Stack.Screen
              name="Favorites"
              getComponent={() => FavoritesScreen}
            />
            <Stack.Screen
              name="LibrarySearch"
              getComponent={() => LibrarySearchScreen}
            />
            <Stack.Screen
              name="ShareComposer"
              getComponent={() => ShareComposerScreen}
            />
            <Stack.Screen
              name="CityPicker"
              getComponent={() => CityPickerScreen}
            />
            <Stack.Screen
              name="MonthTable"
              getComponent={() => MonthTableScreen}
            />
            <Stack.Screen name="Qibla" getComponent={() => QiblaScreen} />
            <Stack.Screen name="Dhikr" getComponent={() => DhikrScreen} />
            <Stack.Screen
              name="PrayerLog"
              getComponent={() => PrayerLogScreen}
            />
            <Stack.Screen name="Fasting" getComponent={() => FastingScreen} />
            <Stack.Screen
              name="JournalEditor"
              getComponent={() => JournalEditorScreen}
            />
            <Stack.Screen
              name="LookingBack"
              getComponent={() => LookingBackScreen}
            />
            <Stack.Screen
              name="ProgramDay"
              getComponent={() => ProgramDayScreen}
            />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen
              name="PrayerSettings"
              getComponent={() => PrayerSettingsScreen}
            />
            <Stack.Screen
              name="AlertSettings"
              getComponent={() => AlertSettingsScreen}
            />
            <Stack.Screen
              name="AlertCheck"
              getComponent={() => AlertCheckScreen}
            />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
            <Stack.Screen
              name="Paywall"
              getComponent={() => PaywallScreen}
              options={{
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              }}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
