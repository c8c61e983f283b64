import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { GUTTER, RADIUS, SPACING } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { ListCell } from '../ui/ListCell';
import { useBottomInset } from '../ui/Screen';
import { TextRow } from './TextRow';
import { useLibraryText } from './useLibraryText';

/** Points rendered beyond the viewport. A search replaces every rendered row on each keystroke. */
const DRAW_DISTANCE = 100;

interface TextListProps {
  textIds: string[];
  renderTrailing?: (textId: string) => ReactNode;
  listRef?: Ref<FlashListRef<string>>;
}

const TextListItem = memo(function TextListItemContent({
  textId,
  trailing,
}: {
  textId: string;
  trailing: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useLibraryText(textId);
  return text ? (
    <TextRow
      text={text}
      trailing={trailing}
      onPress={() => navigation.navigate('Message', { textId })}
    />
  ) : (
    <Row title={t('library.missing.title')} trailing={trailing} />
  );
});

/** A virtualized list of texts that looks like one `Group`. */
export function TextList({
  textIds,
  renderTrailing,
  listRef,
}: TextListProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <FlashList
      ref={listRef}
      data={textIds}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={ListCell}
      keyExtractor={textId => textId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.item,
            index === 0 && styles.firstItem,
            index === textIds.length - 1 && styles.lastItem,
          ]}
        >
          <TextListItem textId={item} trailing={renderTrailing?.(item)} />
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  item: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
