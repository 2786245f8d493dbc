import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen leadingButton="none">
      <MessageView
        icon="link-variant-off"
        tone="neutral"
        title="This link leads nowhere"
        message="It may be out of date, or part of it may be missing."
        action={{ label: 'Open Tenora', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
