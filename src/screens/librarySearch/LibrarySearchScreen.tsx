import {
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { warmSearchCache } from '../../library/search';
import { selectBundle } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { GUTTER, MOTION_DURATION_MS, SPACING } from '../../theme/tokens';
import { SearchResults } from './SearchResults';

export function LibrarySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const language = useAppSelector(selectLanguage);
  const bundle = useAppSelector(selectBundle);

  // Runs between the screen's transition and the first keystroke.
  useEffect(() => {
    const timer = setTimeout(
      () => warmSearchCache(language, bundle),
      MOTION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [bundle, language]);

  return (
    <Screen title={t('library.search.title')} scrollable={false}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('library.search.label')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
