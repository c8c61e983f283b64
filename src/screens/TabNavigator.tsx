import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParamList } from '../navigation/routes';
import { TabBar } from '../navigation/TabBar';
import { useAlertTapNavigation } from '../navigation/useAlertTapNavigation';
import { CalendarScreen } from './calendar/CalendarScreen';
import { JournalScreen } from './journal/JournalScreen';
import { ProgramsScreen } from './programs/ProgramsScreen';
import { TimesScreen } from './times/TimesScreen';
import { TodayScreen } from './today/TodayScreen';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  useAlertTapNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Times" getComponent={() => TimesScreen} />
      <Tab.Screen name="Journal" getComponent={() => JournalScreen} />
      <Tab.Screen name="Programs" getComponent={() => ProgramsScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
    </Tab.Navigator>
  );
}
