import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAccessStatus, selectEntitlement } from '../../premium/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import {
  selectDeviceDate,
  selectDeviceTimeZone,
} from '../../state/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { getZonedDate } from '../../time/timeZone';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useOpenUrl } from '../ui/useOpenUrl';

/** The plan, the end of its paid period and the e-mail address, where known. */
function useSubscriptionDetails(): string {
  const { t } = useTranslation();
  const { plan, periodEnd, customerEmail } = useAppSelector(selectEntitlement);
  const locale = useAppSelector(selectFormatLocale);
  const timeZone = useAppSelector(selectDeviceTimeZone);
  const today = useAppSelector(selectDeviceDate);

  const details: string[] = [];
  if (plan) {
    details.push(t(`premium.plans.${plan}.name`));
  }
  const endDate = periodEnd && getZonedDate(Date.parse(periodEnd), timeZone);
  // After a renewal while offline, the cached end date is in the past.
  if (endDate && endDate >= today) {
    details.push(
      t('premium.paidUntil', { date: formatDate(endDate, 'long', locale) }),
    );
  }
  if (customerEmail) {
    details.push(customerEmail);
  }
  return details.join(' · ');
}

export function SubscriptionStatusRow({
  onPress,
}: {
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectAccessStatus);
  const details = useSubscriptionDetails();
  return (
    <Row
      icon="star"
      title={t(`premium.status.${status}.title`)}
      subtitle={
        status === 'active' ? details : t(`premium.status.${status}.hint`)
      }
      onPress={onPress}
    />
  );
}

export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Row
      role="link"
      icon="settings"
      title={t('premium.manage')}
      trailing={<Icon name="externalLink" size={16} color="secondaryText" />}
      onPress={() => openUrl(billing.managementUrl)}
    />
  );
}
