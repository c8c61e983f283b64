import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAlertSettings } from '../../alerts/selectors';
import { shiftDailyMessageTime } from '../../alerts/thunks';
import { parseTimeOfDay } from '../../alerts/timeOfDay';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { StepperRow } from '../../components/ui/StepperRow';
import { Text } from '../../components/ui/Text';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatMinuteOfDay, getClockTimeParts } from '../../time/format';

const MINUTE_STEP = 5;

export function DailyMessageTimeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectFormatLocale);
  const { dailyMessageTime } = useAppSelector(selectAlertSettings);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('alerts.dailyMessage.time');
  const minuteOfDay = parseTimeOfDay(dailyMessageTime);
  const timeLabel = formatMinuteOfDay(minuteOfDay, locale);
  const { digits } = getClockTimeParts(minuteOfDay, locale);
  const [hourLabel, minuteLabel] = digits.split(':');
  return (
    <>
      <Row
        icon="clock"
        title={title}
        value={timeLabel}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} visible={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="title" align="center" tabular>
          {timeLabel}
        </Text>
        <Group>
          <StepperRow
            title={t('alerts.dailyMessage.hour')}
            valueLabel={hourLabel}
            onStep={direction =>
              dispatch(shiftDailyMessageTime(direction * 60))
            }
          />
          <StepperRow
            title={t('alerts.dailyMessage.minute')}
            valueLabel={minuteLabel}
            onStep={direction =>
              dispatch(shiftDailyMessageTime(direction * MINUTE_STEP))
            }
          />
        </Group>
      </Sheet>
    </>
  );
}
