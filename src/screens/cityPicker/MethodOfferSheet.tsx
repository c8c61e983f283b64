import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectCalendarSettings } from '../../calendar/selectors';
import { useTimePreview } from '../../components/prayer/useTimePreview';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { selectCityName } from '../../places/selectors';
import { declineMethod } from '../../places/thunks';
import { getDefaultCalendarSource } from '../../prayer/defaults';
import { setMethod } from '../../prayer/thunks';
import type { Method } from '../../prayer/types';
import type { City } from '../../services/geoService';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

export interface MethodOffer {
  city: City;
  currentMethod: Method;
  offeredMethod: Method;
}

export function MethodOfferSheet({
  city,
  currentMethod,
  offeredMethod,
  onClose,
}: MethodOffer & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cityName = useAppSelector(selectCityName);
  const previewTime = useTimePreview(city);
  const offeredMethodName = t(`prayer.methods.${offeredMethod}`);
  const calendar = useAppSelector(selectCalendarSettings);
  const offeredSource = getDefaultCalendarSource(offeredMethod);
  const calendarNote =
    calendar.isCustomized || calendar.source === offeredSource
      ? undefined
      : t('places.methodOffer.calendarNote', {
          calendar: t(`calendar.sources.${offeredSource}.name`),
        });

  function acceptOffer(): void {
    dispatch(setMethod(offeredMethod));
    onClose();
  }

  function declineOffer(): void {
    dispatch(declineMethod(offeredMethod));
    onClose();
  }

  return (
    <Sheet visible title={t('places.methodOffer.title')} onClose={declineOffer}>
      <Text color="secondaryText" style={styles.message}>
        {t('places.methodOffer.message', {
          city: cityName,
          method: offeredMethodName,
        })}
      </Text>
      <Group footer={calendarNote}>
        {[offeredMethod, currentMethod].map(method => (
          <Row
            key={method}
            title={t(`prayer.methods.${method}`)}
            subtitle={t('prayer.method.preview', {
              imsak: previewTime('imsak', { method }),
              iftar: previewTime('maghrib', { method }),
            })}
          />
        ))}
      </Group>
      <Button
        label={t('places.methodOffer.accept', { method: offeredMethodName })}
        onPress={acceptOffer}
      />
      <Button
        variant="plain"
        label={t('places.methodOffer.decline', {
          method: t(`prayer.methods.${currentMethod}`),
        })}
        onPress={declineOffer}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.sm },
});
