import type { ReactElement } from 'react';
import { Column, spacing, Text } from '@/design-system';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="sm" style={{ paddingTop: spacing.sm }}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
