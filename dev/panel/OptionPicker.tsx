import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../src/components/ui/Chip';
import { Text } from '../../src/components/ui/Text';

interface OptionPickerProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionPicker<const Value>({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps<Value>): ReactElement {
  return (
    <View>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <ChipGroup label={label}>
        {options.map(option => (
          <Chip
            key={String(option)}
            label={String(option)}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
