import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDownloadContactsMutation } from '@/api/downloads';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Text, useTheme } from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useCsvExport } from '@/hooks/useCsvExport';
import { getToday } from '@/utils/dates';

export function ContactFilesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const { businessId, timeZone } = useMembership();
  const canReadNotes = useHasPermission('notes');
  const [downloadContacts] = useDownloadContactsMutation();
  const { shareDownload, isExporting, error } = useCsvExport(onClose);

  function openImport(): void {
    onClose();
    router.push('/business/contacts/import');
  }

  function exportContacts(): void {
    void shareDownload(`contacts-${getToday(timeZone)}.csv`, downloadContacts({ businessId }));
  }

  return (
    <Sheet title="Import or export" onClose={onClose}>
      <PanelList>
        <ListItem
          leading={<TintedIcon name="tray-arrow-down" />}
          title="Import contacts"
          subtitle="From a spreadsheet or another booking app"
          onPress={openImport}
        />
        <ListItem
          leading={<TintedIcon name="export-variant" />}
          title="Export contacts"
          subtitle={`A CSV file of ${canReadNotes ? 'names, phones and notes' : 'names and phones'}`}
          trailing={
            isExporting ? (
              <ActivityIndicator aria-label="Exporting" color={colors.accent} />
            ) : undefined
          }
          onPress={isExporting ? undefined : exportContacts}
        />
      </PanelList>
      <ErrorNotice error={error} />
      <Text variant="label" color="textSecondary">
        Customers who use Tenora aren&apos;t exported. Their details stay with them.
      </Text>
    </Sheet>
  );
}
