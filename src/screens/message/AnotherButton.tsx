import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDrawText } from '../../components/moods/useDrawText';
import { Button } from '../../components/ui/Button';

interface AnotherButtonProps {
  moodId: string;
  currentTextId: string;
  onDrawn: (textId: string) => void;
}

export function AnotherButton({
  onDrawn,
  ...request
}: AnotherButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isThrottled, requestDraw } = useDrawText();
  return (
    <Button
      icon="refresh"
      label={t('moods.message.another')}
      onPress={() => requestDraw(request, onDrawn)}
      style={isThrottled && styles.throttled}
    />
  );
}

const styles = StyleSheet.create({ throttled: { pointerEvents: 'none' } });
