import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { locateCity, type LocateFailure } from '../../places/locateCity';
import { preloadCityList } from '../../places/thunks';
import type { City } from '../../services/geoService';
import { useAppDispatch, useServices } from '../../state/hooks';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { CitySearchResults } from './CitySearchResults';

interface CityChooserProps {
  onSelect: (city: City) => void;
  /** Shown while the search field is empty. */
  children: ReactNode;
}

/** City search and "Use my location". It stores nothing. */
export function CityChooser({
  onSelect,
  children,
}: CityChooserProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const searchFieldRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocateFailure>();

  function selectCity(city: City): void {
    Keyboard.dismiss();
    onSelect(city);
  }

  const handleLocatedCity = useEffectEvent(selectCity);

  useEffect(() => dispatch(preloadCityList()), [dispatch]);

  // Typing or leaving discards a pending fix, so that it cannot replace the user's own choice.
  useEffect(() => {
    if (!isLocating) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(locateCity()).then(result => {
      if (!isCurrent) {
        return;
      }
      setIsLocating(false);
      if ('city' in result) {
        handleLocatedCity(result.city);
      } else {
        setFailure(result.failure);
        searchFieldRef.current?.focus();
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isLocating]);

  function startLocating(): void {
    setQuery('');
    setFailure(undefined);
    setIsLocating(true);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    setIsLocating(false);
  }

  const openSettingsAction = {
    label: t('places.locate.openSettings'),
    onPress: () => device.openAppSettings(),
  };

  return (
    <>
      <SearchField
        ref={searchFieldRef}
        label={t('places.search.label')}
        value={query}
        onChangeText={changeQuery}
      />
      {query.trim() === '' ? (
        <>
          {failure && (
            <Notice
              tone="warning"
              message={t(`places.locate.failures.${failure}`)}
              actions={failure === 'denied' ? [openSettingsAction] : undefined}
            />
          )}
          <Button
            variant="tonal"
            icon="locate"
            label={t(
              isLocating ? 'places.locate.busy' : 'places.locate.action',
            )}
            busy={isLocating}
            onPress={startLocating}
          />
          {children}
        </>
      ) : (
        <CitySearchResults
          query={query}
          onSelect={selectCity}
          onLocate={startLocating}
        />
      )}
    </>
  );
}
