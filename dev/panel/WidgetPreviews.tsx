import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/ui/Text';
import { SKY_PALETTES } from '../../src/theme/skyPalettes';
import { useAppColorScheme, useColors } from '../../src/theme/theme';
import { RADIUS, SPACING } from '../../src/theme/tokens';
import { formatCountdown } from '../../src/time/format';
import type { Instant } from '../../src/time/units';
import type { WidgetSnapshot } from '../../src/widgets/types';
import { findCurrentEntry } from '../standIns/widgets';

interface PreviewProps {
  snapshot: WidgetSnapshot;
  now: Instant;
}

function FallbackPreview({ message }: { message: string }): ReactElement {
  const { page } = useColors();
  return (
    <View style={[styles.widget, { backgroundColor: page }]}>
      <Text variant="footnote">{message}</Text>
    </View>
  );
}

export function VersePreview({ snapshot, now }: PreviewProps): ReactElement {
  const { page } = useColors();
  const entry = findCurrentEntry(snapshot.verse.entries, now);
  if (!entry) {
    return <FallbackPreview message={snapshot.fallbackMessage} />;
  }
  return (
    <View style={[styles.widget, { backgroundColor: page }]}>
      <Text variant="footnote" color="accent" weight="600">
        {entry.title}
      </Text>
      <Text variant="callout">{entry.text}</Text>
      <Text variant="caption" color="secondaryText">
        {entry.source}
      </Text>
    </View>
  );
}

export function CountdownPreview({
  snapshot,
  now,
  kind,
}: PreviewProps & { kind: 'prayer' | 'fasting' }): ReactElement {
  const skies = SKY_PALETTES[useAppColorScheme()];
  const entry = findCurrentEntry(snapshot[kind].entries, now);
  if (!entry) {
    return <FallbackPreview message={snapshot.fallbackMessage} />;
  }
  const day = snapshot[kind].days[entry.dayIndex];
  const sky = skies[entry.sky];
  const textStyle = { color: sky.text };
  return (
    <View style={[styles.widget, { backgroundColor: sky.top }]}>
      <Text variant="footnote" weight="600" style={textStyle}>
        {entry.city}
      </Text>
      <Text variant="caption" style={textStyle}>
        {day.date}
      </Text>
      <Text variant="callout" weight="600" style={textStyle}>
        {`${entry.next.name} ${entry.next.time}`}
      </Text>
      <Text variant="largeTitle" tabular style={textStyle}>
        {formatCountdown(entry.next.at - now)}
      </Text>
      {[...day.rows, ...day.upcomingRows].map(({ label, time }, index) => {
        const weight = index === entry.currentRowIndex ? '700' : '400';
        return (
          <View key={label} style={styles.row}>
            <Text variant="footnote" weight={weight} style={textStyle}>
              {label}
            </Text>
            <Text variant="footnote" weight={weight} tabular style={textStyle}>
              {time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
