import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { hasErrorCode } from '@/api/apiError';
import type { BusinessDetail } from '@/api/generated';
import { MessageView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import type { QueryResult } from '@/hooks/useQueryContent';

interface BusinessFallbackProps {
  query: QueryResult<BusinessDetail>;
  skeleton: ReactNode;
}

/** The loading, error or not-found state of a screen that needs a business. */
export function BusinessFallback({ query, skeleton }: BusinessFallbackProps): ReactElement {
  if (!hasErrorCode(query.error, 'not_found'))
    return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <MessageView
      icon="store-off-outline"
      tone="neutral"
      title="This business has left Tenora"
      message="Its page is no longer available."
      action={{ label: 'Discover businesses', onPress: () => router.dismissTo('/discover') }}
    />
  );
}
