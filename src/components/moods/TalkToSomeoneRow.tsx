import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhoneUrl, selectHelpline } from '../../library/helpline';
import { selectCityName } from '../../places/selectors';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useOpenUrl } from '../ui/useOpenUrl';

/** A row for a `Group`. It opens the helpline of the user's country, or general advice. */
export function TalkToSomeoneRow(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const helpline = useAppSelector(selectHelpline);
  const city = useAppSelector(selectCityName);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const helplineName = helpline?.name ?? t('moods.support.emergencyNumber');
  return (
    <>
      <Row
        icon="phone"
        title={t('moods.support.title')}
        subtitle={helpline && `${helplineName} · ${helpline.phone}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('moods.support.title')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {helpline && (
          <Card>
            <Text weight="600" maxScale={1.6}>
              {helplineName}
            </Text>
            <Button
              icon="phone"
              label={t('moods.support.call', { phone: helpline.phone })}
              onPress={() => {
                // The sheet would cover the toast that reports a failure.
                setIsSheetVisible(false);
                openUrl(getPhoneUrl(helpline));
              }}
            />
            <Text variant="footnote" color="secondaryText">
              {t('moods.support.country', { city })}
            </Text>
          </Card>
        )}
        <Card>
          <Text>{t('moods.support.introduction')}</Text>
          <Text>{t(`moods.support.advice.${helpline?.kind ?? 'none'}`)}</Text>
        </Card>
      </Sheet>
    </>
  );
}
