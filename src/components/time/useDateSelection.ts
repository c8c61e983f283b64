import { useCallback, useState } from 'react';
import type { IsoDate, IsoMonth } from '../../time/isoDate';

/** A selected date or month. While `current` is selected, the selection follows it past midnight. */
export function useDateSelection<Value extends IsoDate | IsoMonth>(
  current: Value,
  initialValue: Value = current,
): [selectedValue: Value, selectValue: (value: Value) => void] {
  const [pinnedValue, setPinnedValue] = useState(
    initialValue === current ? undefined : initialValue,
  );
  const selectValue = useCallback(
    (value: Value) => setPinnedValue(value === current ? undefined : value),
    [current],
  );
  return [pinnedValue ?? current, selectValue];
}
