import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import type { FastStatus } from '../../ramadan/tables';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

const MARK_SIZE = 14;

/** `ramadan` is an unmarked day of Ramadan. */
export type MarkKind = FastStatus | 'ramadan';

/** Kinds differ by shape, so that they do not depend on color. */
export const StatusMark = memo(function StatusMarkContent({
  kind,
}: {
  kind: MarkKind;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      {kind === 'fasted' && (
        <Icon name="moon" size={MARK_SIZE} color="accent" filled />
      )}
      {kind === 'madeUp' && (
        <Icon name="check" size={MARK_SIZE} color="accent" />
      )}
      {kind === 'toMakeUp' && <View style={styles.ring} />}
      {kind === 'ramadan' && <View style={styles.dot} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  dot: {
    width: 4,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
}));
