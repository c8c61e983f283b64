import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CONTENT_COLUMN,
  GUTTER,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderKind = 'tab' | 'stack' | 'modal';

interface ScreenHeaderProps {
  kind: HeaderKind;
  title: string;
  actions?: ReactNode;
}

export function ScreenHeader({
  kind,
  title,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = kind === 'tab';
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon={kind === 'modal' ? 'close' : 'chevronLeft'}
          label={t(kind === 'modal' ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        variant={isTab ? 'largeTitle' : 'headline'}
        align={isTab ? 'left' : 'center'}
        maxScale={isTab ? 1.15 : 1.35}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
  },
  tabHeader: { paddingLeft: GUTTER + SPACING.xs, paddingTop: SPACING.sm },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
  },
});
