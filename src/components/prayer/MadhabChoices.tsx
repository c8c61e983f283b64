import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MADHABS, type Madhab, type Method } from '../../prayer/types';
import type { City } from '../../services/geoService';
import { Group } from '../ui/Group';
import { RadioRow } from '../ui/RadioRow';
import { useTimePreview } from './useTimePreview';

interface MadhabChoicesProps {
  /** Need not be stored yet. */
  city: City;
  method: Method;
  value: Madhab;
  onChange: (madhab: Madhab) => void;
}

export function MadhabChoices({
  city,
  method,
  value,
  onChange,
}: MadhabChoicesProps): ReactElement {
  const { t } = useTranslation();
  const previewTime = useTimePreview(city);
  return (
    <View role="radiogroup" aria-label={t('prayer.madhab.title')}>
      <Group title={t('prayer.madhab.title')} footer={t('prayer.madhab.hint')}>
        {MADHABS.map(madhab => (
          <RadioRow
            key={madhab}
            title={t(`prayer.madhabs.${madhab}`)}
            subtitle={t('prayer.madhab.preview', {
              time: previewTime('asr', { method, madhab }),
            })}
            checked={madhab === value}
            onPress={() => onChange(madhab)}
          />
        ))}
      </Group>
    </View>
  );
}
