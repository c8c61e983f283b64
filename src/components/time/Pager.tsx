import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

interface PagerProps {
  unit: 'day' | 'month';
  title: string;
  subtitle?: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** A date or month between a previous and a next button. */
export function Pager({
  unit,
  title,
  subtitle,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: PagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevronLeft"
        color="accent"
        label={t(`common.previous.${unit}`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.labels}>
        <LiveText role="heading" variant="headline" align="center">
          {title}
        </LiveText>
        {subtitle !== undefined && (
          <Text variant="footnote" color="secondaryText" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevronRight"
        color="accent"
        label={t(`common.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
