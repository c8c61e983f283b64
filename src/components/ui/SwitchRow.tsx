import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'aria-label'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/**
 * The whole row is the switch. The thumb is drawn from `checked` alone: a
 * native switch would move before a permission prompt or a write has finished.
 */
export function SwitchRow({
  checked,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.checkedTrack]}>
          <View style={[styles.thumb, checked && styles.checkedThumb]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
