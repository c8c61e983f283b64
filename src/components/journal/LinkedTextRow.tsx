import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextRow } from '../library/TextRow';
import { useLibraryText } from '../library/useLibraryText';
import { Row } from '../ui/Row';

interface LinkedTextRowProps extends Pick<
  ComponentProps<typeof TextRow>,
  'caption' | 'trailing'
> {
  textId: string;
}

/** A text that stored data refers to, as a row that opens it. */
export function LinkedTextRow({
  textId,
  caption,
  trailing,
}: LinkedTextRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useLibraryText(textId);
  if (!text) {
    return (
      <Row
        title={t('journal.missingText')}
        value={caption}
        trailing={trailing}
      />
    );
  }
  return (
    <TextRow
      text={text}
      caption={caption}
      trailing={trailing}
      // On the Message screen itself, `navigate` would replace the open text.
      onPress={() =>
        navigation.dispatch(StackActions.push('Message', { textId }))
      }
    />
  );
}
