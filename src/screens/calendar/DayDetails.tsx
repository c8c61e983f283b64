import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEventsOnDate } from '../../calendar/events';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { selectHijriConfig } from '../../calendar/selectors';
import { getSupplicationOfDay } from '../../calendar/supplicationOfDay';
import { QuoteCard } from '../../components/library/QuoteCard';
import { Divider } from '../../components/ui/Divider';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { selectBundle } from '../../library/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';
import { EventCard } from './EventCard';

interface DayDetailsProps {
  date: IsoDate;
  isToday: boolean;
}

function DayDetailsView({ date, isToday }: DayDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useAppSelector(selectFormatLocale);
  const config = useAppSelector(selectHijriConfig);
  const bundle = useAppSelector(selectBundle);
  const supplication = getSupplicationOfDay(date, config, bundle);
  return (
    <View style={styles.details}>
      <Divider />
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {formatDate(date, 'weekdayDayMonth', locale)}
        </Text>
        <Text variant="callout" color="secondaryText">
          {formatHijriDate(t, toHijri(date, config))}
        </Text>
      </View>
      {getEventsOnDate(date, config, bundle.events).map(occurrence => (
        <EventCard
          key={occurrence.id}
          occurrence={occurrence}
          isToday={isToday}
        />
      ))}
      {supplication && (
        <QuoteCard
          quote={supplication}
          title={t('calendar.supplication.title')}
          actions={
            <IconButton
              icon="share"
              color="accent"
              label={t('calendar.supplication.share')}
              onPress={() =>
                navigation.navigate('ShareComposer', {
                  supplicationId: supplication.id,
                })
              }
            />
          }
        />
      )}
    </View>
  );
}

/** Memoized, so that a deferred `date` keeps it out of the grid's render. */
export const DayDetails = memo(DayDetailsView);

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
