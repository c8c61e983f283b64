import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import type { EidPhase } from '../../ramadan/phase';
import { selectIsEidDismissed } from '../../ramadan/selectors';
import { dismissEidGreeting } from '../../ramadan/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

export function EidGreeting({
  phase,
}: {
  phase: EidPhase;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name, eidId } = phase;
  const isDismissed = useAppSelector(state =>
    selectIsEidDismissed(state, eidId),
  );
  if (isDismissed) {
    return null;
  }
  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.header}>
        <Icon name="moon" color="accent" filled />
        <IconButton
          icon="close"
          color="accent"
          label={t('ramadan.eid.dismiss')}
          onPress={() => dispatch(dismissEidGreeting(eidId))}
        />
      </View>
      <Text role="heading" variant="title" maxScale={1.3}>
        {t(`ramadan.eid.${name}.title`)}
      </Text>
      <Text>{t(`ramadan.eid.${name}.message`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  // The negative margins align the close icon, not its touch target, with the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
});
