import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventOccurrence } from '../../calendar/events';
import { Card } from '../../components/ui/Card';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { EVENT_ICONS } from './eventIcons';

interface EventCardProps {
  occurrence: EventOccurrence;
  isToday: boolean;
}

export function EventCard({
  occurrence,
  isToday,
}: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const isLargeText = useIsLargeText();
  const { kind, names, descriptions, isEve } = occurrence;
  const eveCaption = t(isToday ? 'calendar.eve' : 'calendar.eveOnOtherDate');
  return (
    <Card tone="accent">
      <View style={styles.header}>
        {!isLargeText && (
          <Icon name={EVENT_ICONS[kind]} size={26} color="accent" />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            {names[language]}
          </Text>
          <Text variant="footnote" weight="600" color="accent">
            {isEve ? eveCaption : t(`calendar.kinds.${kind}`)}
          </Text>
        </View>
      </View>
      <Text variant="callout">{descriptions[language]}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
