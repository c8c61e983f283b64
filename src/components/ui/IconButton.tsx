import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps
  extends
    Omit<TouchableProps, 'children'>,
    Pick<ComponentProps<typeof Icon>, 'color' | 'tint' | 'filled'> {
  icon: IconName;
  /** The spoken name. */
  label: string;
}

export function IconButton({
  icon,
  label,
  color,
  tint,
  filled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} tint={tint} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
