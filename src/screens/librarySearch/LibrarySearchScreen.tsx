import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { GUTTER, SPACING } from '../../theme/tokens';
import { SearchResults } from './SearchResults';

export function LibrarySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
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
