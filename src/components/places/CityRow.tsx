import type { ReactElement } from 'react';
import { getCityName } from '../../places/cityName';
import type { City } from '../../services/geoService';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { Row, type RowProps } from '../ui/Row';

interface CityRowProps extends Pick<RowProps, 'icon' | 'trailing' | 'onPress'> {
  city: City;
}

export function CityRow({ city, ...rowProps }: CityRowProps): ReactElement {
  const language = useAppSelector(selectLanguage);
  return (
    <Row
      title={getCityName(city, language)}
      subtitle={city.areaLabels?.[language] || undefined}
      trailing={null}
      {...rowProps}
    />
  );
}
