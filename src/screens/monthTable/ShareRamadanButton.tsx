import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImageExport } from '../../components/share/useImageExport';
import { IconButton } from '../../components/ui/IconButton';
import { selectPrayerConfig } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';
import { RamadanImage } from './RamadanImage';

export function ShareRamadanButton({
  dates,
}: {
  dates: IsoDate[];
}): ReactElement | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectPrayerConfig);
  const { offscreenView, pendingTarget, exportImage } = useImageExport();
  if (!config) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="share"
        color="accent"
        label={t('share.timetable')}
        disabled={pendingTarget !== undefined}
        onPress={() =>
          exportImage({
            target: 'sheet',
            fileName: `ferah-ramadan-${dates[0]}.png`,
            renderImage: onReady => (
              <RamadanImage dates={dates} config={config} onReady={onReady} />
            ),
          })
        }
      />
      {offscreenView}
    </>
  );
}
