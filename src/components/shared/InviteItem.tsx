import type { ReactElement } from 'react';
import { useDevice } from '@/config/dependencies';
import { Row, Text } from '@/design-system';
import { useToast } from '@/hooks/useToast';
import { Button } from './Button';

/** "K7QM-2XYZ" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** An invite code with its Share button. `invitation` opens the shared message. */
export function InviteItem({
  code,
  invitation,
}: {
  code: string;
  invitation: string;
}): ReactElement {
  const { shareText } = useDevice();
  const toast = useToast();
  const formattedCode = formatInviteCode(code);
  return (
    <Row gap="md" paddingX="lg" paddingY="md" justify="space-between" wrap>
      <Text variant="heading" selectable style={{ letterSpacing: 1.5 }}>
        {formattedCode}
      </Text>
      <Button
        label="Share"
        accessibilityLabel={`Share ${formattedCode}`}
        icon="export-variant"
        variant="tinted"
        isCompact
        onPress={() =>
          shareText(`${invitation} Your invite code: ${formattedCode}`).catch(toast.showError)
        }
      />
    </Row>
  );
}
