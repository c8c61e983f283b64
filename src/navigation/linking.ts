import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PATHS, LINK_PREFIX, type LinkPath } from '../services/links';
import type { RootStackParamList } from './routes';

/** Drops the query, so that a link can carry no parameter past a lock. */
function parseLinkPath(path: string): LinkPath | undefined {
  const [pathname] = path.toLowerCase().split(/[?#]/);
  const normalizedPath = pathname.split('/').filter(Boolean).join('/');
  return LINK_PATHS.find(linkPath => linkPath === normalizedPath);
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  // The default times out after 150 ms, which loses a widget's link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Times: 'times',
          Journal: 'journal',
          Programs: 'programs',
          Calendar: 'calendar',
        },
      },
      MoodPicker: 'moods',
      MonthTable: 'times/month',
      Qibla: 'qibla',
      Dhikr: 'dhikr',
      JournalEditor: 'journal/new',
      Favorites: 'favorites',
      Settings: 'settings',
      Paywall: 'premium',
    },
  },
  getStateFromPath(path, options) {
    const linkPath = parseLinkPath(path);
    return linkPath && getStateFromPath(linkPath, options);
  },
};
