import type { ReactElement, ReactNode } from 'react';
import { Column, Row, spacing, Text, Touchable, useHasLargeText } from '@/design-system';

interface SectionProps {
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="md" style={{ paddingTop: spacing.xs }}>
      <Column gap="xxs">
        <Row gap="md" justify="space-between" wrap={hasLargeText}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {action && (
            <Touchable role="button" hitSlop={spacing.md} onPress={action.onPress}>
              <Text variant="bodyStrong" color="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
        {description ? (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
