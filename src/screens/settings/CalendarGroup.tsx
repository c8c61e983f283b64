import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import {
  selectCalendarSettings,
  selectHijriConfig,
} from '../../calendar/selectors';
import {
  ADJUSTMENT_DAY_OPTIONS,
  CALENDAR_SOURCES,
  calendarSettingsDocument,
  type CalendarSettings,
} from '../../calendar/tables';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Group } from '../../components/ui/Group';
import { selectCityDate } from '../../prayer/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateDocument } from '../../storage/write';

export function CalendarGroup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectCalendarSettings);
  const config = useAppSelector(selectHijriConfig);
  const today = useAppSelector(selectCityDate);

  function updateSettings(changes: Partial<CalendarSettings>): void {
    dispatch(
      updateDocument(calendarSettingsDocument, {
        ...changes,
        isCustomized: true,
      }),
    );
  }

  function formatToday(adjustmentDays: number): string {
    return formatHijriDate(t, toHijri(today, { ...config, adjustmentDays }));
  }

  return (
    <Group
      title={t('calendar.settings.title')}
      footer={t('calendar.settings.result', {
        date: formatToday(settings.adjustmentDays),
      })}
    >
      <ChoiceRow
        icon="calendar"
        title={t('calendar.settings.source')}
        choices={CALENDAR_SOURCES.map(value => ({
          value,
          label: t(`calendar.sources.${value}.name`),
          description: t(`calendar.sources.${value}.description`),
        }))}
        value={settings.source}
        footer={t('calendar.settings.sourceHint')}
        onChange={source => updateSettings({ source })}
      />
      <ChoiceRow
        icon="moon"
        title={t('calendar.settings.adjustment')}
        choices={ADJUSTMENT_DAY_OPTIONS.map(value => ({
          value,
          label: t(`calendar.adjustments.${value}`),
          description: formatToday(value),
        }))}
        value={settings.adjustmentDays}
        footer={t('calendar.settings.adjustmentHint')}
        onChange={adjustmentDays => updateSettings({ adjustmentDays })}
      />
    </Group>
  );
}
