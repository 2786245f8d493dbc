import { type ReactElement, useState } from 'react';
import type { HoursInterval } from '@/api/generated';
import { SaveFooter } from '@/components/form/SaveFooter';
import { HoursEditor } from '@/components/hours/HoursEditor';
import { HoursSkeleton } from '@/components/hours/HoursSkeleton';
import { Screen } from '@/components/navigation/Screen';
import { Notice } from '@/components/shared/Notice';
import { OfflineNotice } from '@/components/shared/QueryView';
import { Text } from '@/design-system';
import { type SettingsEditorProps, SettingsLoader } from './SettingsLoader';
import { useBusinessUpdate } from './useBusinessUpdate';

function OpeningHoursEditor({ title, settings, query }: SettingsEditorProps): ReactElement {
  const { saveChanges, status } = useBusinessUpdate('Hours saved');
  const [editedHours, setEditedHours] = useState<HoursInterval[]>();
  const hours = editedHours ?? settings.hours;

  return (
    <Screen
      title={title}
      isFooterBar
      footer={
        <SaveFooter
          status={status}
          hasChanges={JSON.stringify(hours) !== JSON.stringify(settings.hours)}
          onSave={() => saveChanges({ hours })}
        />
      }
    >
      <OfflineNotice query={query} />
      <Text color="textSecondary">
        Clients can book within these hours. Bookings you already have stay as they are.
      </Text>
      <HoursEditor value={hours} onChange={setEditedHours} />
      {hours.length === 0 && (
        <Notice icon="clock-outline" message="With every day closed, nobody can book." />
      )}
    </Screen>
  );
}

export function HoursScreen(): ReactElement {
  return (
    <SettingsLoader
      title="Opening hours"
      skeleton={<HoursSkeleton />}
      Editor={OpeningHoursEditor}
    />
  );
}
