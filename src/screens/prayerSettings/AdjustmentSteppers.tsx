import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimePreview } from '../../components/prayer/useTimePreview';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { StepperRow } from '../../components/ui/StepperRow';
import { formatAdjustment, getPrayerLabel } from '../../prayer/labels';
import { selectAdjustedTimeCount } from '../../prayer/selectors';
import { MAX_ADJUSTMENT_MINUTES } from '../../prayer/tables';
import { resetAdjustments, stepAdjustment } from '../../prayer/thunks';
import { PRAYER_NAMES, type PrayerConfig } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function AdjustmentSteppers({
  config,
}: {
  config: PrayerConfig;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const adjustedTimeCount = useAppSelector(selectAdjustedTimeCount);
  const { city, method, adjustments } = config;
  const previewTime = useTimePreview(city);
  return (
    <>
      <Group
        title={t('prayer.adjustments.title')}
        footer={t('prayer.adjustments.hint', {
          minutes: MAX_ADJUSTMENT_MINUTES,
        })}
      >
        {PRAYER_NAMES.map(name => (
          <StepperRow
            key={name}
            title={getPrayerLabel(t, name, method)}
            subtitle={previewTime(name)}
            valueLabel={formatAdjustment(t, adjustments[name])}
            canDecrease={adjustments[name] > -MAX_ADJUSTMENT_MINUTES}
            canIncrease={adjustments[name] < MAX_ADJUSTMENT_MINUTES}
            onStep={direction => dispatch(stepAdjustment(name, direction))}
          />
        ))}
      </Group>
      {adjustedTimeCount > 0 && (
        <Button
          variant="plain"
          label={t('prayer.adjustments.reset')}
          onPress={() => dispatch(resetAdjustments())}
        />
      )}
    </>
  );
}
