import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import type { ShareApp, ShareTarget } from '../../services/shareService';
import { selectIsForeground } from '../../state/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

const APP_NAMES: Record<ShareApp, string> = {
  instagram: 'Instagram',
  whatsapp: 'WhatsApp',
};

interface SecondaryActionsProps {
  pendingTarget: ShareTarget | undefined;
  onShareImage: (app: ShareApp) => void;
  onShareText: () => void;
}

function useInstalledApps(): ShareApp[] {
  const { share } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [installedApps, setInstalledApps] = useState<ShareApp[]>([]);
  useEffect(() => {
    if (isForeground) {
      share.listInstalledApps().then(setInstalledApps);
    }
  }, [isForeground, share]);
  return installedApps;
}

export function SecondaryActions({
  pendingTarget,
  onShareImage,
  onShareText,
}: SecondaryActionsProps): ReactElement {
  const { t } = useTranslation();
  const installedApps = useInstalledApps();
  return (
    <View style={styles.actions}>
      {installedApps.map(app => (
        <Button
          key={app}
          variant="tonal"
          label={APP_NAMES[app]}
          disabled={pendingTarget === app}
          onPress={() => onShareImage(app)}
          style={styles.action}
        />
      ))}
      <Button
        variant="tonal"
        label={t('share.text')}
        onPress={onShareText}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
