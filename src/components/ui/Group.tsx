import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="footnote"
      weight="600"
      color="secondaryText"
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

/** One card of rows, with a hairline between its direct children. */
export function Group({ title, footer, children }: GroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="footnote" color="secondaryText" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACING.lg },
});
