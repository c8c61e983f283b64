import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../services/geoService';
import { Group } from '../ui/Group';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { CityRow } from './CityRow';
import { useCitySearch } from './useCitySearch';

interface CitySearchResultsProps {
  query: string;
  onSelect: (city: City) => void;
  onLocate: () => void;
}

export function CitySearchResults({
  query,
  onSelect,
  onLocate,
}: CitySearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const search = useCitySearch(query);
  if (search.status === 'loading') {
    return <LoadingState />;
  }
  if (search.status === 'failed') {
    return (
      <Notice
        tone="error"
        message={t('places.search.failed')}
        actions={[{ label: t('common.retry'), onPress: search.retry }]}
      />
    );
  }
  if (search.cities.length === 0) {
    return (
      <Notice
        message={t('places.search.empty')}
        actions={[{ label: t('places.locate.action'), onPress: onLocate }]}
      />
    );
  }
  // Keys are positions, so that a keystroke updates the rows instead of remounting them.
  return (
    <Group footer={t('places.search.credit')}>
      {search.cities.map((city, index) => (
        <CityRow key={index} city={city} onPress={() => onSelect(city)} />
      ))}
    </Group>
  );
}
