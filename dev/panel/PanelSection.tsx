import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../src/components/ui/Card';
import { Text } from '../../src/components/ui/Text';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" weight="600">
        {title}
      </Text>
      {children}
    </Card>
  );
}
