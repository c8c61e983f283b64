import { useState, type ReactElement } from 'react';
import { Group } from './Group';
import { RadioRow } from './RadioRow';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceRowProps<Value> extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon'
> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown in the sheet, below the choices. */
  footer?: string;
}

/** A row that shows the current choice and opens the others in a sheet. */
export function ChoiceRow<Value>({
  choices,
  value,
  onChange,
  footer,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleChoice(choice: Choice<Value>): void {
    setIsOpen(false);
    onChange(choice.value);
  }

  return (
    <>
      <Row
        value={choices.find(choice => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <Sheet
        title={rowProps.title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Group footer={footer}>
          {choices.map(choice => (
            <RadioRow
              key={String(choice.value)}
              title={choice.label}
              subtitle={choice.description}
              checked={choice.value === value}
              onPress={() => handleChoice(choice)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
