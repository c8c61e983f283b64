import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { METHODS, type Method } from '../../prayer/types';
import type { City } from '../../services/geoService';
import { Group } from '../ui/Group';
import { RadioRow } from '../ui/RadioRow';
import { useTimePreview } from './useTimePreview';

interface MethodChoicesProps {
  /** Need not be stored yet. */
  city: City;
  value: Method;
  onChange: (method: Method) => void;
}

export function MethodChoices({
  city,
  value,
  onChange,
}: MethodChoicesProps): ReactElement {
  const { t } = useTranslation();
  const previewTime = useTimePreview(city);
  return (
    <View role="radiogroup" aria-label={t('prayer.method.title')}>
      <Group title={t('prayer.method.title')} footer={t('prayer.method.hint')}>
        {METHODS.map(method => (
          <RadioRow
            key={method}
            title={t(`prayer.methods.${method}`)}
            subtitle={t('prayer.method.preview', {
              imsak: previewTime('imsak', { method }),
              iftar: previewTime('maghrib', { method }),
            })}
            checked={method === value}
            onPress={() => onChange(method)}
          />
        ))}
      </Group>
    </View>
  );
}
