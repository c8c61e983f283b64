import type { ReactElement } from 'react';
import { CheckMark } from './CheckMark';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'value'> {
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({
  checked,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={checked}
      trailing={<CheckMark checked={checked} />}
      {...rowProps}
    />
  );
}
