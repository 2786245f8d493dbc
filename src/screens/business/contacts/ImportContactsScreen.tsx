import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import type { ContactImport } from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { DetailItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Text } from '@/design-system';
import { useHasPermission } from '@/hooks/useAccount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatNumber } from '@/utils/numbers';
import { formatCount } from '@/utils/text';
import { ImportGuide } from './ImportGuide';
import { ImportRowList } from './ImportRowList';
import { describeFileError } from './importText';
import { type ContactImportFlow, useContactImport } from './useContactImport';

function FileErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const message = error ? describeFileError(error) : undefined;
  useAnnouncement(message);
  return message ? <Notice tone="danger" icon="file-alert-outline" message={message} /> : null;
}

function GuideStep({ flow }: { flow: ContactImportFlow }): ReactElement {
  const footer = (
    <>
      <FileErrorNotice error={flow.error} />
      <Button
        label="Choose a file"
        icon="file-delimited-outline"
        isLoading={flow.isLoading}
        onPress={flow.chooseFile}
      />
    </>
  );
  return (
    <Screen title="Import contacts" footer={footer}>
      <ImportGuide />
    </Screen>
  );
}

interface PreviewStepProps {
  flow: ContactImportFlow;
  preview: ContactImport;
}

function PreviewStep({ flow, preview }: PreviewStepProps): ReactElement {
  const { addedCount, ignoredColumns } = preview;
  const hasNewRows = addedCount > 0;
  const header = (
    <>
      <Text color="textSecondary">
        {hasNewRows
          ? 'Nothing is saved yet. Only the new contacts will be added.'
          : 'There is nothing to add from this file.'}
      </Text>
      {ignoredColumns.length > 0 && (
        <Notice
          tone="neutral"
          icon="table-column-remove"
          message={`Columns left out: ${ignoredColumns.join(', ')}`}
        />
      )}
    </>
  );
  const footer = (
    <>
      <FileErrorNotice error={flow.error} />
      {hasNewRows && (
        <Button
          label={`Add ${formatCount(addedCount, 'contact')}`}
          isLoading={flow.isLoading}
          onPress={flow.confirmImport}
        />
      )}
      <Button
        label="Choose another file"
        variant={hasNewRows ? 'plain' : 'tinted'}
        isCompact={hasNewRows}
        isDisabled={flow.isLoading}
        onPress={flow.chooseFile}
      />
    </>
  );
  return (
    <Screen
      title="Preview"
      subtitle={flow.fileName}
      isScrollable={false}
      isFooterBar
      footer={footer}
    >
      <ImportRowList report={preview} header={header} />
    </Screen>
  );
}

function ResultStep({ result }: { result: ContactImport }): ReactElement {
  const { addedCount, duplicateCount, refusedCount } = result;
  const title = `${formatCount(addedCount, 'contact')} added`;
  useAnnouncement(title);
  return (
    <Screen leadingButton="none" footer={<Button label="Done" onPress={goBack} />}>
      <MessageView
        icon="account-multiple-check-outline"
        tone="success"
        title={title}
        message={
          refusedCount > 0
            ? 'Fix the other rows and import the file again. Nobody is added twice.'
            : "You'll find them under Clients."
        }
      />
      {duplicateCount + refusedCount > 0 && (
        <PanelList>
          <DetailItem label="Duplicates skipped" value={formatNumber(duplicateCount)} />
          <DetailItem
            label="Rows to fix"
            value={formatNumber(refusedCount)}
            valueColor={refusedCount > 0 ? 'danger' : undefined}
          />
        </PanelList>
      )}
    </Screen>
  );
}

function ImportSteps(): ReactElement {
  const flow = useContactImport();
  if (flow.result) return <ResultStep result={flow.result} />;
  if (flow.preview) return <PreviewStep flow={flow} preview={flow.preview} />;
  return <GuideStep flow={flow} />;
}

export function ImportContactsScreen(): ReactElement {
  return useHasPermission('clients') ? <ImportSteps /> : <Redirect href="/business/agenda" />;
}
