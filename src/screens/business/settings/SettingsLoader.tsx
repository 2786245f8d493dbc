import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement, ReactNode } from 'react';
import { type BusinessSettings, useGetBusinessSettingsQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import { useMembership } from '@/hooks/useAccount';
import { type QueryResult, useQueryContent } from '@/hooks/useQueryContent';

export interface SettingsEditorProps {
  title: string;
  settings: BusinessSettings;
  query: QueryResult<BusinessSettings>;
}

interface SettingsLoaderProps {
  title: string;
  skeleton?: ReactNode;
  /** The screen to show once the settings are loaded. */
  Editor: (props: SettingsEditorProps) => ReactElement;
}

/** The loading, error and not-the-owner states of every settings screen. */
export function SettingsLoader({ title, skeleton, Editor }: SettingsLoaderProps): ReactElement {
  const { businessId, isOwner } = useMembership();
  const query = useGetBusinessSettingsQuery(isOwner ? { businessId } : skipToken);
  const { data: settings } = useQueryContent(query);

  if (settings) return <Editor title={title} settings={settings} query={query} />;
  return (
    <Screen title={title}>
      {isOwner ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <MessageView
          icon="lock-outline"
          tone="neutral"
          title="For the owner only"
          message="Ask them if something here needs updating."
        />
      )}
    </Screen>
  );
}
