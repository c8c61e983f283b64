import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * FlashList 2.3 throws on a layout event for an index that a shorter result has
 * just removed. This cell sends a late event to its current handler, or drops it.
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ListCellProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => currentHandler.current?.(event)}
    >
      {children}
    </View>
  );
}
