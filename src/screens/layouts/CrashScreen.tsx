import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { MessageView } from '@/components/shared/MessageView';
import { Column, useTheme } from '@/design-system';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      <MessageView
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your visits and bookings are safe. Reload to carry on."
        action={{ label: 'Reload', onPress: () => void retry() }}
      />
    </Column>
  );
}
