import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/tokens';
import { StatusMark, type MarkKind } from './StatusMark';

const LEGEND_KINDS = ['fasted', 'madeUp', 'toMakeUp', 'ramadan'] as const;

/** Explains the marks among `visibleKinds`, or how to set one if there are none. */
export function StatusLegend({
  visibleKinds,
}: {
  visibleKinds: MarkKind[];
}): ReactElement {
  const { t } = useTranslation();
  const kinds = LEGEND_KINDS.filter(kind => visibleKinds.includes(kind));
  if (kinds.length === 0) {
    return (
      <Text variant="footnote" color="secondaryText" align="center">
        {t('ramadan.monthHint')}
      </Text>
    );
  }
  return (
    <View aria-hidden style={styles.legend}>
      {kinds.map(kind => (
        <View key={kind} style={styles.item}>
          <StatusMark kind={kind} />
          <Text variant="footnote" color="secondaryText">
            {kind === 'ramadan'
              ? t('calendar.months.ramadan')
              : t(`ramadan.status.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
