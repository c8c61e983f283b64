import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { TAB_ROLE, Touchable } from '../components/ui/Touchable';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../theme/tokens';
import type { TabParamList } from './routes';
import { TabBarFade } from './TabBarFade';

const TABS = {
  Today: { icon: 'sunrise', labelKey: 'common.tabs.today' },
  Times: { icon: 'clock', labelKey: 'common.tabs.times' },
  Journal: { icon: 'journal', labelKey: 'common.tabs.journal' },
  Programs: { icon: 'sprout', labelKey: 'common.tabs.programs' },
  Calendar: { icon: 'calendar', labelKey: 'common.tabs.calendar' },
} as const;

/** Five German labels fit 320 points up to this scale; a long press on iOS enlarges one. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <TabBarFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name);
              }}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} color={color} />
              <Text variant="caption" color={color} maxScale={MAX_LABEL_SCALE}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '94%',
    maxWidth: 460,
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet - SPACING.xs,
  },
  selectedTab: { backgroundColor: colors.accentWash },
}));
